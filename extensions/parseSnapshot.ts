import {
  SNAPSHOT_VERSION,
  type ProtectionSnapshot,
} from '../src/domain/snapshot';

/** An update replaces the extensions before the app has run and published again. */
export function parseSnapshot(json: string): ProtectionSnapshot {
  const snapshot: ProtectionSnapshot = JSON.parse(json);
  if (snapshot.version !== SNAPSHOT_VERSION) {
    throw new Error('The snapshot is from another version of Kithbell.');
  }
  return snapshot;
}
