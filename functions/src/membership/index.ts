import type {membershipCalls} from '@kithbell/contract/calls/membership';
import type {Handlers} from '../core/types';
import {leaveFamily, requestDeletion, signOut} from './deletion/departures';
import {finishErasures} from './deletion/erasures';
import {createFamily, joinFamily} from './enrolment';
import {getRoster} from './getRoster';
import {announceSilence} from './health/announceSilence';
import {reportHealth} from './health/reportHealth';
import {
  createInvite,
  expireInvites,
  listInvites,
  revokeInvite,
} from './invites';
import {
  claimAdmin,
  removeMember,
  setMode,
  setTrustedRecipients,
  transferAdmin,
} from './members';
import {addPhone, removePhone} from './phones';
import {recheckPlans} from './plans/recheckPlans';
import {checkUpgrade, redeemPurchase} from './plans/upgrade';

export {setPlanByOperator} from './plans/purchases';

export const membershipHandlers: Handlers<keyof typeof membershipCalls> = {
  getRoster,
  createFamily,
  joinFamily,
  createInvite,
  listInvites,
  revokeInvite,
  setMode,
  setTrustedRecipients,
  removeMember,
  transferAdmin,
  claimAdmin,
  leaveFamily,
  addPhone,
  removePhone,
  signOut,
  requestDeletion,
  checkUpgrade,
  redeemPurchase,
  reportHealth,
};

export const membershipJobs = {
  expireInvites,
  recheckPlans,
  announceSilence,
  finishErasures,
};
