import {isRefusal, Refusal, type RefusalCode} from '@kithbell/contract/errors';
import type {Auth} from 'firebase/auth';
import {isObject} from '../core/guards';
import type {Core} from '../core/types';

const REFUSALS: Record<string, RefusalCode> = {
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  'auth/too-many-requests': 'rateLimited',
  'auth/invalid-credential': 'wrongEmailOrPassword',
  'auth/wrong-password': 'wrongEmailOrPassword',
  'auth/user-not-found': 'wrongEmailOrPassword',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidInput',
  'auth/missing-password': 'invalidInput',
  'auth/weak-password': 'invalidInput',
  'auth/password-does-not-meet-requirements': 'invalidInput',
};

/** Runs a request to Firebase Authentication, and turns its failures into refusals. */
export async function withAuth<Result>(
  {ports}: Core,
  request: (auth: Auth) => Promise<Result>,
): Promise<Result> {
  if (!ports.network.isOnline()) {
    throw new Refusal('unavailable');
  }
  try {
    const auth = ports.backend.auth();
    await auth.authStateReady();
    return await request(auth);
  } catch (error) {
    const code = isObject(error) ? String(error.code) : '';
    throw isRefusal(error)
      ? error
      : new Refusal(REFUSALS[code] ?? 'signInRefused');
  }
}
