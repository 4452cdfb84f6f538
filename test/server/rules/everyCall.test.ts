import {calls, type CallName, type CallRequest} from '@kithbell/contract/calls';
import {newAccount, type TestAccount} from '../../support/account';
import {dumpFirestore} from '../../support/dumpFirestore';
import {startServer, type TestServer} from '../../support/server';
import {ALL_ON} from '../health/allOn';
import {
  newAdmin,
  newAdult,
  newChild,
  outcomeOf,
  PHONE,
  type Relative,
} from '../membership/accounts';

type Inputs = {[Name in CallName]?: CallRequest<Name>};

const HASH = 'a'.repeat(64);
const id = 'alert';
const memberId = 'member';
const delivery = {revision: 1, grants: [{deviceId: 'phone', wrapped: 'AAAA'}]};

/** These reach only public data, the caller's own account, or a family whose code they hold. */
const FOR_ANY_ACCOUNT: CallName[] = [
  'lookup',
  'syncWatchList',
  'getRoster',
  'createFamily',
  'joinFamily',
  'signOut',
  'requestDeletion',
];

const FOR_ADULTS_ON_ANY_PHONE: Inputs = {
  addPhone: {phone: PHONE, replaceDeviceId: null},
  checkUpgrade: {},
  redeemPurchase: {receipt: 'test-purchase:one:9999999999999'},
};

const FOR_MEMBERS = {
  report: {subjectHash: HASH, kind: 'number', label: 'scam'},
  withdrawReport: {subjectHash: HASH},
  reportHealth: ALL_ON,
  postAlert: {id, kind: 'test', channel: 'manual', verdict: 'unknown'},
  addAlertDetails: {id, details: {ciphertext: 'AAAA', keyVersion: 1}},
  listAlerts: {},
  changeLists: {remove: ['entry']},
  getListChanges: {since: 0},
  postLinkMessage: {
    joinerId: 'phone',
    message: {
      publicKey: 'A'.repeat(124),
      commitment: HASH,
      reveal: null,
      confirmation: null,
      abandoned: false,
    },
  },
  closeLink: {},
} satisfies Inputs;

const FOR_ADULTS: Inputs = {
  markAlertSeen: {id},
  resolveAlert: {id},
  sendKeyGrants: delivery,
  removePhone: {deviceId: 'phone'},
  transferAdmin: {memberId},
  claimAdmin: {},
  leaveFamily: {},
};

const FOR_THE_ADMIN: Inputs = {
  createInvite: {requestId: 'request'},
  listInvites: {},
  revokeInvite: {code: 'ACDE2345'},
  setMode: {memberId, mode: 'full'},
  setTrustedRecipients: {memberId, recipientIds: [memberId]},
  removeMember: {memberId},
  resealLists: {keyVersion: 1, entries: []},
  publishKey: {
    ...delivery,
    notice: {lineage: 'first', version: 1, departures: 0},
    goneDeviceIds: [],
    grantsRead: {},
  },
};

const FOR_REGISTERED_PHONES = {...FOR_MEMBERS, ...FOR_ADULTS, ...FOR_THE_ADMIN};
const FOR_THE_FAMILY = {...FOR_REGISTERED_PHONES, ...FOR_ADULTS_ON_ANY_PHONE};

let server: TestServer;
let admin: Relative;

beforeAll(async () => {
  server = await startServer();
  admin = await newAdmin(server);
  await admin.call('postAlert', FOR_MEMBERS.postAlert);
});
afterAll(() => server.stop());

async function expectRefused(
  refusal: string,
  caller: TestAccount,
  inputs: Inputs,
) {
  const before = await dumpFirestore(server.db);
  for (const [name, input] of Object.entries(inputs)) {
    const outcome = await outcomeOf(caller.call(name as CallName, input));
    expect([name, outcome]).toEqual([name, refusal]);
  }
  expect(await dumpFirestore(server.db)).toEqual(before);
}

test('every call is listed here', () => {
  expect([...FOR_ANY_ACCOUNT, ...Object.keys(FOR_THE_FAMILY)].sort()).toEqual(
    Object.keys(calls).sort(),
  );
});

test('a stranger and a removed member are refused', async () => {
  const removed = await newAdult(server, admin);
  await admin.call('removeMember', {memberId: removed.memberId});
  await expectRefused('notMember', removed, FOR_THE_FAMILY);
  await expectRefused('notMember', await newAccount(server), FOR_THE_FAMILY);
});

test('the removed phone of a remaining member is refused', async () => {
  const adult = await newAdult(server, admin);
  await admin.call('removePhone', {deviceId: adult.deviceId});
  await expectRefused('unknownPhone', adult, FOR_REGISTERED_PHONES);
});

test('a child is refused an adult’s calls', async () => {
  const child = await newChild(server, admin);
  await expectRefused('adultsOnly', child, {
    ...FOR_ADULTS,
    ...FOR_ADULTS_ON_ANY_PHONE,
  });
  await expectRefused('adminOnly', child, FOR_THE_ADMIN);
});

test('another adult is refused the admin’s calls', async () => {
  await expectRefused(
    'adminOnly',
    await newAdult(server, admin),
    FOR_THE_ADMIN,
  );
});
