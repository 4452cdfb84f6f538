import {calls} from '@kithbell/contract/calls';
import {MINUTE} from '@kithbell/contract/time';
import {DEVICE_HEADER, endpointOf} from '@kithbell/contract/transport';
import {newAccount, type TestAccount} from '../../support/account';
import {expired} from '../../support/faultyPorts';
import {startServer, type TestServer} from '../../support/server';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startServer();
  account = await newAccount(server);
});
afterAll(() => server.stop());

async function refusalOf(
  name: string,
  body: string,
  authorization = `Bearer ${account.idToken}`,
) {
  const reply = await fetch(`${server.url}/${endpointOf(name)}`, {
    method: 'POST',
    headers: {authorization, [DEVICE_HEADER]: account.deviceId},
    body,
  });
  return (await reply.json()).error;
}

describe.each(Object.entries(calls))('%s', (name, {maxBytes}) => {
  test('refuses a missing, garbled or expired token', async () => {
    for (const token of [
      '',
      'Bearer nonsense',
      expired(`Bearer ${account.idToken}`),
    ]) {
      expect(await refusalOf(name, '{}', token)).toBe('unauthenticated');
    }
  });

  test('refuses malformed and oversized input', async () => {
    for (const body of ['', '{', 'null', '[]', '"text"', '7']) {
      expect(await refusalOf(name, body)).toBe('invalidInput');
    }
    expect(
      await refusalOf(name, JSON.stringify({padding: 'x'.repeat(maxBytes)})),
    ).toBe('tooLarge');
  });
});

test('an unknown call is not found', async () => {
  expect(await refusalOf('constructor', '{}')).toBe('notFound');
});

test('past its rate one account is refused until the next minute, and no other is', async () => {
  const other = await newAccount(server);
  server.clock.advance(MINUTE - (server.clock.now() % MINUTE));
  for (let call = 0; call < calls.createFamily.perMinute; call++) {
    expect(await refusalOf('createFamily', '{}')).toBe('invalidInput');
  }
  expect(await refusalOf('createFamily', '{}')).toBe('rateLimited');
  expect(await refusalOf('createFamily', '{}', `Bearer ${other.idToken}`)).toBe(
    'invalidInput',
  );
  server.clock.advance(MINUTE);
  expect(await refusalOf('createFamily', '{}')).toBe('invalidInput');
});
