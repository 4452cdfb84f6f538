import {z} from 'zod';

/** Safe as one segment of a Firestore path. */
export const documentId = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const sha256Hex = z.string().regex(/^[0-9a-f]{64}$/);

/** A P-256 public key as base64 SPKI. */
export const publicKey = z.base64().length(124);
