import {marginOf, type Weights} from '../src/linear';
import {fit, type FitSettings} from './fit';
import type {TextExample} from './textExamples';

const SETTINGS: FitSettings = {
  slots: 120_011,
  passes: 8,
  rate: 0.15,
  decay: 0.01,
  dropout: 0.25,
  signalRate: 0.45,
};
/** A third or more of the public reports are genuine notices or fragments. */
const DROPPED_SHARE = 0.5;

/** Fits twice: the surer rows first, to drop the doubted ones that read as genuine. */
export function fitTexts(examples: readonly TextExample[]): Weights {
  const surer = examples.filter(example => !example.doubted);
  const judge = fit(surer, SETTINGS);
  const ranked = examples
    .flatMap(example =>
      example.doubted
        ? [{example, margin: marginOf(judge, example.doubted)}]
        : [],
    )
    .sort((a, b) => a.margin - b.margin)
    .map(({example}) => example);
  return fit(
    [...surer, ...ranked.slice(ranked.length * DROPPED_SHARE)],
    SETTINGS,
  );
}
