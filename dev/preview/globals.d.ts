import type {PortMap} from '../emulatorAddress';
import type {Stage} from './stage';

declare global {
  /** The id is new each time the emulators start. */
  const PREVIEW_RUN: {id: string; ports: PortMap};

  interface Window {
    kithbellStage: Stage;
  }
}
