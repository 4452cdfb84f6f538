import {fit} from '../../training/fit';
import {calibrate, hashOf, marginOf} from '../linear';

const SETTINGS = {
  slots: 101,
  passes: 30,
  rate: 0.3,
  decay: 0.01,
  dropout: 0.1,
  signalRate: 1,
};
const featuresOf = (word: string) => ({
  signals: [hashOf('bias')],
  gramGroups: [{hashes: [hashOf(word)], scale: 1}],
});
const EXAMPLES = [
  {features: featuresOf('prize'), isScam: true, importance: 1},
  {features: featuresOf('dinner'), isScam: false, importance: 1},
];

test('packed weights separate what they were fitted on', () => {
  const weights = fit(EXAMPLES, SETTINGS);
  expect(marginOf(weights, featuresOf('prize'))).toBeGreaterThan(0);
  expect(marginOf(weights, featuresOf('dinner'))).toBeLessThan(0);
});

test('fitting repeats exactly', () => {
  expect(fit(EXAMPLES, SETTINGS)).toEqual(fit(EXAMPLES, SETTINGS));
});

test('the two thresholds land on 0.5 and 0.8', () => {
  const thresholds = {suspicious: 2, scam: 5};
  expect(calibrate(thresholds, 2)).toBeCloseTo(0.5);
  expect(calibrate(thresholds, 5)).toBeCloseTo(0.8);
});
