import {hasBlockGap} from '../blockGap';

const ALL_ON = {call: 'on', sms: 'on', web: 'on'} as const;

test.each([
  ['number', 'android', {}, false],
  ['number', 'android', {call: 'needsPermission'}, true],
  ['domain', 'android', {call: 'needsPermission'}, false],
  ['domain', 'android', {web: 'needsPremium'}, true],
  ['domain', 'android', {web: 'interrupted'}, true],
  ['domain', 'ios', {web: 'notInMode'}, true],
  ['sender', 'android', {}, true],
  ['sender', 'ios', {sms: 'unconfirmed'}, false],
] as const)(
  'a blocked %s on %s with %j gets through: %s',
  (kind, platform, changes, expected) => {
    expect(hasBlockGap(kind, platform, {...ALL_ON, ...changes})).toBe(expected);
  },
);
