import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import type {Backend} from '../src/ports/Backend';
import {
  createBackend,
  type BackendSettings,
} from '../src/services/core/createBackend';
import {
  emulatedFunctionsUrl,
  PROJECT_ID,
  type PortMap,
} from './emulatorAddress';

export function createEmulatedBackend(
  host: string,
  ports: PortMap,
  settings: Pick<BackendSettings, 'persistence'> & Partial<BackendSettings>,
): Backend {
  return createBackend({
    functionsUrl: emulatedFunctionsUrl(host, ports),
    ...settings,
    options: {apiKey: 'emulator', projectId: PROJECT_ID, ...settings.options},
    prepareAuth: auth =>
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
        disableWarnings: true,
      }),
    prepareFirestore(firestore) {
      connectFirestoreEmulator(firestore, host, ports.firestore);
      settings.prepareFirestore?.(firestore);
    },
  });
}
