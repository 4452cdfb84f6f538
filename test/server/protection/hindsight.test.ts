import {DAY, MINUTE} from '@kithbell/contract/time';
import {householdOf} from '../../../dev/familySteps';
import {
  BANK_DOMAIN,
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_NUMBER,
  UNKNOWN_DOMAIN,
} from '../../../dev/samples/records';
import {until} from '../../../dev/until';
import {numberSubject} from '../../../src/domain/subjects';
import type {Subject} from '../../../src/domain/types';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {
  checkByHand,
  effectsOf,
  reportWidely,
  startServerWithSamples,
  syncWatchList,
} from './household';

let server: TestServer;
let phone: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [phone] = await startFamily(server, ['Ana']);
});
afterAll(() => server.stop());

const ownReport = (value: string) =>
  phone.services.reports.state.getState().reports.get(value)?.label;

describe('Scam Check', () => {
  test('looks up every time', async () => {
    await checkByHand(phone, UNKNOWN_DOMAIN);
    expect(
      await effectsOf(phone, () => checkByHand(phone, UNKNOWN_DOMAIN)),
    ).toMatchObject({
      events: [
        {
          channel: 'manual',
          displaySubject: UNKNOWN_DOMAIN,
          result: {offline: false},
        },
      ],
      lookups: [{}],
      notices: [],
    });
  });

  test('does not name a pasted scam after the genuine site that it cites', async () => {
    expect(await checkByHand(phone, BANK_DOMAIN)).toMatchObject({
      displaySubject: BANK_DOMAIN,
      result: {verdict: 'safe'},
    });
    expect(
      await checkByHand(phone, `${SAMPLE_TEXTS.scamWording} ${BANK_DOMAIN}`),
    ).toMatchObject({
      displaySubject: '',
      result: {reasons: ['scamWording'], target: null},
    });
  });

  test('warns of an email address at a listed site', async () => {
    await syncWatchList(server, phone);
    const {result} = await checkByHand(phone, `support@${SCAM_DOMAIN}`);
    expect(result.verdict).toBe('suspicious');
  });

  test.each([UNKNOWN_DOMAIN, 'bit.ly/a1'])(
    'labels %s an offline check in airplane mode',
    async typed => {
      phone.setAirplaneMode(true);
      const {result} = await checkByHand(phone, typed);
      phone.setAirplaneMode(false);
      expect(result).toMatchObject({verdict: 'unknown', offline: true});
    },
  );
});

describe("a member's own word", () => {
  test('flagging reports the subject and tells the family', async () => {
    const event = await checkByHand(phone, '202 555 0150');
    expect(
      await effectsOf(phone, () => phone.services.protection.flag(event)),
    ).toMatchObject({
      events: [{id: event.id, userOverride: 'flagged'}],
      alerts: ['flagged'],
    });
    expect(ownReport('+12025550150')).toBe('scam');
  });

  test('a false alarm lets a listed number ring, and votes it safe', async () => {
    const {events} = await effectsOf(phone, () => phone.ring(SCAM_NUMBER));
    await effectsOf(phone, () =>
      phone.services.protection.reportFalseAlarm(events[0]),
    );
    expect(await phone.ring(SCAM_NUMBER)).toBe('rang');
    expect(ownReport(SCAM_NUMBER)).toBe('safe');
    expect(phone.services.lists.state.getState().entries).toMatchObject([
      {list: 'safe'},
    ]);
  });

  test('a false alarm on an unlisted number sends no vote', async () => {
    const {events} = await effectsOf(phone, () =>
      phone.text('+12025550151', 'Urgent: I am locked out'),
    );
    expect(events[0].result.verdict).toBe('suspicious');
    await phone.services.protection.reportFalseAlarm(events[0]);
    expect(ownReport('+12025550151')).toBeUndefined();
    expect(
      (
        await effectsOf(phone, () =>
          phone.text('+12025550151', 'Urgent: I am locked out'),
        )
      ).notices,
    ).toEqual([]);
  });
});

describe('when something that got through joins the watch list', () => {
  const becomesScam = (subject: Subject) =>
    effectsOf(phone, async () => {
      await reportWidely(server, subject);
      server.clock.advance(5 * MINUTE);
      await syncWatchList(server, phone);
    });
  const NOTHING = {notices: [], alerts: []};

  test('the member and the family are warned once, even after a restart', async () => {
    await phone.text('+12025550152', 'Photos: albums.example/a');
    await phone.text('+12025550153', 'More photos: albums.example/b');
    const corrected = {
      action: 'allowed',
      result: {verdict: 'scam', reasons: ['reportedSince', 'communityReports']},
    };
    expect(
      await becomesScam({kind: 'domain', value: 'albums.example'}),
    ).toMatchObject({
      events: [corrected, corrected],
      notices: [{body: expect.stringContaining('albums.example')}],
      alerts: ['followUp'],
    });

    const shown = phone.shown.length;
    await phone.restart();
    expect(await becomesScam(numberSubject('+12025550154'))).toMatchObject(
      NOTHING,
    );
    expect(phone.shown).toHaveLength(shown);
  });

  test('nothing is said of a subject that was marked safe', async () => {
    const number = numberSubject('+12025550155');
    await phone.ring(number.value);
    await phone.services.lists.markSafe(number);
    expect(await becomesScam(number)).toMatchObject(NOTHING);
  });

  test('in Essentials only the member is warned', async () => {
    await phone.services.family.setMode(
      householdOf(phone.services).me.id,
      'essentials',
    );
    await until(
      phone.services.lists.state,
      ({activeMode}) => activeMode === 'essentials',
    );
    await phone.ring('+12025550156');
    expect(await becomesScam(numberSubject('+12025550156'))).toMatchObject({
      notices: [{}],
      alerts: [],
    });
  });

  test('nothing is said after seven days', async () => {
    await effectsOf(phone, () => phone.ring('+12025550157'));
    server.clock.advance(7 * DAY);
    expect(await becomesScam(numberSubject('+12025550157'))).toMatchObject(
      NOTHING,
    );
  });
});
