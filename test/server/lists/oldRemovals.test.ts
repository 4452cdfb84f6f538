import {
  listPaths,
  REMEMBERED_CHANGES,
  WHOLE_FAMILY,
} from '@kithbell/contract/lists';
import {FieldValue} from 'firebase-admin/firestore';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {familyIdOf} from '../membership/phones';
import {rowFor, syncAll, values} from './helpers';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('an old removal leaves the server, and a phone that was away still learns of it', async () => {
  const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
  const [removed, kept, later, unsent] = [1, 2, 3, 4].map(fictionalNumber);
  await ana.services.lists.block(removed, WHOLE_FAMILY);
  await ana.services.lists.block(kept, WHOLE_FAMILY);
  await syncAll(ana, dad);
  dad.setAirplaneMode(true);
  await dad.services.lists.block(unsent, WHOLE_FAMILY);
  expect(values(dad, 'blocked')).toContain(removed.value);

  const {id} = rowFor(ana, 'blocked', removed);
  const tombstone = server.db.doc(
    `${listPaths.entries(familyIdOf(ana))}/${id}`,
  );
  await ana.services.lists.remove(id);
  await syncAll(ana);
  expect((await tombstone.get()).get('removed')).toBe(true);
  await server.db
    .doc(listPaths.head(familyIdOf(ana)))
    .update({revision: FieldValue.increment(REMEMBERED_CHANGES - 1)});
  await ana.services.lists.block(later, WHOLE_FAMILY);
  await syncAll(ana);
  expect((await tombstone.get()).exists).toBe(false);

  dad.setAirplaneMode(false);
  await syncAll(dad, ana);
  await dad.restart();
  for (const phone of [ana, dad]) {
    expect(values(phone, 'blocked')).toEqual(
      [kept, later, unsent].map(({value}) => value),
    );
  }
});
