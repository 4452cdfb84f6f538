import type {LinkToScore} from '../ports/Scorer';
import {plainForms, trimEnd, withoutInvisibles} from './characters';
import {domainOf, isAddress} from './hosts';
import {sharingOf, type Sharing} from './sharedHosts';
import type {Parsed} from './types';
import {WEB_SCHEME, parseAddress} from './webAddress';

export interface Link extends LinkToScore {
  /** The path, query and fragment. */
  tail: string;
  shared: Sharing | null;
  /** Something before an @ poses as the host. */
  hidesDestination: boolean;
}

/** Punctuation that belongs to the sentence around a link. */
export const CLOSING_MARKS = '.,;:!?)}>"\'*’”»…。';
const OPENING_MARKS = /^[\0- ({<"'*‘“«]+/;

/** A colon after a dotted name, or before a port, starts no scheme. */
const OTHER_SCHEME = /^[a-z][a-z\d+-]*:(?!\d{1,5}(?:[/?#]|$))|^[\w.+-]+:\/\//i;
const EMAIL = /^[^\s/\\?#@]+@[^\s/\\?#@.]+\.[^\s/\\?#@]+$/;

const MASKED_DOT = / ?[[({] ?(?:\.|dot|punto) ?[\])}] ?/gi;
const MASKED_SCHEME = /h(?:tt|xx|\*\*)p(s?)(?:\[:\/\/\]|(?:\[:\]|[:;])?\/\/)/gi;

/** Undoes the ways that people make a link untappable, as in `hxxps://example[.]net`. */
export function refang(text: string): string {
  return withoutInvisibles(text)
    .replace(MASKED_DOT, '.')
    .replace(MASKED_SCHEME, 'http$1://');
}

export function isEmail(text: string): boolean {
  return EMAIL.test(text);
}

/** Reads a whole http or https address as a browser does. */
export function linkAt(address: string): Link | null {
  const url = parseAddress(address);
  const host = trimEnd(url?.hostname ?? '', '.');
  if (!url || host === '') {
    return null;
  }
  return {
    kind: 'link',
    href: url.href,
    host,
    domain: domainOf(host),
    tail: url.path + url.afterPath,
    shared: sharingOf(host, url.path),
    hidesDestination: url.hasLogin,
  };
}

/** Without a scheme, a lone word or a plain number is no site. */
function bareLink(written: string): Link | null {
  const link = isEmail(written) ? null : linkAt(`https://${written}`);
  if (!link) {
    return null;
  }
  const namesSite = isAddress(link.host)
    ? written.includes(link.host)
    : /^[^.]+\./.test(link.host);
  return namesSite ? link : null;
}

/** Reads a link or a host name as someone would type or paste it. */
export function parseLink(text: string): Parsed<Link> {
  const written = trimEnd(
    refang(text)
      .replace(/[\t\n\r]/g, '')
      .trim()
      .replace(OPENING_MARKS, ''),
    CLOSING_MARKS,
  );
  // After a real scheme, a wide slash is not a slash: the browser reads on to the @.
  const address = WEB_SCHEME.test(written) ? written : plainForms(written);
  const hasScheme = WEB_SCHEME.test(address);
  if (!hasScheme && OTHER_SCHEME.test(address)) {
    return {problem: 'unsupportedScheme'};
  }
  const link = hasScheme ? linkAt(address) : bareLink(address);
  return link ? {value: link} : {problem: 'invalidLink'};
}

/** Reads a name that the web filter saw being looked up. */
export function hostLink(host: string): Link | null {
  return linkAt(`https://${host.trim()}/`);
}
