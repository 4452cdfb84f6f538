import type {Command} from 'commander';
import {sha256} from '../../src/community/hashes';
import {
  readRecord,
  revokeRecord,
  saveRecords,
} from '../../src/community/records';
import {OperatorError} from '../OperatorError';
import {logged} from '../changeLog';
import {connect} from '../connection';
import {readName, readSubject} from '../fields';
import {reasonOption, senderOption} from '../options';

async function verify(
  typed: string,
  owner: string,
  options: {source: string; reason: string},
  command: Command,
): Promise<void> {
  const {kind, value} = readSubject(typed, command.optsWithGlobals());
  const organisation = readName(owner, 'the organisation');
  const source = readName(options.source, 'the source');
  const store = await connect(command);
  await logged(
    store,
    {
      action: 'verify',
      target: `${value} as ${organisation}`,
      subjectHash: sha256(value),
      reason: options.reason,
    },
    () =>
      saveRecords(store.db, [
        {kind, value, organisation, source, verifiedAt: store.now()},
      ]),
  );
  console.log(`${value} is verified as ${organisation}.`);
}

async function revoke(
  typed: string,
  {reason}: {reason: string},
  command: Command,
): Promise<void> {
  const {value} = readSubject(typed, command.optsWithGlobals());
  const subjectHash = sha256(value);
  const store = await connect(command);
  if (!(await readRecord(store.db, subjectHash))) {
    throw new OperatorError(`${value} has no verified record.`);
  }
  await logged(
    store,
    {action: 'revoke', target: value, subjectHash, reason},
    () => revokeRecord(store.db, value),
  );
  console.log(`${value} is no longer verified.`);
}

export function addRecordCommands(program: Command): void {
  program
    .command('verify <subject> <organisation>')
    .description('record who a number or a site belongs to')
    .option(
      '--source <name>',
      'who vouches for it, as members see it',
      'Kithbell',
    )
    .addOption(senderOption())
    .addOption(reasonOption())
    .action(verify);
  program
    .command('revoke <subject>')
    .description('remove a verified record')
    .addOption(senderOption())
    .addOption(reasonOption())
    .action(revoke);
}
