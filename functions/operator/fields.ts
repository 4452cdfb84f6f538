import {withoutInvisibles} from '../../src/domain/characters';
import {isAddress, isRealEnding} from '../../src/domain/hosts';
import {parseLink, type Link} from '../../src/domain/links';
import {dialledForm, parseNumber} from '../../src/domain/numbers';
import {parseSender} from '../../src/domain/senders';
import {domainSubject, numberSubject} from '../../src/domain/subjects';
import type {Subject} from '../../src/domain/types';
import {OperatorError} from './OperatorError';

const MAX_NAME_LENGTH = 200;
const MAX_DOMAIN_LENGTH = 253;
const DOTTED_ADDRESS = /^\d{1,3}(?:\.\d{1,3}){3}$/;

/** Short, on one line, and with no codes that a terminal would obey. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 80 ? `${text.slice(0, 80)}…` : text);
}

/** One tidy line, fit to show on a phone. */
export function readName(text: string, what: string): string {
  const name = withoutInvisibles(text.replace(/[\s\p{Cc}]+/gu, ' '))
    .normalize('NFC')
    .trim();
  if (name === '') {
    throw new OperatorError(`${what} is empty`);
  }
  if (name.length > MAX_NAME_LENGTH) {
    throw new OperatorError(`${what} is over ${MAX_NAME_LENGTH} characters`);
  }
  return name;
}

export function readNumber(text: string, region: string): Subject {
  const parsed = parseNumber(text, region);
  if ('value' in parsed) {
    return numberSubject(parsed.value);
  }
  throw new OperatorError(
    parsed.problem === 'missingAreaCode'
      ? `${quoted(text)} has no area code`
      : `${quoted(text)} is not a valid phone number in ${region} (see --region)`,
  );
}

function couldExist(host: string): boolean {
  return (
    host.length <= MAX_DOMAIN_LENGTH &&
    (isAddress(host) ||
      (/^[\w.-]+$/.test(host) && isRealEnding(host.split('.').pop() ?? '')))
  );
}

export function readSite(text: string): Link {
  const parsed = parseLink(text);
  // A browser would take "a.gov,b.gov" or "n.a." for a host.
  if (
    'problem' in parsed ||
    !couldExist(parsed.value.host) ||
    /\s/.test(text.trim())
  ) {
    throw new OperatorError(`${quoted(text)} is not one web address`);
  }
  if (parsed.value.shared) {
    throw new OperatorError(
      `${quoted(text)} is on a shared host, where anyone can publish`,
    );
  }
  return parsed.value;
}

function readSender(text: string, region: string): Subject {
  const sender = parseSender(text, [region]);
  if (sender.is !== 'identified') {
    throw new OperatorError(`${quoted(text)} is a hidden or emergency number`);
  }
  return sender.subject;
}

export function readSubject(
  text: string,
  {region, sender}: {region: string; sender?: boolean},
): Subject {
  if (sender) {
    return readSender(text, region);
  }
  return dialledForm(text) === null || DOTTED_ADDRESS.test(text.trim())
    ? domainSubject(readSite(text))
    : readNumber(text, region);
}
