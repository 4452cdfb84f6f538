import {SECOND} from '@kithbell/contract/time';
import {createSignal} from './standIns/signal';

const QUIET = 4 * SECOND;

export interface EmulatorCatchUp {
  /** The server may have written something. */
  noteCall(): void;
  onQuiet(reconnect: () => unknown): () => void;
  stop(): void;
}

/**
 * The Firestore emulator can lose a write for its listeners when one of them
 * opens or closes during it. Reconnecting brings that write, so simulated
 * phones reconnect once after each burst of calls.
 */
export function createEmulatorCatchUp(): EmulatorCatchUp {
  const quiet = createSignal();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    onQuiet: quiet.listen,
    stop: () => clearTimeout(timer),
    noteCall() {
      clearTimeout(timer);
      timer = setTimeout(quiet.emit, QUIET);
    },
  };
}
