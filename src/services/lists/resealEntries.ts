import type {CallRequest} from '@kithbell/contract/calls';
import {Refusal} from '@kithbell/contract/errors';
import {ENTRIES_PER_CALL, type SealedEntry} from '@kithbell/contract/lists';
import type {Needs} from '../Services';
import type {Replica} from './replica';
import {openEntry, sealEntry} from './sealedEntry';
import type {ListEntry} from './types';

type Resealed = CallRequest<'resealLists'>['entries'][number];

/** For the admin's phone: moves every member's entries to a key that a removed phone never had. */
export async function resealEntries(
  {core, keys}: Needs<'keys'>,
  replica: Replica,
  keyVersion: number,
): Promise<void> {
  async function reseal(outdated: SealedEntry): Promise<Resealed> {
    const entry =
      replica.find(outdated.id) ?? (await openEntry(keys, outdated));
    const sealed = entry && (await sealEntry(keys, entry));
    if (sealed && sealed.keyVersion !== keyVersion) {
      throw new Refusal('conflict');
    }
    return {id: outdated.id, ciphertext: sealed?.ciphertext ?? null};
  }

  let entries: Resealed[] = [];
  do {
    const outdated = await core.server.call('resealLists', {
      keyVersion,
      entries,
    });
    entries = await Promise.all(outdated.map(reseal));
  } while (entries.length > 0);
}

/** For a phone that can still read what the admin's could not after starting afresh. */
export async function restoreEntries(
  {core, keys}: Needs<'keys'>,
  stranded: ListEntry[],
): Promise<void> {
  for (let from = 0; from < stranded.length; from += ENTRIES_PER_CALL) {
    const batch = stranded.slice(from, from + ENTRIES_PER_CALL);
    const add = await Promise.all(batch.map(entry => sealEntry(keys, entry)));
    await core.server.call('changeLists', {add});
  }
}
