import {
  PHONE_ALERT_KINDS,
  type PhoneAlertKind,
} from '@kithbell/contract/alerts';
import {
  CHANNELS,
  VERDICTS,
  type Channel,
  type Instant,
  type Verdict,
} from '@kithbell/contract/vocabulary';
import {isNumber, isString, nullOr, oneOf, shapeOf} from '../core/guards';
import {areDetails, isReply, type Reply} from './sealedParts';
import type {AlertDetails} from './types';

export interface OutgoingAlert {
  id: string;
  kind: PhoneAlertKind;
  channel: Channel;
  verdict: Verdict;
  details: AlertDetails | null;
  /** By the phone's own clock, uncorrected. */
  raisedAt: Instant;
  /** The same, corrected by the server's last reply. */
  happenedAt: Instant;
  /** The phone's last health report before then, as the server dated it. */
  notBefore: Instant;
}

/** A sealed part that follows its alert, because no key was fit for use. */
export interface LatePart {
  alertId: string;
  details: AlertDetails | null;
  reply: Reply | null;
  expiresAt: Instant;
}

export const isOutgoingAlert = shapeOf<OutgoingAlert>({
  id: isString,
  kind: oneOf(PHONE_ALERT_KINDS),
  channel: oneOf(CHANNELS),
  verdict: oneOf(VERDICTS),
  details: nullOr(areDetails),
  raisedAt: isNumber,
  happenedAt: isNumber,
  notBefore: isNumber,
});

export const isLatePart = shapeOf<LatePart>({
  alertId: isString,
  details: nullOr(areDetails),
  reply: nullOr(isReply),
  expiresAt: isNumber,
});

/** Raised by protection itself. What a person sends is never merged or turned away. */
export const isAutomatic = (kind: PhoneAlertKind): boolean =>
  kind === 'scam' || kind === 'kidBlock' || kind === 'followUp';

/** Equal for alerts that repeat one another. It never leaves the phone. */
export function seriesOf({
  kind,
  channel,
  details,
}: OutgoingAlert): string | null {
  const subject =
    kind === 'kidBlock'
      ? details?.sender
      : (details?.target ?? details?.sender);
  const about = subject?.value ?? details?.domains.join() ?? '';
  return isAutomatic(kind)
    ? `${kind} ${channel} ${details?.action} ${about}`
    : null;
}
