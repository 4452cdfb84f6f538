import {MINUTE} from '@kithbell/contract/time';
import type {Watched} from '../src/services/core/types';
import type {Runtime} from '../src/services/runtime';
import type {Services} from '../src/services/Services';

export function until<State>(
  store: Watched<State>,
  holds: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`Still waiting after a minute for ${String(holds)}`));
    }, MINUTE);
    const unsubscribe = store.subscribe(check);
    function check(): void {
      if (holds(store.getState())) {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    }
    check();
  });
}

export function servicesOf(runtime: Runtime): Services {
  const {status, services} = runtime.state.getState();
  if (!services) {
    throw new Error(`The app's status is "${status}".`);
  }
  return services;
}
