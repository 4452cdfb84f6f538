import {marginOf, sumOf, type Weights} from './linear';
import {cueFeatures, wordScale, type Word} from './textFeatures';

type Span = [from: number, to: number];

const SHORT_PASSAGE = 28;
const LONG_PASSAGE = 72;
/** A long message gets many tries and a passage lacks context, so each counts for less. */
const EXCERPT_DISCOUNT = 0.6;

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
    ((totals[to] ?? 0) - (totals[from] ?? 0)) * wordScale(to - from) +
    marginOf(weights, cueFeatures(words.slice(from, to), linkCues));

  const trimmed = ([from, to]: Span): Span => {
    const telling = words.slice(from, to).map(isTelling);
    return telling.includes(true)
      ? [from + telling.indexOf(true), from + telling.lastIndexOf(true) + 1]
      : [from, to];
  };

  return [
    ...spansOf(words.length, LONG_PASSAGE),
    // Plain words at either end would water down a short scam.
    ...spansOf(words.length, SHORT_PASSAGE).map(trimmed),
  ].reduce(
    (worst, span) => Math.max(worst, marginBetween(...span) - EXCERPT_DISCOUNT),
    words.length > LONG_PASSAGE ? -Infinity : marginBetween(0, words.length),
  );
}

function spansOf(wordCount: number, length: number): Span[] {
  const last = Math.max(0, wordCount - length);
  const spans: Span[] = [[last, wordCount]];
  for (let from = 0; from < last; from += length / 4) {
    spans.push([from, from + length]);
  }
  return spans;
}

function isTelling(word: Word): boolean {
  return word.cues.length > 0;
}
