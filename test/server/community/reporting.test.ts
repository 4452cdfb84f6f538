import {DAY, HOUR} from '@kithbell/contract/time';
import {randomUUID} from 'node:crypto';
import {sha256} from '../../../functions/src/community/hashes';
import {newAccount} from '../../support/account';
import {dumpFirestore} from '../../support/dumpFirestore';
import {startServer, type TestServer} from '../../support/server';
import {NEWCOMER, newFamily, times, totalsOf} from './support';

const subjectHash = sha256('+12025550155');
const prefix = subjectHash.slice(0, 5);
let server: TestServer;

beforeEach(async () => {
  server = await startServer();
  // An hour into a day, so that no test meets midnight by chance.
  server.clock.advance(DAY - (server.clock.now() % DAY) + HOUR);
});
afterEach(() => server.stop());

async function familyOfTwo() {
  const admin = await newFamily(server);
  const relative = await newAccount(server);
  const {code} = await admin.call('createInvite', {requestId: randomUUID()});
  await relative.call('joinFamily', {code, ...NEWCOMER});
  return {admin, relative};
}

test('fc-38: reporting and undoing eight times counts once, and a safe report replaces it', async () => {
  const member = await newFamily(server);
  await member.report(subjectHash);
  for (let round = 0; round < 8; round++) {
    await member.call('withdrawReport', {subjectHash});
    await member.report(subjectHash);
  }
  expect(await member.call('lookup', {prefix})).toEqual([
    {subjectHash, scamReports: 1, safeReports: 0, verifiedOrg: null},
  ]);

  await member.report(subjectHash, 'safe');
  expect(await totalsOf(server, subjectHash)).toEqual([0, 1]);
});

test('a family has one vote, whichever members cast it', async () => {
  const {admin, relative} = await familyOfTwo();
  await Promise.all([
    admin.report(subjectHash),
    relative.call('report', {subjectHash, kind: 'sender', label: 'scam'}),
  ]);
  expect(await totalsOf(server, subjectHash)).toEqual([1, 0]);

  const neighbour = await newFamily(server);
  await neighbour.call('withdrawReport', {subjectHash});
  await neighbour.report(subjectHash);
  expect(await totalsOf(server, subjectHash)).toEqual([2, 0]);
});

test('a child can report a scam but not vouch for one', async () => {
  const {relative: child} = await familyOfTwo();
  await server.db.doc(`memberships/${child.userId}`).update({mode: 'kid'});
  const vote = {subjectHash, kind: 'number'} as const;
  await child.call('report', {...vote, label: 'scam'});
  await expect(child.call('report', {...vote, label: 'safe'})).rejects.toThrow(
    'adultsOnly',
  );
  expect(await totalsOf(server, subjectHash)).toEqual([1, 0]);
});

test('an account with no family can look up but not report', async () => {
  const {call} = await newAccount(server);
  expect(await call('lookup', {prefix})).toEqual([]);
  await expect(
    call('report', {subjectHash, kind: 'number', label: 'scam'}),
  ).rejects.toThrow('notMember');
});

test('a lookup takes five hex characters and a report a whole hash, and nothing else', async () => {
  const member = await newFamily(server);
  for (const bad of ['abcd', 'abcdef', 'ABCDE', 'ab/de', '+12025550155']) {
    await expect(member.call('lookup', {prefix: bad})).rejects.toThrow(
      'invalidInput',
    );
    await expect(member.report(bad)).rejects.toThrow('invalidInput');
  }
});

test('nothing that a report stores names a user, family or device', async () => {
  const member = await newFamily(server);
  const before = await dumpFirestore(server.db);
  await member.report(subjectHash);
  await member.report(sha256('another'));
  const written = Object.entries(await dumpFirestore(server.db)).filter(
    ([path, data]) => JSON.stringify(before[path]) !== JSON.stringify(data),
  );
  for (const id of [member.userId, member.familyId, member.deviceId]) {
    expect(JSON.stringify(written)).not.toContain(id);
  }

  const reports = server.db.collection('reports');
  const [report] = (await reports.where('subjectHash', '==', subjectHash).get())
    .docs;
  const [allowance] = (await server.db.collection('reportAllowances').get())
    .docs;
  expect(report.data()).toEqual({
    subjectHash,
    kind: 'number',
    label: 'scam',
    countsFrom: null,
    at: Math.floor(server.clock.now() / DAY) * DAY,
  });
  expect(JSON.stringify(allowance.data())).not.toMatch(
    new RegExp(`${report.id}|${subjectHash}`),
  );
  expect(allowance.createTime).not.toEqual(report.createTime);
});

test("a subject's hash goes with its last report", async () => {
  const member = await newFamily(server);
  await member.report(subjectHash);
  await member.call('withdrawReport', {subjectHash});
  await server.runJobs();
  expect(JSON.stringify(await dumpFirestore(server.db))).not.toContain(
    subjectHash,
  );
});

test('a family may report 20 subjects a day, even all at once', async () => {
  const member = await newFamily(server);
  const hashes = times(30, index => sha256(`subject-${index}`));
  const outcomes = await Promise.all(
    hashes.map(hash =>
      member.report(hash).then(
        () => 'taken',
        error => error.code,
      ),
    ),
  );
  expect(outcomes.filter(each => each === 'taken')).toHaveLength(20);
  expect(outcomes.filter(each => each === 'dailyReportLimit')).toHaveLength(10);

  const taken = hashes[outcomes.indexOf('taken')];
  const refused = hashes[outcomes.indexOf('dailyReportLimit')];
  await member.call('withdrawReport', {subjectHash: taken});
  await expect(member.report(refused)).rejects.toThrow('dailyReportLimit');
  await member.report(taken, 'safe');
  expect(await totalsOf(server, taken)).toEqual([0, 1]);

  server.clock.advance(DAY);
  await server.runJobs();
  expect((await server.db.collection('reportAllowances').get()).size).toBe(0);
  await member.report(refused);
  expect(await totalsOf(server, refused)).toEqual([1, 0]);
});

test("a new family's report waits three days, and an older family's counts at once", async () => {
  server.context.newFamilyWaitMs = 3 * DAY;
  const member = await newFamily(server);
  const takenBack = sha256('taken back');
  const {countsFrom} = await member.report(subjectHash);
  await member.report(takenBack);
  await member.call('withdrawReport', {subjectHash: takenBack});
  expect(countsFrom).toBe((Math.floor(server.clock.now() / DAY) + 4) * DAY);

  server.clock.advance(3 * DAY - HOUR);
  expect(await member.report(subjectHash)).toEqual({countsFrom});
  await server.runJobs();
  expect(await totalsOf(server, subjectHash)).toEqual([0, 0]);

  server.clock.advance(DAY);
  await server.runJobs();
  expect(await totalsOf(server, subjectHash)).toEqual([1, 0]);
  expect(await totalsOf(server, takenBack)).toEqual([0, 0]);
  expect(await member.report(takenBack)).toEqual({countsFrom: null});
  expect(await totalsOf(server, takenBack)).toEqual([1, 0]);
});
