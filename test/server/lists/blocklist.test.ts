import {LIST_LIMITS, listPaths, WHOLE_FAMILY} from '@kithbell/contract/lists';
import {DAY} from '@kithbell/contract/time';
import {dumpFirestore} from '../../support/dumpFirestore';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {familyIdOf, memberIdOf} from '../membership/phones';
import {
  addSecondPhone,
  liveEntries,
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

const [one, two, three] = [
  fictionalNumber(84),
  fictionalNumber(85),
  fictionalNumber(86),
];

describe('the Blocklist across phones', () => {
  it('fc-40: a block made from afar is pending, then applied, and says who added it', async () => {
    const [, daughter, father] = await startFamily(server, [
      'Ana',
      'Bea',
      'Dad',
    ]);
    const delivery = () =>
      daughter.services.lists.delivery(rowFor(daughter, 'blocked', one));
    await father.settled();
    father.setAirplaneMode(true);

    await daughter.services.lists.block(one, memberIdOf(father));
    await daughter.settled();
    expect(delivery()).toBe('pending');
    expect(daughter.services.lists.standing(one).blocked).toBe(false);

    father.setAirplaneMode(false);
    await eventually(() => expect(delivery()).toBe('applied'));
    expect(rows(father, 'blocked')).toMatchObject([
      {subject: one, addedBy: memberIdOf(daughter)},
    ]);
    expect(await father.ring('+1 202 555 0184')).toBe('blocked');
    expect(
      JSON.stringify([await dumpFirestore(server.db), daughter.sent]),
    ).not.toContain('2025550184');
  });

  it('follows a member to their other phone, and to nobody else’s', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.services.lists.block(one);
    await dad.services.lists.markSafe(two);

    const tablet = await addSecondPhone(server, dad);
    await seeStanding(tablet, one, {blocked: true});
    await seeStanding(tablet, two, {markedSafe: true});
    await tablet.services.lists.markSafe(one);
    await seeStanding(dad, one, {blocked: false, markedSafe: true});

    await syncAll(ana);
    expect(ana.services.lists.state.getState().entries).toEqual([]);
  });

  it('loses nothing when two people edit at once, and shows one subject as one row', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await Promise.all([
      ...[one, two].map(each => ana.services.lists.block(each, WHOLE_FAMILY)),
      ...[two, three].map(each => dad.services.lists.block(each, WHOLE_FAMILY)),
    ]);
    await syncAll(ana, dad);
    expect(values(ana, 'blocked')).toEqual([one.value, two.value, three.value]);
    expect(new Set(rows(dad, 'blocked'))).toEqual(
      new Set(rows(ana, 'blocked')),
    );

    await ana.services.lists.remove(rowFor(ana, 'blocked', two).id);
    await seeStanding(dad, two, {blocked: false});
  });

  it('keeps a block that was made while someone else removed an older one', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await ana.services.lists.block(one, WHOLE_FAMILY);
    await syncAll(ana, dad);
    dad.setAirplaneMode(true);
    await dad.services.lists.block(one, WHOLE_FAMILY);
    await ana.services.lists.remove(rowFor(ana, 'blocked', one).id);
    await ana.settled();

    dad.setAirplaneMode(false);
    await seeStanding(ana, one, {blocked: true});
  });

  it('lets one person’s block win over another’s safe mark, in either order', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.services.lists.markSafe(one);
    await ana.services.lists.block(one, WHOLE_FAMILY);
    await ana.services.lists.block(two, memberIdOf(dad));
    await syncAll(ana, dad);
    await dad.services.lists.markSafe(two);

    for (const subject of [one, two]) {
      expect(dad.services.lists.standing(subject)).toMatchObject({
        blocked: true,
        markedSafe: false,
      });
    }
  });

  it('undoes a removal everywhere, keeping who added the entry', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await ana.services.lists.block(one, memberIdOf(dad));
    await syncAll(ana, dad);
    const {createdAt, id} = rowFor(dad, 'blocked', one);

    const undo = await dad.services.lists.remove(id);
    await syncAll(ana, dad);
    expect(rows(ana, 'blocked')).toEqual([]);
    await undo();
    await syncAll(ana, dad);
    expect(rows(ana, 'blocked')).toMatchObject([
      {subject: one, addedBy: memberIdOf(ana), createdAt},
    ]);
  });

  it('honours a removal on a phone that was away for a year and never heard its entry was saved', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.settled();
    dad.faults.network = () => 'loseReply';
    await dad.services.lists.block(one, WHOLE_FAMILY);
    await seeStanding(ana, one, {blocked: true});

    await dad.restart(async () => {
      await ana.services.lists.remove(rowFor(ana, 'blocked', one).id);
      await server.pass(365 * DAY, 365 * DAY);
      dad.faults.network = undefined;
    });

    await seeStanding(dad, one, {blocked: false});
    expect(await liveEntries(server, ana)).toEqual([]);
  });

  it('fetches again what a damaged part of storage held', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    await Promise.all(
      [one, two, three].map(each => ana.services.lists.block(each)),
    );
    await syncAll(ana);

    await ana.restart(() => {
      const [key] = [...ana.storage].find(
        ([name, text]) => name.startsWith('lists/') && text.includes(two.value),
      )!;
      ana.storage.set(key, '{"format":1,"val');
    });
    await eventually(() => expect(rows(ana, 'blocked')).toHaveLength(3));
  });

  it('ignores an entry that the server gave to another owner or list', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.restart(async () => {
      await ana.services.lists.block(one);
      await ana.services.lists.markSafe(two);
      await ana.settled();
      for (const {id} of await liveEntries(server, ana)) {
        await server.db
          .doc(`${listPaths.entries(familyIdOf(ana))}/${id}`)
          .update({list: 'blocked', owner: WHOLE_FAMILY, personal: false});
      }
    });
    await eventually(() =>
      expect(dad.services.lists.state.getState()).toMatchObject({
        appliedRevision: 2,
        entries: [],
      }),
    );
  });

  it('keeps a block in force and pending while the family’s list is full', async () => {
    const [ana] = await startFamily(server, ['Ana']);
    const {lists} = ana.services;
    await lists.block(one);
    await syncAll(ana);
    await server.db
      .doc(listPaths.head(familyIdOf(ana)))
      .update({'counts.blocked': LIST_LIMITS.blocked});

    await lists.block(two);
    await syncAll(ana);
    expect(lists.standing(two).blocked).toBe(true);
    expect(lists.delivery(rowFor(ana, 'blocked', two))).toBe('pending');

    await lists.remove(rowFor(ana, 'blocked', one).id);
    await eventually(() =>
      expect(lists.delivery(rowFor(ana, 'blocked', two))).toBe('applied'),
    );
  });
});
