import type {Channel} from '@kithbell/contract/vocabulary';
import type {CheckEvent} from '../../domain/types';
import {startOfDay} from '../../shared/format/dateWords';

export type ChannelFilter = Channel | 'all';

export interface TimelineItem {
  event: CheckEvent;
  /** The first of its day in the list, so it carries the day's heading. */
  opensDay: boolean;
}

export function timeline(
  events: readonly CheckEvent[],
  filter: ChannelFilter,
): TimelineItem[] {
  return events
    .filter(({channel}) => filter === 'all' || channel === filter)
    .map((event, index, shown) => {
      const above = shown[index - 1];
      return {
        event,
        opensDay: !above || startOfDay(above.at) !== startOfDay(event.at),
      };
    });
}
