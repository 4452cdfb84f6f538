import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {
  EMULATOR_REPORT_SECRET,
  LOOPBACK,
  PROJECT_ID,
  type PortMap,
} from '../../dev/emulatorAddress';
import {createTestPurchaseVerifier} from '../../dev/standIns/testPurchaseVerifier';
import type {ServerContext} from '../../functions/src/core/types';

export function emulatorEnvironment(ports: PortMap): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The server's view of the emulators. Auth has one project; Firestore can have many. */
export function openAdminContext(
  ports: PortMap,
  firestoreProjectId = PROJECT_ID,
): ServerContext & {close(): Promise<void>} {
  Object.assign(process.env, emulatorEnvironment(ports));
  const authApp = initializeApp({projectId: PROJECT_ID}, randomUUID());
  const dataApp = initializeApp({projectId: firestoreProjectId}, randomUUID());
  const db = getFirestore(dataApp);
  return {
    db,
    auth: getAuth(authApp),
    now: Date.now,
    reportSecret: () => EMULATOR_REPORT_SECRET,
    purchaseVerifier: createTestPurchaseVerifier(),
    async close() {
      await db.terminate();
      await Promise.all([deleteApp(authApp), deleteApp(dataApp)]);
    },
  };
}
