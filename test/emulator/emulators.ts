import {
  DEDICATED_FUNCTIONS,
  SHARED_FUNCTION,
} from '@kithbell/contract/transport';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {relative} from 'node:path';
import {
  emulatedFunctionsUrl,
  LOOPBACK,
  PROJECT_ID,
  type PortMap,
} from '../../dev/emulatorAddress';
import {
  requireEmulatorPrograms,
  requireFreePorts,
  SetupProblem,
} from './prerequisites';
import {emulatorLog, prepareWorkFolder} from './workFolder';

const CALLS_AT_ONCE = 4;

export interface Emulators {
  stop(): Promise<void>;
}

/** The emulator forks a worker for each concurrent call, which takes longer than a lookup may. */
async function warmFunctions(ports: PortMap): Promise<void> {
  const call = (name: string): Promise<unknown> =>
    fetch(`${emulatedFunctionsUrl(LOOPBACK, ports)}/${name}`).then(reply =>
      reply.text(),
    );
  for (const busiest of ['lookup', SHARED_FUNCTION]) {
    await Promise.all(Array.from({length: CALLS_AT_ONCE}, () => call(busiest)));
  }
  await Promise.all(DEDICATED_FUNCTIONS.map(call));
}

/** They also stop when this process does. */
export async function startEmulators(
  ports: PortMap,
  {withFunctions, onLaunch}: {withFunctions: boolean; onLaunch?(): void},
): Promise<Emulators> {
  requireEmulatorPrograms();
  await requireFreePorts(Object.values(ports));
  onLaunch?.();
  const folder = await prepareWorkFolder(ports, withFunctions);
  const only = withFunctions ? 'auth,firestore,functions' : 'auth,firestore';

  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', only, '--project', PROJECT_ID],
    {
      cwd: folder,
      // In its own group, so that Ctrl-C reaches it once: a second signal would leave Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: folder,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: String(CALLS_AT_ONCE),
      },
    },
  );
  const log = createWriteStream(emulatorLog(ports));
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});
  const exited = once(cli, 'exit');

  const started = new Promise<void>((resolve, reject) => {
    cli.stdout.on('data', (output: Buffer) => {
      if (output.includes('All emulators ready')) {
        resolve();
      }
    });
    void exited.then(() => {
      if (!cli.killed) {
        reject(
          new SetupProblem(
            `The emulators stopped: see ${relative('.', emulatorLog(ports))}.`,
          ),
        );
      }
    });
  });

  async function stop(): Promise<void> {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    await exited;
  }
  process.once('exit', stop);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit()));
  }

  await started;
  if (withFunctions) {
    await warmFunctions(ports);
  }
  return {stop};
}
