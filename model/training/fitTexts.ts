import {NOTICE_SIGNS} from '../src/lexicon/cueRoles';
import {marginOf, type Weights} from '../src/linear';
import {cueHash} from '../src/phrases';
import {fit, type Example, type FitSettings} from './fit';
import {partialView, type TextExample} from './textExamples';

const SETTINGS: FitSettings = {
  slots: 120_011,
  passes: 7,
  rate: 0.2,
  decay: 0.01,
  dropout: 0,
  signalRate: 0.3,
  prior: -2,
  viewOf: partialView,
};
/** A third or more of the public reports are genuine notices or fragments. */
const MILD_SHARE = 0.5;
const RELABELLED_IMPORTANCE = 0.25;
const NOTICE_CUES = NOTICE_SIGNS.map(cueHash);

/**
 * Fits twice. The surer rows rank the doubted ones, and only the worse stay scams. A mild
 * one that reads like a notice becomes genuine, since those are scarce. The rest are dropped.
 */
export function fitTexts(examples: readonly TextExample[]): Weights {
  const surer = examples.filter(example => !example.doubted);
  const judge = fit(surer, SETTINGS);
  const mildestFirst = examples
    .flatMap(({doubted, ...report}) =>
      doubted
        ? [{report, ...doubted, margin: marginOf(judge, doubted.linked)}]
        : [],
    )
    .sort((a, b) => a.margin - b.margin);
  const mildCount = mildestFirst.length * MILD_SHARE;
  const notices = mildestFirst
    .slice(0, mildCount)
    .filter(({alone}) => NOTICE_CUES.some(cue => alone.signals.includes(cue)))
    .map(({alone}): Example => ({
      features: alone,
      isScam: false,
      importance: RELABELLED_IMPORTANCE,
    }));
  const scams = mildestFirst.slice(mildCount).map(({report}) => report);
  return fit([...surer, ...notices, ...scams], SETTINGS);
}
