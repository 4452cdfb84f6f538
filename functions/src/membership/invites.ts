import {Refusal} from '@kithbell/contract/errors';
import {INVITE_LIFETIME, type OpenInvite} from '@kithbell/contract/invites';
import type {Roster} from '@kithbell/contract/roster';
import {DAY} from '@kithbell/contract/time';
import type {Transaction} from 'firebase-admin/firestore';
import {requireAdmin, requireMember} from '../core/access';
import {deleteMatching} from '../core/deleteMatching';
import {readMatching} from '../core/reading';
import type {Caller, Handler, Job, ServerContext} from '../core/types';
import {isHonoured, newInviteCode} from './inviteCodes';
import {CODE_GUESSES, invitePath, INVITES, type Invite} from './records';
import {requirePlace} from './roster';
import {memberOf} from './rosterRules';

const MAX_OPEN_INVITES = 20;
/** Until then a late joiner hears that the code expired, and not that it is wrong. */
const KEPT_AFTER_EXPIRY = 14 * DAY;

function shown({code, expiresAt, replaceMemberId}: Invite): OpenInvite {
  return {code, expiresAt, replaceMemberId};
}

async function readAsAdmin(
  {db, now}: ServerContext,
  caller: Caller,
  transaction: Transaction,
): Promise<{roster: Roster; open: Invite[]}> {
  const {roster, me} = await requirePlace(db, caller, transaction);
  requireAdmin(me);
  const unused = await readMatching<Invite>(
    db
      .collection(INVITES)
      .where('familyId', '==', me.familyId)
      .where('usedBy', '==', null),
    transaction,
  );
  const open = unused
    .filter(
      invite => invite.expiresAt > now() && isHonoured(invite, roster.family),
    )
    .sort((a, b) => b.expiresAt - a.expiresAt);
  return {roster, open};
}

export const createInvite: Handler<'createInvite'> = (
  {requestId, replaceMemberId},
  caller,
  context,
) =>
  context.db.runTransaction(async transaction => {
    const {db, now} = context;
    const {roster, open} = await readAsAdmin(context, caller, transaction);
    const repeated = open.find(invite => invite.requestId === requestId);
    if (repeated) {
      return shown(repeated);
    }
    if (replaceMemberId && memberOf(roster, replaceMemberId).role === 'admin') {
      throw new Refusal('notAllowed');
    }
    // A second code for one member could later push their new phone out.
    const superseded =
      replaceMemberId &&
      open.find(invite => invite.replaceMemberId === replaceMemberId);
    if (superseded) {
      transaction.delete(db.doc(invitePath(superseded.code)));
    } else if (open.length >= MAX_OPEN_INVITES) {
      throw new Refusal('tooManyInvites');
    }
    const invite: Invite = {
      code: newInviteCode(),
      familyId: roster.family.id,
      createdBy: caller.userId,
      expiresAt: now() + INVITE_LIFETIME,
      usedBy: null,
      replaceMemberId,
      requestId,
    };
    transaction.create(db.doc(invitePath(invite.code)), invite);
    return shown(invite);
  });

export const listInvites: Handler<'listInvites'> = async (
  _input,
  caller,
  context,
) => {
  const {open} = await context.db.runTransaction(
    transaction => readAsAdmin(context, caller, transaction),
    {readOnly: true},
  );
  return open.map(shown);
};

export const revokeInvite: Handler<'revokeInvite'> = ({code}, caller, {db}) =>
  db.runTransaction(async transaction => {
    const actor = await requireMember(db, caller, transaction);
    requireAdmin(actor);
    const stored = await transaction.get(db.doc(invitePath(code)));
    const invite = stored.data() as Invite | undefined;
    if (invite?.familyId !== actor.familyId) {
      return;
    }
    // The admin must learn that somebody got in first.
    if (invite.usedBy) {
      throw new Refusal('codeUsed');
    }
    transaction.delete(stored.ref);
  });

export const expireInvites: Job = {
  everyMinutes: 60,
  async run({db, now}) {
    await deleteMatching(
      db
        .collection(INVITES)
        .where('expiresAt', '<=', now() - KEPT_AFTER_EXPIRY),
    );
    await deleteMatching(
      db.collection(CODE_GUESSES).where('expiresAt', '<=', now()),
    );
  },
};
