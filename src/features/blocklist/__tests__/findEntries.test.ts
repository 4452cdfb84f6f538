import type {ListEntry} from '../../../services/lists/types';
import {findEntries} from '../findEntries';

const entries = (
  [
    ['blocked', 'number', '+12025550112'],
    ['blocked', 'number', '+442079460018'],
    ['blocked', 'domain', 'parcel-fees.example'],
    ['blocked', 'sender', 'prizes'],
    ['safe', 'number', '+12025550100'],
    ['trusted', 'number', '+12025550131'],
  ] as const
).map(
  ([list, kind, value], createdAt) =>
    ({list, subject: {kind, value}, createdAt}) as ListEntry,
);

const search = (query: string) =>
  findEntries(entries, 'blocked', query).map(({subject}) => subject.value);

it('lists one list, newest first', () => {
  expect(search(' ')).toEqual([
    'prizes',
    'parcel-fees.example',
    '+442079460018',
    '+12025550112',
  ]);
});

it.each([
  ['(202) 555-01', '+12025550112'],
  ['020 7946 0018', '+442079460018'],
  ['\u202a+44 20 7946\u202c', '+442079460018'],
  [' Parcel ', 'parcel-fees.example'],
  ['https://www.parcel-fees.example/pay', 'parcel-fees.example'],
  ['-', 'parcel-fees.example'],
  ['PRIZE', 'prizes'],
])('finds %j', (query, value) => {
  expect(search(query)).toEqual([value]);
});
