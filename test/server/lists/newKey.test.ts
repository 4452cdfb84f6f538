import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {linkPhones, setKidMode} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {signInElsewhere} from '../keys/keySteps';
import {memberIdOf} from '../membership/phones';
import {
  addSecondPhone,
  liveEntries,
  rows,
  seeStanding,
  syncAll,
} from './helpers';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const seeResealed = (admin: TestPhone, count: number) =>
  eventually(async () => {
    const {keyVersion} = admin.services.keys.state.getState();
    expect(keyVersion).toBeGreaterThan(1);
    await admin.settled();
    const entries = await liveEntries(server, admin);
    expect(entries.map(entry => entry.keyVersion)).toEqual(
      Array(count).fill(keyVersion),
    );
  });

describe('the lists under a new key', () => {
  it('are resealed by the admin’s phone, personal ones included, over several batches', async () => {
    const [ana, dad, eve] = await startFamily(server, ['Ana', 'Dad', 'Eve']);
    await Promise.all(
      Array.from({length: 520}, (_, index) =>
        dad.services.lists.block(fictionalNumber(index)),
      ),
    );
    await dad.settled();

    await dad.restart(async () => {
      await ana.services.family.removeMember(memberIdOf(eve));
      await seeResealed(ana, 520);
    });

    const tablet = await addSecondPhone(server, dad);
    await eventually(() => expect(rows(tablet, 'blocked')).toHaveLength(520));
    expect(rows(ana, 'blocked')).toEqual([]);
  });

  it('lose nothing when the admin starts afresh on a phone with no keys', async () => {
    const [lost, dad, mia] = await startFamily(server, ['Ana', 'Dad', 'Mia']);
    const [mum, shared, personal] = [
      fictionalNumber(0),
      fictionalNumber(1),
      fictionalNumber(2),
    ];
    await setKidMode(lost.services, mia.services, {Mum: mum.value});
    await lost.services.lists.block(shared, WHOLE_FAMILY);
    await lost.services.lists.setOwnNumber(mum.value);
    await lost.services.lists.markSafe(personal);
    await dad.services.lists.block(personal);
    await syncAll(lost, dad, mia);

    const ana = await signInElsewhere(server, lost, 'replace');
    await ana.services.keys.startAfresh();
    expect(await mia.ring(mum.value)).toBe('rang');
    expect(await dad.ring(personal.value)).toBe('blocked');
    await linkPhones(ana.services, dad.services);
    await linkPhones(ana.services, mia.services);

    await seeResealed(ana, 5);
    await seeStanding(ana, shared, {blocked: true});
    await seeStanding(ana, personal, {markedSafe: true});
    await seeStanding(ana, mum, {family: true});
    await syncAll(ana, dad, mia);
    expect(rows(ana, 'trusted')).toMatchObject([{subject: mum, label: 'Mum'}]);
    expect(rows(dad, 'blocked')).toHaveLength(2);
    expect(rows(dad, 'safe')).toEqual([]);
    expect(mia.services.lists.state.getState().activeMode).toBe('kid');
  });
});
