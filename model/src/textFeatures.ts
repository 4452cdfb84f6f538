import {CUES} from './lexicon/cues';
import {lazy} from './lexicon/lists';
import {hashOf, mix} from './linear';
import {stemOf, tokensOf} from './tokens';

export interface Word {
  token: string;
  /** The word alone, and with the one before it. */
  grams: number[];
  /** The hashed cues of the phrases that start here. */
  cues: number[];
}

interface PhraseTree {
  cue?: number;
  next?: Map<string, PhraseTree>;
}

export const GRAMS_PER_WORD = 2;
const BIAS = hashOf('bias');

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

export function readWords(text: string): Word[] {
  const tokens = tokensOf(text);
  const stems = tokens.map(stemOf);
  let previous = 0;
  return tokens.map((token, at) => {
    const hash = hashOf(stems[at] ?? '');
    const grams = [hash, mix(mix(previous, 1), hash)];
    previous = hash;
    return {token, grams, cues: cuesAt(stems, at)};
  });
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

/** Each cue of a passage and of the message's links, and each pair of them. */
export function signalsOf(
  words: readonly Word[],
  linkCues: readonly number[],
): number[] {
  const cues = [...new Set(words.flatMap(word => word.cues)), ...linkCues];
  const signals = [BIAS, ...cues];
  for (const first of cues) {
    for (const second of cues) {
      if (first < second) {
        signals.push(mix(mix(first, 2), second));
      }
    }
  }
  return signals;
}
