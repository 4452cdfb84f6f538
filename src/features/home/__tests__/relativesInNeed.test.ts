import {SILENT_AFTER, type Device} from '@kithbell/contract/family';
import type {InboxAlert} from '../../../services/alerts/types';
import type {Household} from '../../../services/family/types';
import {relativesInNeed} from '../relativesInNeed';

const NOW = 1_800_000_000_000;
const members = [
  {id: 'mom', role: 'admin', mode: 'full', trustedRecipientIds: ['grandpa']},
  {id: 'grandpa', role: 'member', mode: 'full', trustedRecipientIds: ['mom']},
  {id: 'junior', role: 'member', mode: 'kid', trustedRecipientIds: ['mom']},
];

function seenBy(
  reader: string,
  alerts: Partial<InboxAlert>[],
  juniorsPhone: Partial<Device> = {},
) {
  const devices = members.map(({id, mode}) => ({
    memberId: id,
    lastSeenAt: NOW,
    appliedMode: mode,
    permissions: {notify: true},
    channels: {call: 'on', sms: 'on', web: 'on'},
    ...(id === 'junior' && juniorsPhone),
  }));
  const me = members.find(({id}) => id === reader);
  return relativesInNeed(
    {family: {planId: 'premium'}, members, devices, me} as Household,
    alerts.map(
      alert => ({memberId: 'junior', state: 'new', ...alert}) as InboxAlert,
    ),
    NOW,
  );
}

test('a call for help comes before newer alerts', () => {
  const [junior] = seenBy('mom', [
    {kind: 'scam', memberId: 'grandpa'},
    {kind: 'kidBlock'},
    {kind: 'scam'},
    {kind: 'help'},
  ]);
  expect(junior?.alerts.map(({kind}) => kind)).toEqual([
    'help',
    'scam',
    'kidBlock',
  ]);
});

test('seen alerts, tests, mended faults and your own alerts need nobody', () => {
  expect(
    seenBy('mom', [
      {kind: 'help', state: 'seen'},
      {kind: 'test'},
      {kind: 'channelOff'},
      {kind: 'scam', memberId: 'mom'},
    ]),
  ).toEqual([]);
});

test('a silent phone is a gap without any alert', () => {
  expect(seenBy('mom', [], {lastSeenAt: NOW - SILENT_AFTER})).toMatchObject([
    {member: {id: 'junior'}, gap: 'silent'},
  ]);
});

test('another adult is shown only those whose alerts they get', () => {
  expect(
    seenBy('grandpa', [{kind: 'kidBlock'}, {kind: 'scam', memberId: 'mom'}]),
  ).toMatchObject([{member: {id: 'mom'}}]);
});
