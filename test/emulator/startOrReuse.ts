import {startEmulators, type Emulators} from './emulators';
import {chosenPorts} from './ports';
import {isPortFree} from './prerequisites';

/** Starts Auth and Firestore, unless KITHBELL_PORT points at running ones. */
export async function startOrReuseEmulators(): Promise<Emulators | undefined> {
  const ports = chosenPorts();
  const running =
    process.env.KITHBELL_PORT && !(await isPortFree(ports.firestore));
  return running ? undefined : startEmulators(ports, {withFunctions: false});
}
