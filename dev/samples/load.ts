import type {ReportLabel} from '@kithbell/contract/vocabulary';
import {listOrganisation} from '../../functions/src/community/directory';
import {sha256} from '../../functions/src/community/hashes';
import {saveRecords} from '../../functions/src/community/records';
import {castVote} from '../../functions/src/community/votes';
import {buildWatchList} from '../../functions/src/community/watchList/build';
import type {ServerContext} from '../../functions/src/core/types';
import type {Subject} from '../../src/domain/types';
import {
  BANK,
  BANK_DOMAIN,
  BANK_NUMBER,
  RECORD_SOURCE,
  SAMPLE_REPORTS,
  type SampleReports,
} from './records';

/** Votes as made-up families with fixed ids, so a second run replaces the first. */
export async function addReports(
  context: ServerContext,
  {subject: {kind, value}, scam, safe}: SampleReports,
): Promise<void> {
  const subjectHash = sha256(value);
  const votes = (label: ReportLabel, length: number): Array<Promise<unknown>> =>
    Array.from({length}, (_, index) =>
      castVote(context, `sample-${label}-${index}`, {subjectHash, kind, label}),
    );
  await Promise.all([...votes('scam', scam), ...votes('safe', safe)]);
}

export function addRecord(
  {db, now}: ServerContext,
  {kind, value}: Subject,
  organisation: string,
): Promise<void> {
  return saveRecords(db, [
    {kind, value, organisation, source: RECORD_SOURCE, verifiedAt: now()},
  ]);
}

export async function loadSamples(context: ServerContext): Promise<void> {
  await Promise.all([
    ...SAMPLE_REPORTS.map(reports => addReports(context, reports)),
    addRecord(context, {kind: 'number', value: BANK_NUMBER}, BANK.name),
    addRecord(context, {kind: 'domain', value: BANK_DOMAIN}, BANK.name),
  ]);
  await listOrganisation(context.db, BANK);
  await buildWatchList(context);
}
