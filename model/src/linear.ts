/** One printable character a weight, read in place: nothing to parse at start-up. */
export interface Weights {
  levels: string;
  step: number;
}

/** The margins at which a score reaches 0.5 and 0.8. */
export interface Thresholds {
  suspicious: number;
  scam: number;
}

export type LinearModel = Weights & Thresholds;

/** Hashed n-grams, scaled so that their number alone is no evidence. */
export interface GramGroup {
  hashes: number[];
  scale: number;
}

export interface Features {
  gramGroups: GramGroup[];
  /** Hashed designed signals. */
  signals: number[];
}

export const ZERO_LEVEL = 80;
export const HASH_SEED = 0x811c9dc5 | 0;
const HASH_PRIME = 0x01000193;
const {imul} = Math;

/** One step of FNV-1a. */
export function mix(hash: number, value: number): number {
  return imul(hash ^ value, HASH_PRIME);
}

/** Spells `mix` out, since phones run this without a compiler to inline it. */
export function hashOf(text: string, seed = HASH_SEED): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) {
    hash = imul(hash ^ text.charCodeAt(at), HASH_PRIME);
  }
  return hash;
}

/** The hash of every run of three to five characters. */
export function runHashes(text: string, seed: number): number[] {
  const hashes: number[] = [];
  for (let from = 0; from + 3 <= text.length; from++) {
    let hash = seed;
    for (let at = from; at < from + 5 && at < text.length; at++) {
      hash = imul(hash ^ text.charCodeAt(at), HASH_PRIME);
      if (at - from >= 2) {
        hashes.push(hash);
      }
    }
  }
  return hashes;
}

export function slotOf(hash: number, slots: number): number {
  return (hash >>> 0) % slots;
}

export function gramScale(count: number): number {
  return 3 / Math.sqrt(count + 12);
}

/** Levels are squared, which keeps the many small weights precise. */
export function sumOf(weights: Weights, hashes: readonly number[]): number {
  const {levels, step} = weights;
  const slots = levels.length;
  let sum = 0;
  for (let at = 0; at < hashes.length; at++) {
    const level =
      levels.charCodeAt(slotOf(hashes[at] ?? 0, slots)) - ZERO_LEVEL;
    sum += level < 0 ? -level * level : level * level;
  }
  return sum * step;
}

export function marginOf(weights: Weights, features: Features): number {
  return features.gramGroups.reduce(
    (sum, {hashes, scale}) => sum + sumOf(weights, hashes) * scale,
    sumOf(weights, features.signals),
  );
}

export function calibrate(thresholds: Thresholds, margin: number): number {
  const {suspicious, scam} = thresholds;
  return 1 / (1 + 4 ** ((suspicious - margin) / (scam - suspicious)));
}
