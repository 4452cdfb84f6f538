import {SECOND} from '@kithbell/contract/time';
import type {PhoneStatus} from '../../ports/Permissions';
import type {BackgroundWork} from '../../ports/Screening';
import type {Watched} from '../core/types';
import type {Needs} from '../Services';
import {webFilterLock, type Duty} from './channels';
import type {CoverageState} from './types';

const FILTER_START_UP = 3 * SECOND;

export interface BackgroundWorker {
  /** Tells the platform what to keep running, unless it has been told the same already. */
  apply(duty: Duty, status: PhoneStatus): Promise<void>;
  /** The next `apply` asks again, which restarts whatever the system has stopped. */
  askAgain(): void;
  /** Waits a moment for a filter that was just asked to start, which is not yet to be called broken. */
  filterStartUp(): Promise<void>;
}

export function createBackgroundWorker(
  {core, family}: Needs<'family'>,
  coverage: Watched<CoverageState>,
): BackgroundWorker {
  const {i18n, lifetime, ports} = core;
  let asked = '';
  let startUp: Promise<void> | undefined;

  function workFor(duty: Duty, {permissions}: PhoneStatus): BackgroundWork {
    const {phase, household} = family.state.getState();
    const active = phase === 'active';
    return {
      webFilter:
        active && permissions.web === 'granted' && !webFilterLock(duty),
      // A phone on its own has nobody to hear from.
      stayAwake: active && household.devices.length > 1,
      notice: {
        channelName: i18n.t('phoneNotices.background.channelName'),
        title: i18n.t('phoneNotices.background.title'),
        body: i18n.t('phoneNotices.background.body'),
      },
    };
  }

  function untilFilterAnswers(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = ports.clock.after(FILTER_START_UP, finish);
      const unsubscribe = coverage.subscribe(({webFilter}) => {
        if (webFilter !== 'stopped') {
          finish();
        }
      });
      function finish(): void {
        cancelTimer();
        unsubscribe();
        startUp = undefined;
        resolve();
      }
    });
  }

  return {
    async apply(duty, status) {
      const work = workFor(duty, status);
      // Android lets the work start from the background only with this permission.
      const request = JSON.stringify([work, status.permissions.background]);
      if (request === asked || lifetime.ended) {
        return;
      }
      asked = request;
      if (work.webFilter && status.webFilter === 'stopped') {
        startUp ??= untilFilterAnswers();
      }
      await ports.screening.setBackgroundWork(work);
    },
    askAgain() {
      asked = '';
    },
    filterStartUp: async () => startUp,
  };
}
