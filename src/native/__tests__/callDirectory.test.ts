import fc from 'fast-check';
import type {CallTable} from '../../domain/snapshot';
import {callDirectoryOf} from '../callDirectory';

const EMPTY: CallTable = {
  version: 1,
  region: 'US',
  alwaysBlock: [],
  block: [],
  allow: [],
  labels: {},
  others: 'allow',
  emergencyUntil: 0,
};

test("a person's block beats trust, trust beats the community, and only a call that rings is labelled", () => {
  expect(
    callDirectoryOf({
      ...EMPTY,
      alwaysBlock: ['+12025550103'],
      block: ['+12025550102', '+12025550101'],
      allow: ['+12025550102', '+12025550103'],
      labels: {'+12025550101': 'Scam', '+12025550104': 'Suspicious'},
    }),
  ).toEqual({
    version: 1,
    blocked: ['12025550101', '12025550103'],
    labelled: [{number: '12025550104', label: 'Suspicious'}],
  });
});

test('numbers of any length rise strictly, since CallKit drops the whole list otherwise', () => {
  const numbers = fc.array(fc.stringMatching(/^\+[1-9]\d{6,16}$/));
  const inOrder = (e164s: string[]) =>
    [...new Set(e164s)]
      .map(BigInt)
      .sort((a, b) => Number(a - b))
      .map(String);
  fc.assert(
    fc.property(numbers, numbers, (some, others) => {
      const labels = Object.fromEntries(some.map(number => [number, 'Care']));
      const {blocked} = callDirectoryOf({
        ...EMPTY,
        alwaysBlock: some,
        block: [...others, ...some],
      });
      const {labelled} = callDirectoryOf({...EMPTY, labels});
      expect(blocked).toEqual(inOrder([...some, ...others]));
      expect(labelled.map(({number}) => number)).toEqual(inOrder(some));
    }),
    {seed: 5},
  );
});
