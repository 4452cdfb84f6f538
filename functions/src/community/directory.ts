import type {Directory, Organisation} from '@kithbell/contract/community';
import {Refusal} from '@kithbell/contract/errors';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {readDocument} from '../core/reading';
import {checksumOf} from './hashes';
import {HEAD} from './watchList/documents';

export const MAX_ORGANISATIONS = 500;
/** Well under Firestore's 1 MiB, and every phone stores a copy. */
export const MAX_DIRECTORY_BYTES = 250_000;

const DIRECTORY = 'directory/organisations';

export async function readDirectory(
  db: Firestore,
  transaction?: Transaction,
): Promise<Directory> {
  const stored = await readDocument<Directory>(db, DIRECTORY, transaction);
  return stored ?? {checksum: '', organisations: []};
}

export function editDirectory(
  db: Firestore,
  edit: (organisations: Organisation[]) => Organisation[],
): Promise<void> {
  return db.runTransaction(async transaction => {
    const before = await readDirectory(db, transaction);
    const organisations = edit(before.organisations);
    const text = JSON.stringify(organisations);
    if (
      organisations.length > MAX_ORGANISATIONS ||
      Buffer.byteLength(text) > MAX_DIRECTORY_BYTES
    ) {
      throw new Refusal('listFull');
    }
    if (text !== JSON.stringify(before.organisations)) {
      const checksum = checksumOf(text);
      transaction.set(db.doc(DIRECTORY), {checksum, organisations});
      // So that a phone with nothing to download costs one read.
      transaction.set(
        db.doc(HEAD),
        {directoryChecksum: checksum},
        {merge: true},
      );
    }
  });
}

export function hasName({name}: Organisation, wanted: string): boolean {
  return name.toLowerCase() === wanted.toLowerCase();
}

/** Replaces any entry of the same name. */
export function listOrganisation(
  db: Firestore,
  organisation: Organisation,
): Promise<void> {
  return editDirectory(db, all => [
    ...all.filter(each => !hasName(each, organisation.name)),
    organisation,
  ]);
}

export function unlistOrganisation(db: Firestore, name: string): Promise<void> {
  return editDirectory(db, all => all.filter(each => !hasName(each, name)));
}

/** An organisation goes with its last site, or its own links would look like impostors. */
export function removeContact(db: Firestore, value: string): Promise<void> {
  return editDirectory(db, all =>
    all
      .map(each => ({
        ...each,
        domains: each.domains.filter(domain => domain !== value),
        phone: each.phone === value ? null : each.phone,
      }))
      .filter(({domains}) => domains.length > 0),
  );
}
