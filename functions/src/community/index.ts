import type {Job} from '../core/types';
import {deleteOldAllowances} from './allowance';
import {lookup} from './lookup';
import {report, withdrawReport} from './reporting';
import {countWaitingReports, expireReports} from './sweeps';
import {buildWatchList} from './watchList/build';
import {syncWatchList} from './watchList/sync';

export const communityHandlers = {
  lookup,
  report,
  withdrawReport,
  syncWatchList,
};

export const communityJobs = {
  expireReports: {
    everyMinutes: 60,
    async run(context) {
      await expireReports(context);
      await deleteOldAllowances(context);
    },
  },
  countWaitingReports: {
    everyMinutes: 60,
    async run(context) {
      await countWaitingReports(context);
    },
  },
  buildWatchList: {everyMinutes: 5, run: context => buildWatchList(context)},
} satisfies Record<string, Job>;
