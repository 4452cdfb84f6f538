import {trimEnd} from './characters';
import {isAddress, isRealEnding} from './hosts';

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

/** Real endings that are also everyday English or Spanish words, or file types. */
const EVERYDAY_WORDS = new Set(
  `ad ah al am as at be by da de do eg eh es ga ha id ie im in is it la ma me mo
  mr ms my na no ok pa pm re se si so st to tu us ya yo
  age baby best book bye buy call car care case cool dad date day deal eat
  family fast final food free fun gift got help here home hot how like living
  lol love man meet mom new next now off one open pay phone play read room run
  safe save school show talk team tel test today wow work you
  md mov pl py rs sh zip`.split(/\s+/),
);

/** Drops words that follow a site's name with no space, as in `example.net.Thanks`. */
function upToRealEnding(labels: readonly string[]): string[] {
  const shortest = Math.max(2, labels.length - MAX_GLUED_WORDS);
  for (let length = labels.length; length >= shortest; length -= 1) {
    const label = labels[length - 1] ?? '';
    const beforeGlue = /^[a-z]+(?=[^a-z\d\u00c0-\u052f\u1e00-\u1eff])/i.exec(
      label,
    )?.[0];
    const ending = [label, beforeGlue].find(
      option => option && isRealEnding(option),
    );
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
  const looksMadeUp =
    /[a-z][-\d]|-[a-z]/i.test(name) ||
    (labels.length > 2 && /^(?:com?|org|net|go[vb]|ac|edu)$/i.test(name));
  return (
    !looksMadeUp &&
    (startsSentence(labels) || EVERYDAY_WORDS.has(ending.toLowerCase()))
  );
}

const sure = (host: string): HostReadings => ({likely: host, possible: null});

/** Reads dotted words that have no path after them. */
export function readHost(written: string, hasScheme: boolean): HostReadings {
  const host = trimEnd(written, '.。．｡-_');
  const labels = upToRealEnding(host.split(DOTS));
  if (labels.length === 0) {
    return hasScheme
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
  return hasScheme || !isProse ? sure(whole) : {likely: null, possible: whole};
}

/** Whether dotted words before a path name a site, unlike those of `a.m/p.m`. */
export function namesSite(host: string): boolean {
  const labels = trimEnd(host, '.').split(DOTS);
  return (
    isAddress(host) ||
    (labels.length > 1 && isRealEnding(labels[labels.length - 1] ?? ''))
  );
}
