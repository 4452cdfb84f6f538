import {Refusal} from '@kithbell/contract/errors';
import {
  familyPaths,
  type Member,
  type Membership,
} from '@kithbell/contract/family';
import {inOrder, phonesOf, type Roster} from '@kithbell/contract/roster';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {hasPhone} from '../core/access';
import {
  readDevices,
  readFamily,
  readMembers,
  readMembership,
} from '../core/reading';
import type {Caller, ServerContext} from '../core/types';
import {
  commitAndErase,
  oweErasure,
  remainsOf,
  type Erasure,
} from './deletion/erasures';
import {memberOf, settle} from './rosterRules';

export async function readRoster(
  db: Firestore,
  familyId: string,
  transaction: Transaction,
): Promise<Roster> {
  const family = await readFamily(db, familyId, transaction);
  const members = await readMembers(db, familyId, transaction);
  const devices = await readDevices(db, familyId, transaction);
  if (!family) {
    throw new Refusal('notFound');
  }
  return inOrder({family, members, devices});
}

export interface Place {
  roster: Roster;
  me: Member;
}

/** An account's place in a family, whichever phone it calls from. */
export async function readPlace(
  db: Firestore,
  userId: string,
  transaction: Transaction,
): Promise<Place | null> {
  const membership = await readMembership(db, userId, transaction);
  if (!membership) {
    return null;
  }
  const roster = await readRoster(db, membership.familyId, transaction);
  return {roster, me: memberOf(roster, membership.memberId)};
}

/**
 * The caller's place, on one of their own phones. Reading that phone's document
 * before the roster would deadlock with a health report that came in between.
 */
export async function requirePlace(
  db: Firestore,
  caller: Caller,
  transaction: Transaction,
): Promise<Place> {
  const place = await readPlace(db, caller.userId, transaction);
  if (!place) {
    throw new Refusal('notMember');
  }
  if (!hasPhone(place.roster, caller)) {
    throw new Refusal('unknownPhone');
  }
  return place;
}

function documentsOf(roster: Roster): Map<string, object> {
  const {family, members, devices} = roster;
  const familyId = family.id;
  const documents = new Map<string, object>();
  if (members.length > 0) {
    documents.set(familyPaths.family(familyId), family);
  }
  for (const member of members) {
    const {id: memberId, role, mode, vouched} = member;
    const mirror: Membership = {
      familyId,
      memberId,
      role,
      mode,
      vouched,
      signIns: phonesOf(roster, memberId).map(phone => phone.signedInAt),
    };
    documents.set(`${familyPaths.members(familyId)}/${memberId}`, member);
    documents.set(familyPaths.membership(member.userId), mirror);
  }
  for (const device of devices) {
    documents.set(`${familyPaths.devices(familyId)}/${device.id}`, device);
  }
  return documents;
}

export interface SavedRoster {
  roster: Roster;
  erasure: Erasure | null;
}

/** The one way that a roster is written, so that no change can skip its rules, its mirrors or its clean-up. */
export function saveRoster(
  context: ServerContext,
  transaction: Transaction,
  before: Roster,
  proposed: Roster,
  {deleteSignIn} = {deleteSignIn: false},
): SavedRoster {
  const {db} = context;
  const roster = settle(before, proposed);
  const stored = documentsOf(before);
  for (const [path, document] of documentsOf(roster)) {
    if (!isDeepStrictEqual(stored.get(path), document)) {
      transaction.set(db.doc(path), document);
    }
    stored.delete(path);
  }
  stored.forEach((_document, path) => transaction.delete(db.doc(path)));
  const remains = remainsOf(before, roster);
  return {
    roster,
    erasure: remains && oweErasure(context, transaction, remains, deleteSignIn),
  };
}

/** Applies a member's change to their family, all or nothing. */
export async function changeRoster(
  context: ServerContext,
  caller: Caller,
  change: (roster: Roster, me: Member) => Roster | Promise<Roster>,
): Promise<Roster> {
  const {db} = context;
  const {roster} = await commitAndErase(context, async transaction => {
    const {roster: before, me} = await requirePlace(db, caller, transaction);
    return saveRoster(context, transaction, before, await change(before, me));
  });
  return roster;
}
