import {membershipCalls} from '@kithbell/contract/calls/membership';
import {newAccount, type TestAccount} from '../../support/account';
import {dumpFirestore} from '../../support/dumpFirestore';
import {startServer, type TestServer} from '../../support/server';
import {ALL_ON} from '../health/allOn';
import {
  newAdmin,
  newAdult,
  newChild,
  newCode,
  outcomeOf,
  PHONE,
  type Relative,
} from './accounts';

type Name = keyof typeof membershipCalls;

let server: TestServer;
let admin: Relative;
let adult: Relative;
let child: Relative;
let removed: Relative;
let forAdmin: Partial<Record<Name, object>>;

const forAdults = {claimAdmin: {}, leaveFamily: {}};
const forMembers = {reportHealth: ALL_ON};
/** These take a phone that is not registered, since they are how it gets a place. */
const forAnyPhone = {
  addPhone: {phone: PHONE, replaceDeviceId: null},
  checkUpgrade: {},
  redeemPurchase: {receipt: 'test-purchase:one:9999999999999'},
};

beforeAll(async () => {
  server = await startServer();
  admin = await newAdmin(server);
  adult = await newAdult(server, admin);
  child = await newChild(server, admin);
  removed = await newAdult(server, admin);
  await admin.call('removeMember', {memberId: removed.memberId});
  const {memberId, deviceId} = await newAdult(server, admin);
  forAdmin = {
    createInvite: {requestId: 'request', replaceMemberId: memberId},
    listInvites: {},
    revokeInvite: {code: await newCode(admin)},
    setMode: {memberId, mode: 'essentials'},
    setTrustedRecipients: {memberId, recipientIds: [adult.memberId]},
    removeMember: {memberId},
    transferAdmin: {memberId},
    removePhone: {deviceId},
  };
});
afterAll(() => server.stop());

async function outcomes(
  caller: TestAccount,
  inputs: object,
  deviceId?: string,
) {
  const seen: Record<string, string> = {};
  for (const [name, input] of Object.entries(inputs)) {
    seen[name] = await outcomeOf(caller.call(name as Name, input, deviceId));
  }
  return seen;
}

async function expectRefused(
  code: string,
  caller: TestAccount,
  inputs: object,
  deviceId?: string,
) {
  const before = await dumpFirestore(server.db);
  expect(await outcomes(caller, inputs, deviceId)).toEqual(
    Object.fromEntries(Object.keys(inputs).map(name => [name, code])),
  );
  expect(await dumpFirestore(server.db)).toEqual(before);
}

test('a stranger and a removed member are refused, and shown no family', async () => {
  for (const outsider of [await newAccount(server), removed]) {
    await expectRefused('notMember', outsider, {
      ...forAdmin,
      ...forAdults,
      ...forMembers,
      ...forAnyPhone,
    });
    expect(await outsider.call('getRoster', {}, admin.deviceId)).toBeNull();
  }
});

test("the admin is refused on an unregistered phone, and under a relative's phone id", async () => {
  for (const deviceId of ['unregistered', adult.deviceId]) {
    await expectRefused(
      'unknownPhone',
      admin,
      {...forAdmin, ...forAdults, ...forMembers, signOut: {}},
      deviceId,
    );
  }
});

test("another adult is refused the admin's work", async () => {
  await expectRefused('adminOnly', adult, forAdmin);
  await expectRefused('adminOnly', adult, {
    transferAdmin: {memberId: adult.memberId},
    setMode: {memberId: adult.memberId, mode: 'essentials'},
  });
});

test('a child can change nothing, and cannot leave, sign out, delete or buy', async () => {
  const {transferAdmin, removePhone, ...others} = forAdmin;
  await expectRefused('adminOnly', child, {
    ...others,
    setMode: {memberId: child.memberId, mode: 'full'},
  });
  await expectRefused('adultsOnly', child, {
    transferAdmin,
    removePhone,
    ...forAdults,
    ...forAnyPhone,
    signOut: {},
    requestDeletion: {},
  });
});

test("another family's admin changes nothing in this one", async () => {
  const look = () =>
    Promise.all([admin.call('getRoster', {}), admin.call('listInvites', {})]);
  const before = await look();
  expect(await outcomes(await newAdmin(server), forAdmin)).toMatchObject({
    createInvite: 'notFound',
    setMode: 'notFound',
    setTrustedRecipients: 'notFound',
    transferAdmin: 'notFound',
  });
  expect(await look()).toEqual(before);
});

test.each([null, 'text', {memberId: '../other', role: 'admin'}])(
  'every call refuses the input %j',
  input =>
    expectRefused(
      'invalidInput',
      admin,
      Object.fromEntries(
        Object.keys(membershipCalls).map(name => [name, input]),
      ),
    ),
);
