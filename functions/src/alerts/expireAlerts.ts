import {deleteMatching} from '../core/deleteMatching';
import type {Job} from '../core/types';

export const expireAlerts: Job = {
  everyMinutes: 60,
  run: ({db, now}) =>
    deleteMatching(
      db.collectionGroup('alerts').where('expiresAt', '<=', now()),
    ),
};
