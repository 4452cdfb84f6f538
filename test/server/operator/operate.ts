import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {emulatorEnvironment} from '../../emulator/adminContext';
import type {TestServer} from '../../support/server';

/** Runs the real command against `server`, or with no server or credentials at all. */
export function operate(server: TestServer | null, ...words: string[]) {
  const project = server ? ['--project', server.projectId] : [];
  const env = {
    PATH: process.env.PATH,
    METADATA_SERVER_DETECTION: 'none',
    ...(server && emulatorEnvironment(server.ports)),
  };
  return new Promise<{failed: boolean; stdout: string; stderr: string}>(
    resolve =>
      execFile(
        process.execPath,
        ['--import', 'tsx', 'functions/operator/main.ts', ...words, ...project],
        {cwd: join(__dirname, '../../..'), env},
        (error, stdout, stderr) =>
          resolve({failed: error !== null, stdout, stderr}),
      ),
  );
}
