import type {Member} from '@kithbell/contract/family';
import type {Mode} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import type {Needs} from '../Services';
import {later} from './entryTable';
import {createListEdits} from './listEdits';
import {createListSync} from './listSync';
import {createReplica} from './replica';
import {appliesTo, standingFrom} from './standing';
import type {ListEntry, ListName, Lists, ListsState} from './types';

export function createLists(
  services: Needs<'settings' | 'family' | 'keys'>,
): Lists {
  const {core, family} = services;
  const {lifetime} = core;
  const state = createStore<ListsState>(() => ({
    entries: [],
    appliedRevision: 0,
    activeMode: 'full',
  }));
  const replica = createReplica(core.data, publish);
  const sync = createListSync(services, replica);
  const edits = createListEdits(services, replica, sync);

  const me = (): Member | undefined => family.state.getState().household?.me;

  const rowsOf = (list: ListName, memberId?: string): ListEntry[] =>
    [...replica.rows(list).values()].filter(({owner}) => owner === memberId);

  function activeMode(): Mode {
    const mode = me()?.mode ?? 'full';
    const wouldBlockParents = (): boolean =>
      !replica.progress.holdsKidList ||
      rowsOf('trusted', me()?.id).length === 0;
    return mode === 'kid' && wouldBlockParents() ? 'full' : mode;
  }

  function publish(entriesChanged: boolean): void {
    state.setState({
      ...(entriesChanged && {entries: replica.allRows()}),
      appliedRevision: replica.progress.appliedRevision,
      activeMode: activeMode(),
    });
  }

  async function takeUnsharedNumber(): Promise<void> {
    const {number} = family.unsharedNumber.getState();
    if (number && family.state.getState().phase === 'active') {
      await edits.setOwnNumber(number);
      await family.clearUnsharedNumber();
    }
  }

  return {
    ...edits,
    state,
    async load() {
      await replica.load();
      publish(true);
    },
    start() {
      const takeNumber = (): void => lifetime.run(takeUnsharedNumber);
      lifetime.follow(family.unsharedNumber, ({number}) => number, takeNumber);
      lifetime.follow(family.state, ({phase}) => phase, takeNumber);
      lifetime.follow(
        family.state,
        ({household}) => household?.me.mode,
        () => publish(false),
      );
      sync.start();
    },
    standing: subject => standingFrom(replica.about(subject), me()?.id),
    numberOf(memberId) {
      const numbers = rowsOf('ownNumber', memberId);
      return numbers.length > 0 ? numbers.reduce(later).subject.value : null;
    },
    delivery(entry) {
      const {source, revision} = replica.find(entry.id) ?? entry;
      const otherPhones = (family.state.getState().household?.devices ?? [])
        .filter(({id}) => id !== core.identity.deviceId())
        .filter(({memberId}) => appliesTo(entry, memberId));
      const everywhere =
        revision !== null &&
        otherPhones.every(phone => phone.appliedListRevision >= revision);
      return source === 'auto' || everywhere ? 'applied' : 'pending';
    },
  };
}
