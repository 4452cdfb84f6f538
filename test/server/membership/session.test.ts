import {familyPaths} from '@kithbell/contract/family';
import {DAY} from '@kithbell/contract/time';
import {LOOPBACK, PROJECT_ID} from '../../../dev/emulatorAddress';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {newEmail} from './accounts';
import {
  addEmail,
  expectWiped,
  homeOf,
  PASSWORD,
  phaseOf,
  reaches,
  signInOnNewPhone,
} from './phones';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('sign-in fails offline, and works on a retry', async () => {
  const phone = await startPhone(server, {system: {airplaneMode: true}});
  await expect(phone.services.session.signIn()).rejects.toThrow('unavailable');
  expect(phaseOf(phone)).toBe('signedOut');

  phone.setAirplaneMode(false);
  await phone.services.session.signIn();
  await reaches(phone, 'noFamily');
});

test('a wrong password and a taken email are named', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben']);
  const email = await addEmail(ana);
  const {session} = (await startPhone(server)).services;

  await expect(session.signInWithEmail(email, 'a wrong one')).rejects.toThrow(
    'wrongEmailOrPassword',
  );
  await expect(ben.services.session.addEmail(email, PASSWORD)).rejects.toThrow(
    'emailInUse',
  );
  expect(ben.runtime.ports.backend.auth().currentUser?.uid).toBe(
    homeOf(ben).me.userId,
  );
  await ana.services.session.addEmail(email, PASSWORD);
  expect(ana.services.session.state.getState().account?.email).toBe(email);
});

test('a password reset goes to a known address, and does not reveal an unknown one', async () => {
  const [ana] = await startFamily(server, ['Ana']);
  const [known, unknown] = [await addEmail(ana), newEmail()];
  const {session} = (await startPhone(server)).services;
  await session.sendPasswordReset(known);
  await session.sendPasswordReset(unknown);

  const sent = await fetch(
    `http://${LOOPBACK}:${server.ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const mail = await sent.text();
  expect(mail).toContain(known);
  expect(mail).not.toContain(unknown);
});

test("an account is recovered on a new phone, in the lost one's place on a full plan", async () => {
  const [ana, lost] = await startFamily(server, ['Ana', 'Ben'], {free: true});
  const memberId = homeOf(lost).me.id;
  const replacement = await signInOnNewPhone(server, await addEmail(lost));
  const {family} = replacement.services;

  await expect(family.addThisPhone(null)).rejects.toThrow('deviceLimit');
  await family.addThisPhone(lost.services.core.identity.deviceId());
  expect(phaseOf(replacement)).toBe('active');
  expect(homeOf(replacement).me.id).toBe(memberId);
  await expectWiped(lost, 'removed');
  await eventually(() => expect(homeOf(ana).family.departures).toBe(1));
});

test('signing out leaves nothing, frees the slot and tells the recipient', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben'], {free: true});
  const firstAccount = homeOf(ben).me.userId;
  await ben.services.lists.block({kind: 'number', value: '+12025550126'});
  await ben.ring('+12025550126');
  await expect(ana.services.session.signOut()).rejects.toThrow(
    'transferAdminFirst',
  );
  await ben.services.session.signOut();

  await expectWiped(ben, 'signedOut');
  await eventually(() => {
    expect(homeOf(ana).devices).toHaveLength(1);
    expect(
      ana.services.alerts.state.getState().alerts.map(({kind}) => kind),
    ).toContain('signedOut');
  });
  await ben.services.session.signIn();
  await reaches(ben, 'noFamily');
  expect(ben.services.session.state.getState().account?.userId).not.toBe(
    firstAccount,
  );
});

test('a slow sign-out is not taken for a removal when the roster is read meanwhile', async () => {
  const [, ben] = await startFamily(server, ['Ana', 'Ben'], {free: true});
  const {core, family, session} = ben.services;
  ben.faults.network = call => (call === 'signOut' ? 'hang' : undefined);
  void session.signOut();
  await eventually(() =>
    expect(ben.sent.map(({name}) => name)).toContain('signOut'),
  );
  family.retry();
  await ben.settled();

  // The request arrives at last, and only the listener tells the phone.
  ben.faults.network = undefined;
  await core.server.call('signOut', {});
  await expectWiped(ben, 'signedOut');
});

test('an admin who signs out has 30 days from then to come back', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben'], {free: true});
  await addEmail(ana);
  await server.pass(29 * DAY, 29 * DAY);
  await ana.services.session.signOut();
  await server.pass(29 * DAY, 29 * DAY);
  await expect(ben.services.family.claimAdmin()).rejects.toThrow(
    'adminStillActive',
  );

  await server.pass(DAY, DAY);
  await ben.services.family.claimAdmin();
  expect(homeOf(ben).me.role).toBe('admin');
});

test('a phone whose sign-in was ended keeps protecting, and only its owner can resume it', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben']);
  const [anaEmail, benEmail] = [await addEmail(ana), await addEmail(ben)];
  await ben.services.lists.block({kind: 'number', value: '+12025550126'});
  // Firebase does this itself once a password reset has revoked the phone's token.
  await ben.runtime.ports.backend.auth().signOut();
  await ben.restart();
  const {session} = ben.services;
  await eventually(() =>
    expect(session.state.getState().signInLost).toBe(true),
  );
  expect(await ben.ring('+12025550126')).toBe('blocked');
  await expect(session.deleteAccount()).rejects.toThrow('unauthenticated');

  await ana.services.family.setMode(homeOf(ben).me.id, 'essentials');
  await expect(session.signInWithEmail(anaEmail, PASSWORD)).rejects.toThrow(
    'signInRefused',
  );
  await session.signInWithEmail(benEmail, PASSWORD);
  expect(session.state.getState().signInLost).toBe(false);
  await eventually(() => expect(homeOf(ben).me.mode).toBe('essentials'));
});

test('a phone whose sign-in was ended wipes itself once it is removed, and not before', async () => {
  const [ana, lost] = await startFamily(server, ['Ana', 'Ben']);
  const {session, core} = lost.services;
  await lost.runtime.ports.backend.auth().signOut();
  await eventually(() =>
    expect(session.state.getState().signInLost).toBe(true),
  );
  await lost.wake();
  expect(phaseOf(lost)).toBe('active');

  await ana.services.family.removePhone(core.identity.deviceId());
  await lost.wake();
  await expectWiped(lost, 'removed');
});

test('a phone that was off when its account was deleted wipes itself', async () => {
  const [first] = await startFamily(server, ['Ana']);
  const second = await signInOnNewPhone(server, await addEmail(first));
  await second.services.family.addThisPhone(null);
  const auth = second.runtime.ports.backend.auth();
  await second.restart(async () => {
    await first.services.session.deleteAccount();
    // Firebase makes this check as it starts, and signs a deleted user out.
    await expect(auth.currentUser!.reload()).rejects.toThrow();
  });
  await expectWiped(second, 'removed');
});

test('a phone with no family goes back to Welcome when its sign-in is ended', async () => {
  const phone = await startPhone(server);
  await phone.services.session.signIn();
  const auth = phone.runtime.ports.backend.auth();
  await phone.restart(() => auth.signOut());
  await expectWiped(phone, 'signedOut');
});

test("the language reaches the user's own document, also after a restart offline", async () => {
  const [ana] = await startFamily(server, ['Ana']);
  const user = server.db.doc(familyPaths.user(homeOf(ana).me.userId));
  expect((await user.get()).data()).toMatchObject({
    displayName: 'Ana',
    locale: 'en',
  });

  ana.setAirplaneMode(true);
  await ana.services.settings.update({language: 'es'});
  await ana.restart();
  ana.setAirplaneMode(false);
  await eventually(async () =>
    expect((await user.get()).get('locale')).toBe('es'),
  );
});
