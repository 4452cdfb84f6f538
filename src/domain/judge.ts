import type {Organisation} from '@kithbell/contract/community';
import type {Verdict} from '@kithbell/contract/vocabulary';
import type {Scorer} from '../ports/Scorer';
import {nextStepFor, topicOf} from './advice';
import type {Item} from './items';
import {
  linkPart,
  mentionPart,
  senderPart,
  subjectPart,
  wordingPart,
} from './judgeParts';
import {codesWhere, type Evidence} from './judgeSubject';
import {findImpersonated} from './realContact';
import {isSharedHost} from './sharedHosts';
import type {CheckResult, PartResult, ReasonCode} from './types';
import {unique} from './unique';
import {decidingParts, namingParts, warns, worstFirst} from './verdicts';

const isSafe = (part: PartResult): boolean => part.verdict === 'safe';

/** Several pages of one site make one part, which is the worst of them. */
function oneForEachSubject(parts: readonly PartResult[]): PartResult[] {
  const kept = new Map<string, PartResult>();
  for (const part of parts) {
    const key = `${part.reportable} ${part.subject?.kind} ${part.subject?.value}`;
    const other = kept.get(key);
    const worse = other && other.score >= part.score ? other : part;
    const reasons = other && unique([...other.reasons, ...part.reasons]);
    kept.set(key, reasons ? {...worse, reasons} : part);
  }
  return [...kept.values()];
}

function subjectParts(
  item: Item,
  evidence: Evidence,
  scorer: Scorer,
): PartResult[] {
  return oneForEachSubject([
    ...(item.sender ? [senderPart(item.sender, evidence)] : []),
    ...item.links.map(link => linkPart(link, evidence, scorer)),
    ...item.numbers.map(number => subjectPart('number', number, evidence)),
    ...item.mentions
      .filter(({value}) => !isSharedHost(value))
      .map(subject => mentionPart(subject, evidence))
      .filter(warns),
  ]);
}

/** Other families' safe reports are too weak to vouch for a message's wording. */
function isVouchedFor(parts: readonly PartResult[]): boolean {
  const sender = parts.find(part => part.role === 'sender');
  return (
    sender !== undefined &&
    !sender.sources.includes('community') &&
    parts.every(isSafe)
  );
}

function overallVerdict(item: Item, parts: readonly PartResult[]): Verdict {
  const subjects = parts.filter(part => part.role !== 'wording');
  const allSafe =
    subjects.length > 0 &&
    subjects.every(isSafe) &&
    item.mentions.length === 0 &&
    !item.tooManyDigits;
  return (
    worstFirst(parts).find(warns)?.verdict ?? (allSafe ? 'safe' : 'unknown')
  );
}

function impersonated(
  item: Item,
  parts: readonly PartResult[],
  {directory}: Evidence,
): Organisation | null {
  const safe = new Set(parts.filter(isSafe).map(part => part.subject?.value));
  return findImpersonated(directory, {
    wording: item.wording ?? '',
    links: item.links.filter(link => link.shared || !safe.has(link.domain)),
    numbers: item.numbers
      .map(({value}) => value)
      .filter(e164 => !safe.has(e164)),
  });
}

/** The verdict on an item. `offline` says that a lookup was needed and did not finish. */
export function judge(
  item: Item,
  evidence: Evidence,
  scorer: Scorer,
  offline: boolean,
): CheckResult {
  const parts = subjectParts(item, evidence, scorer);
  if (item.wording !== null) {
    const {wording: text, links} = item;
    const modelScore = scorer.score({kind: 'text', text, links});
    parts.push(wordingPart(modelScore, isVouchedFor(parts)));
  }
  const verdict = overallVerdict(item, parts);
  const deciding = decidingParts(verdict, parts);
  const realContact = impersonated(item, parts, evidence);
  const found = unique(deciding.flatMap(part => part.reasons));
  const findings = {
    verdict,
    realContact,
    reasons: found.concat(
      codesWhere<ReasonCode>({
        impersonation: realContact,
        tooManyDigits: item.tooManyDigits,
        noWarningSigns:
          found.length === 0 && !realContact && !item.tooManyDigits,
      }),
    ),
  };
  return {
    ...findings,
    kind: item.kind,
    score: parts.reduce((highest, part) => Math.max(highest, part.score), 0),
    sources: unique(deciding.flatMap(part => part.sources)),
    nextStep: nextStepFor(item, findings),
    topic: topicOf(item, findings),
    parts,
    target:
      namingParts({verdict, parts}).find(part => part.reportable)?.subject ??
      null,
    offline,
  };
}

/** Stands in for the verdict when checking an item failed. */
export function notChecked(kind: Item['kind']): CheckResult {
  return {
    kind,
    verdict: 'unknown',
    score: 0,
    sources: [],
    reasons: ['notChecked'],
    nextStep: 'stayCareful',
    topic: kind === 'text' ? 'text' : 'call',
    parts: [],
    target: null,
    realContact: null,
    offline: false,
  };
}
