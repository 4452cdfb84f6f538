import type {Instant} from '@kithbell/contract/vocabulary';
import {userInfo} from 'node:os';
import type {Store} from '../src/core/types';

const CHANGE_LOG = 'operatorLog';
const LATEST_SHOWN = 50;

export interface Change {
  action: 'import' | 'verify' | 'revoke' | 'clear' | 'list' | 'unlist' | 'plan';
  target: string;
  reason: string;
  subjectHash?: string;
}

interface LoggedChange extends Change {
  operator: string;
  at: Instant;
  finished: boolean;
}

/** The entry is written first, so that a change cut short is on record too. */
export async function logged<Outcome>(
  {db, now}: Store,
  change: Change,
  make: () => Promise<Outcome>,
): Promise<Outcome> {
  const entry = await db.collection(CHANGE_LOG).add({
    ...change,
    operator: userInfo().username,
    at: now(),
    finished: false,
  } satisfies LoggedChange);
  const outcome = await make();
  await entry.update({finished: true});
  return outcome;
}

/** One subject's changes, or the latest of all, oldest first. */
export async function describeChanges(
  {db}: Store,
  subjectHash?: string,
): Promise<string[]> {
  const log = db.collection(CHANGE_LOG);
  const wanted = subjectHash
    ? log.where('subjectHash', '==', subjectHash)
    : log.orderBy('at', 'desc').limit(LATEST_SHOWN);
  return (await wanted.get()).docs
    .map(entry => entry.data() as LoggedChange)
    .sort((a, b) => a.at - b.at)
    .map(
      ({at, operator, action, target, reason, finished}) =>
        `${new Date(at).toISOString()} ${operator} ${action} ${target}: ${reason}${finished ? '' : ' (did not finish)'}`,
    );
}
