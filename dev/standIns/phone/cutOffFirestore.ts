import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type {Network} from '../../../src/ports/Backend';

/** Makes a simulated airplane mode reach Firestore's own connection. */
export function cutOffWhenOffline(
  firestore: Firestore,
  network: Network,
): () => void {
  if (!network.isOnline()) {
    void disableNetwork(firestore);
  }
  return network.onChange(online =>
    (online ? enableNetwork : disableNetwork)(firestore),
  );
}
