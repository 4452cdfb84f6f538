import {familyPaths} from '@kithbell/contract/family';
import {keyPaths, type LinkRole} from '@kithbell/contract/keys';
import {householdOf, linkPhones} from '../../../dev/familySteps';
import {webCryptography as cryptography} from '../../../dev/standIns/webCryptography';
import {beginComparison} from '../../../src/services/keys/comparison';
import {purpose} from '../../../src/services/keys/envelope';
import {
  withAdmin,
  withLinkedPhone,
  withNewKey,
  type Keyring,
} from '../../../src/services/keys/keyring';
import {dumpFirestore} from '../../support/dumpFirestore';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {familyIdOf, memberIdOf} from '../membership/phones';
import {
  digitsOn,
  grantDocument,
  hearAll,
  idOf,
  joinUnlinked,
  keysOf,
  linkDocument,
  onEach,
  reach,
  reachStep,
  relayedLink,
  ringOf,
  shareOneKey,
} from './keySteps';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

async function plantGrant(
  ring: Keyring,
  sender: TestPhone,
  receiver: TestPhone,
  privateKey: string,
) {
  const familyId = familyIdOf(receiver);
  const use = purpose('grant', familyId, idOf(sender), idOf(receiver));
  const {publicKey} = await receiver.services.core.identity.keyPair();
  const key = await cryptography.deriveKey(
    privateKey,
    publicKey,
    familyId,
    use,
  );
  await (
    await grantDocument(server, sender, receiver)
  ).set({
    deviceId: idOf(receiver),
    userId: householdOf(receiver.services).me.userId,
    revision: 1,
    wrapped: await cryptography.seal(key, JSON.stringify(ring), use),
  });
}

const privateKeyOf = async (phone: TestPhone) =>
  (await phone.services.core.identity.keyPair()).privateKey;

const withPlantedKey = async (ring: Keyring) =>
  withNewKey(
    ring,
    {key: await cryptography.newKey(), version: 9, departures: 0},
    [],
  );

/** Runs a comparison with `victim` in another phone's name, and returns the digits that it shows. */
async function impersonate(
  role: LinkRole,
  named: TestPhone,
  victim: TestPhone,
  joiner: TestPhone,
) {
  const {publicKey, privateKey} = await cryptography.newKeyPair();
  const own = {deviceId: idOf(named), memberId: memberIdOf(named), publicKey};
  const comparison = await beginComparison({
    cryptography,
    familyId: familyIdOf(named),
    role,
    own,
    privateKey,
  });
  await onEach([victim], 'beginLink', joiner);
  const link = await relayedLink(server, joiner);
  await comparison.hear(role === 'joiner' ? link.sponsor : link.joiner);
  await linkDocument(server, joiner).update({
    [role]: {...own, ...comparison.message()},
  });
  await reachStep([victim], joiner, 'compare');
  return digitsOn(victim, joiner);
}

test('with swapped public keys the two phones show different digits', async () => {
  const [admin] = await startFamily(server, ['Ana'], {free: true});
  const joiner = await joinUnlinked(server, admin);
  joiner.setAirplaneMode(true);
  const onAdmin = await impersonate('joiner', joiner, admin, joiner);
  await admin.settled();
  admin.setAirplaneMode(true);
  await linkDocument(server, joiner).delete();
  joiner.setAirplaneMode(false);
  const onJoiner = await impersonate('sponsor', admin, joiner, joiner);
  expect(onAdmin).not.toBe(onJoiner);
});

test('a public key swapped after its commitment fails, and nothing retries by itself', async () => {
  const [admin] = await startFamily(server, ['Ana'], {free: true});
  const joiner = await joinUnlinked(server, admin);
  await onEach([joiner], 'beginLink', joiner);
  await linkDocument(server, joiner).update({
    'joiner.publicKey': (await cryptography.newKeyPair()).publicKey,
  });
  await hearAll(server, admin);
  await onEach([admin], 'beginLink', joiner);
  await reachStep([admin, joiner], joiner, 'failed');

  await onEach([joiner], 'beginLink', joiner);
  await hearAll(server, admin);
  const messages = admin.sent.filter(({name}) => name === 'postLinkMessage');
  expect(
    new Set(messages.map(({body}) => JSON.parse(body).message.commitment)).size,
  ).toBe(1);
  expect(keysOf(admin).attempts[idOf(joiner)]).toMatchObject({
    step: 'failed',
    digits: null,
  });
});

test('a planted phone is shown as unlinked and is never sent a key', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const devices = server.db.collection(familyPaths.devices(familyIdOf(admin)));
  const {publicKey} = await cryptography.newKeyPair();
  await devices.doc('planted').set({
    ...(await devices.doc(idOf(admin)).get()).data(),
    id: 'planted',
    publicKey,
  });
  await devices.doc(idOf(rosa)).update({publicKey});
  await reach(admin, {unlinkedDeviceIds: ['planted']});

  await admin.services.family.removeMember(memberIdOf(leo));
  await reach(rosa, {keyVersion: 2});
  expect(await shareOneKey([admin, rosa])).toBe(2);
  await hearAll(server, admin);
  expect(
    [...admin.sent, ...rosa.sent].filter(({body}) => body.includes('planted')),
  ).toEqual([]);
  expect(JSON.stringify(await dumpFirestore(server.db))).not.toContain(
    ringOf(admin).keys[2],
  );
});

test('a key and roster planted in the admin’s name are never used', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa']);
  await hearAll(server, admin);
  const genuine = ringOf(rosa);
  const {publicKey, privateKey} = await cryptography.newKeyPair();
  const planted = withLinkedPhone(await withPlantedKey(genuine), {
    deviceId: 'planted',
    memberId: memberIdOf(admin),
    publicKey,
  });
  await plantGrant(planted, admin, rosa, privateKey);
  await plantGrant(planted, rosa, rosa, privateKey);
  await server.db.doc(keyPaths.notice(familyIdOf(rosa))).update({version: 9});
  await hearAll(server, rosa);
  expect(ringOf(rosa)).toEqual(genuine);
  await expect(rosa.services.keys.seal('a', 1)).rejects.toThrow('notLinked');

  // The grant lacked nothing but the admin's private key.
  await plantGrant(planted, admin, rosa, await privateKeyOf(admin));
  await reach(rosa, {keyVersion: 9});
});

test('a member whom only the server calls admin can neither link nor issue keys', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const sam = await joinUnlinked(server, admin, 'Sam');
  const members = server.db.collection(familyPaths.members(familyIdOf(admin)));
  const {userId} = householdOf(leo.services).me;
  await members.doc(memberIdOf(admin)).update({role: 'member'});
  await members.doc(memberIdOf(leo)).update({role: 'admin'});
  await server.db.doc(familyPaths.membership(userId)).update({role: 'admin'});
  await server.db
    .doc(familyPaths.family(familyIdOf(leo)))
    .update({adminUserId: userId});
  await reach(leo, {offerFreshStart: true, linkableDeviceIds: []});

  const {publicKey} = await sam.services.core.identity.keyPair();
  const usurped = withLinkedPhone(
    withAdmin(await withPlantedKey(ringOf(leo)), memberIdOf(leo)),
    {deviceId: idOf(sam), memberId: memberIdOf(sam), publicKey},
  );
  for (const phone of [admin, rosa]) {
    await plantGrant(usurped, leo, phone, await privateKeyOf(leo));
    await hearAll(server, phone);
    expect(ringOf(phone)).toEqual(ringOf(leo));
  }
});

test('replayed grants bring back neither an old key nor a removed phone', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa']);
  const leo = await joinUnlinked(server, admin, 'Leo');
  await linkPhones(admin.services, leo.services);
  await reach(admin, {unlinkedDeviceIds: []});
  const [leoId, familyPath] = [
    idOf(leo),
    familyPaths.family(familyIdOf(admin)),
  ];
  const past = Object.entries(await dumpFirestore(server.db)).filter(([path]) =>
    path.startsWith(familyPath),
  );
  await admin.services.family.removeMember(memberIdOf(leo));
  await reach(rosa, {keyVersion: 2});
  await hearAll(server, admin);

  await Promise.all(past.map(([path, data]) => server.db.doc(path).set(data)));
  for (const phone of [admin, rosa]) {
    await phone.restart();
    await hearAll(server, phone);
    expect(keysOf(phone).unlinkedDeviceIds).toEqual([leoId]);
  }
  expect(await shareOneKey([admin, rosa])).toBe(2);
});

test('a member who vanishes without a counted departure still brings a new key', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  await reach(admin, {unlinkedDeviceIds: []});
  leo.setAirplaneMode(true);
  await server.db
    .doc(`${familyPaths.devices(familyIdOf(admin))}/${idOf(leo)}`)
    .delete();
  await reach(rosa, {keyVersion: 2});
  expect(ringOf(rosa).removed).toEqual([idOf(leo)]);
});
