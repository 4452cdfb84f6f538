import {SECOND} from '@kithbell/contract/time';
import type {PhoneStatus} from '../../ports/Permissions';
import type {BackgroundWork} from '../../ports/Screening';
import type {Needs} from '../Services';
import {webFilterLock, type Duty} from './channels';

const FILTER_START_UP = 3 * SECOND;

export interface BackgroundWorker {
  /** Tells the platform what to keep running, unless it has been told the same already. */
  apply(duty: Duty, status: PhoneStatus): Promise<void>;
  /** The next `apply` asks again, which restarts whatever the system has stopped. */
  askAgain(): void;
  /** The filter was asked to start a moment ago, and is not yet to be called broken. */
  isFilterStarting(): boolean;
}

export function createBackgroundWorker(
  {core, family}: Needs<'family'>,
  onStartUpOver: () => Promise<void>,
): BackgroundWorker {
  const {i18n, lifetime, ports} = core;
  let asked = '';
  let cancelStartUp: (() => void) | undefined;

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
        cancelStartUp ??= lifetime.after(FILTER_START_UP, () => {
          cancelStartUp = undefined;
          return onStartUpOver();
        });
      }
      await ports.screening.setBackgroundWork(work);
    },
    askAgain() {
      asked = '';
    },
    isFilterStarting: () => cancelStartUp !== undefined,
  };
}
