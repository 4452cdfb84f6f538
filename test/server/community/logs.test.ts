import * as logger from 'firebase-functions/logger';
import {inspect} from 'node:util';
import {sha256} from '../../../functions/src/community/hashes';
import {startServer} from '../../support/server';
import {newFamily} from './support';

jest.mock('firebase-functions/logger');

test('a failed lookup or report is logged without its prefix or hash', async () => {
  const server = await startServer();
  try {
    const member = await newFamily(server);
    const subjectHash = sha256('+12025550112');
    const prefix = subjectHash.slice(0, 5);
    jest
      .spyOn(server.db, 'getAll')
      .mockRejectedValue(
        new Error(`Too much contention on tallies/${subjectHash}`),
      );

    await expect(member.call('lookup', {prefix})).rejects.toThrow(
      'unavailable',
    );
    await expect(member.report(subjectHash)).rejects.toThrow('unavailable');
    const {calls} = jest.mocked(logger.error).mock;
    expect(calls.map(([message]) => message)).toEqual([
      'lookup failed',
      'report failed',
    ]);
    expect(inspect(calls, {depth: null})).not.toContain(prefix);
  } finally {
    await server.stop();
  }
});
