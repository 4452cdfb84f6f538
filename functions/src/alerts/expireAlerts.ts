import type {Job} from '../core/types';

const BATCH_SIZE = 500;

export const expireAlerts: Job = {
  everyMinutes: 60,
  async run({db, now}) {
    const expired = db
      .collectionGroup('alerts')
      .where('expiresAt', '<=', now())
      .select()
      .limit(BATCH_SIZE);
    let page = await expired.get();
    while (!page.empty) {
      const batch = db.batch();
      page.forEach(({ref}) => batch.delete(ref));
      await batch.commit();
      page = await expired.get();
    }
  },
};
