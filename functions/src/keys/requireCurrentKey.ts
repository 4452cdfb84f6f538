import {Refusal} from '@kithbell/contract/errors';
import {keyPaths, type KeyNotice} from '@kithbell/contract/keys';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {readDocument, readFamily} from '../core/reading';

interface KeyStanding {
  current: KeyNotice | undefined;
  departures: number | undefined;
}

export async function readKeyStanding(
  db: Firestore,
  familyId: string,
  transaction?: Transaction,
): Promise<KeyStanding> {
  const family = await readFamily(db, familyId, transaction);
  const current = await readDocument<KeyNotice>(
    db,
    keyPaths.notice(familyId),
    transaction,
  );
  return {current, departures: family?.departures};
}

/** Refuses what a phone sealed just before it heard of a removal. The phone seals it again under the next key. */
export async function requireCurrentKey(
  db: Firestore,
  familyId: string,
  keyVersion: number,
  transaction?: Transaction,
): Promise<void> {
  const {current, departures} = await readKeyStanding(
    db,
    familyId,
    transaction,
  );
  if (current?.version !== keyVersion || current.departures !== departures) {
    throw new Refusal('conflict');
  }
}
