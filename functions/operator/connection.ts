import {SECOND} from '@kithbell/contract/time';
import type {Command} from 'commander';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {existsSync} from 'node:fs';
import {setTimeout as after} from 'node:timers/promises';
import {HEAD} from '../src/community/watchList/documents';
import type {Store} from '../src/core/types';
import {OperatorError} from './OperatorError';
import {sharedOptions} from './options';

const CONNECT_LIMIT = 30 * SECOND;

/** A real project must be named on the command line, so that no leftover setting picks one. */
function chooseProject(named: string | undefined): string {
  const {env} = process;
  if (env.FIRESTORE_EMULATOR_HOST) {
    const projectId = named ?? env.GOOGLE_CLOUD_PROJECT ?? env.GCLOUD_PROJECT;
    if (!projectId) {
      throw new OperatorError("Name the emulator's project with --project.");
    }
    return projectId;
  }
  if (!named || !existsSync(env.GOOGLE_APPLICATION_CREDENTIALS ?? '')) {
    throw new OperatorError(
      'Pass --project and point GOOGLE_APPLICATION_CREDENTIALS at a credentials file, or set FIRESTORE_EMULATOR_HOST to use an emulator.',
    );
  }
  return named;
}

export async function connect(command: Command): Promise<Store> {
  const projectId = chooseProject(sharedOptions(command).project);
  // Google's libraries would otherwise ask the network whether this is a cloud machine.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const db = getFirestore(initializeApp({projectId}));
  // The client retries an unreachable server for minutes, and says nothing.
  const answer = await Promise.race([
    db.doc(HEAD).get(),
    after(CONNECT_LIMIT, null, {ref: false}),
  ]);
  if (!answer) {
    throw new OperatorError(`Firestore did not answer for ${projectId}.`);
  }
  return {db, now: Date.now};
}
