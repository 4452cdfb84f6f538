import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {scamCheck} from '../community/support';
import {operate} from './operate';

const SPREADSHEET = [
  '\ufeff"ORGANISATION";Website;Telephone',
  'Clínica Sol;https://www.ClinicaSol.example/;(202) 555-0141',
  ';;',
  'Pop-up Shop;sites.google.com/view/shop;',
  'Town Hall;;202.555.0142',
].join('\r\n');
const OUTPUT =
  'Line 4 rejected: "sites.google.com/view/shop" is on a shared host, where anyone can publish\n' +
  '2 accepted, 1 rejected\n';

let server: TestServer;
let folder: string;
let file: string;

beforeAll(async () => {
  server = await startServer();
  folder = await mkdtemp(join(tmpdir(), 'kithbell-import-'));
  file = join(folder, 'town-register.csv');
  await writeFile(file, SPREADSHEET);
});
afterAll(() => Promise.all([server.stop(), rm(folder, {recursive: true})]));

test('an import can run twice, and Scam Check shows its records as Safe with their owners', async () => {
  for (let run = 0; run < 2; run++) {
    expect(await operate(server, 'import', file)).toEqual({
      failed: false,
      stdout: OUTPUT,
      stderr: expect.stringContaining('Saved 3 of 3 records'),
    });
  }
  expect((await server.db.collection('verifiedRecords').get()).size).toBe(3);

  const [phone] = await startFamily(server, ['Ana'], {free: true});
  for (const [typed, verifiedOrg] of [
    ['clinicasol.example/appointments', 'Clínica Sol'],
    ['2025550142', 'Town Hall'],
  ]) {
    expect(await scamCheck(phone, typed)).toMatchObject({
      verdict: 'safe',
      parts: [
        {reputation: {entry: {verifiedOrg, verifiedSource: 'town register'}}},
      ],
    });
  }
});

test('a dry run needs no server', async () => {
  expect(await operate(null, 'import', file, '--dry-run')).toMatchObject({
    failed: false,
    stdout: OUTPUT,
  });
});

test('with no credentials and no emulator, it stops with one sentence', async () => {
  expect(await operate(null, 'import', file, '--project', 'demo-none')).toEqual(
    {
      failed: true,
      stdout: '',
      stderr: expect.stringMatching(/^Pass --project .* emulator\.\n$/),
    },
  );
});

test('a missing file and one in another encoding each get a plain cause', async () => {
  const other = join(folder, 'latin1.csv');
  expect((await operate(null, 'import', other, '--dry-run')).stderr).toContain(
    'There is no file',
  );
  await writeFile(other, SPREADSHEET.slice(1), 'latin1');
  expect((await operate(null, 'import', other, '--dry-run')).stderr).toContain(
    'CSV UTF-8',
  );
});
