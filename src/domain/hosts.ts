import {parse} from 'tldts';
import {plainForms} from './characters';
import {letsSubdomains} from './sharedHosts';

const PARSED_HOST = {extractHostname: false, validateHostname: false};
const WITH_PRIVATE_SUFFIXES = {...PARSED_HOST, allowPrivateDomains: true};
/** Real endings that the Public Suffix List leaves out. */
const RESERVED_ENDINGS = ['example', 'test', 'invalid'];
/** Names on the home network, and reverse look-ups. */
const LOCAL_NAME = /^[^.]*$|\.(?:arpa|local|lan|home|internal|localdomain)$/;
const LOCAL_ADDRESS =
  /^(?:(?:10|127|169\.254|172\.(?:1[6-9]|2\d|3[01])|192\.168)\.|\[(?:::1\]|f[cd][\da-f]{2}:|fe80:))/;

export function isAddress(host: string): boolean {
  return /^(?:\[.*\]|\d+\.\d+\.\d+\.\d+)$/.test(host);
}

/** A router, a printer or a hotel's sign-in page: odd addresses that are no site on the internet. */
export function isLocalHost(host: string): boolean {
  return (isAddress(host) ? LOCAL_ADDRESS : LOCAL_NAME).test(host);
}

/** The part of a parsed host that one owner controls. */
export function domainOf(host: string): string {
  const {domain, publicSuffix, subdomain} = parse(host, WITH_PRIVATE_SUFFIXES);
  if (!domain || isAddress(host)) {
    return host;
  }
  if (publicSuffix?.includes('.') && domain === `www.${publicSuffix}`) {
    return publicSuffix;
  }
  const tenant = letsSubdomains(domain) && subdomain?.split('.').pop();
  return tenant && tenant !== 'www' ? `${tenant}.${domain}` : domain;
}

/** Whether a label, in any case or script, is a top-level domain. */
export function isRealEnding(label: string): boolean {
  const ending = plainForms(label).toLowerCase();
  return (
    RESERVED_ENDINGS.includes(ending) ||
    parse(`a.${ending}`, PARSED_HOST).isIcann === true
  );
}

/** Whether a name is registered under a suffix of several labels, such as `co.uk`. */
export function hasLongSuffix(host: string): boolean {
  return domainOf(host).split('.').length > 2;
}
