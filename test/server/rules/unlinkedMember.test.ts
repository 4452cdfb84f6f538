import {DAY} from '@kithbell/contract/time';
import {randomUUID} from 'node:crypto';
import {newAccount, type TestAccount} from '../../support/account';
import {startServer, type TestServer} from '../../support/server';
import {
  join,
  newAdmin,
  newAdult,
  newChild,
  newCode,
  newJoiner,
  PHONE,
  recordOf,
  rosterOf,
  vouchFor,
  type Relative,
} from '../membership/accounts';

let server: TestServer;
let admin: Relative, joiner: Relative;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
  joiner = await newJoiner(server, admin);
});
afterAll(() => server.stop());

const askForHelp = (account: TestAccount) =>
  account.call('postAlert', {
    id: randomUUID(),
    kind: 'help',
    channel: 'manual',
    verdict: 'unknown',
  });

const alertIdsOf = async (account: TestAccount) =>
  (await account.call('listAlerts', {})).alerts.map(({id}) => id);

describe('a member for whom nobody has vouched', () => {
  test('reads and closes only their own alerts, until they are linked', async () => {
    const {id} = await askForHelp(admin);
    const own = await askForHelp(joiner);
    expect(await joiner.call('listAlerts', {})).toEqual({
      alerts: [own],
      next: null,
      unreadIds: [],
    });
    for (const name of ['markAlertSeen', 'resolveAlert'] as const) {
      await expect(joiner.call(name, {id})).rejects.toThrow('notLinked');
      await joiner.call(name, {id: own.id});
    }

    await vouchFor(admin, joiner.deviceId);
    expect(await alertIdsOf(joiner)).toEqual([own.id, id]);
    await joiner.call('resolveAlert', {id});
  });

  test('becomes a recipient by default only once linked', async () => {
    expect((await askForHelp(admin)).recipientIds).toEqual([]);
    await vouchFor(admin, joiner.deviceId);
    expect((await recordOf(admin)).trustedRecipientIds).toEqual([
      joiner.memberId,
    ]);
  });

  test('gets the alerts for which the admin chose them', async () => {
    await askForHelp(admin);
    await admin.call('setTrustedRecipients', {
      memberId: admin.memberId,
      recipientIds: [joiner.memberId],
    });
    const {id} = await askForHelp(admin);
    expect(await alertIdsOf(joiner)).toEqual([id]);
    expect(await joiner.call('resolveAlert', {id})).toMatchObject({
      resolvedBy: joiner.memberId,
    });
  });

  test('cannot reach the lists, send keys or take the admin role', async () => {
    server.clock.advance(31 * DAY);
    const grants = [{deviceId: admin.deviceId, wrapped: 'AAAA'}];
    for (const attempt of [
      () => joiner.call('getListChanges', {since: 0}),
      () => joiner.call('changeLists', {remove: ['entry']}),
      () => joiner.call('sendKeyGrants', {revision: 1, grants}),
      () => joiner.call('claimAdmin', {}),
      () => admin.call('transferAdmin', {memberId: joiner.memberId}),
    ]) {
      await expect(attempt()).rejects.toThrow('notLinked');
    }
  });

  test('cannot vouch for a second phone of their own', async () => {
    await joiner.call(
      'addPhone',
      {phone: PHONE, replaceDeviceId: null},
      'tablet',
    );
    await expect(vouchFor(joiner, 'tablet')).rejects.toThrow('notLinked');
    await vouchFor(joiner, joiner.deviceId);
    expect((await recordOf(joiner)).vouched).toBe(false);
  });

  test('does not keep a child from leaving an absent admin', async () => {
    const child = await newChild(server, admin);
    server.clock.advance(30 * DAY);
    await child.call('leaveFamily', {});
    expect(await rosterOf(child)).toBeNull();
  });
});

test('whoever uses a replacement code must be linked again', async () => {
  const parent = await newAdult(server, admin);
  await askForHelp(joiner);
  const holder = await newAccount(server);
  await join(holder, await newCode(admin, parent.memberId));
  expect(await alertIdsOf(holder)).toEqual([]);
});
