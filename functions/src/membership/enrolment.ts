import {Refusal} from '@kithbell/contract/errors';
import {familyPaths, type User} from '@kithbell/contract/family';
import {PLAN_LIMITS} from '@kithbell/contract/plans';
import type {Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {hasPhone} from '../core/access';
import {readDocument} from '../core/reading';
import type {Caller, Handler, ServerContext} from '../core/types';
import {commitAndErase} from './deletion/erasures';
import {findInvite, isHonoured, requireLive} from './inviteCodes';
import {newPhone, withNewcomer, type Newcomer} from './newcomers';
import {invitePath, type Invite} from './records';
import {readPlace, readRoster, saveRoster} from './roster';
import {withMemberChanged, withoutPhones, withPhone} from './rosterRules';

function saveUser(
  {db, now}: ServerContext,
  transaction: Transaction,
  {userId}: Caller,
  {displayName, locale}: Newcomer,
): void {
  const user: User = {
    id: userId,
    authSubject: userId,
    displayName,
    locale,
    createdAt: now(),
  };
  transaction.set(db.doc(familyPaths.user(userId)), user);
}

export const createFamily: Handler<'createFamily'> = (
  {name, ...founder},
  caller,
  context,
) =>
  context.db.runTransaction(async transaction => {
    const {db, now} = context;
    const current = await readPlace(db, caller.userId, transaction);
    if (current) {
      const isRepeat =
        hasPhone(current.roster, caller) &&
        current.me.role === 'admin' &&
        current.roster.family.name === name;
      if (!isRepeat) {
        throw new Refusal('alreadyInFamily');
      }
      return current.roster;
    }
    const empty: Roster = {
      family: {
        id: randomUUID(),
        name,
        adminUserId: caller.userId,
        planId: 'free',
        deviceLimit: PLAN_LIMITS.free.devices,
        departures: 0,
        revision: 0,
        createdAt: now(),
      },
      members: [],
      devices: [],
    };
    saveUser(context, transaction, caller, founder);
    const founded = withNewcomer(empty, founder, caller, now());
    return saveRoster(context, transaction, empty, founded).roster;
  });

/** The member keeps their name, mode and lists. Their old account loses its place, and its phones with it. */
function withMemberMoved(
  roster: Roster,
  memberId: string,
  {phone}: Newcomer,
  caller: Caller,
  now: Instant,
): Roster {
  if (!roster.members.some(({id}) => id === memberId)) {
    throw new Refusal('codeUnknown');
  }
  const moved = withMemberChanged(roster, memberId, {
    userId: caller.userId,
    vouched: false,
    signInsEndedThrough: 0,
  });
  return withoutPhones(
    withPhone(moved, newPhone(phone, memberId, caller, now)),
    old => old.memberId === memberId && old.id !== caller.deviceId,
  );
}

export const joinFamily: Handler<'joinFamily'> = async (
  {code, ...newcomer},
  caller,
  context,
) => {
  const {db, now} = context;
  await findInvite(context, caller.userId, code);
  const {roster} = await commitAndErase(context, async transaction => {
    const current = await readPlace(db, caller.userId, transaction);
    const invite = await readDocument<Invite>(
      db,
      invitePath(code),
      transaction,
    );
    if (
      current &&
      hasPhone(current.roster, caller) &&
      invite?.usedBy === caller.userId
    ) {
      return {roster: current.roster, erasure: null};
    }
    requireLive(invite, now());
    if (current) {
      throw new Refusal('alreadyInFamily');
    }
    const before = await readRoster(db, invite.familyId, transaction);
    // The admin may have changed since the code was looked up.
    if (!isHonoured(invite, before.family)) {
      throw new Refusal('codeUnknown');
    }
    const after = invite.replaceMemberId
      ? withMemberMoved(before, invite.replaceMemberId, newcomer, caller, now())
      : withNewcomer(before, newcomer, caller, now());
    transaction.update(db.doc(invitePath(code)), {usedBy: caller.userId});
    saveUser(context, transaction, caller, newcomer);
    return saveRoster(context, transaction, before, after);
  });
  return roster;
};
