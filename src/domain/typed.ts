import {digitsOf, plainForms} from './characters';
import {senderItem, textItem, type Item} from './items';
import {withKeypadDigits} from './keypadWords';
import {isEmail, refang} from './links';
import {dialledForm, parseNumber} from './numbers';
import {MAX_SENDER_LENGTH, parseSender} from './senders';
import {domainSubject} from './subjects';
import {loneLink, mistypedLink} from './typedLinks';
import type {Parsed, Subject} from './types';

export const MAX_CHECK_LENGTH = 2000;
const MAX_NAME_LENGTH = 40;

const SHORT_CODE = /^[1-9]\d{3,5}$/;
/** Networks allow a sender's name eleven characters. */
const SENDER_NAME = /^(?=.*[a-z])[a-z\d][\w&-]{1,10}$/i;

function numberItem(text: string, region: string): Parsed<Item> {
  const sender = parseSender(text, [region]);
  const number = parseNumber(text, region);
  const isShort = SHORT_CODE.test(dialledForm(text) ?? '');
  return 'value' in number || isShort || sender.is === 'emergency'
    ? {value: senderItem(sender)}
    : number;
}

/** A number with a slip in it, such as the letter O for a zero. */
function isMistypedNumber(plain: string): boolean {
  const letters = plain.replace(/[\d\s+().-]/g, '').length;
  return /^[+(\d]/.test(plain) && letters <= 2 && digitsOf(plain).length > 5;
}

/** Works out whether Scam Check's box holds a number, a sender, a link or a message. */
export function parseTyped(text: string, region: string): Parsed<Item> {
  if (text.trim().length > MAX_CHECK_LENGTH) {
    return {problem: 'tooLong'};
  }
  const written = refang(text).trim();
  const plain = plainForms(written);
  if (plain === '') {
    return {problem: 'empty'};
  }
  const keyed = withKeypadDigits(plain);
  const number = dialledForm(keyed) === null ? null : numberItem(keyed, region);
  if (number && 'value' in number) {
    return number;
  }
  // Dotted digits that are no phone number may be a site's address.
  const link =
    (/\s/.test(plain) ? null : loneLink(written)) ??
    (number ? null : mistypedLink(written));
  if (link) {
    return link;
  }
  if (number || isMistypedNumber(plain)) {
    const list = textItem(text, null, [region]);
    return list.numbers.length > 1
      ? {value: list}
      : (number ?? {problem: 'invalidNumber'});
  }
  const isSender =
    SENDER_NAME.test(plain) ||
    (plain.length <= MAX_SENDER_LENGTH && isEmail(plain));
  return {
    value: isSender
      ? senderItem(parseSender(plain, [region]))
      : textItem(text, null, [region]),
  };
}

/** Reads the Blocklist's box: one number, site or sender. */
export function parseBlocklistEntry(
  text: string,
  region: string,
): Parsed<Subject> {
  const typed = parseTyped(text, region);
  if ('problem' in typed) {
    const isNoEntry = ['empty', 'tooLong'].includes(typed.problem);
    return isNoEntry ? {problem: 'invalidEntry'} : typed;
  }
  const {kind, links, numbers} = typed.value;
  // Someone who pastes a forwarding link means the site that it leads to.
  const link = links[links.length - 1];
  if (kind === 'text' && links.length + numbers.length > 1) {
    return {problem: 'invalidEntry'};
  }
  if (link) {
    const isWholeSite =
      link.tail === '/' && link.host.replace(/^www\./, '') === link.domain;
    return link.shared && !isWholeSite
      ? {problem: 'sharedHost'}
      : {value: domainSubject(link)};
  }
  const sender = parseSender(text, [region]);
  const subject = numbers[0] ?? sender.subject;
  if (sender.is === 'emergency') {
    return {problem: 'emergencyNumber'};
  }
  return subject &&
    /[\p{L}\d]/u.test(subject.value) &&
    (kind !== 'text' || subject.value.length <= MAX_NAME_LENGTH)
    ? {value: subject}
    : {problem: 'invalidEntry'};
}
