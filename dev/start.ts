import {MINUTE, SECOND} from '@kithbell/contract/time';
import {setTimeout as pause} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {jobs} from '../functions/src/catalogue';
import type {Job, ServerContext} from '../functions/src/core/types';
import {openAdminContext} from '../test/emulator/adminContext';
import {startEmulators} from '../test/emulator/emulators';
import {chosenPorts} from '../test/emulator/ports';
import {SetupProblem} from '../test/emulator/prerequisites';
import {DEV_PORT, LOOPBACK} from './emulatorAddress';
import {servePreview} from './preview/serve';
import {loadSamples} from './samples/load';

/** The emulator fires no schedule. Here five seconds stand for a minute, so a change shows soon. */
async function keepRunning(job: Job, context: ServerContext): Promise<never> {
  for (;;) {
    await pause(Math.min(job.everyMinutes * 5 * SECOND, MINUTE));
    await job.run(context).catch(console.error);
  }
}

async function start(): Promise<void> {
  const {values} = parseArgs({
    options: {built: {type: 'boolean', default: false}},
  });
  const ports = chosenPorts(DEV_PORT);
  await startEmulators(ports, {
    withFunctions: true,
    onLaunch: () =>
      console.log('Starting the emulators. This takes about a minute.'),
  });
  const context = openAdminContext(ports);
  await loadSamples(context);
  Object.values(jobs).forEach(job => keepRunning(job, context));
  await servePreview(ports, values);
  console.log(
    `Kithbell is ready at http://${LOOPBACK}:${ports.preview} (Ctrl-C stops it).`,
  );
}

start().catch((error: unknown) => {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
});
