import {error as logError} from 'firebase-functions/logger';

/** Leaves out the message: Firestore's name the document, and so a prefix, a hash or an invite code. */
export function logFailure(operation: string, failure: unknown): void {
  const error = failure instanceof Error ? failure : new Error();
  logError(`${operation} failed`, {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter(line => /^\s+at /.test(line)),
  });
}
