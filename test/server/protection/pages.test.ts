import {MINUTE} from '@kithbell/contract/time';
import {disableNetwork} from 'firebase/firestore';
import {SCAM_DOMAIN, UNKNOWN_DOMAIN} from '../../../dev/samples/records';
import {addRecord} from '../../../dev/samples/load';
import {fillWatchList} from '../../bench/phone/loadedPhone';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {effectsOf, startServerWithSamples, syncWatchList} from './household';

let server: TestServer;
let phone: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [phone] = await startFamily(server, ['Ana']);
  await syncWatchList(server, phone);
});
afterAll(() => server.stop());

test('repeated stops of one site are one event, until a later visit', async () => {
  const visit = () =>
    effectsOf(phone, async () => [
      ...(await Promise.all(
        [SCAM_DOMAIN, `www.${SCAM_DOMAIN}`].map(phone.openPage),
      )),
      await phone.openPage(`img.${SCAM_DOMAIN}`),
    ]);
  expect(await visit()).toMatchObject({
    answer: ['stopped', 'stopped', 'stopped'],
    events: [{channel: 'web', action: 'blocked', displaySubject: SCAM_DOMAIN}],
    notices: [{title: 'Scam page stopped'}],
    lookups: [{}],
    alerts: ['scam'],
  });
  await phone.restart();
  expect(await visit()).toMatchObject({events: [], notices: [], alerts: []});
  server.clock.advance(11 * MINUTE);
  expect((await visit()).events).toHaveLength(1);
});

test('a site that the model would block is looked up first, so that a record can save it', async () => {
  const [fake, genuine] = ['secure-login-check.top', 'secure-login-portal.top'];
  await addRecord(
    server.context,
    {kind: 'domain', value: genuine},
    'Portal Ltd',
  );
  expect(
    await effectsOf(phone, () =>
      Promise.all([fake, genuine].map(phone.openPage)),
    ),
  ).toMatchObject({
    answer: ['stopped', 'opened'],
    events: [{displaySubject: fake, result: {sources: ['model']}}],
  });
  const listed = phone.services.lists.state
    .getState()
    .entries.map(({subject}) => subject.value);
  expect(listed).not.toContain(fake);
});

test('ordinary browsing writes nothing and sends nothing', async () => {
  // The listener may still be bringing the earlier tests' alerts.
  await disableNetwork(phone.runtime.ports.backend.firestore());
  await phone.settled();
  const write = jest.spyOn(phone.services.core.data, 'write');
  expect(
    await effectsOf(phone, () => phone.openPage(UNKNOWN_DOMAIN)),
  ).toMatchObject({answer: 'opened', events: [], lookups: []});
  expect(write).not.toHaveBeenCalled();
});

test('the free plan stops no page', async () => {
  const [free] = await startFamily(server, ['Bo'], {free: true});
  await syncWatchList(server, free);
  expect(await free.services.protection.handlers.onHost(SCAM_DOMAIN)).toBe(
    'allow',
  );
});

test('with a full watch list, 10,000 unlisted sites cause at most one lookup', async () => {
  phone.faults.network = call =>
    call === 'syncWatchList' ? 'loseRequest' : undefined;
  await phone.settled();
  await fillWatchList(
    phone.services.core.data,
    ['listed.example'],
    server.clock.now(),
  );
  await phone.restart();
  expect(
    phone.services.reputation.state.getState().watchListShards.join('').length,
  ).toBeGreaterThan(1_799_000);

  const {answer, lookups, events} = await effectsOf(phone, async () => {
    const outcomes = new Set<string>();
    for (let site = 0; site < 10_000; site += 1) {
      outcomes.add(await phone.openPage(`www.site${site}.example`));
    }
    return [...outcomes];
  });
  expect([answer, events]).toEqual([['opened'], []]);
  expect(lookups.length).toBeLessThanOrEqual(1);
  expect(
    (await effectsOf(phone, () => phone.openPage('listed.example'))).lookups,
  ).toHaveLength(1);
});
