import {
  SCAM_FROM,
  SUSPICIOUS_FROM,
  isRatedScam,
} from '@kithbell/contract/community';
import {VERDICTS, type Verdict} from '@kithbell/contract/vocabulary';
import type {Reputation} from './types';

interface Judged {
  verdict: Verdict;
}

/** A low score alone is no evidence of safety, so it gives Unknown. */
export function verdictForScore(score: number): Verdict {
  if (score >= SCAM_FROM) {
    return 'scam';
  }
  return score >= SUSPICIOUS_FROM ? 'suspicious' : 'unknown';
}

export function communitySaysScam(reputation: Reputation | null): boolean {
  const entry = reputation?.entry;
  return Boolean(reputation?.watchListed || (entry && isRatedScam(entry)));
}

export function warns({verdict}: Judged): boolean {
  return verdict === 'scam' || verdict === 'suspicious';
}

/** Parts with the same verdict keep their order. */
export function worstFirst<Part extends Judged>(
  parts: readonly Part[],
): Part[] {
  return [...parts].sort(
    (one, other) =>
      VERDICTS.indexOf(other.verdict) - VERDICTS.indexOf(one.verdict),
  );
}

/** The parts that account for a verdict: all that warn, or else all that share it. */
export function decidingParts<Part extends Judged>(
  verdict: Verdict,
  parts: readonly Part[],
): Part[] {
  return worstFirst(parts).filter(
    part => warns(part) || part.verdict === verdict,
  );
}

/** The parts that a verdict may be shown under. A genuine site that a scam cites is not among them. */
export function namingParts<Part extends Judged>({
  verdict,
  parts,
}: Judged & {parts: readonly Part[]}): Part[] {
  return worstFirst(parts).filter(
    part => part.verdict !== 'safe' || verdict === 'safe',
  );
}
