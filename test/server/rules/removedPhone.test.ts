import {alertsPath} from '@kithbell/contract/alerts';
import {SECOND} from '@kithbell/contract/time';
import {DEVICE_HEADER, endpointOf} from '@kithbell/contract/transport';
import {LOOPBACK} from '../../../dev/emulatorAddress';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {addEmail, familyIdOf, idOf, signInElsewhere} from '../keys/keySteps';
import {PHONE} from '../membership/accounts';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

/** The phone's sign-in, used without the app, which would wipe itself. */
async function signInOf(phone: TestPhone) {
  const user = phone.runtime.ports.backend.auth().currentUser!;
  const {token, authTime} = await user.getIdTokenResult();
  const authorization = `Bearer ${token}`;
  const alerts = `http://${LOOPBACK}:${server.ports.firestore}/v1/projects/${server.projectId}/databases/(default)/documents/${alertsPath(familyIdOf(phone))}`;
  return {
    madeAt: Date.parse(authTime),
    readAlerts: async () =>
      (await fetch(alerts, {headers: {authorization}})).status,
    async refusalOf(name: string, input: object, deviceId: string) {
      const reply = await fetch(`${server.url}/${endpointOf(name)}`, {
        method: 'POST',
        headers: {authorization, [DEVICE_HEADER]: deviceId},
        body: JSON.stringify(input),
      });
      return (await reply.json()).error;
    },
  };
}

test('a replaced phone can neither read alerts, pose as its successor, return nor delete the account', async () => {
  const [lost] = await startFamily(server, ['Ana'], {free: true});
  const login = await addEmail(lost);
  const old = await signInOf(lost);
  expect(await old.readAlerts()).toBe(200);
  // Sign-ins are dated to the second.
  await eventually(() =>
    expect(Date.now()).toBeGreaterThan(old.madeAt + SECOND),
  );
  const successor = await signInElsewhere(server, lost, 'replace', login);
  const id = idOf(successor);

  expect(await old.readAlerts()).toBe(403);
  expect(await old.refusalOf('listAlerts', {}, id)).toBe('unknownPhone');
  expect(await old.refusalOf('signOut', {}, id)).toBe('unknownPhone');
  expect(
    await old.refusalOf(
      'addPhone',
      {phone: PHONE, replaceDeviceId: id},
      'back',
    ),
  ).toBe('unauthenticated');
  expect(await old.refusalOf('requestDeletion', {}, id)).toBe(
    'unauthenticated',
  );
  expect(await (await signInOf(successor)).readAlerts()).toBe(200);
});

test('a member’s only phone reads no alerts once the admin removes it', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa'], {
    free: true,
  });
  const [removed, id] = [await signInOf(rosa), idOf(rosa)];
  await admin.services.family.removePhone(id);
  expect(await removed.readAlerts()).toBe(403);
  expect(await removed.refusalOf('listAlerts', {}, id)).toBe('unknownPhone');
  await eventually(() =>
    expect(rosa.runtime.state.getState()).toMatchObject({
      wipedBecause: 'removed',
    }),
  );
});

test('a phone keeps its access through an email, a second phone and a new token', async () => {
  const [first] = await startFamily(server, ['Ana'], {free: true});
  const second = await signInElsewhere(server, first, 'add');
  await first.services.family.removePhone(idOf(second));
  await first.runtime.ports.backend.auth().currentUser!.getIdToken(true);
  const kept = await signInOf(first);
  expect(await kept.readAlerts()).toBe(200);
  expect(await kept.refusalOf('listAlerts', {}, idOf(first))).toBeUndefined();
});
