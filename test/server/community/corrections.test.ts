import {DAY, MINUTE} from '@kithbell/contract/time';
import {addRecord, addReports} from '../../../dev/samples/load';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {operate} from '../operator/operate';
import {number} from './support';

const PHARMACY = number('+12025550170');
let server: TestServer;
let parent: TestPhone;
let daughter: TestPhone;

const automaticBlocks = () =>
  parent.services.lists.state
    .getState()
    .entries.filter(({source}) => source === 'auto')
    .map(({subject}) => subject);

beforeEach(async () => {
  server = await startServer();
  [daughter, parent] = await startFamily(server, ['Ana', 'Luis']);
  await addReports(server.context, {subject: PHARMACY, scam: 9, safe: 0});
  await daughter.services.lists.block(PHARMACY);
  expect(await parent.ring(PHARMACY.value)).toBe('blocked');
  await eventually(() => expect(automaticBlocks()).toEqual([PHARMACY]));
});
afterEach(() => server.stop());

/** Offline, so that the calls meet only what the refresh brought. */
async function callsAfterRefresh() {
  await server.pass(10 * MINUTE);
  await eventually(() => expect(automaticBlocks()).toEqual([]));
  parent.setAirplaneMode(true);
  return {
    parent: await parent.ring(PHARMACY.value),
    daughter: await daughter.ring(PHARMACY.value),
  };
}

const ONLY_BY_HAND = {parent: 'rang', daughter: 'blocked'};

test('fc-39: an upheld appeal is logged and lifts automatic blocks, and hand-made ones stay', async () => {
  await server.pass(10 * MINUTE);
  expect(automaticBlocks()).toEqual([PHARMACY]);

  await operate(
    server,
    'clear',
    '+1 202 555 0170',
    '--reason',
    'Appeal upheld',
  );
  const {stdout} = await operate(server, 'show', '202-555-0170');
  expect(stdout).toContain('Reports: 0 scam, 0 safe, 0 waiting');
  expect(stdout).toContain('Verified: no');
  expect(stdout).toContain('clear +12025550170: Appeal upheld');
  expect(await callsAfterRefresh()).toEqual(ONLY_BY_HAND);
});

test('a record lifts an automatic block that never reached the watch list', async () => {
  await addRecord(server.context, PHARMACY, 'Corner Pharmacy');
  expect(await callsAfterRefresh()).toEqual(ONLY_BY_HAND);
});

test('expiry lifts an automatic block', async () => {
  await server.pass(10 * MINUTE);
  await server.pass(90 * DAY, 90 * DAY);
  expect(await callsAfterRefresh()).toEqual(ONLY_BY_HAND);
});
