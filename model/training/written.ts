import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {isUsualSuffix, suffixKind} from '../src/linkFeatures';
import {partsOf} from '../src/linkParts';
import type {Link, Text} from '../src/subjects';
import {toLink} from './findLinks';
import {pick, seededRandom} from './random';
import {linesOf, toText, type Row} from './rows';

/** The source of model-written, model-labelled rows, which are reported apart from the public ones. */
export const WRITTEN = 'written';

const FOLDER = join(__dirname, 'written');
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const DIGITS = [...'0123456789'];
const LINK_SLOT = '<link>';
const LINKS_PER_LINE = 4;
const SHARED_LINK_SHARE = 0.03;

function entriesIn(file: string): string[] {
  return linesOf(join(FOLDER, file)).flatMap(line => line.split(' '));
}

/** One of the patterns, with `#` as a digit, `@` as a letter and `*` as either. */
function filled(patterns: readonly string[], random: () => number): string {
  return pick(patterns, random)
    .replace(/\*/g, () => pick([...LETTERS, ...DIGITS], random))
    .replace(/#/g, () => pick(DIGITS, random))
    .replace(/@/g, () => pick(LETTERS, random));
}

/** A line with `<link>` gives several rows, so that no wording is tied to one kind of link. */
function rowsOf(
  line: string,
  isScam: boolean,
  nextLink: () => string,
): Row<Text>[] {
  const length = line.includes(LINK_SLOT) ? LINKS_PER_LINE : 1;
  return Array.from({length}, () => ({
    subject: toText(line.replace(LINK_SLOT, nextLink)),
    isScam,
    source: WRITTEN,
    line,
    share: 1 / length,
  }));
}

export function writtenTexts(): Row<Text>[] {
  const random = seededRandom(0x5be0cd19);
  return readdirSync(FOLDER)
    .filter(file => file.startsWith('texts-'))
    .sort()
    .flatMap(file => {
      const isScam = file.startsWith('texts-scam');
      const topic = file.split(/[-.]/)[2];
      const links = entriesIn(`links-${isScam ? 'scam' : 'genuine'}.txt`);
      return linesOf(join(FOLDER, file)).flatMap(line =>
        rowsOf(line, isScam, () => `https://${filled(links, random)}`).map(
          row => ({...row, topic}),
        ),
      );
    });
}

/**
 * The genuine lines beside the link data's genuine sites. Few public genuine texts
 * have a link, so without these any unfamiliar address would count as a lure.
 */
export function sharedLinkTexts(rows: readonly Row<Link>[]): Row<Text>[] {
  const random = seededRandom(0x3c6ef372);
  const links = rows.filter(row => !row.isScam).map(row => row.subject);
  // The lists are mostly home pages, while people mostly share inner ones.
  const pages = links.filter(link => partsOf(link).path).map(link => link.href);
  const sites = links.map(link => link.href);
  return writtenTexts().flatMap(({line = '', isScam}) =>
    !isScam && line.includes(LINK_SLOT)
      ? rowsOf(line, false, () =>
          pick(random() < 0.5 ? pages : sites, random),
        ).map(row => ({...row, share: SHARED_LINK_SHARE}))
      : [],
  );
}

/** For figures, in which every line counts once. */
export function onePerLine(rows: readonly Row<Text>[]): Row<Text>[] {
  return rows.filter((row, at) => row.line !== rows[at - 1]?.line);
}

/**
 * Lists of popular sites hold home pages, while a phone also meets sign-in pages,
 * tracking links and back-end hosts. This adds those, listed and composed.
 */
export function writtenLinks(rows: readonly Row<Link>[]): Row<Link>[] {
  const random = seededRandom(0x1f123bb5);
  const subdomains = entriesIn('subdomains.txt');
  const paths = entriesIn('paths.txt');
  const composed = rows
    .filter(row => !row.isScam && hasOwnDomain(row.subject) && random() < 0.16)
    .map(({subject: {domain}}) =>
      random() < 0.7
        ? `${filled(subdomains, random)}.${domain}`
        : `${domain}/${filled(paths, random)}`,
    );
  return [...entriesIn('hosts.txt'), ...composed].flatMap(address => {
    const subject = toLink(`https://${address}`);
    return subject ? [{subject, isScam: false, source: WRITTEN}] : [];
  });
}

function hasOwnDomain(link: Link): boolean {
  return isUsualSuffix(suffixKind(partsOf(link).suffix));
}
