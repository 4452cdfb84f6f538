import {LIST_NAMES} from '@kithbell/contract/lists';
import type {Subject} from '../../domain/types';
import type {ListEntry, ListName} from './types';

/** The entries in force, indexed. Two phones can add the same thing at once; such copies make one row. */
export interface EntryTable {
  add(entry: ListEntry): void;
  delete(entry: ListEntry): void;
  /** Every entry for the subject, on any list, copies included. */
  about(subject: Subject): readonly ListEntry[];
  /** By the id of the entry that stands for each row. */
  rows(list: ListName): ReadonlyMap<string, ListEntry>;
  allRows(): ListEntry[];
}

const NONE: readonly ListEntry[] = [];

export const inSameRow = (a: ListEntry, b: ListEntry): boolean =>
  a.list === b.list && a.owner === b.owner;

/** The same choice on every phone, whatever its clock says. */
export function later(a: ListEntry, b: ListEntry): ListEntry {
  return (a.revision ?? Infinity) > (b.revision ?? Infinity) ? a : b;
}

export function createEntryTable(): EntryTable {
  const bySubject: Record<
    Subject['kind'],
    Map<string, readonly ListEntry[]>
  > = {
    number: new Map(),
    domain: new Map(),
    sender: new Map(),
  };
  const rows: Record<ListName, Map<string, ListEntry>> = {
    blocked: new Map(),
    safe: new Map(),
    trusted: new Map(),
    ownNumber: new Map(),
  };

  const about = ({kind, value}: Subject): readonly ListEntry[] =>
    bySubject[kind].get(value) ?? NONE;

  function replace(changed: ListEntry, entries: ListEntry[]): void {
    const {kind, value} = changed.subject;
    if (entries.length > 0) {
      bySubject[kind].set(value, entries);
    } else {
      bySubject[kind].delete(value);
    }
    const copies = entries.filter(entry => inSameRow(entry, changed));
    [changed, ...copies].forEach(({list, id}) => rows[list].delete(id));
    if (copies.length > 0) {
      const shown = copies.reduce(later);
      rows[shown.list].set(shown.id, shown);
    }
  }

  return {
    about,
    rows: list => rows[list],
    allRows: () =>
      ([] as ListEntry[]).concat(
        ...LIST_NAMES.map(list => Array.from(rows[list].values())),
      ),
    add(entry) {
      const subjects = bySubject[entry.subject.kind];
      const others = subjects.get(entry.subject.value);
      if (others) {
        replace(entry, [...others, entry]);
      } else {
        // Start-up takes this path 10,000 times while a call may be ringing.
        subjects.set(entry.subject.value, [entry]);
        rows[entry.list].set(entry.id, entry);
      }
    },
    delete(entry) {
      replace(
        entry,
        about(entry.subject).filter(({id}) => id !== entry.id),
      );
    },
  };
}
