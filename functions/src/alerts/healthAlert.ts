import type {HealthAlertKind} from '@kithbell/contract/alerts';
import type {AlertAudience} from '@kithbell/contract/recipients';
import type {ProtectedChannel} from '@kithbell/contract/vocabulary';
import type {Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import type {Store} from '../core/types';
import {createAlert} from './alertDocument';

export interface HealthProblem {
  kind: HealthAlertKind;
  memberId: string;
  deviceId: string;
  /** The channel that went off. */
  channel?: ProtectedChannel;
}

/** Reads nothing, so it can follow the transaction's other writes. */
export function raiseHealthAlert(
  transaction: Transaction,
  store: Store,
  audience: AlertAudience,
  {kind, memberId, deviceId, channel}: HealthProblem,
): void {
  createAlert(transaction, store, audience, {
    id: randomUUID(),
    kind,
    memberId,
    deviceId,
    channel: channel ?? 'manual',
    verdict: 'unknown',
  });
}
