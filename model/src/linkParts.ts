import {standingOf, type Standing} from './standing';
import type {Link} from './subjects';

export interface LinkParts {
  subdomain: string;
  /** The label that the owner chose. */
  name: string;
  suffix: string;
  /** Path, query and fragment, in lower case. */
  path: string;
}

export const ADDRESS_SUFFIX = '(address)';
const OPEN_SUFFIX = '(open)';
const IP_ADDRESS = /^[\d.]+$|:/;
const LONGEST_PART = 160;

export function partsOf(
  link: Link,
  standing: Standing = standingOf(link),
): LinkParts {
  const {href, host, domain} = link;
  const pathAt = href.indexOf('/', href.indexOf('//') + 2) + 1 || href.length;
  const path = href.slice(pathAt, pathAt + LONGEST_PART).toLowerCase();
  if (IP_ADDRESS.test(host)) {
    return {subdomain: '', name: '', suffix: ADDRESS_SUFFIX, path};
  }
  if (standing === 'open') {
    return {subdomain: '', name: '', suffix: OPEN_SUFFIX, path};
  }
  const [name = '', ...suffix] = domain.split('.');
  return {
    subdomain: host
      .slice(0, Math.max(0, host.length - domain.length - 1))
      .replace(/^www\d?(\.|$)/, '')
      .slice(0, LONGEST_PART),
    name: name.slice(0, LONGEST_PART),
    suffix: suffix.join('.'),
    path,
  };
}
