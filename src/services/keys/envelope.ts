import type {Cryptography} from '../../ports/Cryptography';

const SMALLEST_BUCKET = 256;

/** Names one use of a key or hash. No two lists of parts give the same text. */
export const purpose = (
  name: string,
  ...parts: Array<string | number>
): string => JSON.stringify([`kithbell/1/${name}`, ...parts]);

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** JSON, with spaces up to a power of two in bytes, so that the length says little. */
export function paddedJson(value: unknown): string {
  const json = JSON.stringify(value ?? null);
  const length = utf8Length(json);
  let bucket = SMALLEST_BUCKET;
  while (bucket < length) {
    bucket *= 2;
  }
  return json + ' '.repeat(bucket - length);
}

/** Undefined unless `sealed` was made with this key for this purpose. */
export async function openJson(
  cryptography: Cryptography,
  key: string,
  sealed: string,
  context: string,
): Promise<unknown> {
  try {
    return JSON.parse(await cryptography.open(key, sealed, context));
  } catch {
    return undefined;
  }
}
