import {Refusal} from '@kithbell/contract/errors';
import type {Member} from '@kithbell/contract/family';
import {
  keyPaths,
  otherRole,
  type Link,
  type LinkMessage,
  type LinkRole,
  type LinkSide,
} from '@kithbell/contract/keys';
import {
  requireAdmin,
  requireAdult,
  requireMember,
  requireVouched,
} from '../core/access';
import {readDocument} from '../core/reading';
import type {Handler} from '../core/types';
import {requirePlace, saveRoster, type Place} from '../membership/roster';
import {memberOf, withMemberChanged} from '../membership/rosterRules';

/** The admin links any phone. Another adult links their own, or the admin's. */
function sponsoredMember({roster, me}: Place, joinerId: string): Member {
  requireAdult(me);
  const joiner = roster.devices.find(({id}) => id === joinerId);
  if (!joiner) {
    throw new Refusal('notFound');
  }
  const owner = memberOf(roster, joiner.memberId);
  if (owner.id !== me.id && owner.role !== 'admin') {
    requireAdmin(me);
  }
  requireVouched(me);
  return owner;
}

const progressOf = ({reveal, confirmation, abandoned}: LinkMessage): number =>
  [true, reveal !== null, confirmation !== null, abandoned].lastIndexOf(true);

/** A request that timed out can still arrive, after the exchange has moved on. */
function isLate(message: LinkMessage, role: LinkRole, link: Link): boolean {
  const earlier = link[role];
  if (earlier?.commitment === message.commitment) {
    return progressOf(message) < progressOf(earlier);
  }
  return (
    message.abandoned ||
    (message.reveal !== null &&
      message.reveal.peerCommitment !== link[otherRole(role)]?.commitment)
  );
}

/** A sponsor that hands over the keyring thereby vouches for the joiner's member. */
export const postLinkMessage: Handler<'postLinkMessage'> = (
  {joinerId, message},
  caller,
  context,
) =>
  context.db.runTransaction(async transaction => {
    const {db} = context;
    const place = await requirePlace(db, caller, transaction);
    const {roster, me} = place;
    const role = joinerId === caller.deviceId ? 'joiner' : 'sponsor';
    const sponsored = role === 'sponsor' && sponsoredMember(place, joinerId);
    const path = `${keyPaths.links(me.familyId)}/${joinerId}`;
    const link = (await readDocument<Link>(db, path, transaction)) ?? {};
    if (isLate(message, role, link)) {
      return;
    }
    const side: LinkSide = {
      ...message,
      deviceId: caller.deviceId,
      memberId: me.id,
    };
    transaction.set(db.doc(path), {...link, [role]: side});
    if (
      sponsored &&
      !sponsored.vouched &&
      message.confirmation &&
      !message.abandoned
    ) {
      const after = withMemberChanged(roster, sponsored.id, {vouched: true});
      saveRoster(context, transaction, roster, after);
    }
  });

export const closeLink: Handler<'closeLink'> = async (_input, caller, {db}) => {
  const {familyId} = await requireMember(db, caller);
  await db.collection(keyPaths.links(familyId)).doc(caller.deviceId).delete();
};
