import {establishedDomains} from './lexicon/establishedDomains';
import {chatHosts, openHosts, shorteners} from './lexicon/hosts';
import type {Link} from './subjects';

export type Standing =
  'established' | 'shortener' | 'chat' | 'open' | 'unknown';

const PUBLIC_BODY =
  /\.(gov|mil|edu|bank)$|(^|\.)(gov\.(uk|au|in|ie|sg|ph|za|br|scot|wales)|gob\.(es|mx)|govt\.nz|gouv\.fr|bank\.in)$/;
// Storage buckets, which anyone can rent, sit one level deeper.
const GOOGLE_API = /^[^.]+\.googleapis\.com$/;
// A home router or printer, where no outsider can publish.
const PRIVATE_ADDRESS =
  /^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** What is known of a host before reading its name. The longest match decides. */
export function standingOf({host}: Link): Standing {
  const labels = host.split('.').slice(-5);
  for (let from = 0; from < labels.length - 1; from++) {
    const name = labels.slice(from).join('.');
    if (openHosts().has(name)) {
      return 'open';
    }
    if (chatHosts().has(name)) {
      return 'chat';
    }
    if (shorteners().has(name)) {
      return 'shortener';
    }
    if (establishedDomains().has(name)) {
      return 'established';
    }
  }
  return [PUBLIC_BODY, GOOGLE_API, PRIVATE_ADDRESS].some(kind =>
    kind.test(host),
  )
    ? 'established'
    : 'unknown';
}

export function isJudgedByName(standing: Standing): boolean {
  return standing === 'unknown' || standing === 'open';
}
