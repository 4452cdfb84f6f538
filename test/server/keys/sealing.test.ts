import {webCryptography} from '../../../dev/standIns/webCryptography';
import {purpose} from '../../../src/services/keys/envelope';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {familyIdOf, memberIdOf} from '../membership/phones';
import {keysOf, reach, ringOf, shareOneKey} from './keySteps';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('sealed data is bound to its document, family and key version', async () => {
  const [admin] = await startFamily(server, ['Ana'], {free: true});
  const {keys} = admin.services;
  const value = {note: 'Llamé a papá 📞  '};
  const sealed = await keys.seal('note/1', value);
  expect(await keys.open('note/1', sealed)).toEqual(value);
  expect(await keys.open('note/2', sealed)).toBeUndefined();
  expect(await keys.open('note/1', {...sealed, keyVersion: 2})).toBeUndefined();
  expect(
    await keys.open('note/1', {...sealed, ciphertext: '?'}),
  ).toBeUndefined();

  const openMadeFor = async (familyId: string, version: number) =>
    keys.open('note/1', {
      keyVersion: 1,
      ciphertext: await webCryptography.seal(
        ringOf(admin).keys[1]!,
        '7',
        purpose('data', familyId, 'note/1', version),
      ),
    });
  expect(await openMadeFor(familyIdOf(admin), 1)).toBe(7);
  expect(await openMadeFor(familyIdOf(admin), 2)).toBeUndefined();
  expect(await openMadeFor('another-family', 1)).toBeUndefined();
});

test('a phone that starts offline is linked, and seals and opens', async () => {
  const [admin] = await startFamily(server, ['Ana'], {free: true});
  await admin.settled();
  await admin.restart(() => admin.setAirplaneMode(true));
  expect(keysOf(admin)).toMatchObject({
    linked: true,
    keyVersion: 1,
    canSeal: true,
  });
  expect(await shareOneKey([admin])).toBe(1);
});

test('the first key survives a lost reply', async () => {
  const admin = await startPhone(server);
  admin.faults.network = name =>
    name === 'publishKey' ? 'loseReply' : undefined;
  await admin.services.session.signIn();
  await admin.services.family.create('Home', {
    displayName: 'Ana',
    ownNumber: null,
  });
  expect(await shareOneKey([admin])).toBe(1);
});

test('a key is not used until it has been stored', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  rosa.faults.storageWriteFails = () => true;
  await admin.services.family.removeMember(memberIdOf(leo));
  await reach(admin, {keyVersion: 2});
  await eventually(() =>
    expect(rosa.services.keys.seal('a', 1)).rejects.toThrow('notLinked'),
  );
  await rosa.settled();
  expect(keysOf(rosa).keyVersion).toBe(1);

  rosa.faults.storageWriteFails = undefined;
  expect(await shareOneKey([admin, rosa])).toBe(2);
  expect(ringOf(rosa).newest.version).toBe(2);
});
