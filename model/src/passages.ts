import {marginOf, sumOf, type Weights} from './linear';
import {cueFeatures, isTelling, wordScale, type Word} from './textFeatures';

/** A run of a message's words, weighed as far as it can be without a link. */
export interface Passage {
  wordCount: number;
  wordMargin: number;
  cues: number[];
}

type Span = [from: number, to: number];

const SHORT_PASSAGE = 28;
const LONG_PASSAGE = 72;
/** A long message gets many tries and a passage lacks context, so each counts for less. */
const EXCERPT_DISCOUNT = 0.6;
/** Cutting filler loses nothing, but an advert cut from its small print reads like a scam. */
const LOST_CUE_DISCOUNT = 0.5;
const LARGEST_DISCOUNT = 2.5;

/** Reads a long message in overlapping passages, so that filler can't hide a scam. */
export function passagesOf(
  weights: Weights,
  words: readonly Word[],
): Passage[] {
  const cues = words.flatMap(word => word.cues);
  const cuesBefore = runningTotals(words.map(word => word.cues.length));
  const sumBefore = runningTotals(
    words.map(word => sumOf(weights, word.grams)),
  );
  const telling = words.map(word => word.cues.some(isTelling));
  const allKinds = tellingKinds(cues);

  return [
    ...spansOf(words.length, LONG_PASSAGE),
    // Plain words at either end would water down a short scam.
    ...spansOf(words.length, SHORT_PASSAGE).map(span => trimmed(span, telling)),
  ].map(([from, to]) => {
    const kept = cues.slice(cuesBefore[from], cuesBefore[to]);
    const wordCount = to - from;
    const sum = (sumBefore[to] ?? 0) - (sumBefore[from] ?? 0);
    const discount =
      wordCount < words.length ? discountFor(allKinds - tellingKinds(kept)) : 0;
    return {
      wordCount,
      wordMargin: sum * wordScale(wordCount) - discount,
      cues: kept,
    };
  });
}

export function worstPassageMargin(
  weights: Weights,
  passages: readonly Passage[],
  linkCues: readonly number[],
): number {
  return passages.reduce((worst, {wordCount, wordMargin, cues}) => {
    const features = cueFeatures(wordCount, cues.concat(linkCues));
    return Math.max(worst, wordMargin + marginOf(weights, features));
  }, -Infinity);
}

function tellingKinds(cues: readonly number[]): number {
  return [...new Set(cues)].filter(isTelling).length;
}

function discountFor(lostKinds: number): number {
  return Math.min(
    EXCERPT_DISCOUNT + lostKinds * LOST_CUE_DISCOUNT,
    LARGEST_DISCOUNT,
  );
}

function runningTotals(values: readonly number[]): number[] {
  let total = 0;
  return [0].concat(values.map(value => (total += value)));
}

function spansOf(wordCount: number, length: number): Span[] {
  const last = Math.max(0, wordCount - length);
  const spans: Span[] = [[last, wordCount]];
  for (let from = 0; from < last; from += length / 4) {
    spans.push([from, from + length]);
  }
  return spans;
}

function trimmed([from, to]: Span, telling: readonly boolean[]): Span {
  const within = telling.slice(from, to);
  return within.includes(true)
    ? [from + within.indexOf(true), from + within.lastIndexOf(true) + 1]
    : [from, to];
}
