import {GrpcStatus, type WriteBatch} from 'firebase-admin/firestore';

const LOST_RACE: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** A precondition failed: another writer came first, and nothing was written. */
export function isLostRace(error: unknown): boolean {
  return LOST_RACE.includes((error as {code?: unknown}).code);
}

/** False after a lost race. */
export async function commitUnlessRaced(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (isLostRace(error)) {
      return false;
    }
    throw error;
  }
}
