import {checksumFrom} from '@kithbell/contract/watchList';
import {createHmac} from 'node:crypto';
import {sha256} from '../core/sha256';
import type {ServerContext} from '../core/types';

export {sha256};

export function checksumOf(text: string): string {
  return checksumFrom(sha256(text));
}

/** The same for the same parts, and meaningless to anyone without the server's secret. */
export function anonymousId(
  context: Pick<ServerContext, 'reportSecret'>,
  ...parts: Array<string | number>
): string {
  return createHmac('sha256', context.reportSecret())
    .update(JSON.stringify(parts))
    .digest('hex');
}
