import {isRefusal} from '@kithbell/contract/errors';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import type {Subject} from '../../../src/domain/types';
import type {TestPhone} from '../../support/phone';
import {fictionalNumber, inbox, scamCall} from '../alerts/helpers';
import {rows} from '../lists/helpers';
import {memberIdOf} from '../membership/phones';
import type {Dice} from './dice';
import {
  FIRST_UNUSED_NUMBER,
  modeOf,
  NUISANCES,
  PARENT,
  SCAM_NUMBERS,
} from './household';
import type {Ledger} from './ledger';

export interface Call {
  from: string;
  expected: 'rang' | 'blocked';
  answer?: 'rang' | 'blocked';
}

type Event = (phone: TestPhone) => Promise<unknown>;

/** Returns a function that makes one thing happen to a phone, and notes what must come of it. */
export function createEvents(
  dice: Dice,
  ledger: Ledger,
  phones: readonly TestPhone[],
  calls: Call[],
) {
  let numbersUsed = FIRST_UNUSED_NUMBER;
  const newNumber = () => fictionalNumber(numbersUsed++);

  const expectAlert = (phone: TestPhone, kind: string, from?: Subject) =>
    ledger.note(phone, 'alerts', memberIdOf(phone), kind, from?.value);

  /** True when the mode stops or flags it. */
  function expectScreening(phone: TestPhone, from: Subject, isScam: boolean) {
    const mode = modeOf(phone);
    if (mode === 'kid' && from !== PARENT) {
      expectAlert(phone, 'kidBlock', from);
      return true;
    }
    if (isScam && mode === 'full') {
      expectAlert(phone, 'scam', from);
    }
    return isScam;
  }

  async function ring(phone: TestPhone, from: Subject) {
    const stopped = expectScreening(phone, from, SCAM_NUMBERS.includes(from));
    const call: Call = {
      from: from.value,
      expected: stopped ? 'blocked' : 'rang',
    };
    calls.push(call);
    ledger.note(phone, 'calls', memberIdOf(phone), from.value);
    call.answer = await phone.ring(from.value);
  }

  async function block(phone: TestPhone, subject: Subject, owner: string) {
    const key = [owner, subject.value, memberIdOf(phone)];
    if (!ledger.lines.some(line => line.key === key.join(' '))) {
      ledger.note(phone, 'blocks', ...key);
      await phone.services.lists.block(subject, owner);
    }
  }

  const strangerCalls: Event = phone => ring(phone, newNumber());
  const parentCalls: Event = phone => ring(phone, PARENT);
  const scammerCalls: Event = phone => ring(phone, dice.pick(SCAM_NUMBERS));
  const parentTexts: Event = phone =>
    phone.text(PARENT.value, 'Dinner is at six');

  const scammerTexts: Event = phone => {
    const from = dice.pick(SCAM_NUMBERS);
    expectScreening(phone, from, true);
    return phone.text(from.value, 'Hello, do you remember me?');
  };

  const opensPage: Event = async phone => {
    expect(await phone.openPage('https://example.org/recipes')).toBe('opened');
  };

  const asksForHelp: Event = phone => {
    expectAlert(phone, 'help');
    return phone.services.alerts.signal('help');
  };

  const asksFamily: Event = phone => {
    const about = newNumber();
    expectAlert(phone, 'question', about);
    return phone.services.alerts.raise('question', scamCall(about));
  };

  const blocksNumber: Event = phone => {
    const owners = [
      memberIdOf(phone),
      WHOLE_FAMILY,
      memberIdOf(dice.pick(phones)),
    ];
    return dice.chance(0.2)
      ? block(phone, dice.pick(NUISANCES), WHOLE_FAMILY)
      : block(phone, newNumber(), dice.pick(owners));
  };

  const unblocks: Event = async phone => {
    const entry = dice.pick(
      rows(phone, 'blocked').filter(
        ({source, subject}) =>
          source === 'user' &&
          !NUISANCES.some(({value}) => value === subject.value),
      ),
    );
    if (dice.chance(0.5) && entry) {
      ledger.note(
        phone,
        'removals',
        entry.owner,
        entry.subject.value,
        entry.addedBy,
      );
      await phone.services.lists.remove(entry.id);
    } else {
      await strangerCalls(phone);
    }
  };

  const readsInbox: Event = async phone => {
    const {alerts} = phone.services;
    const resolves = dice.chance(0.5);
    const alert = dice.pick(
      inbox(phone)
        .alerts.filter(({state, unsent}) => state !== 'resolved' && !unsent)
        .slice(0, 5),
    );
    if (!alert) {
      return alerts.loadMore();
    }
    return resolves
      ? alerts.resolve(alert.id, `Handled by ${memberIdOf(phone)}`)
      : alerts.markSeen(alert.id);
  };

  const forAnyone = [
    strangerCalls,
    parentCalls,
    scammerCalls,
    parentTexts,
    scammerTexts,
    opensPage,
  ];
  const forChildren = [...forAnyone, parentCalls, asksForHelp];
  const forAdults = [
    ...forAnyone,
    strangerCalls,
    asksFamily,
    blocksNumber,
    unblocks,
    readsInbox,
  ];

  return (phone: TestPhone) =>
    dice
      .pick(modeOf(phone) === 'kid' ? forChildren : forAdults)(phone)
      .catch((error: unknown) => {
        // A person sees these and can try again. Any other failure is a fault.
        if (
          !isRefusal(
            error,
            'saveFailed',
            'unavailable',
            'unauthenticated',
            'conflict',
          )
        ) {
          throw error;
        }
      });
}
