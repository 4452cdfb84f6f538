import {BAITS, REQUESTS, SMALL_TALK} from './lexicon/cueRoles';
import {lazy} from './lexicon/lists';
import {gramScale, hashOf, mix, type Features} from './linear';
import {ELSEWHERE} from './linkCues';
import {cueHash, findCues, wordHash} from './phrases';
import type {Text} from './subjects';
import {tokensOf} from './tokens';

export interface Word {
  token: string;
  /** The word alone and after the last one, its first letters, and each cue after the last cue. */
  grams: number[];
  /** The hashed cues of the phrases that start here. */
  cues: number[];
}

/** Enough to link "verify", "verification" and "verifique", and many misspellings. */
const PREFIX_LENGTH = 4;
const PREFIX_SEED = hashOf('prefix');
/** Most pairs of cues are seen only a few times, so each counts for less. */
const PAIR_SHARE = 0.6;
const LENGTH_STEPS = [4, 8, 14, 22, 32, 44];
const LENGTH_ALONE = hashOf('length');
const LENGTH_WITH_LINK = hashOf('length with a link');
const BAIT_COUNTS = [1, 2, 3].map(count => hashOf(`at least ${count} baits`));
const ASKS_NOTHING = hashOf('asks nothing');

export const BIAS = hashOf('bias');

const baits = lazy(() => new Set(BAITS.map(cueHash)));
const requests = lazy(() => [ELSEWHERE, ...REQUESTS.map(cueHash)]);
const smallTalk = lazy(() => new Set(SMALL_TALK.map(cueHash)));

export function readWords(text: Text): Word[] {
  const tokens = tokensOf(text);
  const hashes = tokens.map(wordHash);
  const cuesByWord = findCues(hashes);
  let lastWord = 0;
  let lastCue = 0;
  return tokens.map((token, at) => {
    const hash = hashes[at] ?? 0;
    const cues = cuesByWord[at] ?? [];
    const grams = [hash, mix(mix(lastWord, 1), hash)];
    lastWord = hash;
    if (token.length > PREFIX_LENGTH) {
      grams.push(hashOf(token.slice(0, PREFIX_LENGTH), PREFIX_SEED));
    }
    cues.forEach(cue => {
      grams.push(mix(mix(lastCue, 2), cue));
      lastCue = cue;
    });
    return {token, grams, cues};
  });
}

export function wordScale(wordCount: number): number {
  return gramScale(2 * wordCount);
}

export function isTelling(cue: number): boolean {
  return !smallTalk().has(cue);
}

/** A passage's length, and its cues and those of a link, alone and in pairs. */
export function cueFeatures(
  wordCount: number,
  passageCues: readonly number[],
): Features {
  const found = new Set(passageCues);
  const cues = [...found];
  const allBaits = baits();
  cues.push(
    ...BAIT_COUNTS.slice(0, cues.filter(cue => allBaits.has(cue)).length),
  );
  if (!requests().some(request => found.has(request))) {
    cues.push(ASKS_NOTHING);
  }
  const pairs = pairsOf(cues);
  const length = mix(
    found.has(ELSEWHERE) ? LENGTH_WITH_LINK : LENGTH_ALONE,
    LENGTH_STEPS.filter(step => wordCount > step).length,
  );
  return {
    signals: cues.concat(BIAS, length),
    gramGroups: [{hashes: pairs, scale: PAIR_SHARE * gramScale(pairs.length)}],
  };
}

/** A pair's hash is a sum, so that order doesn't count. */
function pairsOf(cues: readonly number[]): number[] {
  const pairs: number[] = [];
  cues.forEach((cue, at) => {
    for (let before = 0; before < at; before++) {
      pairs.push((cue + (cues[before] ?? 0)) | 0);
    }
  });
  return pairs;
}
