import {subjectKey} from '../../domain/subjects';
import type {Subject} from '../../domain/types';
import type {ListEntry, ListName, ListOwner} from '../../services/lists/types';
import {useEntries} from '../../shared/lists/useEntries';

export function useEntryFor(
  subject: Subject,
  list: ListName,
  owner: ListOwner,
): ListEntry | undefined {
  const key = subjectKey(subject);
  return useEntries(list, owner).find(
    entry => subjectKey(entry.subject) === key,
  );
}
