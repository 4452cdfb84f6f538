import {sha256Hex} from '@kithbell/contract/calls/fields';
import {communityScore} from '@kithbell/contract/community';
import type {Command} from 'commander';
import {sha256} from '../../src/community/hashes';
import {readRecord} from '../../src/community/records';
import {clearReports} from '../../src/community/sweeps';
import {describeChanges, logged} from '../changeLog';
import {connect} from '../connection';
import {readSubject} from '../fields';
import {reasonOption, senderOption} from '../options';
import {countReports, findBursts, findDisputes, type Counted} from '../review';

/** The server knows a reported subject only by its hash, so that can be typed too. */
function identify(
  typed: string,
  command: Command,
): {target: string; subjectHash: string} {
  const {data: hash} = sha256Hex.safeParse(typed.trim().toLowerCase());
  const target = hash ?? readSubject(typed, command.optsWithGlobals()).value;
  return {target, subjectHash: hash ?? sha256(target)};
}

async function show(
  typed: string,
  _: unknown,
  command: Command,
): Promise<void> {
  const {target, subjectHash} = identify(typed, command);
  const store = await connect(command);
  const {scam, safe, waiting} = await countReports(store.db, subjectHash);
  const record = await readRecord(store.db, subjectHash);
  const score = communityScore({scamReports: scam, safeReports: safe});
  const verified = record
    ? `${record.organisation} (${record.source}, ${new Date(record.verifiedAt).toISOString().slice(0, 10)})`
    : 'no';
  console.log(
    [
      `Subject: ${target}`,
      `Hash: ${subjectHash}`,
      `Reports: ${scam} scam, ${safe} safe, ${waiting} waiting`,
      `Community score: ${score.toFixed(2)}`,
      `Verified: ${verified}`,
      ...(await describeChanges(store, subjectHash)),
    ].join('\n'),
  );
}

async function clear(
  typed: string,
  {reason}: {reason: string},
  command: Command,
): Promise<void> {
  const {target, subjectHash} = identify(typed, command);
  const store = await connect(command);
  const removed = await logged(
    store,
    {action: 'clear', target, subjectHash, reason},
    () => clearReports(store, subjectHash),
  );
  console.log(`${target} is cleared. Reports removed: ${removed}.`);
}

function printList(title: string, subjects: Counted[]): void {
  console.log(`${title}: ${subjects.length}`);
  for (const {subjectHash, scam, safe} of subjects) {
    console.log(`  ${subjectHash}  ${scam} scam, ${safe} safe`);
  }
}

async function review(_: unknown, command: Command): Promise<void> {
  const {db} = await connect(command);
  printList('Disputed subjects', await findDisputes(db));
  printList('Bursts of waiting reports', await findBursts(db));
}

export function addReportCommands(program: Command): void {
  program
    .command('show <subject>')
    .description(
      "print a subject's reports, record and logged changes; takes a hash too",
    )
    .addOption(senderOption())
    .action(show);
  program
    .command('clear <subject>')
    .description(
      "uphold an appeal: remove a subject's reports without verifying it; takes a hash too",
    )
    .addOption(senderOption())
    .addOption(reasonOption())
    .action(clear);
  program
    .command('review')
    .description(
      'list disputed subjects, and bursts of reports from new families',
    )
    .action(review);
}
