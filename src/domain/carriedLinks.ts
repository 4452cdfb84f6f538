import {isRealEnding} from './hosts';
import {linkAt, type Link} from './links';
import {unique, uniqueBy} from './unique';
import {MAX_HOST_LENGTH} from './webAddress';

/** Past this depth the remaining layers come off at once, which keeps the work linear. */
const LAYERS_ONE_BY_ONE = 4;

const SCHEME = /^https?:[/\\]/i;
const BEFORE_SCHEME = /(?=https?:[/\\])/i;
const SCHEMELESS_VALUE = /^([^=]*)=(\/\/)?([^\s/@=:]+\.([^\s/@=:.]+))(\/.*)?$/;
const FORWARDING_NAME =
  /^(?:u|r|to|go|goto|out|next|link|target|continue)$|url|uri|redir|dest|return/i;

function decodeLayer(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Bytes that are not UTF-8 must not shield the ASCII beside them.
      return decodeURIComponent(escapes.replace(/%[89a-f]./gi, ''));
    }
  });
}

/** `to=example.net` is a destination, and `utm_source=example.net` is not. */
function schemelessAddress(field: string): string[] {
  const [, name = '', slashes, host = '', ending = '', path = ''] =
    SCHEMELESS_VALUE.exec(field.slice(0, 2 * MAX_HOST_LENGTH)) ?? [];
  const leadsThere =
    slashes || path || /^www\./i.test(host) || FORWARDING_NAME.test(name);
  return leadsThere && isRealEnding(ending) ? [`https://${host}${path}`] : [];
}

function addressesIn(tail: string, depth: number): string[] {
  const isLast = depth === LAYERS_ONE_BY_ONE;
  return tail.split(/[?&#]/).flatMap(field => {
    const decoded = decodeLayer(
      isLast ? field.replace(/%(?:25)+/g, '%') : field,
    );
    const head = decoded.split(/[?#]/, 1)[0] ?? '';
    const addresses = head
      .split(BEFORE_SCHEME)
      .filter(piece => SCHEME.test(piece))
      .map(piece => piece.split(' ', 1)[0] ?? '');
    const goDeeper = decoded !== field && depth <= LAYERS_ONE_BY_ONE;
    return [
      ...(addresses.length > 0 ? addresses : schemelessAddress(head)),
      ...(goDeeper ? addressesIn(decoded, depth + 1) : []),
    ];
  });
}

/** The links that a link may forward to, however deeply they are nested or encoded. */
export function carriedLinks({tail}: Link): Link[] {
  if (!/[=:%]/.test(tail)) {
    return [];
  }
  const links = unique(addressesIn(tail, 0)).flatMap(
    address => linkAt(address) ?? [],
  );
  return uniqueBy(links, link => link.href);
}
