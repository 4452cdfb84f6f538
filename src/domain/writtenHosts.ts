import {isAscii, trimEnd} from './characters';
import {hasLongSuffix, isAddress, isRealEnding} from './hosts';

/** What dotted words in a text may stand for. */
export interface HostReadings {
  /** The site that they name, if they clearly name one. */
  likely: string | null;
  /** A site that they spell, though they read as prose with a missing space. */
  possible: string | null;
}

const DOTS = /[.。．｡]/;
const NEVER_PROSE = /^(?:com|net|org|gov|edu|info|biz|xyz|example)$/i;
const CAPITALISED = /^[A-Z][a-z]+$/;
const MAX_GLUED_WORDS = 3;
/** An ending that runs into an emoji or another script, or into the next sentence. */
const BEFORE_GLUE = [
  /^[a-z]+(?=[^a-z\d\u00c0-\u052f\u1e00-\u1eff])/i,
  /^[a-z]{3,}(?=[A-Z\d])/,
];
/** Has a digit or a hyphen, or is longer than nearly any word. */
const MADE_UP_NAME = /[a-z][-\d]|[-\d][a-z]{3}|^[a-z]{12}/;
/** Unlike a version or a dotted phone number. */
const LIKELY_ADDRESS =
  /^(?=\d{3}|.*\d{3}.*\d{3})(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.|$)){4}$/;

/** Real endings that are also everyday English or Spanish words, or file types. */
const EVERYDAY_WORDS = new Set(
  `ad ah al am as at be by da de do eg eh es ga ha id ie im in is it la ma me mo
  mr ms my na no ok pa pm re se si so st to tu us ya yo
  age baby best book bye buy call car care case cool dad date day deal eat
  family fast final food free fun gift got help here home hot how ice like
  lol love man meet mom new next now off one open pay phone play read room run
  living onion safe save school show talk team tel test today wow work you
  md mov pl py rs sh zip`.split(/\s+/),
);

/** Drops words that follow a site's name with no space, as in `example.net.Thanks`. */
function upToRealEnding(labels: readonly string[]): string[] {
  const shortest = Math.max(2, labels.length - MAX_GLUED_WORDS);
  for (let length = labels.length; length >= shortest; length -= 1) {
    const label = labels[length - 1] ?? '';
    const ending = [
      label,
      ...BEFORE_GLUE.map(start => start.exec(label)?.[0]),
    ].find(option => option && isRealEnding(option));
    if (ending) {
      return [...labels.slice(0, length - 1), ending];
    }
  }
  return [];
}

function startsSentence(labels: readonly string[]): boolean {
  const [name = '', ending = ''] = labels.slice(-2);
  return (
    CAPITALISED.test(ending) &&
    !NEVER_PROSE.test(ending) &&
    !(labels.length > 2 && CAPITALISED.test(name) && isRealEnding(name))
  );
}

function readsAsProse(labels: readonly string[]): boolean {
  const [name = '', ending = ''] = labels.slice(-2);
  if (NEVER_PROSE.test(ending) || /^www$/i.test(labels[0] ?? '')) {
    return false;
  }
  // Initials, numbered points and amounts, as in B.Sc, 2.Buy and 40.in.
  if (labels.length === 2 ? /^(?:.|\d+)$/.test(name) : /^\d+$/.test(name)) {
    return true;
  }
  return (
    (startsSentence(labels) ||
      (labels.length === 2 && EVERYDAY_WORDS.has(ending.toLowerCase()))) &&
    !MADE_UP_NAME.test(name.toLowerCase()) &&
    !hasLongSuffix(labels.join('.').toLowerCase())
  );
}

const sure = (host: string): HostReadings => ({likely: host, possible: null});

/** Reads dotted words that have no path after them. */
export function readHost(written: string, hasScheme: boolean): HostReadings {
  const host = trimEnd(written, '.。．｡-_');
  const labels = upToRealEnding(host.split(DOTS));
  if (labels.length === 0) {
    return hasScheme || (isAddress(host) && LIKELY_ADDRESS.test(host))
      ? sure(host)
      : {likely: null, possible: isAddress(host) ? host : null};
  }
  const whole = labels.join('.');
  const shorter = labels.slice(0, -1);
  if (
    startsSentence(labels) &&
    upToRealEnding(shorter).length === shorter.length &&
    (hasScheme || !readsAsProse(shorter))
  ) {
    return {likely: shorter.join('.'), possible: whole};
  }
  const isProse = readsAsProse(labels) || /[^\0-~]。[^\0-~]+$/.test(host);
  if (isProse && !hasScheme) {
    return {likely: null, possible: whole};
  }
  // What was dropped may be an ending that is newer than our list.
  return {
    likely: whole,
    possible: whole !== host && isAscii(host) ? host : null,
  };
}

/** Whether dotted words before a path name a site, unlike those of `a.m/p.m`. */
export function namesSite(host: string): boolean {
  const labels = trimEnd(host, '.').split(DOTS);
  return (
    isAddress(host) ||
    (labels.length > 1 && isRealEnding(labels[labels.length - 1] ?? ''))
  );
}
