import {startEmulators} from './emulators';
import {chosenPorts} from './ports';

/** Keeps Auth and Firestore up between runs of the server tests. */
async function serve(): Promise<void> {
  const ports = chosenPorts();
  await startEmulators(ports, {withFunctions: false});
  console.log(`Ready. Run the tests with KITHBELL_PORT=${ports.preview}.`);
}

void serve();
