import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {ListEntry, ListName, ListOwner} from '../../services/lists/types';
import {useServices} from '../hooks';

/** One owner's entries on a list, newest first. */
export function useEntries(list: ListName, owner: ListOwner): ListEntry[] {
  const entries = useStore(useServices().lists.state, state => state.entries);
  return useMemo(
    () =>
      entries
        .filter(entry => entry.list === list && entry.owner === owner)
        .sort((a, b) => b.createdAt - a.createdAt),
    [entries, list, owner],
  );
}
