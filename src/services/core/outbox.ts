import {isRefusal, type RefusalCode} from '@kithbell/contract/errors';
import {createStore} from 'zustand/vanilla';
import {keepTrying} from './keepTrying';
import type {Core, Outbox, OutboxOptions} from './types';

const WORTH_WAITING_OUT: RefusalCode[] = [
  'unavailable',
  'rateLimited',
  'unauthenticated',
  'conflict',
  'notLinked',
  'saveFailed',
];

export function createOutbox<Item>(
  {data, lifetime}: Pick<Core, 'data' | 'lifetime'>,
  {name, isValid, send, onRefused}: OutboxOptions<Item>,
): Outbox<Item> {
  const prefix = `outbox/${name}/`;
  const state = createStore<{items: readonly Item[]}>(() => ({items: []}));
  const queue = new Map<number, Item>();
  let lastPlace = 0;

  const publish = (): void => state.setState({items: [...queue.values()]});

  async function deliver(item: Item): Promise<void> {
    try {
      await send(item);
    } catch (error) {
      if (!isRefusal(error) || WORTH_WAITING_OUT.includes(error.code)) {
        throw error;
      }
      onRefused?.(item, error);
    }
  }

  const flush = keepTrying(lifetime, async madeProgress => {
    for (const [place, item] of queue) {
      await deliver(item);
      madeProgress();
      queue.delete(place);
      publish();
      // Awaited, so that a restart can repeat only the last item sent.
      await data.write({[prefix + place]: undefined});
    }
  });

  return {
    state,
    flush,
    async load() {
      const stored = [...(await data.readAll(prefix, isValid))];
      for (const [place, item] of stored.sort(
        ([a], [b]) => Number(a) - Number(b),
      )) {
        lastPlace = Number(place);
        queue.set(lastPlace, item);
      }
      publish();
    },
    start: () => lifetime.onWake(flush),
    async add(item) {
      const place = ++lastPlace;
      queue.set(place, item);
      const saving = data.write({[prefix + place]: item});
      publish();
      await saving.finally(() => lifetime.run(flush));
    },
  };
}
