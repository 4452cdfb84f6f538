import {DAY, HOUR, MINUTE} from '@kithbell/contract/time';
import {setKidMode} from '../../../dev/familySteps';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {memberIdOf} from '../membership/phones';
import {
  familyNotices,
  fictionalNumber,
  inbox,
  raiseScam,
  scamCall,
  seeAlert,
  storedAlerts,
} from './helpers';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

describe('the Family Inbox', () => {
  it('shows an alert as New, Seen and Resolved on every phone, and the server reads none of it', async () => {
    const [ana, dad, ben] = await startFamily(server, ['Ana', 'Dad', 'Ben']);
    const id = await raiseScam(dad, 43);
    const sender = fictionalNumber(43);

    await seeAlert(ana, id, {
      memberId: memberIdOf(dad),
      state: 'new',
      details: {sender, target: sender, action: 'blocked'},
    });
    expect([inbox(ana).unread, inbox(dad).unread]).toEqual([1, 0]);

    await ana.services.alerts.markSeen(id);
    await seeAlert(ben, id, {state: 'seen'});
    expect(inbox(ben).unread).toBe(0);

    await ana.services.alerts.resolve(id, ' Called Dad ');
    await ben.services.alerts.markSeen(id);
    for (const phone of [ana, dad, ben]) {
      await seeAlert(phone, id, {
        state: 'resolved',
        resolvedBy: memberIdOf(ana),
        note: 'Called Dad',
      });
    }
    const seenByServer = [await dumpFirestore(server.db), ana.sent, dad.sent];
    expect(JSON.stringify(seenByServer)).not.toMatch(/2025550143|Called Dad/);
  });

  it('brings the answer to the person who asked, and keeps the first answer', async () => {
    const [ana, dad, ben] = await startFamily(server, ['Ana', 'Dad', 'Ben']);
    const id = await dad.services.alerts.raise(
      'question',
      scamCall(fictionalNumber(1)),
    );
    await seeAlert(ana, id);

    await ana.services.alerts.resolve(id, 'Hang up', 'scam');
    await expect(
      ben.services.alerts.resolve(id, 'Fine', 'safe'),
    ).rejects.toThrow('conflict');

    await seeAlert(dad, id, {answer: 'scam', note: 'Hang up'});
    await dad.restart();
    await seeAlert(dad, id);
    await dad.settled();
    expect(familyNotices(dad)).toMatchObject([
      {title: "Ana says it's a scam", body: 'Hang up', target: {id}},
    ]);
  });

  it('takes a note of 280 characters in any script, and refuses a longer one', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    const id = await raiseScam(ana, 1);
    await seeAlert(ana, id);

    await expect(
      ana.services.alerts.resolve(id, 'x'.repeat(281)),
    ).rejects.toThrow('tooLarge');
    await ana.services.alerts.resolve(id, '👍'.repeat(280));
    await seeAlert(ana, id, {note: '👍'.repeat(280)});
  });

  it('fc-37: says flagged, not blocked, of a text that Android cannot stop', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.services.lists.block(fictionalNumber(26));
    await dad.text(
      '+1 202 555 0126',
      'Settle your tab at pay.example.net/t/81',
    );

    await eventually(() =>
      expect(familyNotices(ana)).toMatchObject([
        {title: 'A scam text to Dad was flagged'},
      ]),
    );
    expect(inbox(ana).alerts).toMatchObject([
      {
        verdict: 'scam',
        details: {
          action: 'warned',
          sender: fictionalNumber(26),
          domains: ['example.net'],
        },
      },
    ]);
    expect(JSON.stringify(inbox(ana))).not.toMatch(/Settle|t\/81/);
  });

  it('pages, counts unread alerts on every page and keeps older pages live', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const ids: string[] = [];
    for (let index = 0; index < 65; index++) {
      ids.push(await raiseScam(dad, index));
    }
    await seeAlert(ana, ids[64]!);
    await server.pass(HOUR, HOUR);
    ids.push(await raiseScam(dad, 65));
    await seeAlert(ana, ids[65]!);
    await eventually(() => expect(familyNotices(ana)).toHaveLength(66));
    await server.pass(MINUTE);

    await ana.restart();
    await eventually(() => expect(inbox(ana).status).toBe('ready'));
    expect(inbox(ana)).toMatchObject({hasMore: true, unread: 66});
    await ana.services.alerts.loadMore();
    await ana.services.alerts.loadMore();
    expect(inbox(ana)).toMatchObject({hasMore: false, unread: 66});
    expect(
      inbox(ana)
        .alerts.map(({id}) => id)
        .sort(),
    ).toEqual([...ids].sort());

    await dad.services.alerts.resolve(ids[0]!, 'My mistake');
    await seeAlert(ana, ids[0]!, {note: 'My mistake'});
    expect(inbox(ana).unread).toBe(65);
  });

  it('says so when it cannot load, and recovers by itself', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    await ana.restart(() => ana.setAirplaneMode(true));
    const id = await ana.services.alerts.signal('test');
    await eventually(() =>
      expect(inbox(ana)).toMatchObject({
        status: 'error',
        alerts: [{id, unsent: true}],
      }),
    );

    ana.setAirplaneMode(false);
    await seeAlert(ana, id);
    await eventually(() => expect(inbox(ana).status).toBe('ready'));
  });

  it('shows a child only their own alerts', async () => {
    const [ana, mia] = await startFamily(server, ['Ana', 'Mia']);
    await seeAlert(mia, await raiseScam(ana, 1));
    await setKidMode(ana.services, mia.services, {Mum: '+12025550100'});

    const id = await mia.services.alerts.signal('help');
    await seeAlert(ana, id, {kind: 'help', detailsLocked: false});
    await ana.services.alerts.markSeen(id);

    await seeAlert(mia, id, {state: 'seen'});
    expect(inbox(mia)).toMatchObject({alerts: [{id}], unread: 0});
  });

  it('deletes an alert after 30 days', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    const id = await raiseScam(ana, 1);
    const isStored = async () =>
      (await storedAlerts(server, ana)).some(alert => alert.id === id);
    await seeAlert(ana, id);

    await server.pass(30 * DAY - 2 * HOUR, 30 * DAY - 2 * HOUR);
    expect(await isStored()).toBe(true);
    await server.pass(3 * HOUR, 3 * HOUR);
    expect(await isStored()).toBe(false);
    await eventually(() =>
      expect(inbox(ana).alerts.map(each => each.id)).not.toContain(id),
    );
  });
});
