import {InvalidArgumentError, Option, type Command} from 'commander';
import {REGIONS} from '../../src/domain/numbers';
import {readName} from './fields';

export interface SharedOptions {
  project?: string;
  region: string;
}

export function sharedOptions(command: Command): SharedOptions {
  return command.optsWithGlobals();
}

export function parseRegion(text: string): string {
  const region = text.trim().toUpperCase();
  if (!REGIONS.includes(region)) {
    throw new InvalidArgumentError('Use a two-letter code such as US or GB.');
  }
  return region;
}

export function reasonOption(): Option {
  return new Option('--reason <text>', 'why, for the log')
    .argParser(text => readName(text, 'the reason'))
    .makeOptionMandatory();
}

export function senderOption(): Option {
  return new Option(
    '--sender',
    "the subject is a text's short code or sender name",
  );
}
