import {z} from 'zod';
import {PHONE_ALERT_KINDS, type Alert, type AlertPage} from '../alerts';
import {CHANNELS, VERDICTS} from '../vocabulary';
import {defineCall} from './defineCall';
import {documentId} from './fields';
import {sealed} from './sealed';

const alertChange = defineCall<Alert>();
/** A phone that was offline for days sends its alerts in one burst. */
const BURST = {perMinute: 600, maxBytes: 16 * 1024};

export const alertCalls = {
  /** Answers with the alert that holds it: its own, or the one that it repeats. */
  postAlert: alertChange(
    z.strictObject({
      id: documentId,
      kind: z.enum(PHONE_ALERT_KINDS),
      channel: z.enum(CHANNELS),
      verdict: z.enum(VERDICTS),
      details: sealed.nullable().default(null),
      /** How long it waited on the phone, by that phone's clock. */
      ageMs: z.int().nonnegative().default(0),
      /** The server's time when it was raised, as far as the phone knew. */
      happenedAt: z.int().default(0),
      /** When the server had last heard from the phone, at that moment. */
      notBefore: z.int().nonnegative().default(0),
      repeatOf: documentId.nullable().default(null),
    }),
    BURST,
  ),
  addAlertDetails: alertChange(
    z.strictObject({id: documentId, details: sealed}),
    BURST,
  ),
  listAlerts: defineCall<AlertPage>()(
    z.strictObject({
      after: z
        .strictObject({expiresAt: z.int(), id: documentId})
        .nullable()
        .default(null),
    }),
    {perMinute: 300},
  ),
  markAlertSeen: alertChange(z.strictObject({id: documentId}), BURST),
  resolveAlert: alertChange(
    z.strictObject({id: documentId, note: sealed.nullable().default(null)}),
    BURST,
  ),
};
