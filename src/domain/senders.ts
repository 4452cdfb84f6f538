import {digitsOf, plainForms} from './characters';
import {isEmergency} from './emergency';
import {dialledForm, lacksLeadingZero, validNumber} from './numbers';
import {numberSubject} from './subjects';
import type {Subject} from './types';
import {unique} from './unique';

/** Who a call or a text says that it is from. */
export type Sender =
  | {is: 'hidden'; subject: null}
  | {is: 'emergency'; subject: Subject}
  /** `forged`: the carrier says that the caller ID is not the caller's. */
  | {is: 'identified'; subject: Subject; forged: boolean}
  /** Digits that are a different valid number on each of the phone's SIMs. */
  | {is: 'ambiguous'; subject: Subject; readings: Subject[]}
  /** A name on a notification: a saved contact's, with their numbers, or one that a stranger chose. */
  | {is: 'named'; subject: Subject; contactNumbers: Subject[]};

const MAX_SHORT_CODE_DIGITS = 6;
/** The longest email address. */
export const MAX_SENDER_LENGTH = 254;

/** What networks put in place of a withheld number. */
const WITHHELD =
  /^(?:|-[1-4]|no caller id|(?:anonymous|private|restricted|unavailable|unknown|withheld|blocked)(?: number| caller)?|(?:sip:)?anonymous@anonymous\.invalid|(?:n[uú]mero )?(?:privado|oculto|desconocido))$/;
const NAMED_ADDRESS = /<([^\s<>@]+@[^\s<>@]+)>$/;

function identified(subject: Subject): Sender {
  return {is: 'identified', subject, forged: false};
}

function dialledSender(dialled: string, regions: readonly string[]): Sender {
  const digits = digitsOf(dialled);
  const isShort = digits.length <= MAX_SHORT_CODE_DIGITS;
  const subject: Subject = {kind: 'sender', value: isShort ? digits : dialled};
  if (regions.some(region => isEmergency(subject, region))) {
    return {is: 'emergency', subject};
  }
  const readings = unique(
    regions
      .flatMap(region => validNumber(dialled, region) ?? [])
      .filter(number => !(isShort && lacksLeadingZero(number, dialled)))
      .map(({number}) => number),
  ).map(numberSubject);
  return readings.length > 1
    ? {is: 'ambiguous', subject, readings}
    : identified(readings[0] ?? subject);
}

/** `regions` holds each region that a number without a country code may belong to, at least one. */
export function parseSender(
  from: string | null,
  regions: readonly string[],
): Sender {
  const name = plainForms(from ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .slice(0, MAX_SENDER_LENGTH);
  if (WITHHELD.test(name)) {
    return {is: 'hidden', subject: null};
  }
  const dialled = dialledForm(name);
  return dialled === null
    ? identified({kind: 'sender', value: NAMED_ADDRESS.exec(name)?.[1] ?? name})
    : dialledSender(dialled, regions);
}

/** A notification shows a number as it is, and anything else may be only a name. */
export function parseNotifiedSender(
  from: string | null,
  contactNumbers: readonly string[],
  regions: readonly string[],
): Sender {
  const sender = parseSender(from, regions);
  if (sender.is !== 'identified' || dialledForm(sender.subject.value)) {
    return sender;
  }
  return {
    is: 'named',
    subject: sender.subject,
    contactNumbers: contactNumbers.flatMap(number =>
      readingsOf(parseSender(number, regions)),
    ),
  };
}

/** The subjects that evidence about a sender is filed under. */
export function readingsOf(sender: Sender | null): Subject[] {
  if (sender?.is === 'ambiguous') {
    return sender.readings;
  }
  return sender?.is === 'identified' ? [sender.subject] : [];
}

/** Whom the sender may be. Empty for a hidden caller and for a bare name. */
export function identitiesOf(sender: Sender | null): Subject[] {
  return sender?.is === 'named' ? sender.contactNumbers : readingsOf(sender);
}

export function isBareName(sender: Sender): boolean {
  return sender.is === 'named' && sender.contactNumbers.length === 0;
}
