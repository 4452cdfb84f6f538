import {alertsPath, type Alert} from '@kithbell/contract/alerts';
import type {CheckEvent, Subject} from '../../../src/domain/types';
import {eventually} from '../../support/eventually';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {familyIdOf} from '../membership/phones';

export const inbox = (phone: TestPhone) =>
  phone.services.alerts.state.getState();

export const familyNotices = (phone: TestPhone) =>
  phone.shown.filter(({target}) => target.screen === 'alert');

const AREA_CODES = [202, 212, 213, 305, 312, 404, 415, 503, 617, 702, 713, 808];

/** One of 1,200 numbers that are set aside for fiction. */
export const fictionalNumber = (index: number): Subject => ({
  kind: 'number',
  value: `+1${AREA_CODES[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`,
});

export function scamCall(subject: Subject): CheckEvent {
  const judged = {
    verdict: 'scam',
    score: 1,
    sources: ['community'],
    reasons: ['communityReports'],
  } satisfies Partial<CheckEvent['result']>;
  return {
    id: subject.value,
    channel: 'call',
    subjectHash: '',
    displaySubject: subject.value,
    mode: 'full',
    action: 'blocked',
    userOverride: 'none',
    at: Date.now(),
    result: {
      ...judged,
      kind: 'number',
      nextStep: 'dontAnswer',
      topic: 'call',
      parts: [
        {
          ...judged,
          role: 'sender',
          subject,
          reportable: true,
          reputation: null,
        },
      ],
      target: subject,
      realContact: null,
      offline: false,
    },
  };
}

export const raiseScam = (phone: TestPhone, index: number) =>
  phone.services.alerts.raise('scam', scamCall(fictionalNumber(index)));

export async function storedAlerts(server: TestServer, phone: TestPhone) {
  const {docs} = await server.db
    .collection(alertsPath(familyIdOf(phone)))
    .get();
  return docs.map(document => document.data() as Alert);
}

/** Waits until the phone's Inbox shows the alert as sent and as `expected`. */
export const seeAlert = (phone: TestPhone, id: string, expected: object = {}) =>
  eventually(() => {
    const alert = inbox(phone).alerts.find(each => each.id === id);
    expect(alert).toMatchObject({unsent: false, ...expected});
    return alert!;
  });
