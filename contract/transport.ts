import type {RefusalCode} from './errors';
import type {Instant} from './vocabulary';

export const DEVICE_HEADER = 'x-kithbell-device';
/** Relatives know a phone's id, so this proves that the call comes from that phone. */
export const DEVICE_SECRET_HEADER = 'x-kithbell-device-secret';

export const DEDICATED_FUNCTIONS: readonly string[] = [
  'createFamily',
  'joinFamily',
  'setMode',
  'removeMember',
  'setTrustedRecipients',
  'postAlert',
  'listAlerts',
  'resolveAlert',
  'lookup',
  'report',
  'requestDeletion',
];

/** The other calls share one function, so that they share its warm instances. */
export const SHARED_FUNCTION = 'api';

export function endpointOf(callName: string): string {
  return DEDICATED_FUNCTIONS.includes(callName)
    ? callName
    : `${SHARED_FUNCTION}/${callName}`;
}

/** `serverTime` lets a phone with a wrong clock date things correctly. */
export type Envelope<Reply> = {serverTime: Instant} & (
  {result: Reply} | {error: RefusalCode}
);
