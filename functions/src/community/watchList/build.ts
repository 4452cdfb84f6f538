import {WATCH_LIST_CAPACITY} from '@kithbell/contract/watchList';
import {FieldValue} from 'firebase-admin/firestore';
import {commitUnlessRaced} from '../../core/races';
import type {Store} from '../../core/types';
import {publishSubjects} from '../publish';
import {CANDIDATES, HEAD, QUEUE, headOf} from './documents';
import {planMoves} from './selection';
import {writeNextVersion} from './versions';

const PAGE_SIZE = 500;

/** Resolves to whether the queue is now empty. */
async function takeInPage(
  {db, now}: Store,
  capacity: number,
): Promise<boolean> {
  const startedAt = now();
  // Read first and written last, the head tells whether another build came between.
  const storedHead = await db.doc(HEAD).get();
  const head = headOf(storedHead);
  const page = await db.collection(QUEUE).limit(PAGE_SIZE).get();
  const isLastPage = page.size < PAGE_SIZE;
  const subjects = await publishSubjects(
    db,
    page.docs.map(change => change.get('subjectHash')),
  );

  const batch = db.batch();
  const isListed = new Map<string, boolean>();
  page.forEach(({ref}) => batch.delete(ref));
  for (const {key, before, after} of await planMoves(
    db,
    head,
    subjects,
    capacity,
  )) {
    if (after) {
      batch.set(db.collection(CANDIDATES).doc(key), after);
    } else {
      batch.delete(db.collection(CANDIDATES).doc(key));
    }
    if (Boolean(after?.listed) !== Boolean(before?.listed)) {
      isListed.set(key, Boolean(after?.listed));
    }
  }
  const next = {
    ...(await writeNextVersion(db, batch, head, isListed)),
    builtAt: isLastPage ? startedAt : head.builtAt,
    // Firestore leaves the update time alone when a write changes nothing.
    pages: FieldValue.increment(1),
  };
  if (storedHead.exists) {
    batch.update(storedHead.ref, next, {lastUpdateTime: storedHead.updateTime});
  } else {
    batch.create(storedHead.ref, next);
  }
  return (await commitUnlessRaced(batch)) && isLastPage;
}

/** Takes in the queued changes. It reads nothing of the subjects that have not changed. */
export async function buildWatchList(
  store: Store,
  capacity = WATCH_LIST_CAPACITY,
): Promise<void> {
  let finished = false;
  while (!finished) {
    finished = await takeInPage(store, capacity);
  }
}
