import type {ChannelStatus} from '@kithbell/contract/family';
import {protectionSummary} from '../protectionSummary';

const summary = (
  call: ChannelStatus,
  sms: ChannelStatus,
  web: ChannelStatus,
  notify: 'granted' | 'denied' = 'granted',
) =>
  protectionSummary({
    channels: {call, sms, web},
    steps: [{kind: 'notify', status: notify}],
  });

it.each([
  ['on', 'on', 'on', 'on'],
  ['on', 'on', 'needsPremium', 'callsAndTexts'],
  ['on', 'on', 'notInMode', 'callsAndTexts'],
  ['on', 'on', 'interrupted', 'partlyOff'],
  ['needsPermission', 'on', 'on', 'partlyOff'],
  ['on', 'unconfirmed', 'on', 'unconfirmed'],
  ['needsPermission', 'unconfirmed', 'needsPermission', 'off'],
  ['needsPermission', 'needsPermission', 'notInMode', 'off'],
] as const)(
  'calls %s, texts %s and web %s read as %s',
  (call, sms, web, expected) => {
    expect(summary(call, sms, web)).toBe(expected);
  },
);

it('does not call a phone protected when its warnings cannot show', () => {
  expect(summary('on', 'on', 'on', 'denied')).toBe('muted');
});

it('claims nothing before the permissions have been read', () => {
  expect(
    protectionSummary({
      channels: {call: 'on', sms: 'on', web: 'on'},
      steps: [],
    }),
  ).toBe('reading');
});
