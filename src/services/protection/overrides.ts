import {Refusal} from '@kithbell/contract/errors';
import type {CheckEvent} from '../../domain/types';
import type {Path} from './path';

/** The family is told first, so that a refused report never keeps it from them. */
export async function flag(
  {alerts, activity, reports}: Path,
  event: CheckEvent,
): Promise<void> {
  const {target} = event.result;
  await Promise.all([
    alerts.raise('flagged', event),
    activity.save({...event, userOverride: 'flagged'}),
  ]);
  if (target) {
    await reports.report(target, 'scam');
  }
}

export async function reportFalseAlarm(
  {lists, activity, reports, checker}: Path,
  event: CheckEvent,
): Promise<void> {
  const {target} = event.result;
  if (lists.state.getState().activeMode === 'kid') {
    throw new Refusal('adultsOnly');
  }
  if (target) {
    await lists.markSafe(target);
  }
  await activity.save({...event, userOverride: 'false_alarm'});
  if (target) {
    const {entry, watchListed} = (
      await checker.evidenceFor([target])
    ).reputation(target);
    // A number's hash can be reversed, so only one that the server already holds is sent.
    if (watchListed || entry?.scamReports) {
      await reports.report(target, 'safe');
    }
  }
}
