import {isRatedScam, type ReputationEntry} from '@kithbell/contract/community';
import {DAY} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {isOnWatchList, watchKeyOf} from '@kithbell/contract/watchList';
import type {CachedAnswer} from './snapshot';
import type {Reputation} from './types';

const STALE_AFTER = 7 * DAY;

/** What a phone holds about one subject without asking the server. */
export interface HeldKnowledge {
  /** The cached answer for the subject's prefix. */
  answer: CachedAnswer | undefined;
  watchListShards: readonly string[];
  watchListUpdatedAt: Instant | null;
  now: Instant;
}

function answerOverrulesList(
  subjectHash: string,
  entry: ReputationEntry | null,
  {answer, watchListUpdatedAt}: HeldKnowledge,
): boolean {
  if (!answer || (entry && isRatedScam(entry))) {
    return false;
  }
  // However old, an answer that shows whose key it is clears the others that share it.
  const key = watchKeyOf(subjectHash);
  return (
    answer.fetchedAt >= (watchListUpdatedAt ?? 0) ||
    answer.entries.some(
      other => isRatedScam(other) && watchKeyOf(other.subjectHash) === key,
    )
  );
}

export function reputationOf(
  subjectHash: string,
  held: HeldKnowledge,
): Reputation {
  const {answer, watchListShards, now} = held;
  const entry =
    answer?.entries.find(each => each.subjectHash === subjectHash) ?? null;
  return {
    entry,
    fetchedAt: answer?.fetchedAt ?? null,
    stale: answer !== undefined && now - answer.fetchedAt > STALE_AFTER,
    watchListed:
      isOnWatchList(watchListShards, subjectHash) &&
      !answerOverrulesList(subjectHash, entry, held),
  };
}
