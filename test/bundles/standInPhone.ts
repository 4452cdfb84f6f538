import type {Platform} from '@kithbell/contract/vocabulary';
import {EventEmitter} from 'node:events';
import {createMemoryStorage, secretsIn} from '../../dev/standIns/memoryStorage';
import {ALL_GRANTED} from '../../dev/standIns/phone/systemState';
import {webCryptography} from '../../dev/standIns/webCryptography';

export type StandInPhone = ReturnType<typeof createStandInPhone>;

/** The native modules that a launch with no screen uses, on a phone with no network. */
export function createStandInPhone(platform: Platform) {
  const events = new EventEmitter();
  const calls: Record<string, unknown[][]> = {};
  const databases = {
    kithbell: new Map<string, string>(),
    'kithbell-auth': new Map<string, string>(),
  };
  const secrets = secretsIn(createMemoryStorage());
  type Database = keyof typeof databases;

  const recorded = (...names: string[]) =>
    Object.fromEntries(
      names.map(name => {
        const made = (calls[name] ??= []);
        return [name, async (...input: unknown[]) => made.push(input)];
      }),
    );
  const emitted = (...names: string[]) =>
    Object.fromEntries(
      names.map(name => [
        name,
        (listener: () => void) => {
          events.on(name, listener);
          return {remove: () => events.off(name, listener)};
        },
      ]),
    );
  const emitter = recorded('addListener', 'removeListeners');

  const timers = new Map<number, NodeJS.Timeout>();
  const requested: string[] = [];
  const fail = (requestId: number) =>
    setImmediate(() =>
      events.emit('device', 'didCompleteNetworkResponse', [
        requestId,
        'Offline',
      ]),
    );

  const ofPlatform = {
    android: {
      IntentAndroid: {},
      Networking: {
        ...recorded('abortRequest'),
        sendRequest(_method: string, url: string, requestId: number) {
          requested.push(url);
          fail(requestId);
        },
      },
      KithbellTimers: {
        ...emitted('onDue'),
        start(timerId: number, delayMs: number) {
          const due = () => events.emit('onDue', {timerId});
          timers.set(timerId, setTimeout(due, delayMs).unref());
        },
        cancel: (timerId: number) => clearTimeout(timers.get(timerId)),
      },
    },
    ios: {
      LinkingManager: emitter,
      Networking: {
        ...recorded('abortRequest'),
        sendRequest({url}: {url: string}, onSent: (id: number) => void) {
          onSent(requested.push(url));
          fail(requested.length);
        },
      },
    },
  };

  const modules = {
    ...ofPlatform[platform],
    PlatformConstants: {getConstants: () => ({Version: 34, osVersion: '18'})},
    ExceptionsManager: recorded('reportException'),
    NativeMicrotasksCxx: {queueMicrotask},
    NativeReactNativeFeatureFlagsCxx: {},
    AppState: {
      ...emitter,
      getConstants: () => ({initialAppState: 'background'}),
      ...recorded('getCurrentAppState'),
    },
    RNCNetInfo: {
      ...emitter,
      ...recorded('configure'),
      getCurrentState: async () => ({type: 'none', isConnected: false}),
    },
    RNAsyncStorage: {
      getKeys: async (name: Database) => [...databases[name].keys()],
      getValues: async (name: Database, keys: string[]) =>
        keys.map(key => ({key, value: databases[name].get(key) ?? null})),
      setValues: async (
        name: Database,
        pairs: {key: string; value: string}[],
      ) => pairs.forEach(({key, value}) => databases[name].set(key, value)),
      removeValues: async (name: Database, keys: string[]) =>
        keys.forEach(key => databases[name].delete(key)),
    },
    NotifeeApiModule: {
      ...emitter,
      ...recorded('createChannel', 'displayNotification'),
    },
    KithbellAccess: {
      ...emitted('onStatusChange'),
      getStatus: async () => ({
        ...ALL_GRANTED,
        webFilter: 'running',
        staysAwake: true,
      }),
    },
    KithbellPhone: {
      ...emitted('onWakeUp'),
      ...recorded('listenForWakeUps', 'finishWakeUp'),
      getLocale: () => 'en-US',
      getSimRegions: () => ['US'],
    },
    KithbellScreening: {
      ...emitted('onCall', 'onText', 'onHost', 'onOutgoingCall'),
      ...recorded('setListening', 'answer', 'setBackgroundWork', 'forgetHosts'),
      ...recorded('publishCallTable', 'publishSnapshot'),
      takeStoppedPages: async () => [],
    },
    KithbellVault: {
      ...webCryptography,
      makeKeyPair: webCryptography.newKeyPair,
      makeKey: webCryptography.newKey,
      getSecret: secrets.get,
      setSecret: secrets.set,
      clearSecrets: secrets.clear,
    },
  };

  return {platform, modules, events, calls, databases, requested};
}
