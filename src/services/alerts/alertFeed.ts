import type {Alert, AlertCursor} from '@kithbell/contract/alerts';
import type {Needs} from '../Services';
import {openAlert, type OpenedAlert} from './sealedParts';
import type {InboxState} from './types';

/** The family's alerts that this phone has heard of, by page, listener or reply. */
export interface AlertFeed {
  readonly held: ReadonlyMap<string, OpenedAlert>;
  paging(): Pick<InboxState, 'status' | 'hasMore'>;
  /** New alerts about others, on pages that are not loaded. */
  unreadBeyond(): number;
  take(alerts: Alert[], goneIds?: string[]): Promise<void>;
  /** Opens what a key that has just arrived unlocks. */
  reopen(): Promise<void>;
  loadNewest(): Promise<void>;
  loadOlder(): Promise<void>;
  /** For when this member may read more or fewer alerts than before. */
  reset(): void;
}

export function createAlertFeed(
  {core, keys}: Needs<'keys'>,
  onChange: (changed: OpenedAlert[]) => void,
): AlertFeed {
  const held = new Map<string, OpenedAlert>();
  let status: InboxState['status'] = 'loading';
  /** Undefined until the first page has come. */
  let next: AlertCursor | null | undefined;
  let unreadIds = new Set<string>();
  let resets = 0;

  const isOutdated = ({id, updatedAt}: Alert): boolean =>
    updatedAt < (held.get(id)?.alert.updatedAt ?? 0);

  async function hold(alerts: Alert[]): Promise<OpenedAlert[]> {
    const opened = await Promise.all(
      alerts.map(alert => openAlert(keys, alert, held.get(alert.id))),
    );
    const current = opened.filter(({alert}) => !isOutdated(alert));
    current.forEach(each => held.set(each.alert.id, each));
    return current;
  }

  function drop(alertId: string): void {
    held.delete(alertId);
    unreadIds.delete(alertId);
  }

  async function take(alerts: Alert[], goneIds: string[] = []): Promise<void> {
    const changed = await hold(alerts);
    goneIds.forEach(drop);
    onChange(changed);
  }

  async function loadPage(after: AlertCursor | null): Promise<void> {
    const resetsBefore = resets;
    let changed: OpenedAlert[] = [];
    try {
      const page = await core.server.call('listAlerts', {after});
      changed = await hold(page.alerts);
      // Its cursor is for what this member could read before.
      if (resets !== resetsBefore) {
        return;
      }
      if (after || next === undefined || !page.next) {
        next = page.next;
      }
      if (!after) {
        unreadIds = new Set(page.unreadIds);
      }
      status = 'ready';
      // The reply has just put the phone's idea of the time right.
      [...held.values()]
        .filter(({alert}) => alert.expiresAt <= core.now())
        .forEach(({alert}) => drop(alert.id));
    } catch (error) {
      status = status === 'ready' ? status : 'error';
      throw error;
    } finally {
      onChange(changed);
    }
  }

  return {
    held,
    take,
    paging: () => ({status, hasMore: Boolean(next)}),
    unreadBeyond: () => [...unreadIds].filter(id => !held.has(id)).length,
    reopen: () => take([...held.values()].map(({alert}) => alert)),
    loadNewest: () => loadPage(null),
    loadOlder: async () => (next === null ? undefined : loadPage(next ?? null)),
    reset() {
      resets += 1;
      held.clear();
      status = 'loading';
      next = undefined;
    },
  };
}
