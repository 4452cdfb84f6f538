import {
  ALERT_LIFETIME,
  alertsPath,
  type Alert,
} from '@kithbell/contract/alerts';
import {
  chooseRecipients,
  type AlertAudience,
} from '@kithbell/contract/recipients';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {Transaction} from 'firebase-admin/firestore';
import type {Store} from '../core/types';

type AlertFacts = Pick<
  Alert,
  'id' | 'memberId' | 'deviceId' | 'kind' | 'channel' | 'verdict'
> &
  Partial<Pick<Alert, 'ciphertext' | 'keyVersion' | 'createdAt'>>;

export const alertPath = (familyId: string, alertId: string): string =>
  `${alertsPath(familyId)}/${alertId}`;

/** Phones keep whichever copy has the later time, so it rises even within one millisecond. */
const nextUpdate = ({updatedAt}: Alert, now: Instant): Instant =>
  Math.max(now, updatedAt + 1);

export function createAlert(
  transaction: Transaction,
  store: Store,
  audience: AlertAudience,
  facts: AlertFacts,
): Alert {
  const now = store.now();
  const alert: Alert = {
    familyId: audience.family.id,
    ciphertext: '',
    keyVersion: 0,
    recipientIds: chooseRecipients(audience, facts.memberId, facts.kind),
    count: 1,
    repeatIds: [],
    state: 'new',
    resolvedBy: null,
    note: null,
    noteKeyVersion: 0,
    createdAt: now,
    updatedAt: now,
    expiresAt: now + ALERT_LIFETIME,
    ...facts,
  };
  transaction.create(store.db.doc(alertPath(alert.familyId, alert.id)), alert);
  return alert;
}

export function updateAlert(
  transaction: Transaction,
  store: Store,
  alert: Alert,
  changes: Partial<Alert>,
): Alert {
  const update = {...changes, updatedAt: nextUpdate(alert, store.now())};
  transaction.update(store.db.doc(alertPath(alert.familyId, alert.id)), update);
  return {...alert, ...update};
}
