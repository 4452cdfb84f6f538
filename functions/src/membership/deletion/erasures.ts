import {familyPaths} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';
import {Filter, type Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {eraseMemberAlerts} from '../../alerts/eraseMemberAlerts';
import {deleteMatching} from '../../core/deleteMatching';
import {logFailure} from '../../core/logFailure';
import {readMembership} from '../../core/reading';
import type {Job, ServerContext} from '../../core/types';
import {eraseDeviceKeys} from '../../keys/eraseDeviceKeys';
import {eraseMemberEntries} from '../../lists/eraseMemberEntries';
import {forEachDue} from '../forEachDue';
import {ERASURES, guessesPath, INVITES, PURCHASES} from '../records';
import {idsGone} from '../rosterRules';

/**
 * Clean-up that is owed. It is stored along with the change that calls for it
 * and removed last, so that an interrupted one is taken up again.
 */
export interface Erasure {
  id: string;
  dueAt: Instant;
  /** The account that lost its place, if one did. */
  userId: string | null;
  deleteSignIn: boolean;
  family: {
    id: string;
    dissolved: boolean;
    memberIds: string[];
    deviceIds: string[];
  } | null;
}

type Remains = Pick<Erasure, 'userId' | 'family'>;

/** What a change leaves behind; null when nobody and no phone went. */
export function remainsOf(before: Roster, after: Roster): Remains | null {
  const deviceIds = idsGone(before.devices, after.devices);
  const gone = before.members.find(
    ({userId}) => !after.members.some(kept => kept.userId === userId),
  );
  if (!gone && deviceIds.length === 0) {
    return null;
  }
  return {
    userId: gone?.userId ?? null,
    family: {
      id: before.family.id,
      dissolved: after.members.length === 0,
      memberIds: idsGone(before.members, after.members),
      deviceIds,
    },
  };
}

export function oweErasure(
  {db, now}: ServerContext,
  transaction: Transaction,
  remains: Remains,
  deleteSignIn: boolean,
): Erasure {
  const erasure = {...remains, deleteSignIn, id: randomUUID(), dueAt: now()};
  transaction.create(db.collection(ERASURES).doc(erasure.id), erasure);
  return erasure;
}

async function eraseFromFamily(
  context: ServerContext,
  {id, dissolved, memberIds, deviceIds}: NonNullable<Erasure['family']>,
): Promise<void> {
  const {db} = context;
  if (dissolved) {
    await db.recursiveDelete(db.doc(familyPaths.family(id)));
    await db.doc(familyPaths.subscription(id)).delete();
    await deleteMatching(db.collection(INVITES).where('familyId', '==', id));
    await deleteMatching(db.collection(PURCHASES).where('familyId', '==', id));
    return;
  }
  for (const deviceId of deviceIds) {
    await eraseDeviceKeys(context, id, deviceId);
  }
  for (const memberId of memberIds) {
    await deleteMatching(
      db.collection(INVITES).where('replaceMemberId', '==', memberId),
    );
    await eraseMemberAlerts(context, id, memberId);
    await eraseMemberEntries(context, id, memberId);
  }
}

function eraseUser({db}: ServerContext, userId: string): Promise<void> {
  return db.runTransaction(async transaction => {
    // They may since have joined another family, whose records these now are.
    if (await readMembership(db, userId, transaction)) {
      return;
    }
    const invites = await transaction.get(
      db
        .collection(INVITES)
        .where(
          Filter.or(
            Filter.where('createdBy', '==', userId),
            Filter.where('usedBy', '==', userId),
          ),
        ),
    );
    invites.forEach(({ref}) => transaction.delete(ref));
    transaction.delete(db.doc(familyPaths.user(userId)));
  });
}

async function eraseSignIn(
  {db, auth}: ServerContext,
  userId: string,
): Promise<void> {
  await db.doc(guessesPath(userId)).delete();
  await auth.deleteUser(userId).catch((failure: {code?: string}) => {
    if (failure.code !== 'auth/user-not-found') {
      throw failure;
    }
  });
}

async function erase(context: ServerContext, erasure: Erasure): Promise<void> {
  if (erasure.family) {
    await eraseFromFamily(context, erasure.family);
  }
  if (erasure.userId) {
    await eraseUser(context, erasure.userId);
    if (erasure.deleteSignIn) {
      await eraseSignIn(context, erasure.userId);
    }
  }
  await context.db.collection(ERASURES).doc(erasure.id).delete();
}

/** Runs a transaction and then the erasure that it owes. A failure there is left to the job, since the change itself stands. */
export async function commitAndErase<Outcome extends {erasure: Erasure | null}>(
  context: ServerContext,
  change: (transaction: Transaction) => Promise<Outcome>,
): Promise<Outcome> {
  const outcome = await context.db.runTransaction(change);
  if (outcome.erasure) {
    await erase(context, outcome.erasure).catch((failure: unknown) =>
      logFailure('erasure', failure),
    );
  }
  return outcome;
}

export const finishErasures: Job = {
  everyMinutes: 30,
  run: context =>
    forEachDue(context.db.collection(ERASURES), 'dueAt', context.now(), owed =>
      erase(context, owed.data() as Erasure),
    ),
};
