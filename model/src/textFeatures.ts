import {BAITS, CUES} from './lexicon/cues';
import {entriesOf, lazy} from './lexicon/lists';
import {gramScale, hashOf, mix, type Features} from './linear';
import {ELSEWHERE} from './linkCues';
import type {Text} from './subjects';
import {stemOf, tokensOf} from './tokens';

export interface Word {
  token: string;
  /** The word alone, with the one before it, and its first letters. */
  grams: number[];
  /** The hashed cues of the phrases that start here. */
  cues: number[];
}

interface PhraseTree {
  cue?: number;
  next?: Map<string, PhraseTree>;
}

/** Enough to link "verify", "verification" and "verifique", and many misspellings. */
const PREFIX_LENGTH = 4;
const PREFIX_SEED = hashOf('prefix');
/** Most pairs of cues are seen only a few times, so each counts for less. */
const PAIR_SHARE = 0.6;
const LENGTH_STEPS = [4, 8, 14, 22, 32, 44];
const BIAS = hashOf('bias');
const BAIT_COUNTS = [1, 2, 3].map(count => hashOf(`at least ${count} baits`));

const baits = lazy(
  () => new Set(entriesOf(BAITS).map(name => hashOf(`cue ${name}`))),
);

const phraseTree = lazy(() => {
  const root: PhraseTree = {};
  for (const [name, phrases] of Object.entries(CUES)) {
    const cue = hashOf(`cue ${name}`);
    for (const phrase of phrases.split(',')) {
      let node = root;
      for (const stem of phrase.trim().split(' ').map(stemOf)) {
        node.next ??= new Map();
        const child: PhraseTree = node.next.get(stem) ?? {};
        node.next.set(stem, child);
        node = child;
      }
      node.cue = cue;
    }
  }
  return root;
});

export function readWords(text: Text): Word[] {
  const tokens = tokensOf(text);
  const stems = tokens.map(stemOf);
  let previous = 0;
  return tokens.map((token, at) => {
    const hash = hashOf(stems[at] ?? '');
    const grams = [hash, mix(mix(previous, 1), hash)];
    if (token.length > PREFIX_LENGTH) {
      grams.push(hashOf(token.slice(0, PREFIX_LENGTH), PREFIX_SEED));
    }
    previous = hash;
    return {token, grams, cues: cuesAt(stems, at)};
  });
}

export function wordScale(wordCount: number): number {
  return gramScale(2 * wordCount);
}

function cuesAt(stems: readonly string[], from: number): number[] {
  const cues: number[] = [];
  let node: PhraseTree | undefined = phraseTree();
  for (let at = from; node; at++) {
    node = node.next?.get(stems[at] ?? '');
    if (node?.cue !== undefined) {
      cues.push(node.cue);
    }
  }
  return cues;
}

/** A passage's length, and its cues and those of a link, alone and in pairs. */
export function cueFeatures(
  words: readonly Word[],
  linkCues: readonly number[],
): Features {
  const found = new Set(linkCues);
  for (const word of words) {
    word.cues.forEach(cue => found.add(cue));
  }
  const baitCount = [...found].filter(cue => baits().has(cue)).length;
  const cues = [...found, ...BAIT_COUNTS.slice(0, baitCount)];
  const pairs: number[] = [];
  for (const first of cues) {
    for (const second of cues) {
      if (first < second) {
        pairs.push(mix(mix(first, 2), second));
      }
    }
  }
  const length = LENGTH_STEPS.filter(step => words.length > step).length;
  return {
    signals: [
      BIAS,
      ...cues,
      hashOf(`length ${length} ${found.has(ELSEWHERE)}`),
    ],
    gramGroups: [{hashes: pairs, scale: PAIR_SHARE * gramScale(pairs.length)}],
  };
}
