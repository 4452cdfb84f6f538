import {startEmulators, type Emulators} from './emulators';
import {chosenPorts} from './ports';
import {isPortFree} from './prerequisites';

declare global {
  var emulatorsForJest: Emulators | undefined;
}

/** With KITHBELL_PORT pointing at running emulators, the tests use those. */
export default async function setUp(): Promise<void> {
  const ports = chosenPorts();
  if (!process.env.KITHBELL_PORT || (await isPortFree(ports.firestore))) {
    globalThis.emulatorsForJest = await startEmulators(ports, {
      withFunctions: false,
    });
  }
}
