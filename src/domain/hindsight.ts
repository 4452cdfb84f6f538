import {scamStep} from './advice';
import {subjectPart} from './judgeParts';
import type {Evidence} from './judgeSubject';
import type {CheckResult, PartResult} from './types';

function nowListed(
  {role, subject, reportable}: PartResult,
  evidence: Evidence,
): PartResult | null {
  const part =
    subject && reportable ? subjectPart(role, subject, evidence) : null;
  return part?.reputation?.watchListed && part.sources.includes('community')
    ? part
    : null;
}

/** An earlier result as it stands now that one of its subjects is a known scam; null if none is. */
export function withHindsight(
  earlier: CheckResult,
  evidence: Evidence,
): CheckResult | null {
  const parts = earlier.parts.map(part => nowListed(part, evidence) ?? part);
  const scam = parts.find(part => !earlier.parts.includes(part));
  if (!scam) {
    return null;
  }
  return {
    ...earlier,
    parts,
    verdict: scam.verdict,
    score: scam.score,
    sources: scam.sources,
    reasons: ['reportedSince', ...scam.reasons],
    nextStep: scamStep(earlier.kind, scam.role === 'link'),
    target: scam.subject,
  };
}
