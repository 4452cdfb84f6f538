import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {suffixKind} from '../src/linkFeatures';
import {partsOf} from '../src/linkParts';
import type {Link, Text} from '../src/subjects';
import {toLink} from './findLinks';
import {pick, seededRandom} from './random';
import {linesOf, toText, type Row} from './rows';

/** The source of model-written, model-labelled rows, which no reported figure counts. */
export const WRITTEN = 'written';

const FOLDER = join(__dirname, 'written');
const ID_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789'];

function entriesIn(file: string): string[] {
  return linesOf(join(FOLDER, file)).flatMap(line => line.split(' '));
}

export function writtenTexts(): Row<Text>[] {
  return readdirSync(FOLDER)
    .filter(file => file.startsWith('texts-'))
    .sort()
    .flatMap(file =>
      linesOf(join(FOLDER, file)).map(line => ({
        subject: toText(line),
        isScam: file.startsWith('texts-scam'),
        source: WRITTEN,
      })),
    );
}

/**
 * Lists of popular sites hold home pages, while a phone also meets sign-in pages,
 * tracking links and back-end hosts. This adds those, listed and composed.
 */
export function writtenLinks(rows: readonly Row<Link>[]): Row<Link>[] {
  const random = seededRandom(0x1f123bb5);
  const subdomains = entriesIn('subdomains.txt');
  const paths = entriesIn('paths.txt');
  const filled = (patterns: readonly string[]): string =>
    pick(patterns, random)
      .replace(/\*/g, () => pick(ID_CHARACTERS, random))
      .replace(/#/g, () => String(Math.floor(random() * 10)));
  const composed = rows
    .filter(row => !row.isScam && hasOwnDomain(row.subject) && random() < 0.16)
    .map(({subject: {domain}}) =>
      random() < 0.7
        ? `${filled(subdomains)}.${domain}`
        : `${domain}/${filled(paths)}`,
    );
  return [...entriesIn('hosts.txt'), ...composed].flatMap(address => {
    const subject = toLink(`https://${address}`);
    return subject ? [{subject, isScam: false, source: WRITTEN}] : [];
  });
}

function hasOwnDomain(link: Link): boolean {
  return ['country', 'generic'].includes(suffixKind(partsOf(link).suffix));
}
