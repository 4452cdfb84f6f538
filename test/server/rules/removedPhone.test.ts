import {alertsPath} from '@kithbell/contract/alerts';
import {SECOND} from '@kithbell/contract/time';
import {
  DEVICE_HEADER,
  DEVICE_SECRET_HEADER,
  endpointOf,
} from '@kithbell/contract/transport';
import {EmailAuthProvider, linkWithCredential} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {LOOPBACK} from '../../../dev/emulatorAddress';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {seeAlert} from '../alerts/helpers';
import {idOf, signInElsewhere} from '../keys/keySteps';
import {newEmail, PHONE} from '../membership/accounts';
import {addEmail, familyIdOf, PASSWORD} from '../membership/phones';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

/** The phone's sign-in and secret, used without the app, which would wipe itself. */
async function signInOf(phone: TestPhone) {
  const user = phone.runtime.ports.backend.auth().currentUser!;
  const authorization = `Bearer ${await user.getIdToken()}`;
  const secret = phone.services.core.identity.deviceSecret();
  const alerts = `http://${LOOPBACK}:${server.ports.firestore}/v1/projects/${server.projectId}/databases/(default)/documents/${alertsPath(familyIdOf(phone))}`;
  return {
    readAlerts: async () =>
      (await fetch(alerts, {headers: {authorization}})).status,
    async call(name: string, input: object, deviceId: string) {
      const reply = await fetch(`${server.url}/${endpointOf(name)}`, {
        method: 'POST',
        headers: {
          authorization,
          [DEVICE_HEADER]: deviceId,
          [DEVICE_SECRET_HEADER]: secret,
        },
        body: JSON.stringify(input),
      });
      const {error, result} = await reply.json();
      return error ?? result;
    },
  };
}

/** Sign-ins are dated to the second. */
function nextSecond() {
  const second = () => Math.floor(Date.now() / SECOND);
  const started = second();
  return eventually(() => expect(second()).toBeGreaterThan(started));
}

async function expectShutOut(
  removed: Awaited<ReturnType<typeof signInOf>>,
  posingAs: string,
) {
  const addition = {phone: PHONE, replaceDeviceId: posingAs};
  expect({
    read: await removed.readAlerts(),
    roster: await removed.call('getRoster', {}, posingAs),
    list: await removed.call('listAlerts', {}, posingAs),
    signOut: await removed.call('signOut', {}, posingAs),
    comeBack: await removed.call('addPhone', addition, randomUUID()),
    deletion: await removed.call('requestDeletion', {}, posingAs),
  }).toEqual({
    read: 403,
    roster: null,
    list: 'unknownPhone',
    signOut: 'unknownPhone',
    comeBack: 'unauthenticated',
    deletion: 'unauthenticated',
  });
}

test('a replaced phone is shut out', async () => {
  const [lost] = await startFamily(server, ['Ana'], {free: true});
  await nextSecond();
  const email = await addEmail(lost);
  await lost.settled();
  const old = await signInOf(lost);
  await nextSecond();
  const successor = await signInElsewhere(server, lost, 'replace', email);

  await expectShutOut(old, idOf(successor));
  expect(await (await signInOf(successor)).readAlerts()).toBe(200);
});

test('a removed phone is shut out although it signed in after the one that stays', async () => {
  const [first] = await startFamily(server, ['Ana'], {free: true});
  const email = await addEmail(first);
  await nextSecond();
  const second = await signInElsewhere(server, first, 'add', email);
  const removed = await signInOf(second);
  expect(await removed.readAlerts()).toBe(200);
  await first.services.family.removePhone(idOf(second));

  await expectShutOut(removed, idOf(first));
  expect(await (await signInOf(first)).readAlerts()).toBe(200);
});

test('a member’s only phone is shut out, and their password recovers the account', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa']);
  const email = await addEmail(rosa);
  await rosa.settled();
  const [removed, id] = [await signInOf(rosa), idOf(rosa)];
  await admin.services.family.removePhone(id);

  await expectShutOut(removed, id);
  await eventually(() =>
    expect(rosa.runtime.state.getState()).toMatchObject({
      wipedBecause: 'removed',
    }),
  );
  await nextSecond();
  const recovered = await signInElsewhere(server, rosa, 'add', email);
  expect(await (await signInOf(recovered)).readAlerts()).toBe(200);
});

test('a removed phone does not get back in by adding an email afterwards', async () => {
  const [admin, rosa] = await startFamily(server, ['Ana', 'Rosa']);
  // It must not hear of its removal, by a call or by a listener.
  rosa.faults.network = () => 'loseRequest';
  await rosa.settled();
  rosa.setAirplaneMode(true);
  await admin.services.family.removePhone(idOf(rosa));
  await nextSecond();
  await linkWithCredential(
    rosa.runtime.ports.backend.auth().currentUser!,
    EmailAuthProvider.credential(newEmail(), PASSWORD),
  );

  await expectShutOut(await signInOf(rosa), idOf(rosa));
});

test('a phone keeps its listeners through an email, a second phone and a new token', async () => {
  const [first, rosa] = await startFamily(server, ['Ana', 'Rosa'], {
    ports: {push: undefined},
  });
  const hearsOfHelp = async () =>
    seeAlert(first, await rosa.services.alerts.signal('help'));
  await nextSecond();
  const email = await addEmail(first);
  await hearsOfHelp();

  await nextSecond();
  const second = await signInElsewhere(server, first, 'add', email);
  await first.services.family.removePhone(idOf(second));
  await first.runtime.ports.backend.auth().currentUser!.getIdToken(true);
  await hearsOfHelp();
  expect(await (await signInOf(first)).readAlerts()).toBe(200);
});
