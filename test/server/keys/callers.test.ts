import type {CallRequest} from '@kithbell/contract/calls';
import {keyPaths, type LinkMessage} from '@kithbell/contract/keys';
import {webCryptography} from '../../../dev/standIns/webCryptography';
import {newAccount, type TestAccount} from '../../support/account';
import {dumpFirestore} from '../../support/dumpFirestore';
import {startServer, type TestServer} from '../../support/server';
import {
  newAdmin,
  newAdult,
  newChild,
  type Relative,
} from '../membership/accounts';

let server: TestServer;
let admin: Relative, adult: Relative, child: Relative;
let stranger: TestAccount;
let familyId: string;
let message: LinkMessage;

beforeEach(async () => {
  server = await startServer();
  admin = await newAdmin(server);
  adult = await newAdult(server, admin);
  child = await newChild(server, admin);
  stranger = await newAccount(server);
  familyId = admin.familyId;
  const {publicKey} = await webCryptography.newKeyPair();
  message = {
    publicKey,
    commitment: 'a'.repeat(64),
    reveal: null,
    confirmation: null,
    abandoned: false,
  };
});
afterEach(() => server.stop());

const delivery = (to: TestAccount, revision = 1, wrapped = 'AAAA') => ({
  revision,
  grants: [{deviceId: to.deviceId, wrapped}],
});

const publication = (
  version = 1,
  departures = 0,
): CallRequest<'publishKey'> => ({
  ...delivery(adult),
  notice: {lineage: 'first', version, departures},
  goneDeviceIds: [],
  grantsRead: {},
});

const stored = async (path: string) =>
  (await server.db.collection(path).get()).docs.map(each => each.data());

const post = (
  from: TestAccount,
  joiner: TestAccount,
  changes: Partial<LinkMessage> = {},
) =>
  from.call('postLinkMessage', {
    joinerId: joiner.deviceId,
    message: {...message, ...changes},
  });

test('every call refuses a stranger, and a member who names another’s phone', async () => {
  const requests = [
    ['publishKey', publication()],
    ['sendKeyGrants', delivery(admin)],
    ['postLinkMessage', {joinerId: admin.deviceId, message}],
    ['closeLink', {}],
  ] as const;
  for (const [name, input] of requests) {
    await expect(stranger.call(name, input)).rejects.toThrow('notMember');
    await expect(adult.call(name, input, admin.deviceId)).rejects.toThrow(
      'unknownPhone',
    );
  }
});

test('only the admin publishes a key, once for each version, from a true view of the family', async () => {
  await expect(adult.call('publishKey', publication())).rejects.toThrow(
    'adminOnly',
  );
  await expect(child.call('publishKey', publication())).rejects.toThrow(
    'adminOnly',
  );
  for (const outdated of [
    publication(1, 1),
    {...publication(), goneDeviceIds: [child.deviceId]},
    {...publication(), ...delivery(stranger)},
  ]) {
    await expect(admin.call('publishKey', outdated)).rejects.toThrow(
      'conflict',
    );
  }
  const race = await Promise.allSettled(
    [1, 2, 3].map(() => admin.call('publishKey', publication())),
  );
  expect(race.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
});

test('the admin strikes a phone off only after reading every grant', async () => {
  await adult.call('sendKeyGrants', delivery(admin, 5));
  const renewal = {...publication(), goneDeviceIds: ['gone']};
  await expect(admin.call('publishKey', renewal)).rejects.toThrow('conflict');
  const [grant] = await server.db
    .collection(keyPaths.grants(familyId))
    .listDocuments();
  await expect(
    admin.call('publishKey', {...renewal, grantsRead: {[grant!.id]: 5}}),
  ).resolves.toBeUndefined();
});

test('a grant is replaced only by a newer one from the same adult', async () => {
  await expect(child.call('sendKeyGrants', delivery(admin))).rejects.toThrow(
    'adultsOnly',
  );
  await admin.call('sendKeyGrants', delivery(child, 2, 'new0'));
  await admin.call('sendKeyGrants', delivery(child, 1, 'late'));
  await adult.call('sendKeyGrants', delivery(child, 9, 'else'));
  await admin.call('sendKeyGrants', delivery(stranger, 9, 'away'));
  const grants = await stored(keyPaths.grants(familyId));
  expect(grants.map(({wrapped}) => wrapped).sort()).toEqual(['else', 'new0']);
});

test('only an entitled adult sponsors a link', async () => {
  await expect(post(child, admin)).rejects.toThrow('adultsOnly');
  await expect(post(adult, child)).rejects.toThrow('adminOnly');
  await expect(post(admin, stranger)).rejects.toThrow('notFound');
  await post(child, child);
  await post(admin, child);
  expect(await stored(keyPaths.links(familyId))).toMatchObject([
    {joiner: {deviceId: child.deviceId}, sponsor: {deviceId: admin.deviceId}},
  ]);
});

test('a late link message neither undoes a step nor reopens a closed link', async () => {
  const reveal = {
    nonce: await webCryptography.newKey(),
    peerCommitment: 'b'.repeat(64),
  };
  await post(adult, adult);
  await post(adult, adult, {reveal});
  await post(adult, adult);
  expect(await stored(keyPaths.links(familyId))).toMatchObject([
    {joiner: {reveal}},
  ]);
  await adult.call('closeLink', {});
  await post(adult, adult, {reveal});
  expect(await stored(keyPaths.links(familyId))).toEqual([]);
});

test('malformed and oversized input is refused', async () => {
  await expect(admin.call('publishKey', publication(0))).rejects.toThrow(
    'invalidInput',
  );
  await expect(
    admin.call('sendKeyGrants', delivery(adult, 1, 'not base64')),
  ).rejects.toThrow('invalidInput');
  await expect(
    admin.call('postLinkMessage', {joinerId: '../x', message}),
  ).rejects.toThrow('invalidInput');
  await expect(post(adult, adult, {publicKey: 'AAAA'})).rejects.toThrow(
    'invalidInput',
  );
  await expect(
    post(adult, adult, {confirmation: 'A'.repeat(100_000)}),
  ).rejects.toThrow('tooLarge');
});

test('a deleted member leaves no id among the key documents', async () => {
  await post(adult, adult);
  await post(adult, admin);
  await adult.call('sendKeyGrants', delivery(admin));
  await admin.call('sendKeyGrants', delivery(adult));
  await adult.call('requestDeletion', {});
  await server.runJobs();

  const left = Object.entries(await dumpFirestore(server.db)).filter(([path]) =>
    path.includes('/key'),
  );
  expect(
    [adult.deviceId, adult.userId, adult.memberId].filter(id =>
      JSON.stringify(left).includes(id),
    ),
  ).toEqual([]);
  expect(await stored(keyPaths.grants(familyId))).toMatchObject([
    {deviceId: admin.deviceId},
  ]);
});
