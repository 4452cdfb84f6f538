import {familyPaths} from '@kithbell/contract/family';
import {keyPaths} from '@kithbell/contract/keys';
import {householdOf} from '../../../dev/familySteps';
import {webCryptography} from '../../../dev/standIns/webCryptography';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {familyIdOf, memberIdOf} from '../membership/phones';
import {
  grantDocument,
  hearAll,
  idOf,
  keysOf,
  onEach,
  reach,
  reachStep,
  ringOf,
  signInElsewhere,
} from './keySteps';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('a fresh start that the server held back cannot replace later keys', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa'], {
    free: true,
  });
  const {userId} = householdOf(admin.services).me;
  const membership = server.db.doc(familyPaths.membership(userId));
  await membership.update({role: 'member'});
  await expect(admin.services.keys.startAfresh()).rejects.toThrow('adminOnly');
  const heldBack = admin.sent.filter(({name}) => name === 'publishKey').at(-1)!;
  await membership.update({role: 'admin'});
  await admin.services.family.removeMember(memberIdOf(rosa));
  await reach(admin, {keyVersion: 2, canSeal: true});
  const renewed = ringOf(admin);

  const ownGrant = await grantDocument(server, admin, admin);
  await ownGrant.update(JSON.parse(heldBack.body).grants[0]);
  await hearAll(server, admin);
  expect(ringOf(admin)).toEqual(renewed);
});

test('a malformed notice costs a phone none of its keys', async () => {
  const [admin] = await startFamily(server, ['Ana'], {free: true});
  const sealed = await admin.services.keys.seal('alert/1', 'kept');
  await server.db
    .doc(keyPaths.notice(familyIdOf(admin)))
    .update({version: 'two'});
  await hearAll(server, admin);
  admin.setAirplaneMode(true);
  await admin.restart();
  expect(await admin.services.keys.open('alert/1', sealed)).toBe('kept');
});

test('a joiner refuses a keyring that leaves its sponsor out, whom no removal would then shut out', async () => {
  const [lost, rosa] = await startFamily(server, ['Ana', 'Rosa'], {free: true});
  const admin = await signInElsewhere(server, lost, 'replace');
  await reach(rosa, {linkableDeviceIds: [idOf(admin)]});
  const {seal} = webCryptography;
  const doctoring = jest
    .spyOn(webCryptography, 'seal')
    .mockImplementation((key, text, use) =>
      seal(key, text.replace(idOf(rosa), 'another'), use),
    );
  await onEach([admin, rosa], 'beginLink', admin);
  await reachStep([admin, rosa], admin, 'compare');
  await onEach([admin, rosa], 'confirmLink', admin);
  await reachStep([admin], admin, 'failed').finally(() =>
    doctoring.mockRestore(),
  );
  expect(keysOf(admin).linked).toBe(false);
});
