import {prefixOf, type ReputationEntry} from '@kithbell/contract/community';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {
  DocumentSnapshot,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';
import {commitUnlessRaced} from '../core/races';
import {
  PREFIXES,
  RECORDS,
  TALLIES,
  type PrefixDocument,
  type Tally,
  type VerifiedRecord,
} from './documents';
import {chooseEntries, entryOf} from './prefixEntries';
import {queueSubjects} from './tallies';

const MAX_ROUNDS = 5;

export interface PublishedSubject {
  entry: ReputationEntry;
  lastReportedAt: Instant;
  /** All that a lookup of its prefix returns. */
  neighbours: ReputationEntry[];
}

interface Sources {
  prefixDocument: DocumentSnapshot;
  subjects: Array<{tally: DocumentSnapshot; entry: ReputationEntry}>;
}

/** One request, so that the copies and their sources are from the same moment. */
async function readSources(
  db: Firestore,
  hashes: string[],
): Promise<Sources[]> {
  const prefixes = [...new Set(hashes.map(prefixOf))];
  const read = await db.getAll(
    ...hashes.map(hash => db.collection(TALLIES).doc(hash)),
    ...hashes.map(hash => db.collection(RECORDS).doc(hash)),
    ...prefixes.map(prefix => db.collection(PREFIXES).doc(prefix)),
  );
  const tallies = read.splice(0, hashes.length);
  const records = read.splice(0, hashes.length);
  const byPrefix = new Map<string, Sources>(
    read.map(each => [each.id, {prefixDocument: each, subjects: []}]),
  );
  tallies.forEach((tally, index) => {
    const record = records[index]?.data() as VerifiedRecord | undefined;
    const entry = entryOf(tally.id, tally.data() as Tally | undefined, record);
    byPrefix.get(prefixOf(tally.id))?.subjects.push({tally, entry});
  });
  return [...byPrefix.values()];
}

function replaceIfUnchanged(
  batch: WriteBatch,
  {ref, updateTime: lastUpdateTime}: DocumentSnapshot,
  entries: ReputationEntry[],
): void {
  if (!lastUpdateTime) {
    batch.create(ref, {entries} satisfies PrefixDocument);
  } else if (entries.length > 0) {
    batch.update(ref, {entries}, {lastUpdateTime});
  } else {
    batch.delete(ref, {lastUpdateTime});
  }
}

/** Field by field, because Firestore returns a map's fields in any order. */
const fingerprint = (entries: ReputationEntry[]): string =>
  JSON.stringify(entries.map(entry => Object.entries(entry).sort()));

/** A commit for each prefix, so that a busy one holds up no other. */
async function publishPrefix(
  db: Firestore,
  {prefixDocument, subjects}: Sources,
): Promise<Array<PublishedSubject & {wasCurrent: boolean}>> {
  const before: ReputationEntry[] = prefixDocument.get('entries') ?? [];
  const fresh = subjects.map(({entry}) => entry);
  const neighbours = await chooseEntries(db, prefixDocument.id, before, fresh);
  const differs = fingerprint(before) !== fingerprint(neighbours);
  // A number's hash can be reversed, so none outlives its last report.
  const emptied = subjects.filter(({tally}) => tally.get('reports') === 0);
  const wasCurrent = !differs && emptied.length === 0;

  if (!wasCurrent) {
    const batch = db.batch();
    if (differs) {
      replaceIfUnchanged(batch, prefixDocument, neighbours);
    }
    for (const {tally} of emptied) {
      batch.delete(tally.ref, {lastUpdateTime: tally.updateTime});
    }
    await commitUnlessRaced(batch);
  }
  return subjects.map(({tally, entry}) => ({
    entry,
    lastReportedAt: tally.get('lastReportedAt') ?? 0,
    neighbours,
    wasCurrent,
  }));
}

/**
 * Copies tallies and records into the documents that lookups read, and checks
 * the copy. It takes no lock: in a rush one writer copies everybody's votes,
 * and the others find nothing left to do.
 */
export async function publishSubjects(
  db: Firestore,
  subjectHashes: string[],
): Promise<PublishedSubject[]> {
  const published = new Map<string, PublishedSubject>();
  let unchecked = [...new Set(subjectHashes)];
  for (let round = 0; round < MAX_ROUNDS && unchecked.length > 0; round++) {
    const sources = await readSources(db, unchecked);
    const outcomes = (
      await Promise.all(sources.map(each => publishPrefix(db, each)))
    ).flat();
    outcomes.forEach(each => published.set(each.entry.subjectHash, each));
    unchecked = outcomes
      .filter(({wasCurrent}) => !wasCurrent)
      .map(({entry}) => entry.subjectHash);
  }
  if (unchecked.length > 0) {
    // Votes are still arriving. The watch list's next build finishes the copy.
    const batch = db.batch();
    queueSubjects(db, batch, unchecked);
    await batch.commit();
  }
  return [...published.values()];
}
