import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import {loadSamples} from '../../../dev/samples/load';
import {logged} from '../../../functions/operator/changeLog';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {number} from './support';

let server: TestServer;
let admin: TestPhone;

beforeAll(async () => {
  server = await startServer();
  await logged(
    server.context,
    {action: 'import', target: 'samples', reason: 'Test'},
    () => loadSamples(server.context),
  );
  [admin] = await startFamily(server, ['Ana']);
  await admin.services.reports.report(number('+12025550155'), 'scam');
  await admin.settled();
});
afterAll(() => server.stop());

test.each([
  'reports',
  'reportAllowances',
  'tallies',
  'verifiedRecords',
  'reputation',
  'directory',
  'watchList',
  'watchListShards',
  'watchListDeltas',
  'watchListQueue',
  'watchListCandidates',
  'operatorLog',
])("not even a premium family's admin reads or writes %s", async name => {
  const client = admin.runtime.ports.backend.firestore();
  const [existing] = await server.db.collection(name).listDocuments();
  for (const attempt of [
    () => getDoc(doc(client, existing.path)),
    () => getDocs(collection(client, name)),
    () => setDoc(doc(client, name, 'new'), {label: 'scam'}),
    () => setDoc(doc(client, existing.path), {label: 'safe'}, {merge: true}),
    () => deleteDoc(doc(client, existing.path)),
  ]) {
    await expect(attempt()).rejects.toMatchObject({code: 'permission-denied'});
  }
});
