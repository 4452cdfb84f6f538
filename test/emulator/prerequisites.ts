import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {delimiter, join} from 'node:path';
import {LOOPBACK} from '../../dev/emulatorAddress';

/** Something that the person at the keyboard can put right, said in one sentence. */
export class SetupProblem extends Error {}

export function findOnPath(...programs: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return programs
    .flatMap(program => folders.map(folder => join(folder, program)))
    .find(path => existsSync(path));
}

export function requireEmulatorPrograms(): void {
  if (!findOnPath('firebase')) {
    throw new SetupProblem(
      'The Firebase CLI is not on PATH: install it with "npm install -g firebase-tools@14".',
    );
  }
  if (!findOnPath('java')) {
    throw new SetupProblem(
      'Java is not on PATH: the Firestore emulator needs Java 17 or newer.',
    );
  }
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortFree(port))) {
      throw new SetupProblem(
        `Port ${port} is busy: stop what is using it, or set KITHBELL_PORT to the first of nine free ports.`,
      );
    }
  }
}
