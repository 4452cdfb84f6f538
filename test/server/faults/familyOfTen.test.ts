import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {MINUTE, SECOND} from '@kithbell/contract/time';
import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import {openAlert} from '../../../src/services/alerts/sealedParts';
import {openEntry} from '../../../src/services/lists/sealedEntry';
import type {ListEntry} from '../../../src/services/lists/types';
import {eventually} from '../../support/eventually';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {familyNotices, inbox, storedAlerts} from '../alerts/helpers';
import {liveEntries, rows} from '../lists/helpers';
import {memberIdOf} from '../membership/phones';
import {createDice} from './dice';
import {createEvents, type Call} from './events';
import {modeOf, startFamilyOfTen} from './household';
import {createLedger} from './ledger';
import {createMishaps} from './mishaps';

const ROUNDS = 25;
const EVENTS_PER_ROUND = 40;
const OUTAGE_ROUNDS = [10, 11, 12];
const CALL_BUDGET = 4 * SECOND;

const dice = createDice(process.env.KITHBELL_FAULT_SEED ?? 'kithbell');
const ledger = createLedger();
const mishaps = createMishaps(dice);
const calls: Call[] = [];
const lateCalls = new Set<Call>();
let server: TestServer;
let phones: readonly TestPhone[];
let admin: TestPhone;

/** Work that is still going on then carries over, so that rounds overlap. */
const allowTime = (work: Array<Promise<unknown>>, ms: number) =>
  Promise.race([Promise.all(work), pause(ms)]);

/** One process stands in for ten phones, and their listeners can be far behind. */
const inTheEnd = (check: () => unknown) => eventually(check, 100 * SECOND);

async function advanceTo(time: number) {
  server.clock.advance(Math.max(0, time - server.clock.now()));
  await nextTurn();
}

async function maybeCutPower(phone: TestPhone, cut: boolean) {
  await phone.services.core.data.write({}).then(
    () => ledger.saved(phone),
    () => {},
  );
  if (cut) {
    mishaps.count('restart');
    ledger.powerCut(phone);
    await phone.restart();
  }
}

async function playRound(
  round: number,
  happenTo: (phone: TestPhone) => Promise<unknown>,
) {
  phones.forEach(phone =>
    mishaps.afflict(phone, OUTAGE_ROUNDS.includes(round)),
  );
  const events = Array.from({length: EVENTS_PER_ROUND}, () =>
    happenTo(dice.pick(phones)),
  );
  await nextTurn();
  const deadline = server.clock.now() + CALL_BUDGET;

  await allowTime(events, SECOND / 2);
  await advanceTo(deadline);
  calls.filter(({answer}) => !answer).forEach(call => lateCalls.add(call));
  // A call is recorded a tick after its answer.
  await advanceTo(deadline + SECOND);

  await Promise.all(
    phones.map(phone => maybeCutPower(phone, dice.chance(0.12))),
  );
  await allowTime(
    phones.map(phone => phone.settled()),
    2 * SECOND,
  );
  await advanceTo(deadline + MINUTE);
  await Promise.all(events);
}

beforeAll(async () => {
  server = await startServer();
  phones = await startFamilyOfTen(server);
  admin = phones[0]!;
  const happenTo = createEvents(dice, ledger, phones, calls);
  for (let round = 0; round < ROUNDS; round++) {
    await playRound(round, happenTo);
  }
  // The emulator can lose a change that commits while a stream closes, so phones reconnect before they can send.
  for (const phone of phones) {
    phone.faults.network = () => 'loseRequest';
    phone.setAirplaneMode(false);
  }
  await advanceTo(server.clock.now() + MINUTE);
  await server.pass(MINUTE);
  // From here nobody touches a phone: each must recover on its own timers.
  phones.forEach(mishaps.relieve);
  server.clock.advance(MINUTE);
  await server.pass(2 * MINUTE);
}, 10 * MINUTE);

afterAll(() => server.stop());

const openedAlerts = async () =>
  Promise.all(
    (await storedAlerts(server, admin)).map(alert =>
      openAlert(admin.services.keys, alert, undefined),
    ),
  );

const openedEntries = async () =>
  Promise.all(
    (await liveEntries(server, admin))
      .filter(({list}) => list === 'blocked')
      .map(async entry => (await openEntry(admin.services.keys, entry))!),
  );

describe('a family of ten, after 1,000 events among faults', () => {
  it('met every kind of fault, and few events were left in doubt', () => {
    expect([...mishaps.struck.keys()].sort()).toEqual([
      'airplaneMode',
      'expiredToken',
      'failedWrite',
      'hang',
      'loseReply',
      'loseRequest',
      'outage',
      'restart',
      'slowLookup',
      'wrongClock',
    ]);
    const inDoubt = ledger.lines.filter(({state}) => state === 'inDoubt');
    expect(inDoubt.length).toBeLessThan(ledger.lines.length / 10);
  });

  it('gave every call the right answer in time, and recorded it once', async () => {
    expect(calls.length).toBeGreaterThan(300);
    expect([...lateCalls]).toEqual([]);
    expect(calls.filter(({answer, expected}) => answer !== expected)).toEqual(
      [],
    );

    const recorded = await Promise.all(
      phones.map(async phone =>
        (await phone.services.activity.history())
          .filter(({channel}) => channel === 'call')
          .map(({displaySubject}) => `${memberIdOf(phone)} ${displaySubject}`),
      ),
    );
    expect(ledger.discrepancies('calls', recorded.flat())).toEqual([]);
  });

  it('lost and doubled no alert', () =>
    inTheEnd(async () => {
      const arrived = (await openedAlerts()).flatMap(({alert, details}) =>
        Array(alert.count).fill(
          [alert.memberId, alert.kind, details?.sender?.value].join(' '),
        ),
      );
      expect(ledger.discrepancies('alerts', arrived)).toEqual([]);
    }));

  it('lost and doubled no Blocklist change', () =>
    inTheEnd(async () => {
      const stored = (await openedEntries()).map(
        ({owner, subject, addedBy}) => `${owner} ${subject.value} ${addedBy}`,
      );
      expect(ledger.discrepancies('blocks', stored)).toEqual([]);
    }));

  it('shows the same Blocklist on every phone, all of it applied', async () => {
    const entries = await openedEntries();
    const asRow = ({owner, subject}: ListEntry) => `${owner} ${subject.value}`;
    expect(entries.map(({owner}) => owner)).toContain(WHOLE_FAMILY);
    for (const phone of phones) {
      const visible = entries.filter(
        ({owner, addedBy}) => owner !== addedBy || owner === memberIdOf(phone),
      );
      await inTheEnd(() => {
        const held = rows(phone, 'blocked').filter(
          ({source}) => source === 'user',
        );
        expect(held.map(asRow).sort()).toEqual(
          [...new Set(visible.map(asRow))].sort(),
        );
        expect(held.map(phone.services.lists.delivery)).not.toContain(
          'pending',
        );
      });
    }
  });

  it('notified each recipient of every alert that is still open', async () => {
    const open = (await storedAlerts(server, admin)).filter(
      ({state}) => state !== 'resolved',
    );
    for (const phone of phones) {
      await inTheEnd(() => {
        const told = familyNotices(phone).map(({target}) => target.id);
        const untold = open.filter(
          ({id, recipientIds}) =>
            recipientIds.includes(memberIdOf(phone)) && !told.includes(id),
        );
        expect(untold).toEqual([]);
      });
    }
  });

  it('shows the same Inbox on every phone', async () => {
    const alerts = await openedAlerts();
    const byId = (a: {id: string}, b: {id: string}) => a.id.localeCompare(b.id);
    for (const phone of phones) {
      const expected = alerts
        .filter(
          ({alert}) =>
            modeOf(phone) !== 'kid' || alert.memberId === memberIdOf(phone),
        )
        .map(({alert: {id, state, count, resolvedBy}, details}) => ({
          id,
          state,
          count,
          details,
          note: resolvedBy && `Handled by ${resolvedBy}`,
          unsent: false,
        }));
      await inTheEnd(async () => {
        while (inbox(phone).hasMore) {
          await phone.services.alerts.loadMore();
        }
        expect([...inbox(phone).alerts].sort(byId)).toMatchObject(
          expected.sort(byId),
        );
      });
    }
  });
});
