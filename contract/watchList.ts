// The watch list holds a key for every subject that the community rates Scam:
// the first 36 bits of its hash, as six characters. A shard is the sorted keys
// that share their first four bits, run together, so it is searched as stored.

export const WATCH_LIST_CAPACITY = 300_000;
export const SHARD_COUNT = 16;
export const KEY_LENGTH = 6;

export const EMPTY_SHARDS: readonly string[] = Array(SHARD_COUNT).fill('');

/** In ASCII order, so that keys sort as their hashes do. */
const DIGITS =
  '+-0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function watchKeyOf(subjectHash: string): string {
  let key = '';
  for (let at = 0; at < 9; at += 3) {
    const bits = parseInt(subjectHash.slice(at, at + 3), 16);
    key += DIGITS.charAt(bits >> 6) + DIGITS.charAt(bits & 63);
  }
  return key;
}

export function shardIndexOf(key: string): number {
  return DIGITS.indexOf(key.charAt(0)) >> 2;
}

/** Where the key is in the shard, or where it would go. */
export function offsetOf(shard: string, key: string): number {
  let low = 0;
  let high = Math.floor(shard.length / KEY_LENGTH);
  while (low < high) {
    const middle = (low + high) >> 1;
    const at = middle * KEY_LENGTH;
    if (shard.slice(at, at + KEY_LENGTH) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low * KEY_LENGTH;
}

/** Reads only the shard whose index is the hash's first hex digit. */
export function isOnWatchList(
  shards: readonly string[],
  subjectHash: string,
): boolean {
  const key = watchKeyOf(subjectHash);
  const shard = shards[shardIndexOf(key)] ?? '';
  return shard.startsWith(key, offsetOf(shard, key));
}

export function checksumFrom(sha256Hex: string): string {
  return sha256Hex.slice(0, 16);
}
