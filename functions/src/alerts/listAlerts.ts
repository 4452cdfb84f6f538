import {alertReach, alertsPath, type Alert} from '@kithbell/contract/alerts';
import {FieldPath, Filter, type Query} from 'firebase-admin/firestore';
import {requireMember} from '../core/access';
import {readMatching} from '../core/reading';
import type {Handler} from '../core/types';

const PAGE_SIZE = 30;
const MAX_UNREAD = 500;

async function unreadIds(alerts: Query, memberId: string): Promise<string[]> {
  const {docs} = await alerts
    .where('state', '==', 'new')
    .select('memberId')
    .limit(MAX_UNREAD)
    .get();
  return docs
    .filter(document => document.get('memberId') !== memberId)
    .map(({id}) => id);
}

export const listAlerts: Handler<'listAlerts'> = async (
  {after},
  caller,
  {db, now},
) => {
  const reader = await requireMember(db, caller);
  const {familyId, memberId} = reader;
  const reach = alertReach(reader);
  const all = db.collection(alertsPath(familyId));
  const own = Filter.where('memberId', '==', memberId);
  const received = Filter.where('recipientIds', 'array-contains', memberId);
  const readable = {
    all,
    own: all.where(own),
    addressed: all.where(Filter.or(own, received)),
  };
  const visible = readable[reach]
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const rest = after ? visible.startAfter(after.expiresAt, after.id) : visible;

  const [found, unread] = await Promise.all([
    readMatching<Alert>(rest.limit(PAGE_SIZE + 1)),
    after || reach !== 'all' ? [] : unreadIds(visible, memberId),
  ]);
  const alerts = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? alerts.at(-1) : undefined;
  return {
    alerts,
    next: last ? {expiresAt: last.expiresAt, id: last.id} : null,
    unreadIds: unread,
  };
};
