import type {CallName, CallReply, CallRequest} from '@kithbell/contract/calls';
import {Refusal} from '@kithbell/contract/errors';
import {DEVICE_HEADER, endpointOf} from '@kithbell/contract/transport';
import {randomUUID} from 'node:crypto';
import {LOOPBACK} from '../../dev/emulatorAddress';
import type {TestServer} from './server';

export type TestAccount = Awaited<ReturnType<typeof newAccount>>;

/** A signed-in caller with no app behind it, for testing the functions alone. */
export async function newAccount({
  url,
  ports,
}: Pick<TestServer, 'url' | 'ports'>) {
  const signUp = await fetch(
    `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({returnSecureToken: true}),
    },
  );
  const {localId: userId, idToken}: {localId: string; idToken: string} =
    await signUp.json();
  const deviceId: string = randomUUID();

  /** Rejects with a Refusal, whose message is its code. */
  async function call<Name extends CallName>(
    name: Name,
    input: CallRequest<Name>,
    fromDeviceId = deviceId,
  ): Promise<CallReply<Name>> {
    const response = await fetch(`${url}/${endpointOf(name)}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${idToken}`,
        'content-type': 'application/json',
        [DEVICE_HEADER]: fromDeviceId,
      },
      body: JSON.stringify(input),
    });
    const {result, error} = await response.json();
    if (error) {
      throw new Refusal(error);
    }
    return result;
  }

  return {userId, deviceId, idToken, call};
}
