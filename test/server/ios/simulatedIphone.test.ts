import {setKidMode} from '../../../dev/familySteps';
import {SAMPLE_TEXTS, SCAM_DOMAIN, SCAM_LINK, SCAM_NUMBER, UNKNOWN_DOMAIN, UNKNOWN_NUMBER} from '../../../dev/samples/records';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {checkByHand, effectsOf, startServerWithSamples, syncWatchList} from '../protection/household';

const IPHONES = {system: {platform: 'ios' as const}};
const UNHEARD = {events: [], notices: [], lookups: [], alerts: []};
const PARENT_NUMBER = '+12025550142';

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithSamples();
});
afterEach(() => Promise.all([...server.phones].map(phone => phone.stop())));
afterAll(() => server.stop());

async function startIphone(options = {}) {
  const [phone] = await startFamily(server, ['Ana'], {...IPHONES, ...options});
  await syncWatchList(server, phone);
  return phone;
}

const channelsOf = (phone: TestPhone) => phone.services.coverage.state.getState().channels;

const tryEverything = (phone: TestPhone) =>
  Promise.all([phone.ring(SCAM_NUMBER), phone.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink), phone.openPage(SCAM_LINK)]);

test('a reported number rings until the family has met it, and the app hears of neither call', async () => {
  const phone = await startIphone();
  expect(await effectsOf(phone, () => phone.ring(SCAM_NUMBER))).toEqual({...UNHEARD, answer: 'rang'});
  await checkByHand(phone, SCAM_NUMBER);
  expect(await effectsOf(phone, () => phone.ring('(202) 555-0112'))).toEqual({...UNHEARD, answer: 'blocked'});

  await phone.services.lists.markSafe({kind: 'number', value: SCAM_NUMBER});
  await phone.services.lists.block({kind: 'number', value: UNKNOWN_NUMBER});
  await phone.settled();
  expect(await phone.ring(SCAM_NUMBER)).toBe('rang');
  expect(await phone.ring(UNKNOWN_NUMBER)).toBe('blocked');
  expect(await phone.ring(null)).toBe('rang');
});

test('a text with a listed link goes to Junk, and the app hears nothing', async () => {
  const phone = await startIphone();
  expect(await effectsOf(phone, () => phone.text(UNKNOWN_NUMBER, ['See ', SCAM_LINK]))).toEqual({...UNHEARD, answer: 'junk'});
  expect(await effectsOf(phone, () => phone.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.friendly))).toEqual({...UNHEARD, answer: 'delivered'});
});

test('a stopped page reaches Activity and the family once, when the app wakes', async () => {
  const [ana, gran] = await startFamily(server, ['Ana', 'Gran'], IPHONES);
  await syncWatchList(server, gran);
  expect(await effectsOf(gran, () => gran.openPage(UNKNOWN_DOMAIN))).toEqual({...UNHEARD, answer: 'opened'});
  expect(await effectsOf(gran, () => gran.openPage(SCAM_LINK))).toEqual({...UNHEARD, answer: 'stopped'});

  expect(await effectsOf(gran, gran.wake)).toMatchObject({
    events: [{channel: 'web', action: 'blocked', displaySubject: SCAM_DOMAIN}],
  });
  expect((await effectsOf(gran, gran.wake)).events).toEqual([]);
  await eventually(() =>
    expect(ana.services.alerts.state.getState().alerts.map(({details}) => details?.target?.value)).toEqual([SCAM_DOMAIN]),
  );
});

test('the extensions work with the app closed, and only while switched on', async () => {
  const phone = await startIphone();
  await checkByHand(phone, SCAM_NUMBER);
  await phone.settled();
  await phone.restart(async () => expect(await tryEverything(phone)).toEqual(['blocked', 'junk', 'stopped']));
  await phone.settled();
  expect((await phone.services.activity.history()).map(({channel}) => channel).sort()).toEqual(['manual', 'web']);
  expect(channelsOf(phone)).toEqual({call: 'on', sms: 'unconfirmed', web: 'on'});

  phone.system.setState({answers: {}});
  expect(await tryEverything(phone)).toEqual(['rang', 'delivered', 'opened']);
  await eventually(() => expect(channelsOf(phone)).toEqual({call: 'needsPermission', sms: 'unconfirmed', web: 'needsPermission'}));
});

test('on the free plan Safari stops nothing, and Home says so', async () => {
  const phone = await startIphone({free: true});
  expect(await phone.openPage(SCAM_LINK)).toBe('opened');
  expect(channelsOf(phone).web).toBe('needsPremium');
});

test("Kid mode sends a stranger's text to Junk, but cannot stop their call", async () => {
  const [ana, child] = await startFamily(server, ['Ana', 'Leo'], IPHONES);
  await setKidMode(ana.services, child.services, {Mum: PARENT_NUMBER});
  await child.settled();
  expect(await child.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.friendly)).toBe('junk');
  expect(await child.text(PARENT_NUMBER, SAMPLE_TEXTS.friendly)).toBe('delivered');
  expect(await child.ring(UNKNOWN_NUMBER)).toBe('rang');
});

test('deleting the account leaves the extensions nothing to go by', async () => {
  const phone = await startIphone();
  await checkByHand(phone, SCAM_NUMBER);
  await phone.settled();
  await phone.services.session.deleteAccount();
  await eventually(async () => expect(await tryEverything(phone)).toEqual(['rang', 'delivered', 'opened']));
});
