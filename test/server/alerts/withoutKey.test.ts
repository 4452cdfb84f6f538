import {alertsPath} from '@kithbell/contract/alerts';
import {joinFamily, linkPhones} from '../../../dev/familySteps';
import {openAlert} from '../../../src/services/alerts/sealedParts';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {familyIdOf, memberIdOf} from '../membership/phones';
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

describe('alerts and the family key', () => {
  it('lets an unlinked phone alert and be notified, and sends the details after linking', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    const dad = await startPhone(server);
    await joinFamily(ana.services, dad.services, {
      displayName: 'Dad',
      ownNumber: null,
    });
    await ana.services.family.setTrustedRecipients(memberIdOf(ana), [
      memberIdOf(dad),
    ]);

    const his = await raiseScam(dad, 1);
    const hers = await raiseScam(ana, 2);
    await seeAlert(ana, his, {
      memberId: memberIdOf(dad),
      channel: 'call',
      verdict: 'scam',
      details: null,
      detailsLocked: true,
    });
    await eventually(() =>
      expect(familyNotices(dad)).toMatchObject([
        {title: 'Ana got a scam call'},
      ]),
    );
    await dad.settled();
    await dad.restart();
    await seeAlert(dad, his, {details: {sender: fictionalNumber(1)}});
    expect(inbox(dad)).toMatchObject({alerts: [{id: his}], unread: 0});

    await linkPhones(ana.services, dad.services);
    await seeAlert(ana, his, {details: {sender: fictionalNumber(1)}});
    await seeAlert(dad, hers, {details: {sender: fictionalNumber(2)}});
    expect([ana, dad].map(phone => familyNotices(phone).length)).toEqual([
      1, 1,
    ]);
  });

  it('alerts and resolves at once while a new key is due, and the sealed parts follow', async () => {
    const [ana, dad, ben, eve] = await startFamily(server, [
      'Ana',
      'Dad',
      'Ben',
      'Eve',
    ]);
    await ana.settled();
    ana.setAirplaneMode(true);
    await eve.services.family.leave();

    const id = await dad.services.alerts.raise(
      'question',
      scamCall(fictionalNumber(1)),
    );
    await seeAlert(ben, id, {detailsLocked: true});
    await ben.services.alerts.resolve(id, 'Hang up', 'scam');
    await seeAlert(ben, id, {note: 'Hang up'});
    await seeAlert(dad, id, {state: 'resolved', note: null});

    ana.setAirplaneMode(false);
    for (const phone of [ana, dad, ben]) {
      await seeAlert(phone, id, {
        details: {sender: fictionalNumber(1)},
        answer: 'scam',
      });
    }
    expect(familyNotices(dad).at(-1)).toMatchObject({
      title: "Ben says it's a scam",
    });
  });

  it('keeps later alerts from a removed phone, even one that is handed the ciphertext', async () => {
    const [ana, dad, eve] = await startFamily(server, ['Ana', 'Dad', 'Eve']);
    const before = await raiseScam(dad, 1);
    await seeAlert(eve, before, {detailsLocked: false});
    await eve.settled();
    eve.setAirplaneMode(true);

    await ana.services.family.removeMember(memberIdOf(eve));
    const after = await raiseScam(dad, 2);
    await seeAlert(ana, after, {detailsLocked: false});

    const stored = await storedAlerts(server, ana);
    const openedByEve = async (id: string) =>
      (
        await openAlert(
          eve.services.keys,
          stored.find(each => each.id === id)!,
          undefined,
        )
      ).details;
    expect(await openedByEve(before)).toMatchObject({
      sender: fictionalNumber(1),
    });
    expect(await openedByEve(after)).toBeNull();
  });

  it('does not open details that the server moved to another alert', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    await seeAlert(ana, await raiseScam(ana, 1));
    const [genuine] = await storedAlerts(server, ana);

    await server.db
      .doc(`${alertsPath(familyIdOf(ana))}/copy`)
      .set({...genuine, id: 'copy'});
    await seeAlert(ana, 'copy', {details: null, detailsLocked: true});
  });

  it('leaves nothing that names a deleted member', async () => {
    const [ana, eve] = await startFamily(server, ['Ana', 'Eve']);
    const eveId = memberIdOf(eve);
    await ana.services.family.setTrustedRecipients(memberIdOf(ana), [eveId]);
    const hers = await raiseScam(ana, 1);
    await seeAlert(eve, hers);
    await eve.services.alerts.resolve(hers, 'Called her');
    await seeAlert(ana, await raiseScam(eve, 2));
    await eve.services.lists.block(fictionalNumber(3));
    await eve.services.lists.block(fictionalNumber(4), 'family');
    await eve.services.lists.setOwnNumber('+12025550105');
    await eventually(() =>
      expect(ana.services.lists.numberOf(eveId)).not.toBeNull(),
    );

    await eve.services.session.deleteAccount();
    await server.runJobs();

    await eventually(() => {
      expect(inbox(ana)).toMatchObject({
        alerts: [{id: hers, state: 'resolved', resolvedBy: null, note: null}],
        unread: 0,
      });
      expect(ana.services.lists.numberOf(eveId)).toBeNull();
    });
    expect(ana.services.lists.standing(fictionalNumber(4)).blocked).toBe(true);
    expect(JSON.stringify(await dumpFirestore(server.db))).not.toContain(eveId);
  });
});
