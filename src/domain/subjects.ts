import {hostLink, isEmail} from './links';
import {formatNumber} from './numbers';
import type {Subject} from './types';

export function subjectKey({kind, value}: Subject): string {
  return `${kind}:${value}`;
}

export function numberSubject(e164: string): Subject {
  return {kind: 'number', value: e164};
}

export function domainSubject({domain}: {domain: string}): Subject {
  return {kind: 'domain', value: domain};
}

/** The site after the @, when the subject is an email address. */
export function mailSiteOf({kind, value}: Subject): Subject | null {
  const link =
    kind === 'sender' && isEmail(value)
      ? hostLink(value.slice(value.indexOf('@') + 1))
      : null;
  return link && !link.shared ? domainSubject(link) : null;
}

/** A domain stays in punycode, so that a look-alike letter cannot pass for the real one. */
export function formatSubject({kind, value}: Subject, region: string): string {
  return kind === 'number' ? formatNumber(value, region) : value;
}
