import type {PushGateway, PushPayload} from '../../src/ports/PushGateway';
import {createSignal} from './signal';

export interface LocalPush {
  gatewayFor(token: string, isOnline?: () => boolean): PushGateway;
}

/** Delivers at once to the phones in this process that are online. */
export function createLocalPush(): LocalPush {
  const messages = createSignal<{
    to: readonly string[];
    payload: PushPayload;
  }>();
  return {
    gatewayFor: (token, isOnline = (): boolean => true) => ({
      register: async () => token,
      onMessage: handler =>
        messages.listen(({to, payload}) => {
          if (to.includes(token) && isOnline()) {
            handler(payload);
          }
        }),
      send: async (to, payload) => {
        messages.emit({to, payload});
      },
    }),
  };
}
