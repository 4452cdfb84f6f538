import {linkPhones} from '../../../dev/familySteps';
import {requireCurrentKey} from '../../../functions/src/keys/requireCurrentKey';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {familyIdOf, memberIdOf} from '../membership/phones';
import {
  idOf,
  joinUnlinked,
  keysOf,
  reach,
  ringOf,
  shareOneKey,
  signInElsewhere,
} from './keySteps';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

test('a removed phone gets no later key, and a newcomer gets the old ones', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const before = await leo.services.keys.seal('alert/1', 'before');
  await reach(admin, {unlinkedDeviceIds: []});
  leo.setAirplaneMode(true);
  admin.sent.length = 0;
  await admin.services.family.removeMember(memberIdOf(leo));
  await reach(rosa, {keyVersion: 2, canSeal: true});

  const after = await rosa.services.keys.seal('alert/2', 'after');
  expect(await leo.services.keys.open('alert/2', after)).toBeUndefined();
  expect(Object.values(ringOf(leo).keys)).not.toContain(ringOf(rosa).keys[2]);
  const receivers = admin.sent.flatMap(
    ({body}) => JSON.parse(body).grants ?? [],
  );
  expect(new Set(receivers.map(({deviceId}) => deviceId))).toEqual(
    new Set([idOf(admin), idOf(rosa)]),
  );

  const newcomer = await joinUnlinked(server, admin, 'Sam');
  await linkPhones(admin.services, newcomer.services);
  expect(await newcomer.services.keys.open('alert/1', before)).toBe('before');
  expect(await newcomer.services.keys.open('alert/2', after)).toBe('after');
});

test('while a new key is due, phones do not seal and the server takes nothing sealed', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const accept = (version: number) =>
    requireCurrentKey(server.db, familyIdOf(admin), version);
  await expect(accept(1)).resolves.toBeUndefined();

  admin.setAirplaneMode(true);
  await leo.services.family.leave();
  await reach(rosa, {linked: true, canSeal: false});
  await expect(rosa.services.keys.seal('a', 1)).rejects.toThrow('notLinked');
  await expect(accept(1)).rejects.toThrow('conflict');

  admin.setAirplaneMode(false);
  await reach(rosa, {keyVersion: 2, canSeal: true});
  await expect(accept(1)).rejects.toThrow('conflict');
  await expect(accept(2)).resolves.toBeUndefined();
});

test('an adult links their own second phone while the admin is away', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  admin.setAirplaneMode(true);
  const tablet = await signInElsewhere(server, rosa, 'add');
  await reach(leo, {unlinkedDeviceIds: [idOf(tablet)], linkableDeviceIds: []});
  await expect(leo.services.keys.beginLink(idOf(tablet))).rejects.toThrow(
    'adminOnly',
  );
  await linkPhones(rosa.services, tablet.services);
  expect(await shareOneKey([rosa, tablet, leo])).toBe(1);

  await tablet.services.family.removePhone(idOf(rosa));
  admin.setAirplaneMode(false);
  await reach(leo, {keyVersion: 2, unlinkedDeviceIds: []});
  expect(await shareOneKey([admin, tablet, leo])).toBe(2);
});

test('two admin phones that renew at once agree on one key', async () => {
  const [admin, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  const tablet = await signInElsewhere(server, admin, 'add');
  await linkPhones(admin.services, tablet.services);
  const trying = new Set();
  for (const phone of [admin, tablet]) {
    phone.faults.network = name => {
      if (name !== 'publishKey') {
        return undefined;
      }
      trying.add(phone);
      return 'loseRequest';
    };
  }
  await leo.services.family.leave();
  await eventually(() => expect(trying.size).toBe(2));
  await Promise.all([admin.settled(), tablet.settled()]);
  for (const phone of [admin, tablet]) {
    phone.faults.network = name =>
      name === 'publishKey' ? 'loseReply' : undefined;
  }
  server.clock.advance(10_000);

  await reach(rosa, {keyVersion: 2});
  expect(await shareOneKey([admin, tablet, rosa])).toBe(2);
});

test('a phone that slept through renewals, a transfer and the old admin’s deletion catches up', async () => {
  const [ana, sleeper, leo, mia] = await startFamily(server, [
    'Ana',
    'Rosa',
    'Leo',
    'Mia',
  ]);
  sleeper.setAirplaneMode(true);
  await ana.services.family.removeMember(memberIdOf(leo));
  await reach(ana, {keyVersion: 2, canSeal: true});
  const meanwhile = await ana.services.keys.seal('alert/1', 'meanwhile');

  const sam = await joinUnlinked(server, ana, 'Sam');
  await linkPhones(ana.services, sam.services);
  await ana.services.keys.transferAdmin(memberIdOf(sam));
  const anasIds = [idOf(ana), memberIdOf(ana)];
  await ana.services.session.deleteAccount();
  await reach(sam, {keyVersion: 3, offerFreshStart: false});
  await sam.services.family.removeMember(memberIdOf(mia));
  await reach(sam, {keyVersion: 4});

  await server.runJobs();
  const stored = JSON.stringify(
    Object.entries(await dumpFirestore(server.db)).filter(([path]) =>
      path.includes('/key'),
    ),
  );
  expect(anasIds.filter(id => stored.includes(id))).toEqual([]);

  sleeper.setAirplaneMode(false);
  expect(await shareOneKey([sam, sleeper])).toBe(4);
  expect(await sleeper.services.keys.open('alert/1', meanwhile)).toBe(
    'meanwhile',
  );
  expect(ringOf(sleeper).pins.map(pin => pin.deviceId)).toEqual([
    idOf(sleeper),
    idOf(sam),
  ]);
});

test('a transfer whose reply is lost still reaches the phones', async () => {
  const [ana, rosa, leo] = await startFamily(server, ['Ana', 'Rosa', 'Leo']);
  ana.faults.network = name =>
    name === 'transferAdmin' ? 'loseReply' : undefined;
  await expect(
    ana.services.keys.transferAdmin(memberIdOf(rosa)),
  ).rejects.toThrow('unavailable');
  await ana.restart();
  await rosa.services.family.removeMember(memberIdOf(leo));
  await reach(ana, {keyVersion: 2});
  expect(await shareOneKey([ana, rosa])).toBe(2);
  expect(keysOf(rosa).offerFreshStart).toBe(false);
});

test('only the admin transfers, and only to a member with a linked phone', async () => {
  const [ana, rosa] = await startFamily(server, ['Ana', 'Rosa']);
  const sam = await joinUnlinked(server, ana, 'Sam');
  await expect(
    ana.services.keys.transferAdmin(memberIdOf(sam)),
  ).rejects.toThrow('notLinked');
  await expect(
    rosa.services.keys.transferAdmin(memberIdOf(rosa)),
  ).rejects.toThrow('adminOnly');
  await expect(rosa.services.keys.startAfresh()).rejects.toThrow('adminOnly');
});
