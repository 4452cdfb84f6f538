import {REPEAT_WINDOW, type Alert} from '@kithbell/contract/alerts';
import {isNumber, isString, recordOf, shapeOf} from '../core/guards';
import type {LocalData} from '../core/types';
import {seriesOf, type OutgoingAlert} from './outgoing';

const KEY = 'alerts/series';

type Holder = Pick<Alert, 'id' | 'createdAt'>;

/** Remembers which alert each recent subject went to, so that the server need not know the subject. */
export interface RecentSeries {
  load(): Promise<void>;
  repeatOf(outgoing: OutgoingAlert): string | null;
  remember(outgoing: OutgoingAlert, holder: Holder): Promise<void>;
}

const areHolders = recordOf(
  shapeOf<Holder>({id: isString, createdAt: isNumber}),
);

export function createRecentSeries(data: LocalData): RecentSeries {
  let holders: Record<string, Holder> = {};
  return {
    async load() {
      holders = (await data.read(KEY, areHolders)) ?? {};
    },
    repeatOf: outgoing => holders[seriesOf(outgoing) ?? '']?.id ?? null,
    async remember(outgoing, {id, createdAt}) {
      const series = seriesOf(outgoing);
      if (series && holders[series]?.id !== id) {
        const recent = Object.entries(holders).filter(
          ([, holder]) => createdAt - holder.createdAt < REPEAT_WINDOW,
        );
        holders = {...Object.fromEntries(recent), [series]: {id, createdAt}};
        await data.write({[KEY]: holders});
      }
    },
  };
}
