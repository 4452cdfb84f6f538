import {Refusal} from '@kithbell/contract/errors';
import {familyPaths} from '@kithbell/contract/family';
import {doc, getDocFromServer} from 'firebase/firestore';
import {isObject} from '../core/guards';
import type {Core} from '../core/types';

/** Needs no sign-in: the rules refuse to show a phone's record, but admit that it is missing. */
export async function hasPhoneGone(
  {ports, identity}: Core,
  familyId: string,
): Promise<boolean> {
  const record = doc(
    ports.backend.firestore(),
    familyPaths.devices(familyId),
    identity.deviceId(),
  );
  try {
    return !(await getDocFromServer(record)).exists();
  } catch (error) {
    if (isObject(error) && error.code === 'permission-denied') {
      return false;
    }
    throw new Refusal('unavailable');
  }
}
