import type {ReputationEntry} from '@kithbell/contract/community';
import type {Firestore} from 'firebase-admin/firestore';
import {TALLIES, type Tally, type VerifiedRecord} from './documents';

/** A million subjects average one a prefix. Only made-up hashes get near this. */
const MAX_PREFIX_ENTRIES = 200;

export function entryOf(
  subjectHash: string,
  tally: Tally | undefined,
  record?: VerifiedRecord,
): ReputationEntry {
  return {
    subjectHash,
    scamReports: tally?.scamReports ?? 0,
    safeReports: tally?.safeReports ?? 0,
    verifiedOrg: record?.organisation ?? null,
    ...(record && {
      verifiedSource: record.source,
      verifiedAt: record.verifiedAt,
    }),
  };
}

const isVerified = (entry: ReputationEntry): boolean =>
  entry.verifiedOrg !== null;

/** The first entry for each subject, without those that say nothing. */
function distinct(entries: ReputationEntry[]): ReputationEntry[] {
  const seen = new Set<string>();
  return entries
    .filter(({subjectHash}) => !seen.has(subjectHash) && seen.add(subjectHash))
    .filter(
      each => isVerified(each) || each.scamReports + each.safeReports > 0,
    );
}

async function mostReported(
  db: Firestore,
  prefix: string,
): Promise<ReputationEntry[]> {
  const {docs} = await db
    .collection(TALLIES)
    .where('prefix', '==', prefix)
    .orderBy('reports', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .limit(MAX_PREFIX_ENTRIES)
    .get();
  return docs.map(tally => entryOf(tally.id, tally.data() as Tally));
}

/**
 * A prefix's entries once `fresh` ones replace theirs. Anyone can report made-up
 * hashes with a chosen prefix, so places in a full one go by merit and not by
 * arrival: verified records, then the subjects that most families reported.
 */
export async function chooseEntries(
  db: Firestore,
  prefix: string,
  published: ReputationEntry[],
  fresh: ReputationEntry[],
): Promise<ReputationEntry[]> {
  const all = distinct([...fresh, ...published]);
  const crowded = Math.max(all.length, published.length) >= MAX_PREFIX_ENTRIES;
  const ranked = crowded
    ? distinct([...all.filter(isVerified), ...(await mostReported(db, prefix))])
    : all;
  return ranked
    .slice(0, MAX_PREFIX_ENTRIES)
    .sort((a, b) => (a.subjectHash < b.subjectHash ? -1 : 1));
}
