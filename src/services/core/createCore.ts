import {Refusal} from '@kithbell/contract/errors';
import {v4 as uuid} from 'uuid';
import type {Ports} from '../../ports/Ports';
import type {SecretStorage} from '../../ports/storage';
import {createI18n} from '../../shared/i18n/createI18n';
import {languageOf} from '../../shared/i18n/locale';
import {createIdentity} from './identity';
import {createLifetime} from './lifetime';
import {createLocalData} from './localData';
import {createServer} from './server';
import {createServerTime} from './serverTime';
import type {Core, Lifetime} from './types';

export interface CoreControls {
  core: Core;
  load(): Promise<void>;
  start(): void;
  wake(): Promise<void>;
  stop(): Promise<void>;
}

/** Late work of a wiped account must not put its keys back. */
function closingWith(
  lifetime: Lifetime,
  secrets: SecretStorage,
): SecretStorage {
  return {
    get: name => secrets.get(name),
    clear: () => secrets.clear(),
    set: (name, value) =>
      lifetime.ended
        ? Promise.reject(new Refusal('saveFailed'))
        : secrets.set(name, value),
  };
}

export function createCore(
  phonePorts: Ports,
  wipe: Core['wipe'],
): CoreControls {
  const {clock, cryptography, network, phone, storage} = phonePorts;
  const lifetime = createLifetime(clock);
  const ports = {
    ...phonePorts,
    secrets: closingWith(lifetime, phonePorts.secrets),
  };
  const data = createLocalData(storage, lifetime);
  const newId = (): string => uuid({random: cryptography.randomBytes(16)});
  const identity = createIdentity(ports, data, newId);
  const serverTime = createServerTime(clock, data, lifetime);

  return {
    core: {
      ports,
      lifetime,
      data,
      identity,
      server: createServer(ports, identity, serverTime, lifetime),
      i18n: createI18n(languageOf(phone.locale)),
      now: serverTime.now,
      newId,
      wipe: async reason => (lifetime.ended ? undefined : wipe(reason)),
    },
    async load() {
      await Promise.all([identity.load(), serverTime.load()]);
    },
    start() {
      lifetime.onEnd(
        network.onChange(online => {
          if (online) {
            void lifetime.wake();
          }
        }),
      );
      void lifetime.wake();
    },
    wake: lifetime.wake,
    stop() {
      lifetime.end();
      return data.close();
    },
  };
}
