import type {Member} from '@kithbell/contract/family';
import {randomUUID} from 'node:crypto';
import {createStore} from 'zustand/vanilla';
import {createMemoryStorage} from '../../../../dev/standIns/memoryStorage';
import {createLifetime} from '../../core/lifetime';
import {createLocalData} from '../../core/localData';
import {systemClock} from '../../core/systemClock';
import {createLists} from '../createLists';

export const ME = 'c0a8f1d2-7b1e-4c55-9a30-5d2e6f7a8b90';

/** The lists of a member whose phone is not linked, and so never calls the server. */
export async function offlineLists(
  stored = new Map<string, string>(),
  member: Partial<Member> = {},
) {
  const lifetime = createLifetime(systemClock);
  const me = {id: ME, role: 'admin', mode: 'full', ...member};
  const holding = (value: object) => ({state: createStore(() => value)});
  const services = {
    core: {
      lifetime,
      data: createLocalData(createMemoryStorage(stored), lifetime),
      now: () => performance.timeOrigin + performance.now(),
      newId: randomUUID,
    },
    settings: holding({region: 'GB'}),
    keys: holding({linked: false}),
    family: holding({
      phase: 'active',
      household: {me, members: [me], devices: []},
    }),
  };
  const lists = createLists(
    services as unknown as Parameters<typeof createLists>[0],
  );
  await lists.load?.();
  return lists;
}
