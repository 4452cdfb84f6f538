import {LIST_NAMES} from '@kithbell/contract/lists';
import {SUBJECT_KINDS} from '@kithbell/contract/vocabulary';
import {arrayOf, isString, shapeOf} from '../core/guards';
import type {ListEntry} from './types';

/** Lists, kinds and people are indexes, which halves the size. */
type Row = [
  id: string,
  list: number,
  owner: number,
  kind: number,
  value: string,
  label: string,
  automatic: 0 | 1,
  addedBy: number,
  createdAt: number,
  revision: number | null,
];

/** The stored form of about a 256th of the entries. */
export interface Shard {
  people: string[];
  rows: Row[];
}

export const shardOf = (entryId: string): string => entryId.slice(0, 2);

function isRow(row: unknown): row is Row {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[4] === 'string' &&
    typeof row[5] === 'string' &&
    typeof row[8] === 'number' &&
    (typeof row[9] === 'number' || row[9] === null)
  );
}

export const isShard = shapeOf<Shard>({
  people: arrayOf(isString),
  rows: arrayOf(isRow),
});

export function packShard(entries: ListEntry[]): Shard {
  const people = [
    ...new Set(entries.flatMap(({owner, addedBy}) => [owner, addedBy])),
  ];
  return {
    people,
    rows: entries.map(entry => [
      entry.id,
      LIST_NAMES.indexOf(entry.list),
      people.indexOf(entry.owner),
      SUBJECT_KINDS.indexOf(entry.subject.kind),
      entry.subject.value,
      entry.label,
      entry.source === 'auto' ? 1 : 0,
      people.indexOf(entry.addedBy),
      entry.createdAt,
      entry.revision,
    ]),
  };
}

/** Undefined for a damaged row. It reads by index, since destructuring an array is slow without a JIT. */
export function unpackRow(row: Row, people: string[]): ListEntry | undefined {
  const list = LIST_NAMES[row[1]];
  const owner = people[row[2]];
  const kind = SUBJECT_KINDS[row[3]];
  const addedBy = people[row[7]];
  if (!list || !owner || !kind || addedBy === undefined) {
    return undefined;
  }
  return {
    id: row[0],
    list,
    owner,
    subject: {kind, value: row[4]},
    label: row[5],
    source: row[6] ? 'auto' : 'user',
    addedBy,
    createdAt: row[8],
    revision: row[9],
  };
}
