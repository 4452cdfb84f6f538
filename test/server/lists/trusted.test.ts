import {
  householdOf,
  joinFamily,
  linkPhones,
  setKidMode,
} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone, type TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {memberIdOf} from '../membership/phones';
import {
  addSecondPhone,
  rowFor,
  rows,
  seeStanding,
  syncAll,
  values,
} from './helpers';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const [mum, gran, stranger] = [
  fictionalNumber(0),
  fictionalNumber(1),
  fictionalNumber(2),
];
const activeMode = (phone: TestPhone) =>
  phone.services.lists.state.getState().activeMode;
const seeCount = (child: TestPhone, count: number) =>
  eventually(() =>
    expect(householdOf(child.services).me.trustedNumberCount).toBe(count),
  );

describe('trusted numbers', () => {
  it('start Kid mode only once the phone holds them all', async () => {
    const [ana, mia] = await startFamily(server, ['Ana', 'Mia']);
    await ana.services.lists.trust(memberIdOf(mia), gran.value, 'Gran');
    await syncAll(mia);
    mia.faults.network = name =>
      name === 'getListChanges' ? 'loseRequest' : undefined;
    await ana.services.lists.trust(memberIdOf(mia), mum.value, 'Mum');
    await ana.services.family.setMode(memberIdOf(mia), 'kid');

    await eventually(() =>
      expect(householdOf(mia.services).me.mode).toBe('kid'),
    );
    expect(activeMode(mia)).toBe('full');
    expect(await mia.ring(mum.value)).toBe('rang');

    mia.faults.network = undefined;
    await syncAll(mia);
    await mia.restart(() => mia.setAirplaneMode(true));
    expect(activeMode(mia)).toBe('kid');
    expect(await mia.ring(mum.value)).toBe('rang');
    expect(await mia.ring(stranger.value)).toBe('blocked');
  });

  it('are counted by the server, can be renamed, and keep a child’s last one', async () => {
    const [ana, mia] = await startFamily(server, ['Ana', 'Mia']);
    const {lists} = ana.services;
    await setKidMode(ana.services, mia.services, {
      Mum: mum.value,
      Gran: gran.value,
    });
    await seeCount(mia, 2);

    await lists.remove(rowFor(ana, 'trusted', gran).id);
    await lists.trust(memberIdOf(mia), mum.value, ' Mamá ');
    await expect(lists.remove(rowFor(ana, 'trusted', mum).id)).rejects.toThrow(
      'kidNeedsTrustedNumber',
    );

    await syncAll(mia);
    expect(rows(mia, 'trusted')).toMatchObject([{subject: mum, label: 'Mamá'}]);
    await seeCount(mia, 1);
    expect(lists.standing(mum).trusted).toBe(false);
  });

  it('keep one when two phones each remove one of the last two', async () => {
    const [ana, mia] = await startFamily(server, ['Ana', 'Mia']);
    const tablet = await addSecondPhone(server, ana);
    await setKidMode(ana.services, mia.services, {
      Mum: mum.value,
      Gran: gran.value,
    });
    await syncAll(tablet);

    tablet.setAirplaneMode(true);
    await tablet.services.lists.remove(rowFor(tablet, 'trusted', mum).id);
    await ana.services.lists.remove(rowFor(ana, 'trusted', gran).id);
    await tablet.restart(() => tablet.setAirplaneMode(false));

    for (const phone of [tablet, ana, mia]) {
      await eventually(() =>
        expect(values(phone, 'trusted')).toEqual([mum.value]),
      );
    }
  });
});

describe('an unlinked phone', () => {
  it('applies its own changes, and shares them and its number after linking', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    const dad = await startPhone(server);
    await joinFamily(ana.services, dad.services, {
      displayName: 'Dad',
      ownNumber: gran.value,
    });
    await dad.services.lists.block(stranger, 'family');
    await dad.settled();
    await dad.restart();
    expect(await dad.ring(stranger.value)).toBe('blocked');
    expect(dad.services.family.unsharedNumber.getState().number).toBeNull();
    expect(ana.services.lists.numberOf(memberIdOf(dad))).toBeNull();

    await linkPhones(ana.services, dad.services);
    await seeStanding(ana, stranger, {blocked: true});
    await seeStanding(ana, gran, {family: true});

    await dad.services.lists.setOwnNumber(mum.value);
    await seeStanding(ana, gran, {family: false});
    expect(ana.services.lists.numberOf(memberIdOf(dad))).toBe(mum.value);
  });
});
