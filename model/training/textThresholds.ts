import type {Thresholds} from '../src/linear';
import {thresholdFor} from './heldOut';
import {CHAT_SOURCE} from './textExamples';
import {WRITTEN} from './written';

/** A genuine text, as scored by weights that never saw its source. */
export interface GenuineMargin {
  source: string;
  margin: number;
}

const ADVERT_SOURCE = 'chua-ads';

/**
 * The shares of genuine texts that may reach each verdict. Inboxes differ in their mix, so
 * business texts have limits of their own, which plentiful, easy chat cannot loosen.
 */
const LIMITS: (Thresholds & {covers(source: string): boolean})[] = [
  {covers: source => source !== WRITTEN, suspicious: 0.008, scam: 0.0008},
  {
    covers: source => ![WRITTEN, CHAT_SOURCE].includes(source),
    suspicious: 0.01,
    scam: 0.005,
  },
  {
    covers: source => ![WRITTEN, CHAT_SOURCE, ADVERT_SOURCE].includes(source),
    suspicious: 0.01,
    scam: 0.005,
  },
  // Only the written rows have today's deliveries, surgeries and schools.
  {covers: source => source === WRITTEN, suspicious: 0.015, scam: 0},
];

/** The lowest thresholds that keep every limit. */
export function textThresholds(genuine: readonly GenuineMargin[]): Thresholds {
  const strictest = (verdict: keyof Thresholds): number =>
    Math.max(
      ...LIMITS.map(limit =>
        thresholdFor(
          genuine
            .filter(({source}) => limit.covers(source))
            .map(({margin}) => margin),
          limit[verdict],
        ),
      ),
    );
  return {suspicious: strictest('suspicious'), scam: strictest('scam')};
}
