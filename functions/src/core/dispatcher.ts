import {calls, type CallInput, type CallName} from '@kithbell/contract/calls';
import {documentId} from '@kithbell/contract/calls/fields';
import {Refusal, REFUSAL_STATUS, isRefusal} from '@kithbell/contract/errors';
import {SECOND} from '@kithbell/contract/time';
import {
  DEVICE_HEADER,
  DEVICE_SECRET_HEADER,
  type Envelope,
} from '@kithbell/contract/transport';
import type {IncomingHttpHeaders} from 'node:http';
import {logFailure} from './logFailure';
import {createRateLimiter} from './rateLimiter';
import {sha256} from './sha256';
import type {Caller, Handlers, ServerContext} from './types';

export interface RawCall {
  name: string;
  method: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer | undefined;
}

export type Dispatcher = (
  call: RawCall,
) => Promise<{status: number; envelope: Envelope<unknown>}>;

const isCallName = (name: string): name is CallName =>
  Object.hasOwn(calls, name);

function validated<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    throw new Refusal('invalidInput');
  }
}

/** The one way in: token, rate, size and shape are checked before any handler runs. */
export function createDispatcher(
  handlers: Handlers,
  context: ServerContext,
): Dispatcher {
  const mayProceed = createRateLimiter();

  async function authenticate({
    authorization,
  }: IncomingHttpHeaders): Promise<Pick<Caller, 'userId' | 'signedInAt'>> {
    const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
    try {
      const claims = await context.auth.verifyIdToken(token);
      return {userId: claims.uid, signedInAt: claims.auth_time * SECOND};
    } catch {
      throw new Refusal('unauthenticated');
    }
  }

  async function handle<Name extends CallName>(
    name: Name,
    {headers, body}: RawCall,
  ): Promise<unknown> {
    const {input: schema, perMinute, maxBytes} = calls[name];
    const {userId, signedInAt} = await authenticate(headers);
    if (!mayProceed(`${name} ${userId}`, perMinute, context.now())) {
      throw new Refusal('rateLimited');
    }
    if (body && body.length > maxBytes) {
      throw new Refusal('tooLarge');
    }
    const deviceId = validated(() => documentId.parse(headers[DEVICE_HEADER]));
    const secretHash = sha256(String(headers[DEVICE_SECRET_HEADER] ?? ''));
    const input = validated(() => schema.parse(JSON.parse(String(body))));
    return handlers[name](
      input as CallInput<Name>,
      {userId, signedInAt, deviceId, secretHash},
      context,
    );
  }

  return async call => {
    try {
      if (call.method !== 'POST' || !isCallName(call.name)) {
        throw new Refusal('notFound');
      }
      const result = await handle(call.name, call);
      return {status: 200, envelope: {result, serverTime: context.now()}};
    } catch (failure) {
      if (!isRefusal(failure)) {
        logFailure(call.name, failure);
      }
      const error = isRefusal(failure) ? failure.code : 'unavailable';
      return {
        status: REFUSAL_STATUS[error],
        envelope: {error, serverTime: context.now()},
      };
    }
  };
}
