import {EVENT_ALERT_KINDS, REPEAT_WINDOW} from '@kithbell/contract/alerts';
import {oneOf} from '../core/guards';
import {seriesOf, type LatePart, type OutgoingAlert} from './outgoing';
import type {OpenedAlert} from './sealedParts';
import type {InboxAlert} from './types';

export interface InboxSources {
  stored: readonly OpenedAlert[];
  outgoing: readonly OutgoingAlert[];
  lateParts: readonly LatePart[];
  repeatOf(outgoing: OutgoingAlert): string | null;
  memberId: string;
  deviceId: string;
}

const hasDetails = oneOf(EVENT_ALERT_KINDS);

function storedRow(opened: OpenedAlert, late: LatePart[] = []): InboxAlert {
  const {alert} = opened;
  const parts = [opened, ...late];
  const details = parts.find(part => part.details)?.details ?? null;
  const reply = parts.find(part => part.reply)?.reply;
  return {
    id: alert.id,
    memberId: alert.memberId,
    deviceId: alert.deviceId,
    kind: alert.kind,
    channel: alert.channel,
    verdict: alert.verdict,
    state: alert.state,
    count: alert.count,
    resolvedBy: alert.resolvedBy,
    createdAt: alert.createdAt,
    details,
    detailsLocked: hasDetails(alert.kind) && !details,
    note: reply?.note || null,
    answer: reply?.answer ?? null,
    unsent: false,
  };
}

/** The stored alerts, and this phone's unsent ones as the server will file them. Newest first. */
export function inboxRows(sources: InboxSources): InboxAlert[] {
  const {stored, memberId, deviceId} = sources;
  const late = new Map<string, LatePart[]>();
  for (const part of sources.lateParts) {
    late.set(part.alertId, [...(late.get(part.alertId) ?? []), part]);
  }
  const rows = new Map(
    stored.map(each => [
      each.alert.id,
      storedRow(each, late.get(each.alert.id)),
    ]),
  );
  const counted = new Set(stored.flatMap(({alert}) => alert.repeatIds));
  const unsentHolders = new Map<string, string>();

  for (const outgoing of sources.outgoing) {
    const {
      id,
      kind,
      channel,
      verdict,
      details,
      happenedAt: createdAt,
    } = outgoing;
    if (rows.has(id) || counted.has(id)) {
      continue;
    }
    const series = seriesOf(outgoing) ?? id;
    const holderId = unsentHolders.get(series) ?? sources.repeatOf(outgoing);
    const holder = rows.get(holderId ?? '');
    if (
      holder?.state === 'new' &&
      createdAt - holder.createdAt < REPEAT_WINDOW
    ) {
      holder.count += 1;
      continue;
    }
    unsentHolders.set(series, id);
    rows.set(id, {
      id,
      kind,
      channel,
      verdict,
      details,
      memberId,
      deviceId,
      state: 'new',
      count: 1,
      resolvedBy: null,
      createdAt,
      detailsLocked: false,
      note: null,
      answer: null,
      unsent: true,
    });
  }
  return [...rows.values()].sort(
    (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1),
  );
}
