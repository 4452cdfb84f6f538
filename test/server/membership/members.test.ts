import {familyPaths} from '@kithbell/contract/family';
import {DAY} from '@kithbell/contract/time';
import {startServer, type TestServer} from '../../support/server';
import {
  giveTrustedNumber,
  newAdmin,
  newAdult,
  newChild,
  outcomeOf,
  PHONE,
  recordOf,
  rosterOf,
  type Relative,
} from './accounts';

let server: TestServer;
let admin: Relative;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const mirrorOf = async ({userId}: Relative) =>
  (await server.db.doc(familyPaths.membership(userId)).get()).data();
const makeChild = ({memberId}: Relative) =>
  admin.call('setMode', {memberId, mode: 'kid'});
const choose = ({memberId}: Relative, ...recipients: Relative[]) =>
  admin.call('setTrustedRecipients', {
    memberId,
    recipientIds: recipients.map(each => each.memberId),
  });
const recipientsOf = async (relative: Relative) =>
  (await recordOf(relative)).trustedRecipientIds;

describe('Kid mode', () => {
  test('needs a trusted number and an adult, and is never for the admin', async () => {
    await giveTrustedNumber(server, admin);
    await expect(makeChild(admin)).rejects.toThrow('kidNeedsAdult');
    const child = await newAdult(server, admin);
    await expect(makeChild(admin)).rejects.toThrow('transferAdminFirst');
    await expect(makeChild(child)).rejects.toThrow('kidNeedsTrustedNumber');

    await giveTrustedNumber(server, child);
    await makeChild(child);
    expect(await recordOf(child)).toMatchObject({
      mode: 'kid',
      modeSetBy: admin.memberId,
    });
    expect(await mirrorOf(child)).toMatchObject({mode: 'kid'});
    expect(await recipientsOf(admin)).toEqual([]);
  });

  test.each(['leaveFamily', 'requestDeletion', 'signOut'] as const)(
    "keeps a child's only adult from %s",
    async name => {
      await newChild(server, admin);
      await expect(admin.call(name, {})).rejects.toThrow('kidNeedsAdult');
    },
  );

  test('and the admin role cannot meet, even when asked for together', async () => {
    const member = await newAdult(server, admin);
    await giveTrustedNumber(server, member);
    const outcomes = await Promise.all(
      [
        makeChild(member),
        admin.call('transferAdmin', {memberId: member.memberId}),
      ].map(outcomeOf),
    );
    expect(outcomes.filter(outcome => outcome === 'done')).toHaveLength(1);
    expect(await recordOf(member)).not.toMatchObject({
      role: 'admin',
      mode: 'kid',
    });
  });
});

describe('trusted recipients', () => {
  test('are other adults of the same family', async () => {
    const [adult, child] = [
      await newAdult(server, admin),
      await newChild(server, admin),
    ];
    for (const unfit of [adult, child, await newAdmin(server)]) {
      await expect(choose(adult, unfit)).rejects.toThrow(
        'recipientMustBeAdult',
      );
    }
    await expect(choose(adult)).rejects.toThrow('invalidInput');
    await choose(child, adult, admin, adult);
    expect(await recipientsOf(child)).toEqual([adult.memberId, admin.memberId]);
  });

  test('fall back to the admin when the last one goes', async () => {
    const [carer, parent] = [
      await newAdult(server, admin),
      await newAdult(server, admin),
    ];
    await choose(parent, carer);
    await carer.call('leaveFamily', {});

    expect(await recipientsOf(parent)).toEqual([admin.memberId]);
    expect(await recipientsOf(admin)).toEqual([parent.memberId]);
  });
});

describe('the admin', () => {
  test('removes a member with all their phones, once', async () => {
    const member = await newAdult(server, admin);
    await member.call(
      'addPhone',
      {phone: PHONE, replaceDeviceId: null},
      'tablet',
    );
    await admin.call('removeMember', {memberId: member.memberId});
    const roster = await admin.call('removeMember', {
      memberId: member.memberId,
    });

    expect(roster).toMatchObject({
      family: {departures: 2},
      members: [{id: admin.memberId}],
      devices: [{id: admin.deviceId}],
    });
    expect(await mirrorOf(member)).toBeUndefined();
  });

  test('must hand over the role before going', async () => {
    const [heir, child] = [
      await newAdult(server, admin),
      await newChild(server, admin),
    ];
    await expect(
      admin.call('removeMember', {memberId: admin.memberId}),
    ).rejects.toThrow('transferAdminFirst');
    await expect(admin.call('leaveFamily', {})).rejects.toThrow(
      'transferAdminFirst',
    );
    await expect(
      admin.call('transferAdmin', {memberId: child.memberId}),
    ).rejects.toThrow('adultsOnly');

    await admin.call('transferAdmin', {memberId: heir.memberId});
    await admin.call('transferAdmin', {memberId: heir.memberId});
    expect(await mirrorOf(admin)).toMatchObject({role: 'member'});
    expect(await mirrorOf(heir)).toMatchObject({role: 'admin'});
    await admin.call('leaveFamily', {});
    expect((await rosterOf(heir)).family.adminUserId).toBe(heir.userId);
    expect(await recordOf(child)).toMatchObject({
      modeSetBy: null,
      trustedRecipientIds: [heir.memberId],
    });
  });

  test('can be replaced after 30 days of silence', async () => {
    const [adult, child] = [
      await newAdult(server, admin),
      await newChild(server, admin),
    ];
    server.clock.advance(29 * DAY);
    await expect(adult.call('claimAdmin', {})).rejects.toThrow(
      'adminStillActive',
    );

    server.clock.advance(DAY);
    await expect(child.call('leaveFamily', {})).rejects.toThrow('adultsOnly');
    const {members} = await adult.call('claimAdmin', {});
    expect(members.map(({role}) => role)).toEqual([
      'member',
      'admin',
      'member',
    ]);
  });

  test('who falls silent does not trap a child with no other adult', async () => {
    const child = await newChild(server, admin);
    server.clock.advance(30 * DAY);
    await child.call('leaveFamily', {});
    expect(await rosterOf(child)).toBeNull();
  });
});

describe("a member's phones", () => {
  test('can be removed by that member, but not the one in hand', async () => {
    const member = await newAdult(server, admin);
    await member.call(
      'addPhone',
      {phone: PHONE, replaceDeviceId: null},
      'tablet',
    );
    await expect(
      member.call('removePhone', {deviceId: member.deviceId}),
    ).rejects.toThrow('notAllowed');
    const {family, devices} = await member.call('removePhone', {
      deviceId: 'tablet',
    });

    expect(devices).toHaveLength(2);
    expect(family.departures).toBe(1);
  });

  test("replace only that member's own, once", async () => {
    const member = await newAdult(server, admin);
    const replace = (replaceDeviceId: string) =>
      member.call('addPhone', {phone: PHONE, replaceDeviceId}, 'new-phone');
    await expect(replace(admin.deviceId)).rejects.toThrow('notAllowed');
    await replace(member.deviceId);
    const {family, devices} = await replace(member.deviceId);

    expect(devices.map(({id}) => id)).toEqual([admin.deviceId, 'new-phone']);
    expect(family.departures).toBe(1);
  });
});
