import {Refusal} from '@kithbell/contract/errors';
import type {Member} from '@kithbell/contract/family';
import {PLAN_LIMITS} from '@kithbell/contract/plans';
import {
  isAdminAbsent,
  otherAdults,
  phonesOf,
  type Roster,
} from '@kithbell/contract/roster';
import {requireAdmin, requireAdult, requireVouched} from '../core/access';
import type {Handler} from '../core/types';
import {changeRoster} from './roster';
import {
  memberOf,
  withAdmin,
  withMemberChanged,
  withoutMember,
} from './rosterRules';

function requireFitForKidMode(roster: Roster, member: Member): void {
  if (otherAdults(roster, member.id).length === 0) {
    throw new Refusal('kidNeedsAdult');
  }
  if (member.role === 'admin') {
    throw new Refusal('transferAdminFirst');
  }
  if (member.trustedNumberCount === 0) {
    throw new Refusal('kidNeedsTrustedNumber');
  }
}

export const setMode: Handler<'setMode'> = (
  {memberId, mode},
  caller,
  context,
) =>
  changeRoster(context, caller, (roster, me) => {
    requireAdmin(me);
    const member = memberOf(roster, memberId);
    if (mode === 'kid') {
      requireFitForKidMode(roster, member);
    }
    return withMemberChanged(roster, memberId, {mode, modeSetBy: me.id});
  });

export const setTrustedRecipients: Handler<'setTrustedRecipients'> = (
  {memberId, recipientIds},
  caller,
  context,
) =>
  changeRoster(context, caller, (roster, me) => {
    requireAdmin(me);
    const {trustedRecipientIds: current} = memberOf(roster, memberId);
    const adultIds = otherAdults(roster, memberId).map(({id}) => id);
    const chosen = [...new Set(recipientIds)];
    if (!chosen.every(id => adultIds.includes(id))) {
      throw new Refusal('recipientMustBeAdult');
    }
    // A list left over from Premium may still be shortened or reordered.
    if (
      chosen.length > PLAN_LIMITS[roster.family.planId].recipients &&
      chosen.some(id => !current.includes(id))
    ) {
      throw new Refusal('premiumRequired');
    }
    return withMemberChanged(roster, memberId, {trustedRecipientIds: chosen});
  });

export const removeMember: Handler<'removeMember'> = (
  {memberId},
  caller,
  context,
) =>
  changeRoster(context, caller, (roster, me) => {
    requireAdmin(me);
    if (memberId === me.id) {
      throw new Refusal('transferAdminFirst');
    }
    return withoutMember(roster, memberId);
  });

export const transferAdmin: Handler<'transferAdmin'> = (
  {memberId},
  caller,
  context,
) =>
  changeRoster(context, caller, (roster, me) => {
    requireAdult(me);
    const heir = memberOf(roster, memberId);
    // A repeat comes from someone who is no longer the admin.
    if (heir.role === 'admin') {
      return roster;
    }
    requireAdmin(me);
    requireAdult(heir);
    requireVouched(heir);
    if (phonesOf(roster, heir.id).length === 0) {
      throw new Refusal('notAllowed');
    }
    return withAdmin(roster, heir);
  });

export const claimAdmin: Handler<'claimAdmin'> = (_input, caller, context) =>
  changeRoster(context, caller, (roster, me) => {
    requireAdult(me);
    requireVouched(me);
    if (me.role !== 'admin' && !isAdminAbsent(roster, context.now())) {
      throw new Refusal('adminStillActive');
    }
    return withAdmin(roster, me);
  });
