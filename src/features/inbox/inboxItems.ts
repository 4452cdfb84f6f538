import {asksForAnswer} from '../../services/alerts/alertNotice';
import type {InboxAlert} from '../../services/alerts/types';
import {startOfDay} from '../../shared/format/dateWords';

export interface InboxItem {
  alert: InboxAlert;
  /** The first of its day in the list, so it carries the day's heading. */
  opensDay: boolean;
}

/** Kid mode's blocks are silent, so a child sees only what they sent by hand. */
export function inboxItems(
  alerts: readonly InboxAlert[],
  isKid: boolean,
): InboxItem[] {
  const shown = isKid ? alerts.filter(asksForAnswer) : alerts;
  const days = shown.map(({createdAt}) => startOfDay(createdAt));
  return shown.map((alert, index) => ({
    alert,
    opensDay: days[index] !== days[index - 1],
  }));
}
