import {DAY, HOUR} from '@kithbell/contract/time';
import {sha256} from '../../../functions/src/community/hashes';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {domain, number, times, totalsOf} from './support';

const SUBJECT = number('+12025550155');
const HASH = sha256(SUBJECT.value);
let server: TestServer;
let phone: TestPhone;

beforeEach(async () => {
  server = await startServer();
  server.clock.advance(DAY - (server.clock.now() % DAY) + HOUR);
  [phone] = await startFamily(server, ['Ana'], {free: true});
});
afterEach(() => server.stop());

const reports = () => phone.services.reports;
const shown = ({value}: {value: string} = SUBJECT) =>
  reports().state.getState().reports.get(value);

test('a member sees their report, also after a restart, and can take it back', async () => {
  await reports().report(SUBJECT, 'scam');
  await phone.settled();
  await phone.restart();
  expect(shown()).toMatchObject({label: 'scam', status: 'counted'});
  expect(phone.services.reputation.known(HASH).entry?.scamReports).toBe(1);
  expect(JSON.stringify(phone.sent)).not.toContain('2025550155');

  await reports().withdraw(SUBJECT);
  await phone.settled();
  expect(shown()).toBeUndefined();
  expect(await totalsOf(server, HASH)).toEqual([0, 0]);
});

test('reports made offline wait through a restart and are sent in order', async () => {
  const mistake = number('+12025550156');
  phone.setAirplaneMode(true);
  await reports().report(SUBJECT, 'safe');
  await reports().report(mistake, 'scam');
  await reports().withdraw(mistake);
  await reports().report(SUBJECT, 'scam');
  await phone.restart();
  expect(shown()).toMatchObject({label: 'scam', status: 'queued'});
  expect(shown(mistake)).toBeUndefined();

  phone.setAirplaneMode(false);
  await eventually(() => expect(shown()?.status).toBe('counted'));
  expect(await totalsOf(server, HASH)).toEqual([1, 0]);
  expect(await totalsOf(server, sha256(mistake.value))).toEqual([0, 0]);
});

test('a report whose reply is lost is sent again and counts once', async () => {
  let tries = 0;
  phone.faults.network = name =>
    name === 'report' && tries++ === 0 ? 'loseReply' : undefined;
  await reports().report(SUBJECT, 'scam');
  await eventually(() => expect(shown()?.status).toBe('counted'));
  expect(tries).toBe(2);
  expect(await totalsOf(server, HASH)).toEqual([1, 0]);
});

test('past the daily limit, a queued report shows as refused and a new one rejects', async () => {
  const sites = times(21, index => domain(`site-${index}.example`));
  phone.setAirplaneMode(true);
  for (const site of sites) {
    await reports().report(site, 'scam');
  }
  phone.setAirplaneMode(false);
  await eventually(() =>
    expect(shown(sites[20])).toMatchObject({
      status: 'refused',
      refusal: 'dailyReportLimit',
    }),
  );
  expect(shown(sites[19])?.status).toBe('counted');
  await expect(reports().report(SUBJECT, 'scam')).rejects.toThrow(
    'dailyReportLimit',
  );
});

test("a new family's report shows as waiting, then counted, and goes when it expires", async () => {
  server.context.newFamilyWaitMs = 3 * DAY;
  await reports().report(SUBJECT, 'scam');
  await phone.settled();
  expect(shown()?.status).toBe('waiting');
  await phone.restart(() => server.clock.advance(4 * DAY));
  expect(shown()?.status).toBe('counted');
  await phone.restart(() => server.clock.advance(87 * DAY));
  expect(shown()).toBeUndefined();
});

test('an emergency number or a shared host cannot be reported', async () => {
  await expect(
    reports().report({kind: 'sender', value: '911'}, 'scam'),
  ).rejects.toThrow('emergencyNumber');
  await expect(reports().report(domain('bit.ly'), 'scam')).rejects.toThrow(
    'sharedHost',
  );
  expect(phone.sent.filter(({name}) => name === 'report')).toEqual([]);
});
