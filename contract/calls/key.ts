import {z} from 'zod';
import {defineCall} from './defineCall';
import {documentId, publicKey, sha256Hex} from './fields';

/** Holds a keyring of ten phones after 600 removals. */
const MAX_WRAPPED_LENGTH = 88 * 1024;
const MAX_GRANTS = 16;
const ONE_KEYRING = MAX_WRAPPED_LENGTH + 1024;

const wrapped = z.base64().min(1).max(MAX_WRAPPED_LENGTH);

const delivery = z.object({
  revision: z.int().positive(),
  grants: z
    .array(z.object({deviceId: documentId, wrapped}))
    .min(1)
    .max(MAX_GRANTS),
});

export const keyCalls = {
  publishKey: defineCall()(
    delivery.extend({
      notice: z.object({
        lineage: documentId,
        version: z.int32().positive(),
        departures: z.int().nonnegative(),
      }),
      /** The linked phones that the caller believes have gone. */
      goneDeviceIds: z.array(documentId).max(100),
      /** The revision of each grant that the caller has read, by id. */
      grantsRead: z.record(sha256Hex, z.int()),
    }),
    {maxBytes: MAX_GRANTS * ONE_KEYRING},
  ),
  sendKeyGrants: defineCall()(delivery, {maxBytes: MAX_GRANTS * ONE_KEYRING}),
  postLinkMessage: defineCall()(
    z.object({
      joinerId: documentId,
      message: z.object({
        publicKey,
        commitment: sha256Hex,
        reveal: z
          .object({nonce: z.base64().length(44), peerCommitment: sha256Hex})
          .nullable(),
        confirmation: wrapped.nullable(),
        abandoned: z.boolean(),
      }),
    }),
    {maxBytes: ONE_KEYRING},
  ),
  closeLink: defineCall()(z.object({})),
};
