import {isRatedScam} from '@kithbell/contract/community';
import {shardIndexOf, watchKeyOf} from '@kithbell/contract/watchList';
import type {Firestore} from 'firebase-admin/firestore';
import {readMatching} from '../../core/reading';
import type {PublishedSubject} from '../publish';
import {CANDIDATES, type Candidate, type Head} from './documents';

/** Five times a full list's share. Made-up hashes could otherwise push one shard past 1 MiB. */
const MAX_SHARD_KEYS = 100_000;

export interface Move {
  key: string;
  before?: Candidate;
  /** Missing when the key is not rated Scam. */
  after?: Candidate;
}

/** A key that a verified subject shares is never listed: offline, it would block that subject. */
function deservesListing({entry, neighbours}: PublishedSubject): boolean {
  const key = watchKeyOf(entry.subjectHash);
  const sharing = [entry, ...neighbours].filter(
    ({subjectHash}) => watchKeyOf(subjectHash) === key,
  );
  return (
    sharing.some(isRatedScam) &&
    sharing.every(({verifiedOrg}) => verifiedOrg === null)
  );
}

async function rateChanged(
  db: Firestore,
  subjects: PublishedSubject[],
): Promise<Map<string, Move>> {
  const keys = subjects.map(({entry}) => watchKeyOf(entry.subjectHash));
  const stored = await db.getAll(
    ...keys.map(key => db.collection(CANDIDATES).doc(key)),
  );
  const moves = new Map<string, Move>();
  subjects.forEach((subject, index) => {
    const key = watchKeyOf(subject.entry.subjectHash);
    const before = stored[index]?.data() as Candidate | undefined;
    const reportedAt = Math.max(
      subject.lastReportedAt,
      (moves.get(key)?.after ?? before)?.reportedAt ?? 0,
    );
    const after = {key, listed: before?.listed ?? false, reportedAt};
    moves.set(key, {
      key,
      before,
      after: deservesListing(subject) ? after : undefined,
    });
  });
  return moves;
}

/** Those nearest the cut: the oldest on the list, or the newest off it. */
function nearTheCut(
  db: Firestore,
  listed: boolean,
  count: number,
): Promise<Candidate[]> {
  return readMatching(
    db
      .collection(CANDIDATES)
      .where('listed', '==', listed)
      .orderBy('reportedAt', listed ? 'asc' : 'desc')
      .limit(count),
  );
}

/**
 * What the changed subjects mean for a list that keeps the most recently
 * reported. Each change can displace one key at most, so that many are read.
 */
export async function planMoves(
  db: Firestore,
  {sizes}: Head,
  subjects: PublishedSubject[],
  capacity: number,
): Promise<Move[]> {
  if (subjects.length === 0) {
    return [];
  }
  const changed = await rateChanged(db, subjects);
  const moves = [...changed.values()].filter(
    ({before, after}) => before ?? after,
  );
  const size = sizes.reduce((sum, each) => sum + each, 0);

  if (moves.length > 0 && size + moves.length > capacity) {
    // Twice as many, because the changed keys may be among them.
    const bystanders = await Promise.all(
      [true, false].map(listed => nearTheCut(db, listed, 2 * moves.length)),
    );
    for (const each of bystanders.flat().filter(({key}) => !changed.has(key))) {
      moves.push({key: each.key, before: each, after: {...each}});
    }
  }

  const room =
    capacity - size + moves.filter(({before}) => before?.listed).length;
  const fitsShard = ({key, listed}: Candidate): boolean =>
    listed || (sizes[shardIndexOf(key)] ?? 0) < MAX_SHARD_KEYS;
  moves
    .flatMap(({after}) => after ?? [])
    .filter(fitsShard)
    .sort(
      (a, b) =>
        b.reportedAt - a.reportedAt || Number(b.listed) - Number(a.listed),
    )
    .forEach((candidate, rank) => (candidate.listed = rank < room));

  return moves.filter(
    ({before, after}) =>
      before?.listed !== after?.listed ||
      before?.reportedAt !== after?.reportedAt,
  );
}
