import {
  SILENT_AFTER,
  type Device,
  type Member,
} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import {memberHealth} from '../memberHealth';

const NOW = 1_800_000_000_000;
const member = {
  id: 'm',
  mode: 'full',
  role: 'member',
  trustedRecipientIds: [] as string[],
} as Member;
const healthy = {
  id: 'd',
  memberId: 'm',
  lastSeenAt: NOW,
  silenceDueAt: NOW + SILENT_AFTER,
  appliedMode: 'full',
  permissions: {call: true, sms: true, web: true, notify: true},
  channels: {call: 'on', sms: 'on', web: 'on'},
} as Device;

const healthWith = (devices: Device[], unlinked: string[] = []) =>
  memberHealth(
    {family: {planId: 'premium'}, members: [member], devices} as Roster,
    member,
    unlinked,
    NOW,
  );

test.each([
  [{}, 'protected'],
  [{web: 'needsPremium'}, 'callsAndTexts'],
  [{sms: 'unconfirmed'}, 'unconfirmed'],
  [{web: 'interrupted'}, 'attention'],
  [
    {call: 'needsPermission', sms: 'needsPermission', web: 'notInMode'},
    'unprotected',
  ],
] as const)('a phone with %j is %s', (changes, status) => {
  const channels = {...healthy.channels, ...changes};
  expect(healthWith([{...healthy, channels}]).status).toBe(status);
});

test('a member with no phone is not protected', () => {
  expect(healthWith([]).status).toBe('unprotected');
});

test('a silent phone shows nothing as On, and a healthy one does not hide it', () => {
  const silent = {...healthy, id: 'old', lastSeenAt: NOW - SILENT_AFTER};
  const {status, phones} = healthWith([silent, healthy]);
  expect(status).toBe('attention');
  expect(phones.map(({concerns}) => concerns)).toEqual([['silent'], []]);
  expect(Object.values(phones[0]!.channels)).not.toContain('on');
});

test('unfinished linking needs attention', () => {
  expect(healthWith([healthy], ['d'])).toMatchObject({
    status: 'attention',
    phones: [{concerns: ['unlinked']}],
  });
});
