import {slotOf, ZERO_LEVEL, type Features, type Weights} from '../src/linear';
import {seededRandom, shuffled} from './random';

export interface Example {
  features: Features;
  isScam: boolean;
  importance: number;
}

export interface FitSettings {
  /** A prime, so that every bit of a hash counts. */
  slots: number;
  passes: number;
  rate: number;
  decay: number;
  /** The share of features hidden at each step, so that none is relied on alone. */
  dropout: number;
  /** Designed signals learn at this fraction of the rate. */
  signalRate: number;
  /** Added to every margin while fitting. Below 0, a row is genuine until its features say otherwise. */
  prior?: number;
  /** The part of a row's features that one step sees. */
  viewOf?(features: Features, random: () => number): Features;
}

const HIGHEST_LEVEL = 45;
/** Fixed, so that margins stay comparable when a source is left out. */
const SCAM_TO_GENUINE_WEIGHT = 0.7;

/** Logistic regression by AdaGrad. */
export function fit(
  examples: readonly Example[],
  settings: FitSettings,
): Weights {
  const {slots, passes, rate, decay, dropout, signalRate} = settings;
  const {prior = 0, viewOf} = settings;
  const random = seededRandom(0x2545f491);
  const weights = new Float64Array(slots);
  const squares = new Float64Array(slots).fill(0.1);
  const order = shuffled(examples, random);
  const kept = (hashes: readonly number[]): number[] =>
    hashes.filter(() => random() >= dropout).map(hash => slotOf(hash, slots));

  const scamBalance =
    (totalImportance(examples, false) / totalImportance(examples, true)) *
    SCAM_TO_GENUINE_WEIGHT;

  for (let pass = 0; pass < passes; pass++) {
    for (const {features, isScam, importance} of order) {
      const {signals, gramGroups} = viewOf?.(features, random) ?? features;
      const groups = [
        {active: kept(signals), value: 1, pace: rate * signalRate},
        ...gramGroups.map(({hashes, scale}) => ({
          active: kept(hashes),
          value: scale,
          pace: rate,
        })),
      ];
      let margin = prior;
      for (const {active, value} of groups) {
        for (const slot of active) {
          margin += ((weights[slot] ?? 0) * value) / (1 - dropout);
        }
      }
      const error =
        (1 / (1 + Math.exp(-margin)) - Number(isScam)) *
        importance *
        (isScam ? scamBalance : 1);
      for (const {active, value, pace} of groups) {
        for (const slot of active) {
          const weight = weights[slot] ?? 0;
          const slope = error * value + decay * weight;
          const square = (squares[slot] ?? 0) + slope * slope;
          squares[slot] = square;
          weights[slot] = weight - (pace * slope) / Math.sqrt(square);
        }
      }
    }
  }
  return quantise(weights);
}

function totalImportance(
  examples: readonly Example[],
  isScam: boolean,
): number {
  return examples.reduce(
    (sum, example) =>
      sum + (example.isScam === isScam ? example.importance : 0),
    0,
  );
}

function quantise(weights: Float64Array): Weights {
  const largest = weights.reduce(
    (most, weight) => Math.max(most, Math.abs(weight)),
    0,
  );
  const step = Number((largest / HIGHEST_LEVEL ** 2).toPrecision(5));
  const codes = Uint8Array.from(
    weights,
    weight =>
      ZERO_LEVEL +
      Math.sign(weight) * Math.round(Math.sqrt(Math.abs(weight) / step)),
  );
  return {levels: Buffer.from(codes).toString('latin1'), step};
}
