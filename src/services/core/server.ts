import {Refusal, REFUSAL_STATUS, isRefusal} from '@kithbell/contract/errors';
import {SECOND} from '@kithbell/contract/time';
import {
  DEVICE_HEADER,
  DEVICE_SECRET_HEADER,
  endpointOf,
  type Envelope,
} from '@kithbell/contract/transport';
import type {Ports} from '../../ports/Ports';
import type {ServerTime} from './serverTime';
import type {Identity, Lifetime, Server} from './types';

const DEFAULT_TIMEOUT = 20 * SECOND;

export function createServer(
  {backend, network, clock}: Ports,
  identity: Identity,
  serverTime: ServerTime,
  lifetime: Lifetime,
): Server {
  async function idToken(refresh: boolean): Promise<string> {
    const auth = backend.auth();
    await auth.authStateReady();
    // After a wipe, the signed-in user may already be somebody else.
    if (!auth.currentUser || lifetime.ended) {
      throw new Refusal('unauthenticated');
    }
    return auth.currentUser.getIdToken(refresh);
  }

  async function post<Reply>(
    name: string,
    input: unknown,
    signal: AbortSignal,
    refreshToken = false,
  ): Promise<Reply> {
    const response = await backend.fetch(
      `${backend.functionsUrl}/${endpointOf(name)}`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await idToken(refreshToken)}`,
          'content-type': 'application/json',
          [DEVICE_HEADER]: identity.deviceId(),
          [DEVICE_SECRET_HEADER]: identity.deviceSecret(),
        },
        body: JSON.stringify(input),
        signal,
      },
    );
    const envelope = (await response.json()) as Envelope<Reply>;
    // A proxy or a captive portal answered in the server's place.
    if (typeof envelope.serverTime !== 'number') {
      throw new Refusal('unavailable');
    }
    serverTime.observe(envelope.serverTime);
    if (!('error' in envelope)) {
      return envelope.result;
    }
    if (envelope.error === 'unauthenticated' && !refreshToken) {
      return post(name, input, signal, true);
    }
    throw new Refusal(
      envelope.error in REFUSAL_STATUS ? envelope.error : 'notAllowed',
    );
  }

  function postWithin<Reply>(
    name: string,
    input: unknown,
    timeoutMs: number,
  ): Promise<Reply> {
    const request = new AbortController();
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.after(timeoutMs, () => {
        reject(new Refusal('unavailable'));
        request.abort();
      });
      post<Reply>(name, input, request.signal)
        .then(resolve, (error: unknown) =>
          reject(isRefusal(error) ? error : new Refusal('unavailable')),
        )
        .finally(cancelTimer);
    });
  }

  return {
    call: (name, input, options) =>
      network.isOnline()
        ? postWithin(name, input, options?.timeoutMs ?? DEFAULT_TIMEOUT)
        : Promise.reject(new Refusal('unavailable')),
  };
}
