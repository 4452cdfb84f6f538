import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {createEmulatedBackend} from '../../dev/emulatedBackend';
import {LOOPBACK} from '../../dev/emulatorAddress';
import {createLocalBilling} from '../../dev/standIns/localBilling';
import {secretsIn} from '../../dev/standIns/memoryStorage';
import {steerFirestore} from '../../dev/standIns/phone/firestoreConnection';
import {createSimulatedPhone} from '../../dev/standIns/phone/simulatedPhone';
import {
  ALL_GRANTED,
  type SystemState,
} from '../../dev/standIns/phone/systemState';
import {createRulesScorer} from '../../dev/standIns/rulesScorer';
import {webCryptography} from '../../dev/standIns/webCryptography';
import {servicesOf, until} from '../../dev/until';
import type {Notice} from '../../src/ports/Notifier';
import type {Ports} from '../../src/ports/Ports';
import {startRuntime} from '../../src/services/runtime';
import {faultyFetch, faultyStorage, type Faults} from './faultyPorts';
import type {TestServer} from './server';

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;

export interface PhoneOptions {
  /** Every permission is granted unless `answers` says otherwise. */
  system?: Partial<SystemState>;
  /** For example `{push: undefined}`, as in a release. */
  ports?: Partial<Ports>;
}

// Tests cut the network on purpose, and Firestore would report each time.
setLogLevel('silent');

/** The app's real services on a simulated phone. `server.stop()` stops it. */
export async function startPhone(
  server: Pick<
    TestServer,
    'ports' | 'projectId' | 'url' | 'clock' | 'push' | 'catchUp' | 'phones'
  >,
  options: PhoneOptions = {},
) {
  const name = randomUUID();
  const device = createSimulatedPhone(
    {
      answers: ALL_GRANTED,
      ...options.system,
    },
    {scorer: options.ports?.scorer, clock: server.clock},
  );
  const {network, notifier} = device.ports;
  const faults: Faults = {clockErrorMs: 0};
  const storage = new Map<string, string>();
  const secrets = new Map<string, string>();
  const sent: Array<{name: string; body: string}> = [];
  const shown: Notice[] = [];
  const billing = createLocalBilling(server.clock.now);
  let stopSteering: (() => void) | undefined;
  const backend = createEmulatedBackend(LOOPBACK, server.ports, {
    appName: name,
    options: {projectId: server.projectId},
    functionsUrl: server.url,
    persistence: () => inMemoryPersistence,
    prepareFirestore(firestore) {
      stopSteering = steerFirestore(firestore, network, server.catchUp);
    },
  });

  let firebaseUses = 0;
  function counted<Part>(get: () => Part) {
    return () => {
      firebaseUses++;
      return get();
    };
  }

  function powerOn() {
    let off = false;
    const writeFails = () => off || Boolean(faults.storageWriteFails?.());
    const runtime = startRuntime({
      ...device.ports,
      backend: {
        ...backend,
        auth: counted(backend.auth),
        firestore: counted(backend.firestore),
        fetch: faultyFetch(
          call => (off ? 'loseRequest' : faults.network?.(call)),
          sent,
        ),
      },
      clock: {
        after: server.clock.after,
        now: () => server.clock.now() + faults.clockErrorMs,
      },
      cryptography: webCryptography,
      storage: faultyStorage(storage, writeFails),
      secrets: secretsIn(faultyStorage(secrets, writeFails)),
      scorer: createRulesScorer(),
      push: server.push.gatewayFor(name, network.isOnline),
      billing,
      notifier: {
        ...notifier,
        show(notice, categoryName) {
          shown.push(notice);
          return notifier.show(notice, categoryName);
        },
      },
      ...options.ports,
    });
    return {
      runtime,
      opened: until(runtime.state, ({status}) => status !== 'starting'),
      powerOff() {
        off = true;
        return runtime.stop();
      },
    };
  }

  let app = powerOn();
  const phone = {
    ...device,
    faults,
    storage,
    secrets,
    billing,
    /** Every call that left the phone, and every notification that it showed. */
    sent,
    shown,
    firebaseUses: () => firebaseUses,
    get runtime() {
      return app.runtime;
    },
    get services() {
      return servicesOf(app.runtime);
    },
    /** Waits for the work that follows an answer: storing, notifying and sending. */
    async settled() {
      await app.runtime.state.getState().services?.core.lifetime.settled();
    },
    /** Cuts the power without warning, runs `whileOff`, and starts again from storage. */
    async restart(whileOff?: () => unknown) {
      await app.powerOff();
      await whileOff?.();
      app = powerOn();
      await app.opened;
    },
    async stop() {
      server.phones.delete(phone);
      stopSteering?.();
      await app.powerOff();
      await deleteApp(backend.auth().app);
    },
  };
  server.phones.add(phone);
  await app.opened;
  return phone;
}
