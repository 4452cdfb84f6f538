import type {Alert} from '@kithbell/contract/alerts';
import {Refusal} from '@kithbell/contract/errors';
import type {Transaction} from 'firebase-admin/firestore';
import {
  requireAdult,
  requireMember,
  requireVouched,
  type Actor,
} from '../core/access';
import {readDocument} from '../core/reading';
import type {Caller, Handler, ServerContext} from '../core/types';
import {requireCurrentKey} from '../keys/requireCurrentKey';
import {alertPath, updateAlert} from './alertDocument';

/** Null leaves the alert as it is, so that a retry changes nothing. */
type Decide = (
  alert: Alert,
  actor: Actor,
  transaction: Transaction,
) => Promise<Partial<Alert> | null>;

function changeAlert(
  id: string,
  caller: Caller,
  context: ServerContext,
  decide: Decide,
): Promise<Alert> {
  const {db} = context;
  return db.runTransaction(async transaction => {
    const actor = await requireMember(db, caller, transaction);
    const path = alertPath(actor.familyId, id);
    const alert = await readDocument<Alert>(db, path, transaction);
    if (!alert || alert.expiresAt <= context.now()) {
      throw new Refusal('notFound');
    }
    const changes = await decide(alert, actor, transaction);
    return changes ? updateAlert(transaction, context, alert, changes) : alert;
  });
}

function requireResponder(alert: Alert, actor: Actor): void {
  requireAdult(actor);
  if (![alert.memberId, ...alert.recipientIds].includes(actor.memberId)) {
    requireVouched(actor);
  }
}

export const addAlertDetails: Handler<'addAlertDetails'> = (
  {id, details},
  caller,
  context,
) =>
  changeAlert(id, caller, context, async (alert, actor, transaction) => {
    if (alert.deviceId !== actor.device.id) {
      throw new Refusal('notAllowed');
    }
    if (alert.ciphertext) {
      return null;
    }
    await requireCurrentKey(
      context.db,
      alert.familyId,
      details.keyVersion,
      transaction,
    );
    return details;
  });

export const markAlertSeen: Handler<'markAlertSeen'> = (
  {id},
  caller,
  context,
) =>
  changeAlert(id, caller, context, async (alert, actor) => {
    requireResponder(alert, actor);
    return alert.state === 'new' ? {state: 'seen'} : null;
  });

/** The first to resolve an alert keeps it. Their note may follow, or be put right. */
export const resolveAlert: Handler<'resolveAlert'> = (
  {id, note},
  caller,
  context,
) =>
  changeAlert(id, caller, context, async (alert, actor, transaction) => {
    requireResponder(alert, actor);
    if (alert.state === 'resolved' && alert.resolvedBy !== actor.memberId) {
      throw new Refusal('conflict');
    }
    if (note) {
      await requireCurrentKey(
        context.db,
        alert.familyId,
        note.keyVersion,
        transaction,
      );
    }
    return {
      state: 'resolved',
      resolvedBy: actor.memberId,
      ...(note && {note: note.ciphertext, noteKeyVersion: note.keyVersion}),
    };
  });
