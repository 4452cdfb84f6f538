import {createHash} from 'node:crypto';
import {existsSync, renameSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {BUILD, filesUnder, once, read, runTool} from '../harness';

export const CORE_SOURCES = filesUnder(
  'android/app/src/main/java/com/kithbell/core',
  '.kt',
);

/** Compiling is slow, so the result is kept until a source changes. */
export const compiledJar = once(() => {
  const sources = [...CORE_SOURCES, ...filesUnder('test/native/kotlin', '.kt')];
  const digest = createHash('sha256')
    .update(sources.map(read).join('\0'))
    .digest('hex');
  const folder = join(BUILD, 'kotlin');
  const jar = join(folder, `${digest}.jar`);
  if (!existsSync(jar)) {
    const unfinished = join(folder, 'unfinished.jar');
    rmSync(folder, {recursive: true, force: true});
    runTool('kotlinc', [
      ...sources,
      '-Werror',
      '-include-runtime',
      '-d',
      unfinished,
    ]);
    renameSync(unfinished, jar);
  }
  return jar;
});

function runMain(command: string, input?: string): string {
  return runTool(
    'java',
    ['-cp', compiledJar(), 'com.kithbell.checks.MainKt', command],
    input,
  );
}

/** Runs one suite of Main.kt, and returns its summary. */
export function runSuite(name: string): string {
  return runMain(name).trim();
}

/** Calls Bridge.kt, once for each list of an operation and its arguments. Null stands for an exception. */
export function callKotlin(calls: string[][]): Array<string | null> {
  const lines = calls.map(call =>
    call.map(text => Buffer.from(text).toString('base64')).join(' '),
  );
  return runMain('bridge', lines.join('\n'))
    .split(/\r?\n/)
    .slice(0, calls.length)
    .map(line =>
      line === '!' ? null : Buffer.from(line, 'base64').toString(),
    );
}
