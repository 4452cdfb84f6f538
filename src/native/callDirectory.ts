import type {CallTable} from '../domain/snapshot';

/** A call table as CallKit takes it: digits with their country code, each once, in ascending order. */
export interface CallDirectory {
  version: CallTable['version'];
  blocked: string[];
  labelled: Array<{number: string; label: string}>;
}

/** Compared as text, because the longest numbers do not fit a double. */
function ascending(e164s: Iterable<string>): string[] {
  return [...e164s].sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
}

/** iOS has no allow-list and reports no emergency call, so `others` and `emergencyUntil` never apply. */
export function callDirectoryOf({
  version,
  alwaysBlock,
  block,
  allow,
  labels,
}: CallTable): CallDirectory {
  const allowed = new Set(allow);
  const blocked = new Set([
    ...alwaysBlock,
    ...block.filter(e164 => !allowed.has(e164)),
  ]);
  const ringing = Object.keys(labels).filter(e164 => !blocked.has(e164));
  return {
    version,
    blocked: ascending(blocked).map(e164 => e164.slice(1)),
    labelled: ascending(ringing).map(e164 => ({
      number: e164.slice(1),
      label: labels[e164]!,
    })),
  };
}
