import {DAY} from '@kithbell/contract/time';
import {linkPhones} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {
  idOf,
  keysOf,
  onEach,
  reach,
  reachStep,
  relayedLink,
  shareOneKey,
  signInElsewhere,
} from './keySteps';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('another adult links an admin whose only phone was lost', async () => {
  const [lost, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const old = await rosa.services.keys.seal('alert/1', 'old');
  leo.setAirplaneMode(true);
  const admin = await signInElsewhere(server, lost, 'replace');
  await reach(admin, {linked: false, offerFreshStart: true});

  await linkPhones(rosa.services, admin.services);
  leo.setAirplaneMode(false);
  expect(await shareOneKey([admin, rosa, leo])).toBe(2);
  expect(await admin.services.keys.open('alert/1', old)).toBe('old');
  expect(keysOf(admin).offerFreshStart).toBe(false);
});

test('linking the admin’s new phone survives lost replies', async () => {
  const [lost, rosa] = await startFamily(server, ['Ana', 'Rosa'], {free: true});
  const admin = await signInElsewhere(server, lost, 'replace');
  let tries = 0;
  rosa.faults.network = name =>
    name === 'sendKeyGrants' && tries++ < 3 ? 'loseReply' : undefined;
  await linkPhones(rosa.services, admin.services);
  expect(await shareOneKey([admin, rosa])).toBe(2);
});

test('the admin’s new phone links again after missing the keyring', async () => {
  const [lost, rosa] = await startFamily(server, ['Ana', 'Rosa'], {free: true});
  const admin = await signInElsewhere(server, lost, 'replace');
  await reach(rosa, {linkableDeviceIds: [idOf(admin)]});
  await onEach([admin, rosa], 'beginLink', admin);
  await reachStep([admin, rosa], admin, 'compare');
  await onEach([admin], 'confirmLink', admin);
  await admin.settled();
  await admin.restart(async () => {
    await onEach([rosa], 'confirmLink', admin);
    await eventually(async () =>
      expect(
        (await relayedLink(server, admin)).sponsor?.confirmation,
      ).toBeTruthy(),
    );
  });
  await reachStep([rosa], admin, 'failed');
  await linkPhones(rosa.services, admin.services);
  expect(await shareOneKey([admin, rosa])).toBe(2);
});

test('a recovered admin starts afresh only when asked, and the others link again', async () => {
  const [lost, rosa] = await startFamily(server, ['Ana', 'Rosa'], {free: true});
  const old = await rosa.services.keys.seal('alert/1', 'old');
  const admin = await signInElsewhere(server, lost, 'replace');
  await reach(rosa, {linkableDeviceIds: [idOf(admin)]});
  await reach(admin, {linked: false, offerFreshStart: true});

  await admin.services.keys.startAfresh();
  expect(admin.sent.filter(({name}) => name === 'publishKey')).toHaveLength(1);
  expect(keysOf(admin)).toMatchObject({
    linked: true,
    keyVersion: 2,
    linkableDeviceIds: [idOf(rosa)],
  });
  await reach(rosa, {linked: false, canSeal: false});

  await linkPhones(admin.services, rosa.services);
  expect(await shareOneKey([admin, rosa])).toBe(2);
  expect(await admin.services.keys.open('alert/1', old)).toBeUndefined();
  expect(await rosa.services.keys.open('alert/1', old)).toBe('old');
});

test('an adult who claims the role starts afresh, and the old admin links like anyone else', async () => {
  const [ana, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const old = await ana.services.keys.seal('alert/1', 'old');
  await Promise.all([ana, rosa, leo].map(phone => phone.settled()));
  ana.setAirplaneMode(true);
  server.clock.advance(31 * DAY);
  await rosa.services.family.claimAdmin();
  await reach(rosa, {linked: true, offerFreshStart: true});

  await rosa.services.keys.startAfresh();
  ana.setAirplaneMode(false);
  for (const phone of [leo, ana]) {
    await reach(phone, {linked: false, offerFreshStart: false});
    await linkPhones(rosa.services, phone.services);
  }
  expect(await shareOneKey([ana, rosa, leo])).toBe(2);
  expect(await leo.services.keys.open('alert/1', old)).toBe('old');
});
