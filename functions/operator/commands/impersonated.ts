import type {Organisation} from '@kithbell/contract/community';
import {isRefusal} from '@kithbell/contract/errors';
import type {Command} from 'commander';
import {isFindableName} from '../../../src/domain/realContact';
import {
  MAX_DIRECTORY_BYTES,
  MAX_ORGANISATIONS,
  hasName,
  listOrganisation,
  readDirectory,
  unlistOrganisation,
} from '../../src/community/directory';
import {sha256} from '../../src/community/hashes';
import {readRecord} from '../../src/community/records';
import {OperatorError} from '../OperatorError';
import {logged} from '../changeLog';
import {connect} from '../connection';
import {quoted, readName, readNumber, readSite} from '../fields';
import {reasonOption, sharedOptions} from '../options';

interface AddOptions {
  site: string[];
  phone?: string;
  alias?: string[];
  reason: string;
}

function readFindableName(text: string): string {
  const name = readName(text, 'the name');
  if (!isFindableName(name)) {
    throw new OperatorError(
      `${quoted(name)} is too short to look for in a text.`,
    );
  }
  return name;
}

function readOrganisation(
  name: string,
  {site, phone, alias = []}: AddOptions,
  region: string,
): Organisation {
  return {
    name: readFindableName(name),
    aliases: alias.map(readFindableName),
    domains: [...new Set(site.map(each => readSite(each).domain))],
    phone: phone ? readNumber(phone, region).value : null,
  };
}

async function add(
  name: string,
  options: AddOptions,
  command: Command,
): Promise<void> {
  const organisation = readOrganisation(
    name,
    options,
    sharedOptions(command).region,
  );
  const store = await connect(command);
  for (const contact of organisation.domains.concat(organisation.phone ?? [])) {
    if (!(await readRecord(store.db, sha256(contact)))) {
      throw new OperatorError(
        `Verify ${contact} before offering it as a real contact.`,
      );
    }
  }
  const {reason} = options;
  try {
    await logged(
      store,
      {action: 'list', target: organisation.name, reason},
      () => listOrganisation(store.db, organisation),
    );
  } catch (error) {
    throw isRefusal(error, 'listFull')
      ? new OperatorError(
          `The directory holds at most ${MAX_ORGANISATIONS} organisations and ${MAX_DIRECTORY_BYTES / 1000} KB; remove one first.`,
        )
      : error;
  }
  console.log(`${organisation.name} is marked as often impersonated.`);
}

async function remove(
  typed: string,
  {reason}: {reason: string},
  command: Command,
): Promise<void> {
  const name = readName(typed, 'the name');
  const store = await connect(command);
  const {organisations} = await readDirectory(store.db);
  if (!organisations.some(each => hasName(each, name))) {
    throw new OperatorError(`${quoted(name)} is not in the directory.`);
  }
  await logged(store, {action: 'unlist', target: name, reason}, () =>
    unlistOrganisation(store.db, name),
  );
  console.log(`${name} is no longer marked.`);
}

async function list(_: unknown, command: Command): Promise<void> {
  const {organisations} = await readDirectory((await connect(command)).db);
  for (const {name, aliases, domains, phone} of organisations) {
    console.log(
      `${[name, ...aliases].join(' / ')}: ${domains.concat(phone ?? []).join(', ')}`,
    );
  }
  console.log(`${organisations.length} of ${MAX_ORGANISATIONS} places used`);
}

export function addImpersonatedCommands(program: Command): void {
  const impersonated = program
    .command('impersonated')
    .description(
      'keep the directory of organisations that scammers often pose as',
    );
  impersonated
    .command('add <name>')
    .description(
      'add or replace an organisation; its contacts must be verified',
    )
    .requiredOption('--site <domains...>', 'all its sites, the main one first')
    .option('--phone <number>', 'the number to call back')
    .option('--alias <names...>', 'other names that it goes by')
    .addOption(reasonOption())
    .action(add);
  impersonated
    .command('remove <name>')
    .description('take an organisation out; its records stay')
    .addOption(reasonOption())
    .action(remove);
  impersonated.command('list').description('print the directory').action(list);
}
