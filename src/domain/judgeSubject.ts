import {
  SCAM_FROM,
  SUSPICIOUS_FROM,
  communityScore,
  type Organisation,
} from '@kithbell/contract/community';
import type {
  ListStanding,
  PartResult,
  ReasonCode,
  Reputation,
  Source,
  Subject,
} from './types';
import {verdictForScore} from './verdicts';

/** What this phone knows, once any lookups have finished. */
export interface Evidence {
  standing(subject: Subject): ListStanding;
  reputation(subject: Subject): Reputation;
  directory: readonly Organisation[];
}

export type Judgement = Omit<PartResult, 'role' | 'subject' | 'reportable'>;

export interface Circumstances {
  /** Asks the model, which reads links and not numbers or names. */
  modelScore?: () => number;
  /** The carrier says that the caller ID is not the caller's. */
  forged?: boolean;
}

export const NOTHING_KNOWN: Reputation = {
  entry: null,
  fetchedAt: null,
  stale: false,
  watchListed: false,
};

export const HIGHEST_SUSPICIOUS_SCORE = 0.79;

/** The codes whose condition holds, in order. */
export function codesWhere<Code extends string>(
  conditions: Partial<Record<Code, unknown>>,
): Code[] {
  return (Object.keys(conditions) as Code[]).filter(code => conditions[code]);
}

export function settledBy(source: Source, reason: ReasonCode): Judgement {
  const isBlock = source === 'blocklist';
  return {
    verdict: isBlock ? 'scam' : 'safe',
    score: isBlock ? 1 : 0,
    sources: [source],
    reasons: [reason],
    reputation: null,
  };
}

function byScore(
  reputation: Reputation | null,
  model: number | null,
): Judgement {
  const counts = reputation?.entry ?? {scamReports: 0, safeReports: 0};
  const reported = communityScore(counts);
  const onlyWatchListed = reputation?.watchListed && reported < SCAM_FROM;
  const community = onlyWatchListed ? SCAM_FROM : reported;
  const score = Math.max(model ?? 0, community);
  const isLow = score < SUSPICIOUS_FROM;
  const isVouchedFor = isLow && counts.safeReports > counts.scamReports;
  return {
    verdict: isVouchedFor ? 'safe' : verdictForScore(score),
    score,
    sources: codesWhere<Source>({
      community: isLow
        ? counts.scamReports + counts.safeReports > 0
        : community >= SUSPICIOUS_FROM,
      model:
        model !== null && (isLow ? !isVouchedFor : model >= SUSPICIOUS_FROM),
    }),
    reasons: codesWhere<ReasonCode>({
      onWatchList: onlyWatchListed,
      scamLikeLink: (model ?? 0) >= SUSPICIOUS_FROM,
    }),
    reputation,
  };
}

function firstRuleThatApplies(
  standing: ListStanding,
  reputation: Reputation | null,
  {modelScore, forged}: Circumstances,
): Judgement {
  if (standing.blocked) {
    return settledBy('blocklist', 'onBlocklist');
  }
  if (standing.markedSafe) {
    return settledBy('markedSafe', 'markedSafe');
  }
  if ((standing.trusted || standing.family) && !forged) {
    return settledBy('trusted', 'trustedNumber');
  }
  // The watch list holds no verified subject, so a newer listing means that the record is gone.
  if (reputation?.entry?.verifiedOrg && !reputation.watchListed && !forged) {
    return settledBy('verified', 'verifiedRecord');
  }
  return byScore(reputation, modelScore?.() ?? null);
}

/** `reputation` is null where reports and records say nothing of the subject. */
export function judgeSubject(
  {kind}: Subject,
  standing: ListStanding,
  reputation: Reputation | null,
  circumstances: Circumstances = {},
): Judgement {
  const judgement = firstRuleThatApplies(standing, reputation, circumstances);
  const entry = reputation?.entry;
  const notes = codesWhere<ReasonCode>({
    callerIdCanBeFaked:
      kind !== 'domain' && judgement.sources.includes('verified'),
    forgedCallerId: circumstances.forged,
    communityReports: entry && entry.scamReports + entry.safeReports > 0,
  });
  // A notification has room for one reason, and counted reports say more than a guess.
  const reportsLead =
    judgement.reasons[0] === 'scamLikeLink' &&
    judgement.sources.includes('community');
  const reasons = reportsLead
    ? [...notes, ...judgement.reasons]
    : [...judgement.reasons, ...notes];
  return {...judgement, reasons, reputation};
}
