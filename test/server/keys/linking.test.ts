import {linkPhones} from '../../../dev/familySteps';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {
  digitsOn,
  idOf,
  joinUnlinked,
  keysOf,
  onEach,
  reach,
  reachStep,
  relayedLink,
  ringOf,
  shareOneKey,
} from './keySteps';

let server: TestServer;
let admin: TestPhone;
let joiner: TestPhone;
let both: TestPhone[];

beforeEach(async () => {
  server = await startServer();
  [admin] = await startFamily(server, ['Ana'], {free: true});
  joiner = await joinUnlinked(server, admin);
  both = [admin, joiner];
});
afterEach(() => server.stop());

async function compare() {
  await onEach(both, 'beginLink', joiner);
  await reachStep(both, joiner, 'compare');
}

test.each(['joiner', 'admin'])('links when the %s begins', async who => {
  const earlier = await admin.services.keys.seal('alert/1', 'before linking');
  await reach(joiner, {linked: false, unlinkedDeviceIds: [idOf(joiner)]});
  await expect(joiner.services.keys.seal('a', 1)).rejects.toThrow('notLinked');

  const [first, second] = who === 'admin' ? [admin, joiner] : [joiner, admin];
  await onEach([first], 'beginLink', joiner);
  await reachStep([second], joiner, 'waiting');
  await onEach([second], 'beginLink', joiner);
  await reachStep(both, joiner, 'compare');
  expect(digitsOn(admin, joiner)).toMatch(/^\d{6}$/);
  expect(digitsOn(joiner, joiner)).toBe(digitsOn(admin, joiner));
  await onEach([first, second], 'confirmLink', joiner);
  await reachStep(both, joiner, 'linked');

  expect(await shareOneKey(both)).toBe(1);
  expect(await joiner.services.keys.open('alert/1', earlier)).toBe(
    'before linking',
  );
  await reach(admin, {unlinkedDeviceIds: [], linkableDeviceIds: []});
  expect(JSON.stringify(await dumpFirestore(server.db))).not.toContain(
    ringOf(admin).keys[1],
  );
});

test('opening the screen again keeps the same digits', async () => {
  await compare();
  const digits = digitsOn(admin, joiner);
  await compare();
  expect(both.map(phone => digitsOn(phone, joiner))).toEqual([digits, digits]);
});

test.each(['joiner', 'admin'])(
  'sends no key when only the %s confirms, and retries with new nonces',
  async who => {
    const [willing, unsure] =
      who === 'admin' ? [admin, joiner] : [joiner, admin];
    await compare();
    await onEach([willing], 'confirmLink', joiner);
    await willing.settled();
    await onEach([unsure], 'rejectLink', joiner);
    await reachStep(both, joiner, 'failed');

    const failed = await relayedLink(server, joiner);
    expect(failed.sponsor?.confirmation).toBeNull();
    expect(ringOf(admin).pins).toHaveLength(1);
    expect(keysOf(joiner).linked).toBe(false);

    await compare();
    const retried = await relayedLink(server, joiner);
    expect(retried.joiner?.reveal?.nonce).not.toBe(
      failed.joiner?.reveal?.nonce,
    );
    expect(retried.sponsor?.reveal?.nonce).not.toBe(
      failed.sponsor?.reveal?.nonce,
    );
    await onEach(both, 'confirmLink', joiner);
    expect(await shareOneKey(both)).toBe(1);
  },
);

test('confirming before the digits show counts for nothing', async () => {
  await onEach([admin], 'beginLink', joiner);
  await onEach([admin], 'confirmLink', joiner);
  await onEach([joiner], 'beginLink', joiner);
  await eventually(() => expect(digitsOn(admin, joiner)).not.toBeNull());
  expect(keysOf(admin).attempts[idOf(joiner)]?.step).toBe('compare');
});

test.each(['loseReply', 'loseRequest'] as const)(
  'one attempt survives %s on every other call',
  async fault => {
    for (const phone of both) {
      let calls = 0;
      phone.faults.network = name =>
        /Link|Key/.test(name) && calls++ % 2 === 0 ? fault : undefined;
      await expect(phone.services.keys.beginLink(idOf(joiner))).rejects.toThrow(
        'unavailable',
      );
    }
    await reachStep(both, joiner, 'compare');
    await onEach(both, 'confirmLink', joiner);
    await reachStep(both, joiner, 'linked');
    expect(await shareOneKey(both)).toBe(1);
  },
);

test.each(['joiner', 'admin'])(
  'a restart of the %s ends the attempt, and a retry links',
  async who => {
    const [restarted, other] =
      who === 'admin' ? [admin, joiner] : [joiner, admin];
    await compare();
    await restarted.restart();
    await reachStep([other], joiner, 'failed');
    await linkPhones(admin.services, joiner.services);
    expect(await shareOneKey(both)).toBe(1);
  },
);

test('a joiner that was off when the key was sent still shows as unlinked', async () => {
  await compare();
  await onEach([joiner], 'confirmLink', joiner);
  await joiner.settled();
  await joiner.restart(async () => {
    await onEach([admin], 'confirmLink', joiner);
    await eventually(async () =>
      expect(
        (await relayedLink(server, joiner)).sponsor?.confirmation,
      ).toBeTruthy(),
    );
  });
  await reachStep([admin], joiner, 'failed');
  expect(keysOf(admin).unlinkedDeviceIds).toEqual([idOf(joiner)]);
  await linkPhones(admin.services, joiner.services);
  expect(await shareOneKey(both)).toBe(1);
});

test('a phone restored without its secrets links again', async () => {
  await linkPhones(admin.services, joiner.services);
  await reachStep(both, joiner, 'linked');
  await joiner.restart(() => joiner.secrets.clear());
  await reach(joiner, {linked: false, keyVersion: 0});
  await onEach([joiner], 'beginLink', joiner);
  await linkPhones(admin.services, joiner.services);
  expect(await shareOneKey(both)).toBe(1);
  expect(ringOf(admin).pins[1]?.publicKey).toBe(
    (await joiner.services.core.identity.keyPair()).publicKey,
  );
});
