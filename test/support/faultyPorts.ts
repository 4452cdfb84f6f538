import {basename} from 'node:path';
import {createMemoryStorage} from '../../dev/standIns/memoryStorage';
import type {Backend} from '../../src/ports/Backend';
import type {KeyValueStorage} from '../../src/ports/storage';

export type NetworkFault =
  'loseRequest' | 'loseReply' | 'hang' | 'expiredToken';

/** Change these at any time. */
export interface Faults {
  network?(callName: string): NetworkFault | undefined;
  storageWriteFails?(): boolean;
  clockErrorMs: number;
}

export function faultyStorage(
  values: Map<string, string>,
  writeFails: () => boolean,
): KeyValueStorage {
  const storage = createMemoryStorage(values);
  const full = () => Promise.reject(new Error('The disk is full.'));
  return {
    ...storage,
    setMany: entries => (writeFails() ? full() : storage.setMany(entries)),
    removeMany: keys => (writeFails() ? full() : storage.removeMany(keys)),
  };
}

export function expired(authorization: string) {
  const [header, claims = ''] = authorization.split('.');
  const old = {
    ...JSON.parse(Buffer.from(claims, 'base64url').toString()),
    exp: 1,
  };
  return `${header}.${Buffer.from(JSON.stringify(old)).toString('base64url')}.`;
}

export function faultyFetch(
  faultFor: NonNullable<Faults['network']>,
  sent: Array<{name: string; body: string}>,
): Backend['fetch'] {
  return async (url, init) => {
    const name = basename(url);
    const fault = faultFor(name);
    if (fault === 'loseRequest') {
      throw new TypeError('Network request failed');
    }
    sent.push({name, body: String(init.body)});
    if (fault === 'hang') {
      return new Promise(() => {});
    }
    const headers = new Headers(init.headers);
    if (fault === 'expiredToken') {
      headers.set('authorization', expired(headers.get('authorization') ?? ''));
    }
    const response = await fetch(url, {...init, headers});
    if (fault === 'loseReply') {
      await response.text();
      throw new TypeError('Network request failed');
    }
    return response;
  };
}
