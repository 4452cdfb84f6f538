import {DAY, MINUTE} from '@kithbell/contract/time';
import {addReports, loadSamples} from '../../../dev/samples/load';
import {
  BANK,
  LOOKALIKE_DOMAIN,
  SAMPLE_TEXTS,
  SCAM_NUMBER,
  UNKNOWN_NUMBER,
} from '../../../dev/samples/records';
import {sha256} from '../../../functions/src/community/hashes';
import {startFamily} from '../../support/family';
import {startPhone, type TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {changeList, madeUpHashes} from './madeUpList';
import {domain, scamCheck} from './support';

let server: TestServer;

beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const listedOn = ({services}: TestPhone, hashes: string[]) =>
  hashes.filter(hash => services.reputation.onWatchList(hash));

async function syncedPhone() {
  const phone = await startPhone(server);
  await phone.services.session.signIn();
  await phone.settled();
  return phone;
}

async function restartOffline(phone: TestPhone, whileOff?: () => unknown) {
  await phone.settled();
  phone.setAirplaneMode(true);
  await phone.restart(whileOff);
}

test('in airplane mode, a phone blocks a listed number that it has never looked up', async () => {
  await loadSamples(server.context);
  const [phone] = await startFamily(server, ['Ana']);
  await restartOffline(phone);

  expect(await phone.ring(SCAM_NUMBER)).toBe('blocked');
  expect(await phone.ring(UNKNOWN_NUMBER)).toBe('rang');
  expect(phone.sent.filter(({name}) => name === 'lookup')).toEqual([]);
});

test('offline, a text or site that borrows a name gets the real contact', async () => {
  await loadSamples(server.context);
  const [phone] = await startFamily(server, ['Ana']);
  await restartOffline(phone);

  for (const typed of [SAMPLE_TEXTS.impersonation, LOOKALIKE_DOMAIN]) {
    expect((await scamCheck(phone, typed)).realContact).toEqual(BANK);
  }
  expect((await scamCheck(phone, BANK.domains[0])).realContact).toBeNull();
});

test('a domain that becomes Scam is blocked within 15 minutes, even if one sync is lost', async () => {
  const site = 'gardenclub.example';
  const [phone] = await startFamily(server, ['Ana']);
  // Just after a build, which is the longest wait for the next.
  server.clock.advance(5 * MINUTE - (server.clock.now() % (5 * MINUTE)));
  await server.pass(1, 1);
  expect((await scamCheck(phone, site)).verdict).toBe('unknown');
  await addReports(server.context, {subject: domain(site), scam: 8, safe: 0});
  expect(await phone.openPage(site)).toBe('opened');

  await server.pass(5 * MINUTE);
  let lost = 0;
  phone.faults.network = name =>
    name === 'syncWatchList' && lost++ === 0 ? 'loseReply' : undefined;
  await server.pass(9 * MINUTE);
  expect(await phone.openPage(site)).toBe('stopped');
});

test('small changes are saved without rewriting the shards, and large ones fold them in', async () => {
  const hashes = madeUpHashes(0, 1000);
  await changeList(server.db, hashes.slice(0, 300));
  const phone = await syncedPhone();
  const storedShards = () =>
    [...phone.storage].filter(([key]) => key.startsWith('watchList/shard/'));
  const atFirst = storedShards();

  await changeList(server.db, hashes.slice(300, 330), hashes.slice(0, 10));
  await phone.services.reputation.sync();
  await restartOffline(phone);
  expect(storedShards()).toEqual(atFirst);
  expect(listedOn(phone, hashes)).toEqual(hashes.slice(10, 330));

  await changeList(server.db, hashes.slice(330));
  phone.setAirplaneMode(false);
  await restartOffline(phone);
  expect(storedShards()).not.toEqual(atFirst);
  expect(listedOn(phone, hashes)).toEqual(hashes.slice(10));
});

test('a sync that finds no change moves the date and keeps the same shards', async () => {
  await changeList(server.db, madeUpHashes(0, 50));
  await server.runJobs();
  const {reputation} = (await syncedPhone()).services;
  const before = reputation.state.getState();
  await server.pass(5 * MINUTE);
  await reputation.sync();

  const after = reputation.state.getState();
  expect(after.watchListShards).toBe(before.watchListShards);
  expect(after.watchListUpdatedAt).toBeGreaterThan(
    Number(before.watchListUpdatedAt) + MINUTE,
  );
});

test('while the build is down, syncing does not make the list look newer', async () => {
  await server.runJobs();
  const {reputation} = (await syncedPhone()).services;
  const {watchListUpdatedAt} = reputation.state.getState();
  server.clock.advance(DAY);
  await reputation.sync();

  expect(watchListUpdatedAt).not.toBeNull();
  expect(reputation.state.getState()).toMatchObject({watchListUpdatedAt});
});

test('a broken download leaves the last good list in place', async () => {
  const hashes = madeUpHashes(0, 200);
  await changeList(server.db, hashes.slice(0, 100));
  const phone = await syncedPhone();
  const before = phone.services.reputation.state.getState();

  await changeList(server.db, hashes.slice(100));
  await server.db.doc('watchListDeltas/2').update({added: 'broken'});
  await server.db.doc('watchListShards/7').update({keys: 'cut'});
  await expect(phone.services.reputation.sync()).rejects.toThrow('unavailable');

  expect(phone.services.reputation.state.getState()).toEqual(before);
  await restartOffline(phone);
  expect(listedOn(phone, hashes)).toEqual(hashes.slice(0, 100));
});

test('a damaged shard loses only itself, and the next sync mends it', async () => {
  const hashes = madeUpHashes(0, 200);
  await changeList(server.db, hashes);
  const phone = await syncedPhone();
  await restartOffline(phone, () =>
    phone.storage.set('watchList/shard/3', '{"form'),
  );
  expect(listedOn(phone, hashes)).toEqual(
    hashes.filter(hash => !hash.startsWith('3')),
  );

  await changeList(server.db, [], hashes.slice(0, 1));
  phone.setAirplaneMode(false);
  await phone.settled();
  expect(listedOn(phone, hashes)).toEqual(hashes.slice(1));
});

test('nothing is sent while signed out', async () => {
  const phone = await startPhone(server);
  const limits = {maxAgeMs: 0, timeoutMs: MINUTE};
  expect(await phone.services.reputation.refresh([sha256('a')], limits)).toBe(
    false,
  );
  await server.pass(10 * MINUTE, 5 * MINUTE);
  expect(phone.sent).toEqual([]);
});
