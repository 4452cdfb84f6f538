import {URL as WebUrl} from 'whatwg-url-minimum';
import {isAscii, plainForms} from './characters';

export interface WebAddress {
  href: string;
  hostname: string;
  path: string;
  /** The query and the fragment. */
  afterPath: string;
  hasLogin: boolean;
}

/** DNS allows no more, so a longer name leads nowhere. */
export const MAX_HOST_LENGTH = 253;
export const MAX_LABEL_LENGTH = 63;

export const WEB_SCHEME = /^https?:/i;
const HOST_PART = /^https?:[/\\]*(?:[^/\\?#]*@)?([^/\\?#]*)/i;
/** Most addresses are already as the parser would leave them. */
const CANONICAL =
  /^(?!.*(?:xn--|\/\.|%2[eE]))https?:\/\/((?:[a-z\d-]+\.)+[a-z]+)(\/[\w./%~-]*)(\?[\w./%~=&+:-]+)?$/;

/** No such name can exist, and encoding one takes quadratic time. */
function hasOverlongName(address: string): boolean {
  const name = HOST_PART.exec(address)?.[1] ?? '';
  return (
    !isAscii(name) &&
    plainForms(name)
      .split(/[.。]/)
      .some(
        label => [...label.replace(/[\0-~]+/g, '')].length > MAX_LABEL_LENGTH,
      )
  );
}

/** An http or https address by the URL Standard, or null. */
export function parseAddress(address: string): WebAddress | null {
  const [href, hostname, path, afterPath = ''] = CANONICAL.exec(address) ?? [];
  if (href && hostname && path) {
    return {href, hostname, path, afterPath, hasLogin: false};
  }
  const url = hasOverlongName(address) ? null : WebUrl.parse(address);
  return url && WEB_SCHEME.test(url.protocol)
    ? {
        href: url.href,
        hostname: url.hostname,
        path: url.pathname,
        afterPath: url.search + url.hash,
        hasLogin: url.username !== '' || url.password !== '',
      }
    : null;
}
