import {z} from 'zod';
import {CHANNEL_STATUSES} from '../family';
import {formFields} from '../forms';
import type {OpenInvite} from '../invites';
import {PLAN_LIMITS} from '../plans';
import type {Roster} from '../roster';
import {MODES, PLATFORMS, type PlanId} from '../vocabulary';
import {defineCall} from './defineCall';
import {documentId} from './fields';

const nothing = z.strictObject({});
const code = formFields.inviteCode;
const memberId = documentId;
const phone = z.object({
  platform: z.enum(PLATFORMS),
  model: z.string().max(200),
});
const newcomer = {
  displayName: formFields.personName,
  locale: z.string().regex(/^[\w-]{2,35}$/),
  phone,
};
const status = z.enum(CHANNEL_STATUSES);

/** A change answers with the roster that it left, so the caller's screen need not wait for its listener. */
const rosterChange = defineCall<Roster>();

export const membershipCalls = {
  /** Null when the account is in no family. */
  getRoster: defineCall<Roster | null>()(nothing, {perMinute: 120}),
  createFamily: rosterChange(
    z.strictObject({name: formFields.familyName, ...newcomer}),
    {perMinute: 20},
  ),
  joinFamily: rosterChange(z.strictObject({code, ...newcomer}), {
    perMinute: 20,
  }),

  /** Repeating a `requestId` gives the same invite. */
  createInvite: defineCall<OpenInvite>()(
    z.strictObject({
      requestId: documentId,
      replaceMemberId: memberId.nullable().default(null),
    }),
  ),
  listInvites: defineCall<OpenInvite[]>()(nothing),
  revokeInvite: defineCall()(z.strictObject({code})),

  setMode: rosterChange(z.strictObject({memberId, mode: z.enum(MODES)})),
  setTrustedRecipients: rosterChange(
    z.strictObject({
      memberId,
      recipientIds: z
        .array(memberId)
        .min(1)
        .max(PLAN_LIMITS.premium.recipients),
    }),
  ),
  removeMember: rosterChange(z.strictObject({memberId})),
  transferAdmin: rosterChange(z.strictObject({memberId})),
  claimAdmin: rosterChange(nothing),
  leaveFamily: defineCall()(nothing),

  addPhone: rosterChange(
    z.strictObject({phone, replaceDeviceId: documentId.nullable()}),
  ),
  removePhone: rosterChange(z.strictObject({deviceId: documentId})),
  signOut: defineCall()(nothing),
  requestDeletion: defineCall()(nothing, {perMinute: 10}),

  /** Asked before checkout, so that nobody pays for an upgrade that would be refused. */
  checkUpgrade: defineCall<{planId: PlanId}>()(
    z.strictObject({code: code.optional()}),
  ),
  redeemPurchase: defineCall()(
    z.strictObject({receipt: z.string().min(1), code: code.optional()}),
    {perMinute: 20, maxBytes: 128 * 1024},
  ),

  reportHealth: defineCall()(
    z.strictObject({
      pushToken: z.string().max(4096),
      permissions: z.strictObject({
        call: z.boolean(),
        sms: z.boolean(),
        web: z.boolean(),
        notify: z.boolean(),
      }),
      channels: z.strictObject({call: status, sms: status, web: status}),
      alertsWhileClosed: z.boolean(),
      appliedMode: z.enum(MODES).nullable(),
      appliedListRevision: z.int().min(0),
    }),
    {perMinute: 300},
  ),
};
