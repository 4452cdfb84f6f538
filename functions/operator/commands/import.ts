import type {Command} from 'commander';
import {basename, parse, resolve} from 'node:path';
import {saveRecords} from '../../src/community/records';
import {logged} from '../changeLog';
import {connect} from '../connection';
import {readName} from '../fields';
import {readListings, type Listing} from '../import/readListings';
import {readTextFile} from '../import/readTextFile';
import {reasonOption, sharedOptions} from '../options';

interface ImportOptions {
  dryRun?: boolean;
  list?: boolean;
  source?: string;
  reason: string;
  organisationColumn?: string;
  domainColumn?: string;
  phoneColumn?: string;
}

async function save(
  listings: Listing[],
  file: string,
  options: ImportOptions,
  command: Command,
): Promise<void> {
  const source = readName(
    options.source ?? parse(file).name.replace(/[-_]/g, ' '),
    'the source',
  );
  const store = await connect(command);
  const verifiedAt = store.now();
  const records = listings.map(each => ({...each, source, verifiedAt}));
  const target = `${basename(file)} (${records.length} records)`;
  await logged(store, {action: 'import', target, reason: options.reason}, () =>
    saveRecords(store.db, records, saved =>
      console.error(`Saved ${saved} of ${records.length} records`),
    ),
  );
}

async function importFile(
  file: string,
  options: ImportOptions,
  command: Command,
): Promise<void> {
  // npm runs scripts from the project's root, and INIT_CWD is where they were typed.
  const text = await readTextFile(resolve(process.env.INIT_CWD ?? '', file));
  const {listings, accepted, rejected, remarks} = readListings(
    text,
    sharedOptions(command).region,
    {
      organisation: options.organisationColumn,
      domain: options.domainColumn,
      phone: options.phoneColumn,
    },
  );
  if (options.list) {
    listings.forEach(each =>
      console.log(`${each.value}\t${each.organisation}`),
    );
  }
  if (!options.dryRun && listings.length > 0) {
    await save(listings, file, options, command);
  }
  remarks.forEach(remark => console.log(remark));
  console.log(`${accepted} accepted, ${rejected} rejected`);
  process.exitCode = accepted === 0 && rejected > 0 ? 1 : 0;
}

export function addImportCommand(program: Command): void {
  program
    .command('import <file>')
    .description('verify the domains and phone numbers in a CSV file')
    .option('--dry-run', 'check the file and change nothing; needs no server')
    .option('--list', 'print each record as it was read')
    .option(
      '--source <name>',
      "where the records come from, as members see it (default: the file's name)",
    )
    .addOption(reasonOption().default('Bulk import'))
    .option('--organisation-column <heading>', "the column of owners' names")
    .option('--domain-column <heading>', 'the column of domains')
    .option('--phone-column <heading>', 'the column of phone numbers')
    .action(importFile);
}
