import {setKidMode} from '../../../dev/familySteps';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone, type TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {outcomeOf} from '../membership/accounts';
import {
  addEmail,
  expectWiped,
  failOnce,
  homeOf,
  person,
  phaseOf,
} from '../membership/phones';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

const inboxOf = (phone: TestPhone) =>
  phone.services.alerts.state.getState().alerts;

async function resolveAlertOf(sender: TestPhone, resolver: TestPhone) {
  const alertId = await sender.services.alerts.signal('test');
  await eventually(() =>
    expect(inboxOf(resolver).map(({id}) => id)).toContain(alertId),
  );
  await resolver.services.alerts.resolve(alertId, 'All is well');
  await resolver.settled();
}

/** Leaves a mark wherever a member can, and returns all that would identify them. */
async function useEverything(phone: TestPhone) {
  const {core, lists, plan, alerts} = phone.services;
  await lists.block({kind: 'number', value: '+12025550126'});
  await lists.setOwnNumber('+12025550147');
  await phone.ring('+12025550126');
  await alerts.signal('test');
  await expect(plan.upgrade('AAAA2222')).rejects.toThrow('codeUnknown');
  await phone.settled();
  const {id, userId, displayName} = homeOf(phone).me;
  return [
    id,
    userId,
    displayName,
    core.identity.deviceId(),
    await addEmail(phone),
  ];
}

async function stillFound(traces: string[], ...phones: TestPhone[]) {
  const everything = JSON.stringify([
    (await server.context.auth.getUsers(traces.map(uid => ({uid})))).users,
    await dumpFirestore(server.db),
    phones.map(({storage, secrets}) => [...storage, ...secrets]),
  ]);
  return traces.filter(trace => everything.includes(trace));
}

test('nothing of a deleted user stays in Auth, Firestore or their phone', async () => {
  const [rosa, ben, leo] = await startFamily(server, [
    'Rosa Quill',
    'Ben',
    'Leo',
  ]);
  await setKidMode(rosa.services, leo.services, {Dad: '+12025550143'});
  await rosa.services.lists.block(
    {kind: 'domain', value: 'example.net'},
    'family',
  );
  await rosa.services.family.createInvite();
  await resolveAlertOf(ben, rosa);
  await resolveAlertOf(rosa, ben);
  const traces = await useEverything(rosa);
  await expect(rosa.services.session.deleteAccount()).rejects.toThrow(
    'transferAdminFirst',
  );
  await expect(leo.services.session.deleteAccount()).rejects.toThrow(
    'adultsOnly',
  );
  await rosa.services.keys.transferAdmin(homeOf(ben).me.id);
  expect(await stillFound(traces)).toEqual(traces);

  await rosa.services.session.deleteAccount();
  await expectWiped(rosa, 'deleted');
  expect(await stillFound(traces, rosa)).toEqual([]);
  await eventually(() =>
    expect(homeOf(leo).me.trustedRecipientIds).toEqual([homeOf(ben).me.id]),
  );
  expect(await leo.ring('+12025550143')).toBe('rang');
  expect(await leo.ring('+12025550111')).toBe('blocked');
});

test('a last member takes the family with them', async () => {
  const [rosa] = await startFamily(server, ['Rosa Quill']);
  await rosa.services.family.createInvite();
  const traces = await useEverything(rosa);
  await rosa.services.session.deleteAccount();

  expect(await dumpFirestore(server.db)).toEqual({});
  expect(await stillFound(traces, rosa)).toEqual([]);
});

describe('an interrupted deletion finishes', () => {
  test('when the server fails part-way, twice', async () => {
    const [rosa] = await startFamily(server, ['Rosa Quill']);
    const traces = [homeOf(rosa).family.id, ...(await useEverything(rosa))];
    jest
      .spyOn(server.db, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('Firestore is down.'));
    jest
      .spyOn(server.context.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('Auth is down.'));
    await rosa.services.session.deleteAccount();
    await expectWiped(rosa, 'deleted');
    await expect(server.runJobs()).rejects.toThrow('Auth is down.');
    expect(await stillFound(traces)).not.toEqual([]);

    await server.runJobs();
    expect(await stillFound(traces, rosa)).toEqual([]);
  });

  test('when the phone loses power before it hears the answer', async () => {
    const [, rosa] = await startFamily(server, ['Ana', 'Rosa Quill']);
    const traces = await useEverything(rosa);
    rosa.faults.network = name => {
      if (name === 'requestDeletion') {
        rosa.setAirplaneMode(true);
      }
      return 'loseReply';
    };
    await expect(rosa.services.session.deleteAccount()).rejects.toThrow(
      'unavailable',
    );
    await rosa.restart(() => {
      rosa.faults.network = undefined;
      rosa.setAirplaneMode(false);
    });

    await expectWiped(rosa, 'deleted');
    expect(await stillFound(traces, rosa)).toEqual([]);
  });

  test('for an account that never joined a family', async () => {
    const phone = await startPhone(server);
    const {session, family} = phone.services;
    await session.signIn();
    await expect(family.join('AAAA2222', person('Rosa Quill'))).rejects.toThrow(
      'codeUnknown',
    );
    const traces = [session.state.getState().account!.userId];
    failOnce(phone, 'requestDeletion', 'loseReply');
    await expect(session.deleteAccount()).rejects.toThrow('unavailable');
    await outcomeOf(session.deleteAccount());

    await expectWiped(phone, 'deleted');
    expect(await stillFound(traces, phone)).toEqual([]);
  });
});

test('a request that never arrived deletes nothing, then or later', async () => {
  const [rosa] = await startFamily(server, ['Rosa Quill']);
  const {userId} = homeOf(rosa).me;
  failOnce(rosa, 'requestDeletion', 'loseRequest');
  await expect(rosa.services.session.deleteAccount()).rejects.toThrow(
    'unavailable',
  );
  await rosa.restart();
  await rosa.wake();
  await server.runJobs();

  expect(phaseOf(rosa)).toBe('active');
  expect(await stillFound([userId])).toEqual([userId]);
});
