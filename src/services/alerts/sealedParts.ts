import type {Alert} from '@kithbell/contract/alerts';
import {MAX_SUBJECT_LENGTH} from '@kithbell/contract/lists';
import type {CheckEvent, ReasonCode, Subject} from '../../domain/types';
import {unique} from '../../domain/unique';
import {namingParts} from '../../domain/verdicts';
import {arrayOf, isString, nullOr, oneOf, shapeOf} from '../core/guards';
import type {Guard} from '../core/types';
import type {FamilyKeys, Sealed} from '../keys/types';
import {isSubject} from '../lists/subjectGuard';
import type {AlertDetails, Answer} from './types';

const MAX_DOMAINS = 5;

/** What the person who resolves an alert has to say. */
export interface Reply {
  note: string;
  answer: Answer | null;
}

export const areDetails = shapeOf<AlertDetails>({
  sender: nullOr(isSubject),
  domains: arrayOf(isString),
  target: nullOr(isSubject),
  reasons: arrayOf(isString as Guard<ReasonCode>),
  action: oneOf(['allowed', 'warned', 'blocked']),
});

export const isReply = shapeOf<Reply>({
  note: isString,
  answer: nullOr(oneOf(['scam', 'safe'])),
});

/** An oversized sender must not make the alert too large to send. */
const ifItFits = (subject: Subject | null | undefined): Subject | null =>
  subject && subject.value.length <= MAX_SUBJECT_LENGTH ? subject : null;

export function detailsOf({result, action}: CheckEvent): AlertDetails {
  const {kind, parts, target, reasons} = result;
  const sender = parts.find(
    ({role}) => role === 'sender' || (role === 'number' && kind === 'number'),
  );
  const worstFirst = namingParts(result)
    .filter(({role}) => role === 'link')
    .sort((a, b) => b.score - a.score)
    .flatMap(({subject}) => ifItFits(subject)?.value ?? []);
  return {
    sender: ifItFits(sender?.subject),
    domains: unique(worstFirst).slice(0, MAX_DOMAINS),
    target: ifItFits(target),
    reasons,
    action,
  };
}

const detailsAddress = (alertId: string): string => `alert/${alertId}`;
const replyAddress = (alertId: string): string => `note/${alertId}`;

export const sealDetails = (
  keys: FamilyKeys,
  alertId: string,
  details: AlertDetails,
): Promise<Sealed> => keys.seal(detailsAddress(alertId), details);

export const sealReply = (
  keys: FamilyKeys,
  alertId: string,
  reply: Reply,
): Promise<Sealed> => keys.seal(replyAddress(alertId), reply);

/** A part is null when it is absent or this phone cannot open it. */
export interface OpenedAlert {
  alert: Alert;
  details: AlertDetails | null;
  reply: Reply | null;
}

/** `known` spares opening again what has not changed. */
export async function openAlert(
  keys: FamilyKeys,
  alert: Alert,
  known: OpenedAlert | undefined,
): Promise<OpenedAlert> {
  async function open<Part>(
    address: string,
    ciphertext: string | null,
    keyVersion: number,
    isValid: Guard<Part>,
  ): Promise<Part | null> {
    // A key store that is locked must not hold the alert itself back.
    const part =
      ciphertext &&
      (await keys.open(address, {ciphertext, keyVersion}).catch(() => null));
    return isValid(part) ? part : null;
  }

  const {id, ciphertext, keyVersion, note, noteKeyVersion} = alert;
  const knownReply = known?.alert.note === note ? known.reply : null;
  return {
    alert,
    details:
      known?.details ??
      (await open(detailsAddress(id), ciphertext, keyVersion, areDetails)),
    reply:
      knownReply ??
      (await open(replyAddress(id), note, noteKeyVersion, isReply)),
  };
}
