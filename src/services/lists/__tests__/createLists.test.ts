import {LIST_LIMITS} from '@kithbell/contract/lists';
import fc from 'fast-check';
import type {Subject} from '../../../domain/types';
import type {Lists} from '../types';
import {ME, offlineLists} from './offlineLists';

const site = (index: number): Subject => ({
  kind: 'domain',
  value: `parcel-redelivery-${index}.example`,
});
const sites = (count: number) =>
  Array.from({length: count}, (_, index) => site(index));
const entries = (lists: Lists) => lists.state.getState().entries;

describe('a phone’s own lists', () => {
  it('follow the last word on each subject, through any edits and restarts', () => {
    const edit = fc.tuple(
      fc.constantFrom('block', 'markSafe', 'remove', 'undo', 'restart'),
      fc.nat(3),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(edit, {maxLength: 40}), async edits => {
        const stored = new Map<string, string>();
        const expected = new Map<string, string>();
        let lists = await offlineLists(stored);
        for (const [action, index] of edits) {
          const subject = site(index);
          const row = entries(lists).find(
            entry => entry.subject.value === subject.value,
          );
          if (action === 'restart') {
            lists = await offlineLists(stored);
          } else if (action === 'block' || action === 'markSafe') {
            await lists[action](subject);
            expected.set(
              subject.value,
              action === 'block' ? 'blocked' : 'safe',
            );
          } else if (row) {
            const undo = await lists.remove(row.id);
            await (action === 'undo' ? undo() : expected.delete(subject.value));
          }
          expect(lists.standing(subject)).toMatchObject({
            blocked: expected.get(subject.value) === 'blocked',
            markedSafe: expected.get(subject.value) === 'safe',
          });
        }
        expect(
          entries(lists)
            .map(({subject, list}) => [subject.value, list])
            .sort(),
        ).toEqual([...expected].sort());
      }),
      {seed: 20270109},
    );
  });

  it('keep a sender apart from a site of the same name', async () => {
    const lists = await offlineLists();
    await lists.block({...site(1), kind: 'sender'});
    expect(lists.standing(site(1)).blocked).toBe(false);
  });

  it('refuse emergency numbers, oversized entries and a child’s edits', async () => {
    const lists = await offlineLists();
    await expect(lists.block({kind: 'sender', value: '999'})).rejects.toThrow(
      'emergencyNumber',
    );
    await expect(
      lists.block({kind: 'sender', value: 'x'.repeat(321)}),
    ).rejects.toThrow('tooLarge');

    const childs = await offlineLists(undefined, {role: 'member', mode: 'kid'});
    await expect(childs.markSafe(site(1))).rejects.toThrow('adultsOnly');
    await childs.setOwnNumber('+442079460958');
    expect(childs.numberOf(ME)).toBe('+442079460958');
  });

  it('hold 10,000 entries in 1.8 MB, rewrite a sliver for one more, and stop at the limit', async () => {
    const stored = new Map<string, string>();
    const size = (texts: string[]) => texts.join('').length;
    const lists = await offlineLists(stored);
    const all = sites(LIST_LIMITS.blocked);
    for (const subject of all.slice(0, 10_000)) {
      await lists.block(subject);
    }
    expect(size([...stored].flat())).toBeLessThan(1_800_000);

    const before = new Set(stored.values());
    await lists.recordAutoBlock(site(-1));
    expect(
      size([...stored.values()].filter(text => !before.has(text))),
    ).toBeLessThan(15_000);

    for (const subject of all.slice(10_000)) {
      await lists.block(subject);
    }
    await expect(lists.block(site(-2))).rejects.toThrow('listFull');
    expect(entries(await offlineLists(stored))).toHaveLength(all.length + 1);
  });
});

describe('an automatic entry', () => {
  it('decides nothing, lifts, and gives way to a block by hand', async () => {
    const lists = await offlineLists();
    for (const subject of [site(1), site(1), site(2)]) {
      await lists.recordAutoBlock(subject);
    }
    expect(entries(lists)).toHaveLength(2);
    expect(lists.standing(site(1)).blocked).toBe(false);

    await lists.block(site(1));
    await Promise.all([site(1), site(2)].map(lists.liftAutoBlock));
    expect(entries(lists)).toMatchObject([{subject: site(1), source: 'user'}]);
  });

  it('becomes a safe mark when removed, until that is undone', async () => {
    const lists = await offlineLists();
    await lists.recordAutoBlock(site(1));

    const undo = await lists.remove(entries(lists)[0]!.id);
    await lists.recordAutoBlock(site(1));
    expect(entries(lists)).toMatchObject([{list: 'safe'}]);
    await undo();
    expect(entries(lists)).toMatchObject([{list: 'blocked', source: 'auto'}]);
  });

  it('makes way for newer ones past 500', async () => {
    const lists = await offlineLists();
    for (const subject of sites(503)) {
      await lists.recordAutoBlock(subject);
    }
    expect(entries(lists).map(({subject}) => subject)).toEqual(
      sites(503).slice(3),
    );
  });
});
