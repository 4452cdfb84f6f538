import {alertsPath} from '@kithbell/contract/alerts';
import type {ChannelStatus, HealthReport} from '@kithbell/contract/family';
import {HOUR} from '@kithbell/contract/time';
import {membershipJobs} from '../../../functions/src/membership';
import {startServer, type TestServer} from '../../support/server';
import {newAdmin, newAdult, type Relative} from '../membership/accounts';
import {ALL_ON} from './allOn';

let server: TestServer;
let admin: Relative;
let parent: Relative;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
  parent = await newAdult(server, admin);
});
afterAll(() => server.stop());

const report = (
  channels: Partial<HealthReport['channels']>,
  rest: Partial<HealthReport> = {},
) =>
  parent.call('reportHealth', {
    ...ALL_ON,
    ...rest,
    channels: {...ALL_ON.channels, ...channels},
  });

async function alerts() {
  const {docs} = await server.db
    .collection(alertsPath(admin.familyId))
    .orderBy('createdAt')
    .get();
  return docs.map(alert => alert.data());
}

async function onlyAdminSpeaksAfter(hours: number) {
  server.clock.advance(hours * HOUR);
  await admin.call('reportHealth', ALL_ON);
  const run = () => membershipJobs.announceSilence.run(server.context);
  await Promise.all([run(), run()]);
}

test('a phone that is silent for 48 hours is announced once each time', async () => {
  await onlyAdminSpeaksAfter(47);
  expect(await alerts()).toEqual([]);
  await onlyAdminSpeaksAfter(1);
  await onlyAdminSpeaksAfter(49);
  expect(await alerts()).toMatchObject([
    {
      kind: 'phoneSilent',
      deviceId: parent.deviceId,
      recipientIds: [admin.memberId],
    },
  ]);

  await report({});
  await onlyAdminSpeaksAfter(48);
  expect(await alerts()).toHaveLength(2);
});

test('a channel that goes off is announced once each time', async () => {
  await report({});
  await report({call: 'needsPermission'});
  await report({call: 'needsPermission'});
  expect(await alerts()).toMatchObject([
    {
      kind: 'channelOff',
      channel: 'call',
      memberId: parent.memberId,
      recipientIds: [admin.memberId],
    },
  ]);

  await report({web: 'interrupted'});
  await report({web: 'needsPermission'});
  await report({call: 'needsPermission'});
  expect((await alerts()).map(({channel}) => channel)).toEqual([
    'call',
    'web',
    'call',
  ]);
});

test("an iPhone's filter that goes off while unconfirmed is announced, if it had been on", async () => {
  const reportInTurn = async (...statuses: ChannelStatus[]) => {
    for (const web of statuses) {
      await report({web});
    }
  };
  await reportInTurn('unconfirmed', 'needsPermission');
  expect(await alerts()).toEqual([]);

  await reportInTurn('on', 'unconfirmed', 'unconfirmed', 'needsPermission');
  await reportInTurn('unconfirmed', 'needsPermission');
  expect(await alerts()).toMatchObject([{kind: 'channelOff', channel: 'web'}]);
});

test('nothing is announced during set-up, or for a change of mode or plan', async () => {
  await report({call: 'needsPermission'});
  await report({web: 'notInMode'});
  await report({});
  await report({web: 'needsPremium'});
  await report({sms: 'needsPermission'}, {appliedMode: 'kid'});
  expect(await alerts()).toEqual([]);
});
