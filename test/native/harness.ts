import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join, resolve} from 'node:path';

/** Throws to fail. A returned string is printed beside the name. */
export interface Check {
  name: string;
  run(): void | string | Promise<void | string>;
}

export const ROOT = resolve(__dirname, '../..');
export const BUILD = join(__dirname, 'build');

export function read(path: string): string {
  return readFileSync(resolve(ROOT, path), 'utf8');
}

/** Paths from the project's root, at any depth. */
export function filesUnder(folder: string, ending = ''): string[] {
  return readdirSync(resolve(ROOT, folder), {recursive: true, encoding: 'utf8'})
    .map(path => join(folder, path))
    .filter(
      path => path.endsWith(ending) && statSync(resolve(ROOT, path)).isFile(),
    )
    .sort();
}

/** Runs a program from PATH in the project's root, and returns what it printed. */
export function runTool(tool: string, args: string[], input = ''): string {
  const result = spawnSync(tool, args, {
    cwd: ROOT,
    input,
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  if ((result.error as NodeJS.ErrnoException | undefined)?.code === 'ENOENT') {
    throw new Error(
      `${tool} is not on PATH. docs/android.md says what these checks need.`,
    );
  }
  if (result.status !== 0) {
    throw new Error(
      `${tool} failed:\n${`${result.stdout}${result.stderr}`.slice(-8000)}`,
    );
  }
  return result.stdout;
}

/** Does the work once, and repeats its result or its error. */
export function once<Value>(work: () => Value): () => Value {
  let outcome: {value: Value} | {error: unknown} | undefined;
  return () => {
    try {
      outcome ??= {value: work()};
    } catch (error) {
      outcome = {error};
    }
    if ('error' in outcome) {
      throw outcome.error;
    }
    return outcome.value;
  };
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}
