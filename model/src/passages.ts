import {gramScale, sumOf, type Weights} from './linear';
import {GRAMS_PER_WORD, signalsOf, type Word} from './textFeatures';

const PASSAGE_LENGTHS = [28, 72];
const LONGEST_PASSAGE = Math.max(...PASSAGE_LENGTHS);
/** A long message gets many tries and a passage lacks context, so each counts for less. */
const EXCERPT_DISCOUNT = 0.75;

/** Reads a long message in overlapping passages, so that filler can't hide a scam. */
export function worstPassageMargin(
  weights: Weights,
  words: readonly Word[],
  linkCues: readonly number[],
): number {
  let total = 0;
  const totals = [0].concat(
    words.map(word => (total += sumOf(weights, word.grams))),
  );
  const marginBetween = (from: number, to: number): number =>
    ((totals[to] ?? 0) - (totals[from] ?? 0)) *
      gramScale((to - from) * GRAMS_PER_WORD) +
    sumOf(weights, signalsOf(words.slice(from, to), linkCues));

  let worst =
    words.length > LONGEST_PASSAGE ? -Infinity : marginBetween(0, words.length);
  for (const length of PASSAGE_LENGTHS.filter(each => each < words.length)) {
    const stride = length / 4;
    for (let end = length; end < words.length + stride; end += stride) {
      const to = Math.min(end, words.length);
      worst = Math.max(
        worst,
        marginBetween(to - length, to) - EXCERPT_DISCOUNT,
      );
    }
  }
  return worst;
}
