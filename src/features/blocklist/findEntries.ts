import type {ListEntry} from '../../services/lists/types';

export type ShownList = 'blocked' | 'safe';

const WRITTEN_NUMBER = /^[\d\s().+\-\u2010-\u2015\u202a-\u202e]+$/;

/** Part of a number matches however it is spaced, and a whole link matches its site. */
function matcher(query: string): (value: string) => boolean {
  const typed = query.trim().toLowerCase();
  if (WRITTEN_NUMBER.test(typed)) {
    // A national number's leading zero is not part of its stored form.
    const digits = typed.replace(/\D/g, '').replace(/^0+(?=\d{3})/, '');
    return value =>
      value.includes(typed) || (digits !== '' && value.includes(digits));
  }
  return value => value.includes(typed) || typed.includes(value);
}

/** One list's entries that fit the search, newest first. */
export function findEntries(
  entries: readonly ListEntry[],
  list: ShownList,
  query: string,
): ListEntry[] {
  const matches = matcher(query);
  return entries
    .filter(entry => entry.list === list && matches(entry.subject.value))
    .sort((a, b) => b.createdAt - a.createdAt);
}
