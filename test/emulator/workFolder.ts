import {copyFile, mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  EMULATOR_REPORT_SECRET,
  LOOPBACK,
  type PortMap,
} from '../../dev/emulatorAddress';
import {bundleFunctions} from '../../functions/bundle';

const ROOT = join(__dirname, '../..');

export const workFolder = (ports: PortMap): string =>
  join(__dirname, 'build', String(ports.preview));

/** All that the emulators and the functions print. */
export const emulatorLog = (ports: PortMap): string =>
  join(workFolder(ports), 'emulators.log');

/** The Firebase CLI refuses paths above its config, so everything is gathered here. */
export async function prepareWorkFolder(
  ports: PortMap,
  withFunctions: boolean,
): Promise<string> {
  const folder = workFolder(ports);
  const save = (path: string, text: string): Promise<void> =>
    writeFile(join(folder, path), text);
  const at = (port: number): object => ({host: LOOPBACK, port});

  await rm(folder, {recursive: true, force: true});
  await mkdir(join(folder, 'configstore'), {recursive: true});
  await copyFile(
    join(ROOT, 'functions/firestore.rules'),
    join(folder, 'firestore.rules'),
  );
  // A fresh message of the day keeps the CLI from fetching one.
  await save(
    'configstore/firebase-tools.json',
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  await save(
    'firebase.json',
    JSON.stringify({
      firestore: {rules: 'firestore.rules'},
      functions: withFunctions ? {source: 'functions'} : undefined,
      emulators: {
        auth: at(ports.auth),
        firestore: {...at(ports.firestore), websocketPort: ports.websocket},
        functions: at(ports.functions),
        hub: at(ports.hub),
        logging: at(ports.logging),
        eventarc: at(ports.eventarc),
        tasks: at(ports.tasks),
        ui: {enabled: false},
        singleProjectMode: false,
      },
    }),
  );
  if (withFunctions) {
    await bundleFunctions(
      join(ROOT, 'dev/functions.ts'),
      join(folder, 'functions'),
    );
    await save(
      'functions/.secret.local',
      `REPORT_SECRET=${EMULATOR_REPORT_SECRET}\n`,
    );
  }
  return folder;
}
