import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type {Network} from '../../../src/ports/Backend';
import type {EmulatorCatchUp} from '../../emulatorCatchUp';

/** Makes Firestore's own connection follow a simulated phone's. Returns a function that lets go. */
export function steerFirestore(
  firestore: Firestore,
  network: Network,
  catchUp: EmulatorCatchUp,
): () => void {
  function reconnect(): void {
    void disableNetwork(firestore);
    if (network.isOnline()) {
      void enableNetwork(firestore);
    }
  }

  if (!network.isOnline()) {
    reconnect();
  }
  const stops = [network.onChange(reconnect), catchUp.onQuiet(reconnect)];
  return () => stops.forEach(stop => stop());
}
