import {z} from 'zod';

/** Holds 4 KB of padded text. */
export const MAX_CIPHERTEXT_LENGTH = 5500;

/** A value sealed under the family key. */
export const sealed = z.strictObject({
  ciphertext: z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH),
  keyVersion: z.int32().positive(),
});
