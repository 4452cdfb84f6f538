import {WHOLE_FAMILY, type ListName} from '@kithbell/contract/lists';
import {randomUUID} from 'node:crypto';
import {setKidMode} from '../../../dev/familySteps';
import {sealEntry} from '../../../src/services/lists/sealedEntry';
import {newAccount} from '../../support/account';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {memberIdOf} from '../membership/phones';
import {liveEntries, rows, syncAll} from './helpers';

type Who = 'admin' | 'adult' | 'child';

let server: TestServer;
let phones: Record<Who, TestPhone>;

const callAs = (who: Who) => phones[who].services.core.server.call;
const entry = (list: ListName, owner: string, personal = false) => ({
  id: randomUUID() as string,
  list,
  owner,
  personal,
  ciphertext: 'c2VhbGVk',
  keyVersion: 1,
});

beforeAll(async () => {
  server = await startServer();
  const [admin, adult, child] = await startFamily(server, [
    'Ana',
    'Dad',
    'Mia',
  ]);
  phones = {admin, adult, child};
  await setKidMode(admin.services, child.services, {Mum: '+12025550100'});
  await admin.services.lists.block(fictionalNumber(1));
  await admin.services.lists.block(fictionalNumber(2), memberIdOf(child));
  await syncAll(admin, adult, child);
});
afterAll(() => server.stop());

describe('the list functions', () => {
  it.each<[Who, ListName, Who | 'family' | 'nobody', string]>([
    ['child', 'blocked', 'child', 'adultsOnly'],
    ['child', 'safe', 'child', 'adultsOnly'],
    ['child', 'trusted', 'child', 'adultsOnly'],
    ['child', 'ownNumber', 'admin', 'notAllowed'],
    ['child', 'ownNumber', 'child', 'accepted'],
    ['adult', 'blocked', 'family', 'accepted'],
    ['adult', 'blocked', 'child', 'accepted'],
    ['adult', 'blocked', 'nobody', 'notFound'],
    ['adult', 'safe', 'adult', 'accepted'],
    ['adult', 'safe', 'family', 'notAllowed'],
    ['adult', 'trusted', 'child', 'adminOnly'],
    ['admin', 'safe', 'adult', 'notAllowed'],
    ['admin', 'trusted', 'adult', 'accepted'],
    ['admin', 'trusted', 'family', 'notAllowed'],
  ])(
    'answer the %s who adds to the %s list of the %s: %s',
    async (who, list, owner, expected) => {
      const addition = entry(
        list,
        owner in phones ? memberIdOf(phones[owner as Who]) : owner,
      );
      const {added, refused} = await callAs(who)('changeLists', {
        add: [addition],
      });
      expect(addition.id in added ? 'accepted' : refused[addition.id]).toBe(
        expected,
      );
    },
  );

  it('refuse removals by the wrong person, and of a child’s last trusted number', async () => {
    const [trusted] = rows(phones.admin, 'trusted');
    const blockOf = (who: Who) =>
      rows(phones.admin, 'blocked').find(
        ({owner}) => owner === memberIdOf(phones[who]),
      );
    for (const [who, id, code] of [
      ['child', blockOf('child')!.id, 'adultsOnly'],
      ['adult', blockOf('admin')!.id, 'notAllowed'],
      ['adult', trusted!.id, 'adminOnly'],
      ['admin', trusted!.id, 'kidNeedsTrustedNumber'],
    ] as const) {
      const {refused} = await callAs(who)('changeLists', {remove: [id, id]});
      expect(refused).toEqual({[id]: code});
    }
  });

  it('give each of ten simultaneous changes its own revision', async () => {
    const outcomes = await Promise.all(
      Array.from({length: 10}, () =>
        callAs('adult')('changeLists', {add: [entry('blocked', WHOLE_FAMILY)]}),
      ),
    );
    const revisions = outcomes.flatMap(({added}) => Object.values(added));
    expect(new Set(revisions).size).toBe(10);
  });

  it('let a removal beat the delayed addition that it overtook', async () => {
    const late = entry('blocked', WHOLE_FAMILY);
    await callAs('adult')('changeLists', {remove: [late.id]});
    expect(await callAs('adult')('changeLists', {add: [late]})).toEqual({
      added: {},
      refused: {[late.id]: 'notFound'},
    });
  });

  it('let nobody overwrite an entry', async () => {
    const {id} = rows(phones.admin, 'trusted')[0]!;
    const forged = {...entry('ownNumber', memberIdOf(phones.child)), id};
    await callAs('child')('changeLists', {add: [forged]});
    await callAs('admin')('resealLists', {
      keyVersion: 1,
      entries: [{id, ciphertext: forged.ciphertext}],
    });

    const stored = (await liveEntries(server, phones.admin)).find(
      each => each.id === id,
    );
    expect(stored).toMatchObject({list: 'trusted'});
    expect(stored!.ciphertext).not.toBe(forged.ciphertext);
  });

  it('give no effect to a trusted number that a child passes off as their own number', async () => {
    const {admin, child} = phones;
    const friend = fictionalNumber(9);
    const disguised = await sealEntry(child.services.keys, {
      ...rows(child, 'trusted')[0]!,
      id: randomUUID(),
      subject: friend,
    });
    const {added} = await callAs('child')('changeLists', {
      add: [{...disguised, list: 'ownNumber'}],
    });
    await syncAll(admin, child);

    expect(Object.keys(added)).toEqual([disguised.id]);
    expect(child.services.lists.standing(friend)).toMatchObject({
      trusted: false,
      family: false,
    });
  });

  it('refuse someone in no family, a member who reseals, and the wrong key', async () => {
    const stranger = await newAccount(server);
    const reseal = {keyVersion: 1, entries: []};
    await expect(stranger.call('changeLists', {})).rejects.toThrow('notMember');
    await expect(stranger.call('getListChanges', {since: 0})).rejects.toThrow(
      'notMember',
    );
    await expect(stranger.call('resealLists', reseal)).rejects.toThrow(
      'notMember',
    );
    await expect(callAs('adult')('resealLists', reseal)).rejects.toThrow(
      'adminOnly',
    );
    await expect(
      callAs('adult')('changeLists', {
        add: [{...entry('blocked', WHOLE_FAMILY), keyVersion: 2}],
      }),
    ).rejects.toThrow('conflict');
  });

  it('refuse malformed and oversized changes', async () => {
    const tooMany = Array.from({length: 201}, () =>
      entry('blocked', WHOLE_FAMILY),
    );
    for (const input of [
      {add: tooMany},
      {remove: ['../head']},
      {add: [entry('other' as ListName, WHOLE_FAMILY)]},
    ]) {
      await expect(callAs('admin')('changeLists', input)).rejects.toThrow(
        'invalidInput',
      );
    }
  });
});
