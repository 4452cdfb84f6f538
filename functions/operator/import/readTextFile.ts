import {readFile, stat} from 'node:fs/promises';
import {OperatorError} from '../OperatorError';

const MAX_MEGABYTES = 100;

export async function readTextFile(path: string): Promise<string> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) {
    throw new OperatorError(`There is no file at ${path}.`);
  }
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw new OperatorError(`The file is over ${MAX_MEGABYTES} MB; split it.`);
  }
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new OperatorError(
      'The file is not UTF-8 text; save it as "CSV UTF-8".',
    );
  }
}
