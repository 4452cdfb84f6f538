import {isRefusal, Refusal} from '@kithbell/contract/errors';
import {oneOf} from '../core/guards';
import type {Core} from '../core/types';
import {withAuth} from './withAuth';

const KEY = 'departure';
const CALLS = {
  signedOut: 'signOut',
  deleted: 'requestDeletion',
  left: 'leaveFamily',
} as const;

type Departure = keyof typeof CALLS;

const awaitingAnswer = new WeakSet<Core>();

/** What the user asked for, when the server's answer never came. */
export function unansweredDeparture({
  data,
}: Core): Promise<Departure | undefined> {
  return data.read(KEY, oneOf(['signedOut', 'deleted', 'left']));
}

/** A full disk must not keep anyone from leaving. */
function note({data}: Core, departure: Departure | undefined): Promise<void> {
  return data.write({[KEY]: departure}).catch(() => undefined);
}

/** The server still counts this phone in, so the request never reached it, unless it is still on its way. */
export async function forgetDeparture(core: Core): Promise<void> {
  if (!awaitingAnswer.has(core)) {
    await note(core, undefined);
  }
}

/** The server goes first, since it may refuse. The phone is wiped as soon as it agrees. */
export async function depart(core: Core, departure: Departure): Promise<void> {
  // With the sign-in proved good here, losing it later means that the request went through.
  await withAuth(core, ({currentUser}) =>
    currentUser
      ? currentUser.reload()
      : Promise.reject(new Refusal('unauthenticated')),
  );
  awaitingAnswer.add(core);
  await note(core, departure);
  try {
    await core.server
      .call(CALLS[departure], {})
      .finally(() => awaitingAnswer.delete(core));
  } catch (error) {
    if (!isRefusal(error, 'notMember', 'unknownPhone')) {
      if (!isRefusal(error, 'unavailable')) {
        await forgetDeparture(core);
      }
      // The listener can hear of the departure, and wipe the phone, before the answer is missed.
      if (!core.lifetime.ended) {
        throw error;
      }
    }
  }
  await core.wipe(departure);
}
