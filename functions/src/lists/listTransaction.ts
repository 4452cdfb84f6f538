import {Refusal} from '@kithbell/contract/errors';
import {type Firestore, type Transaction} from 'firebase-admin/firestore';
import {setTimeout as pause} from 'node:timers/promises';
import {isLostRace} from '../core/races';

/** Each lost race is another editor's success, so this serves a family's ten phones at once. */
const MAX_TRIES = 10;
const SPREAD_MS = 100;

/**
 * Runs `work` again when another edit moved the head first. Locking the head
 * instead deadlocks editors who have all read it and all want to write it.
 */
export async function listTransaction<Result>(
  db: Firestore,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; tries <= MAX_TRIES; tries++) {
    try {
      return await db.runTransaction(work);
    } catch (error) {
      if (!isLostRace(error)) {
        throw error;
      }
      await pause(Math.random() * SPREAD_MS * tries);
    }
  }
  throw new Refusal('conflict');
}
