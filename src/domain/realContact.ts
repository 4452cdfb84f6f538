import type {Organisation} from '@kithbell/contract/community';
import {MAX_LABEL_LENGTH} from './webAddress';

/** What an item says and where it leads. Leave out links and numbers known to be Safe. */
export interface Approach {
  /** A text's words; empty for a bare link. */
  wording: string;
  links: ReadonlyArray<{host: string; domain: string}>;
  /** The E.164 numbers that it asks the reader to call. */
  numbers: readonly string[];
}

interface Mention {
  organisation: Organisation;
  /** The name is written in capitals, like IRS. */
  initials: boolean;
  length: number;
}

interface NameIndex {
  names: Map<string, Mention>;
  /** The lengths of the names that begin with each three letters. */
  lengths: Map<string, number[]>;
  contacts: Set<string>;
}

const SHORTEST_NAME = 3;
/** A shorter name may be an everyday word, or sit inside one: chase, purchase. */
const DISTINCT_FROM = 8;

/** Scammers write paypa1 and amaz0n. */
const fold = (text: string): string =>
  text.toLowerCase().replace(/[1i]/g, 'l').replace(/0/g, 'o');

/** What a made-up address puts next to a borrowed name. */
const LURES = fold(
  'my|us|uk|get|www|com|gov|id|pay|payment|tax|help|bank|post|mail|toll|claim|' +
    'alert|login|signin|secure|security|verify|update|online|account|billing|' +
    'refund|reward|support|service|official|parcel|package|track|tracking|' +
    'delivery|redelivery|shipping|cuenta|pago|envio|entrega|paquete|soporte',
);
const LURES_BEFORE = new RegExp(`(?:^|[-_])(?:(?:${LURES})s?)+[-_]?$`);
const LURES_AFTER = new RegExp(`^[-_]?(?:(?:${LURES})s?)+(?:$|[-_\\d])`);

const indexes = new WeakMap<readonly Organisation[], NameIndex>();

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return plain.match(/[A-Za-z0-9\u00c0-\u1fff]+/g) ?? [];
}

/** Whether a name is long enough to be looked for. */
export function isFindableName(name: string): boolean {
  return wordsOf(name).join('').length >= SHORTEST_NAME;
}

function buildIndex(directory: readonly Organisation[]): NameIndex {
  const index: NameIndex = {
    names: new Map(),
    lengths: new Map(),
    contacts: new Set(
      directory.flatMap(({domains, phone}) => domains.concat(phone ?? [])),
    ),
  };
  for (const organisation of directory) {
    for (const written of [organisation.name, ...organisation.aliases]) {
      const name = fold(wordsOf(written).join(''));
      const start = name.slice(0, SHORTEST_NAME);
      const lengths = index.lengths.get(start) ?? [];
      if (!lengths.includes(name.length)) {
        index.lengths.set(
          start,
          [...lengths, name.length].sort((a, b) => b - a),
        );
      }
      const initials = written === written.toUpperCase();
      index.names.set(name, {organisation, initials, length: name.length});
    }
  }
  indexes.set(directory, index);
  return index;
}

/** The organisation with the longest name that starts at `at` and passes `counts`. */
function namedAt(
  {names, lengths}: NameIndex,
  letters: string,
  at: number,
  counts: (mention: Mention, at: number) => boolean,
): Organisation | null {
  const possible = lengths.get(letters.slice(at, at + SHORTEST_NAME));
  if (!possible) {
    return null;
  }
  for (const length of possible) {
    const mention = names.get(letters.slice(at, at + length));
    if (mention && counts(mention, at)) {
      return mention.organisation;
    }
  }
  return null;
}

function namedInLabel(index: NameIndex, label: string): Organisation | null {
  const letters = fold(label.replace(/[-_]/g, ''));

  function counts({length, initials}: Mention, at: number): boolean {
    if (length >= DISTINCT_FROM) {
      return true;
    }
    const places = [...label.matchAll(/[^-_]/g)].map(found => found.index);
    const before = label.slice(0, places[at]);
    const after = label.slice((places[at + length - 1] ?? 0) + 1);
    const lureBefore = LURES_BEFORE.test(fold(before));
    const lureAfter = LURES_AFTER.test(fold(after.replace(/\d+$/, '')));
    const standsApart =
      (lureBefore || !/[a-z]$/.test(before)) &&
      (lureAfter || !/^[a-z]/.test(after));
    const alone = !/[a-z]/.test(before + after);
    return (
      standsApart &&
      (alone || lureBefore || lureAfter || (initials && length > SHORTEST_NAME))
    );
  }

  let named: Organisation | null = null;
  for (let at = 0; !named && at <= letters.length - SHORTEST_NAME; at++) {
    named = namedAt(index, letters, at, counts);
  }
  return named;
}

function namedInWording(
  index: NameIndex,
  wording: string,
): Organisation | null {
  const words = wordsOf(wording);
  const written = words.join('');
  const letters = fold(written);
  const edges = new Set([0]);
  let edge = 0;
  words.forEach(word => edges.add((edge += word.length)));

  function counts({length, initials}: Mention, at: number): boolean {
    if (!edges.has(at + length)) {
      return false;
    }
    const name = written.slice(at, at + length);
    return initials
      ? length > SHORTEST_NAME || name === name.toUpperCase()
      : length >= DISTINCT_FROM || name !== name.toLowerCase();
  }

  for (const at of edges) {
    const named = namedAt(index, letters, at, counts);
    if (named) {
      return named;
    }
  }
  return null;
}

/**
 * The organisation that a text or an address names while leading elsewhere.
 * The names are indexed once for each `directory` array, so keep it.
 */
export function findImpersonated(
  directory: readonly Organisation[],
  {wording, links, numbers}: Approach,
): Organisation | null {
  if (links.length === 0 && (numbers.length === 0 || wording === '')) {
    return null;
  }
  const index = indexes.get(directory) ?? buildIndex(directory);
  const strayLinks = links.filter(({domain}) => !index.contacts.has(domain));
  for (const {host, domain} of strayLinks) {
    const suffixLabels = domain.split('.').length - 1;
    for (const label of host.split('.').slice(0, -suffixLabels)) {
      const named =
        label.length <= MAX_LABEL_LENGTH && namedInLabel(index, label);
      if (named) {
        return named;
      }
    }
  }
  const leadsElsewhere =
    strayLinks.length > 0 || numbers.some(each => !index.contacts.has(each));
  return leadsElsewhere && wording ? namedInWording(index, wording) : null;
}
