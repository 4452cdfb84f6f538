import {setKidMode} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {
  expectWiped,
  failOnce,
  homeOf,
  person,
  phaseOf,
  reaches,
} from './phones';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('a signed-in phone that starts offline opens, protects and then catches up', async () => {
  const [ana, leo] = await startFamily(server, ['Ana', 'Leo']);
  await setKidMode(ana.services, leo.services, {Mum: '+12025550143'});
  await leo.settled();
  await leo.restart(() => leo.setAirplaneMode(true));
  await leo.settled();

  expect(phaseOf(leo)).toBe('active');
  expect(homeOf(leo).members).toHaveLength(2);
  expect(leo.services.plan.state.getState().subscription.status).toBe('active');
  expect(await leo.ring('+12025550143')).toBe('rang');
  expect(await leo.ring('+12025550111')).toBe('blocked');

  await ana.services.family.setMode(homeOf(leo).me.id, 'full');
  leo.setAirplaneMode(false);
  await eventually(() => expect(homeOf(leo).me.mode).toBe('full'));
  await ana.services.family.setMode(homeOf(leo).me.id, 'essentials');
  await eventually(() => expect(homeOf(leo).me.mode).toBe('essentials'));
});

test('an outage is never taken for having no family', async () => {
  const [ana] = await startFamily(server, ['Ana']);
  ana.faults.network = () => 'loseRequest';
  await ana.restart(() => ana.storage.set('household', '{damaged'));
  await reaches(ana, 'unreachable');

  ana.faults.network = undefined;
  await reaches(ana, 'active');
  await eventually(() =>
    expect(ana.services.keys.state.getState().linked).toBe(true),
  );
});

test('a damaged account record loses nothing else', async () => {
  const [ana] = await startFamily(server, ['Ana']);
  await ana.settled();
  await ana.restart(() => ana.storage.set('account', '{damaged'));

  expect(phaseOf(ana)).toBe('active');
  await eventually(() =>
    expect(ana.services.session.state.getState().account?.userId).toBe(
      homeOf(ana).me.userId,
    ),
  );
});

test('lost replies double neither an invite nor a member', async () => {
  const [ana] = await startFamily(server, ['Ana']);
  const {family} = ana.services;
  failOnce(ana, 'createInvite', 'loseReply');
  await expect(family.createInvite()).rejects.toThrow('unavailable');
  const invite = await family.createInvite();
  expect(await family.listInvites()).toEqual([invite]);

  const ben = await startPhone(server);
  await ben.services.session.signIn();
  failOnce(ben, 'joinFamily', 'loseReply');
  const join = () => ben.services.family.join(invite.code, person('Ben'));
  await expect(join()).rejects.toThrow('unavailable');
  await join();
  expect(homeOf(ben).members.map(({displayName}) => displayName)).toEqual([
    'Ana',
    'Ben',
  ]);
});

test('a removed member is wiped, and the others never see half of the removal', async () => {
  const [ana, ben, eva] = await startFamily(server, ['Ana', 'Ben', 'Eva']);
  const seen = new Set<string>();
  eva.services.family.state.subscribe(({household}) =>
    seen.add(
      [
        household?.members.length,
        household?.devices.length,
        household?.family.departures,
      ].join(),
    ),
  );
  await ana.services.family.removeMember(homeOf(ben).me.id);

  expect(homeOf(ana).members).toHaveLength(2);
  await expectWiped(ben, 'removed');
  await eventually(() => expect(seen).toContain('2,2,1'));
  seen.delete('3,3,0');
  expect([...seen]).toEqual(['2,2,1']);
});

test('a phone removed while it was off is wiped once the server says so', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben']);
  const memberId = homeOf(ben).me.id;
  ben.setAirplaneMode(true);
  await ben.restart(() => ana.services.family.removeMember(memberId));
  await ben.settled();
  expect(phaseOf(ben)).toBe('active');

  ben.setAirplaneMode(false);
  await expectWiped(ben, 'removed');
});

test('a replacement invite moves a member with no email to a new phone', async () => {
  const [ana, lost] = await startFamily(server, ['Ana', 'Ben'], {free: true});
  const memberId = homeOf(lost).me.id;
  const {code} = await ana.services.family.createInvite(memberId);
  const replacement = await startPhone(server);
  await replacement.services.session.signIn();
  await replacement.services.family.join(code, person('Ben'));

  expect(homeOf(replacement).me.id).toBe(memberId);
  await expectWiped(lost, 'removed');
});

test('leaving wipes the phone, and a refusal leaves it as it was', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben']);
  await expect(ana.services.family.leave()).rejects.toThrow(
    'transferAdminFirst',
  );
  await ben.services.family.leave();

  await expectWiped(ben, 'left');
  await eventually(() => expect(homeOf(ana).members).toHaveLength(1));
});
