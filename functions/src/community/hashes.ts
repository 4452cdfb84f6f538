import {checksumFrom} from '@kithbell/contract/watchList';
import {createHash, createHmac} from 'node:crypto';
import type {ServerContext} from '../core/types';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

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
