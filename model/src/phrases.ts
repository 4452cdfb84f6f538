import {ENGLISH_CUES} from './lexicon/englishCues';
import {lazy} from './lexicon/lists';
import {SPANISH_CUES} from './lexicon/spanishCues';
import {hashOf, HASH_SEED, mix} from './linear';

/** Marks the first words of a longer phrase. */
const UNFINISHED = 0;

export function cueHash(name: string): number {
  return hashOf(`cue ${name}`);
}

/** A plural is its singular. Tenses stay apart: "confirm" asks, and "confirmed" only tells. */
export function wordHash(token: string): number {
  const isPlural = token.length > 3 && token.endsWith('s');
  return hashOf(isPlural ? token.slice(0, -1) : token);
}

const cuesByPhrase = lazy(() => {
  const cues = new Map<number, number>();
  for (const [name, phrases] of [
    ...Object.entries(SPANISH_CUES),
    ...Object.entries(ENGLISH_CUES),
  ]) {
    const cue = cueHash(name);
    for (const phrase of phrases.split(/,\s+/)) {
      const whole = phrase.split(' ').reduce((start, word) => {
        if (!cues.has(start)) {
          cues.set(start, UNFINISHED);
        }
        return mix(start, wordHash(word));
      }, HASH_SEED);
      cues.set(whole, cue);
    }
  }
  return cues;
});

/** For each hashed word, the cues of the phrases that start there. */
export function findCues(words: readonly number[]): number[][] {
  const cues = cuesByPhrase();
  return words.map((_, from) => {
    const found: number[] = [];
    let phrase = HASH_SEED;
    for (let at = from; at < words.length; at++) {
      phrase = mix(phrase, words[at] ?? 0);
      const cue = cues.get(phrase);
      if (cue === undefined) {
        break;
      }
      if (cue !== UNFINISHED) {
        found.push(cue);
      }
    }
    return found;
  });
}
