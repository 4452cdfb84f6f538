import {Refusal} from '@kithbell/contract/errors';
import {familyPaths, type Device, type Member} from '@kithbell/contract/family';
import {
  keyPaths,
  otherRole,
  type Link,
  type LinkMessage,
  type LinkRole,
  type LinkSide,
} from '@kithbell/contract/keys';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  readDocument,
  requireAdmin,
  requireAdult,
  requireMember,
  type Actor,
} from '../core/access';
import type {Handler} from '../core/types';

/** The admin links any phone. Another adult links their own, or the admin's. */
async function requireSponsor(
  db: Firestore,
  sponsor: Actor,
  joinerId: string,
  transaction: Transaction,
): Promise<void> {
  requireAdult(sponsor);
  const joiner = await readDocument<Device>(
    db,
    `${familyPaths.devices(sponsor.familyId)}/${joinerId}`,
    transaction,
  );
  if (!joiner) {
    throw new Refusal('notFound');
  }
  const owner = await readDocument<Member>(
    db,
    `${familyPaths.members(sponsor.familyId)}/${joiner.memberId}`,
    transaction,
  );
  if (joiner.memberId !== sponsor.memberId && owner?.role !== 'admin') {
    requireAdmin(sponsor);
  }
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

export const postLinkMessage: Handler<'postLinkMessage'> = (
  {joinerId, message},
  caller,
  {db},
) =>
  db.runTransaction(async transaction => {
    const actor = await requireMember(db, caller, transaction);
    const role = joinerId === caller.deviceId ? 'joiner' : 'sponsor';
    if (role === 'sponsor') {
      await requireSponsor(db, actor, joinerId, transaction);
    }
    const path = `${keyPaths.links(actor.familyId)}/${joinerId}`;
    const link = (await readDocument<Link>(db, path, transaction)) ?? {};
    if (!isLate(message, role, link)) {
      const side: LinkSide = {
        ...message,
        deviceId: caller.deviceId,
        memberId: actor.memberId,
      };
      transaction.set(db.doc(path), {...link, [role]: side});
    }
  });

export const closeLink: Handler<'closeLink'> = async (_input, caller, {db}) => {
  const {familyId} = await requireMember(db, caller);
  await db.collection(keyPaths.links(familyId)).doc(caller.deviceId).delete();
};
