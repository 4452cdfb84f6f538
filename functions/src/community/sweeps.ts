import {REPORT_LIFETIME} from '@kithbell/contract/community';
import type {Query} from 'firebase-admin/firestore';
import {commitUnlessRaced} from '../core/races';
import type {Store} from '../core/types';
import {REPORTS, type Report} from './documents';
import {publishSubjects} from './publish';
import {adjustTallies} from './tallies';

const PAGE_SIZE = 150;

/**
 * Rewrites or deletes every matching report, a page at a time, and resolves to
 * their number. A page commits with its totals, and only if none of its reports
 * changed meanwhile, so two sweeps at once never count a report twice.
 */
async function sweep(
  store: Store,
  matching: Query,
  next: (report: Report) => Report | undefined,
): Promise<number> {
  const {db} = store;
  const pages = matching.limit(PAGE_SIZE);
  let swept = 0;
  for (let page = await pages.get(); !page.empty; page = await pages.get()) {
    const batch = db.batch();
    const changes = page.docs.map(stored => {
      const before = stored.data() as Report;
      const after = next(before);
      const unchanged = {lastUpdateTime: stored.updateTime};
      if (after) {
        batch.update(stored.ref, {...after}, unchanged);
      } else {
        batch.delete(stored.ref, unchanged);
      }
      return {subjectHash: before.subjectHash, before, after};
    });
    adjustTallies(store, batch, changes);
    if (await commitUnlessRaced(batch)) {
      swept += page.size;
      await publishSubjects(
        db,
        changes.map(({subjectHash}) => subjectHash),
      );
    }
  }
  return swept;
}

/** Firestore's own expiry would delete the reports and leave their totals. */
export function expireReports(store: Store): Promise<number> {
  const old = store.db
    .collection(REPORTS)
    .where('at', '<=', store.now() - REPORT_LIFETIME);
  return sweep(store, old, () => undefined);
}

export function countWaitingReports(store: Store): Promise<number> {
  const due = store.db
    .collection(REPORTS)
    .where('countsFrom', '<=', store.now());
  return sweep(store, due, report => ({...report, countsFrom: null}));
}

/** Safe reports go too, or a cleared subject would turn Safe without being verified. */
export function clearReports(
  store: Store,
  subjectHash: string,
): Promise<number> {
  const all = store.db
    .collection(REPORTS)
    .where('subjectHash', '==', subjectHash);
  return sweep(store, all, () => undefined);
}
