import {DAY} from '@kithbell/contract/time';
import {addRecord, addReports} from '../../../dev/samples/load';
import {
  editDirectory,
  readDirectory,
} from '../../../functions/src/community/directory';
import {sha256} from '../../../functions/src/community/hashes';
import {castVote} from '../../../functions/src/community/votes';
import {startServer, type TestServer} from '../../support/server';
import {domain, entryFor, newFamily, number, times} from '../community/support';
import {operate} from './operate';

const PHONE = '+12025550100';
const SITE = 'harborbank.example';
let server: TestServer;

beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const change = (...words: string[]) =>
  operate(server, ...words, '--reason', 'Checked by post');

test('--help names every command', async () => {
  const {stdout} = await operate(null, '--help');
  for (const name of 'import verify revoke show clear review impersonated plan log'.split(
    ' ',
  )) {
    expect(stdout).toContain(`\n  ${name} `);
  }
});

test('verify and revoke need a reason, and are logged with it', async () => {
  expect(
    (await operate(server, 'verify', PHONE, 'Harbor Bank')).stderr,
  ).toContain('--reason');
  await change(
    'verify',
    '(202) 555-0100',
    'Harbor Bank',
    '--source',
    'Bank register',
  );
  expect(await entryFor(server, sha256(PHONE))).toMatchObject({
    verifiedOrg: 'Harbor Bank',
    verifiedSource: 'Bank register',
  });

  await change('revoke', PHONE);
  expect(await entryFor(server, sha256(PHONE))).toBeUndefined();
  expect(await change('revoke', PHONE)).toMatchObject({
    failed: true,
    stderr: expect.stringContaining('no verified record'),
  });
  expect((await operate(server, 'log')).stdout.trim().split('\n')).toEqual([
    expect.stringMatching(
      /verify \+12025550100 as Harbor Bank: Checked by post$/,
    ),
    expect.stringMatching(/revoke \+12025550100: Checked by post$/),
  ]);
});

test('a shared host cannot be verified, and a short code only on purpose', async () => {
  expect((await change('verify', 'bit.ly', 'Links')).stderr).toContain(
    'shared host',
  );
  expect((await change('verify', '55501', 'Harbor Bank')).failed).toBe(true);
  await change('verify', '55501', 'Harbor Bank', '--sender');
  const {docs} = await server.db.collection('verifiedRecords').get();
  expect(docs.map(each => each.data())).toMatchObject([
    {kind: 'sender', value: '55501'},
  ]);
});

test('review lists disputes and bursts, and a cleared burst never counts', async () => {
  const {context} = server;
  const subjectHash = sha256(SITE);
  await addReports(context, {subject: number(PHONE), scam: 6, safe: 2});
  await addReports(context, {
    subject: domain('agreed.example'),
    scam: 9,
    safe: 0,
  });
  await Promise.all(
    times(8, index =>
      castVote(
        context,
        `new-${index}`,
        {subjectHash, kind: 'domain', label: 'scam'},
        3 * DAY,
      ),
    ),
  );
  expect((await operate(server, 'review')).stdout.trim().split('\n')).toEqual([
    'Disputed subjects: 1',
    `  ${sha256(PHONE)}  6 scam, 2 safe`,
    'Bursts of waiting reports: 1',
    `  ${subjectHash}  8 scam, 0 safe`,
  ]);
  expect((await operate(server, 'show', SITE)).stdout).toContain(
    '0 scam, 0 safe, 8 waiting',
  );

  expect((await change('clear', subjectHash)).stdout).toContain(
    'Reports removed: 8',
  );
  server.clock.advance(5 * DAY);
  await server.runJobs();
  expect(await entryFor(server, subjectHash)).toBeUndefined();
});

test('the directory takes only verified contacts, and loses revoked ones', async () => {
  const add = () =>
    change(
      'impersonated',
      'add',
      'Harbor Bank',
      '--site',
      `www.${SITE}`,
      '--phone',
      PHONE,
      '--alias',
      'HRB',
    );
  await addRecord(server.context, domain(SITE), 'Harbor Bank');
  expect((await add()).stderr).toContain(`Verify ${PHONE}`);
  await addRecord(server.context, number(PHONE), 'Harbor Bank');
  await add();
  expect((await operate(server, 'impersonated', 'list')).stdout).toContain(
    `Harbor Bank / HRB: ${SITE}, ${PHONE}`,
  );

  await change('revoke', PHONE);
  expect((await readDirectory(server.db)).organisations).toEqual([
    {name: 'Harbor Bank', aliases: ['HRB'], domains: [SITE], phone: null},
  ]);
  await change('impersonated', 'remove', 'harbor bank');
  expect((await readDirectory(server.db)).organisations).toEqual([]);
});

test('the directory refuses a 501st organisation', async () => {
  await addRecord(server.context, domain(SITE), 'Harbor Bank');
  await editDirectory(server.db, () =>
    times(500, index => ({
      name: `Bank ${index}`,
      aliases: [],
      domains: [`bank-${index}.example`],
      phone: null,
    })),
  );
  expect(
    (await change('impersonated', 'add', 'Harbor Bank', '--site', SITE)).stderr,
  ).toContain('at most 500');
});

test("plan grants and ends a family's premium", async () => {
  const {familyId, call} = await newFamily(server);
  await change('plan', familyId, 'premium');
  expect(await call('getRoster', {})).toMatchObject({
    family: {planId: 'premium', deviceLimit: 10},
  });
  await change('plan', familyId, 'free');
  expect(await call('getRoster', {})).toMatchObject({
    family: {planId: 'free', deviceLimit: 2},
  });
  expect((await change('plan', 'nobody', 'premium')).stderr).toContain(
    'No family has the id',
  );
});
