import {GrpcStatus, type WriteBatch} from 'firebase-admin/firestore';

const LOST_RACE: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** False when a precondition failed: another writer came first, and nothing was written. */
export async function commitUnlessRaced(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (LOST_RACE.includes((error as {code?: unknown}).code)) {
      return false;
    }
    throw error;
  }
}
