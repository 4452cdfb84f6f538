import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {familyPaths} from '@kithbell/contract/family';
import {keyPaths} from '@kithbell/contract/keys';
import {setLogLevel} from 'firebase/firestore';
import {LOOPBACK} from '../../../dev/emulatorAddress';
import {startServer, type TestServer} from '../../support/server';

const NOTICE = keyPaths.notice('home');
const LINK = `${keyPaths.links('home')}/phone`;
const GRANT = `${keyPaths.grants('home')}/grant`;

let server: TestServer;
let rules: RulesTestEnvironment;

const as = (userId: string | null) =>
  (userId
    ? rules.authenticatedContext(userId)
    : rules.unauthenticatedContext()
  ).firestore();

beforeAll(async () => {
  setLogLevel('silent');
  server = await startServer();
  rules = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: {host: LOOPBACK, port: server.ports.firestore},
  });
  const documents = {
    [familyPaths.membership('admin')]: {
      familyId: 'home',
      role: 'admin',
      mode: 'full',
    },
    [familyPaths.membership('child')]: {
      familyId: 'home',
      role: 'member',
      mode: 'kid',
    },
    [familyPaths.membership('stranger')]: {
      familyId: 'other',
      role: 'admin',
      mode: 'full',
    },
    [NOTICE]: {version: 1},
    [LINK]: {},
    [GRANT]: {userId: 'child'},
    [`${GRANT}-left-behind`]: {userId: 'removed'},
  };
  await Promise.all(
    Object.entries(documents).map(([path, data]) =>
      server.db.doc(path).set(data),
    ),
  );
});
afterAll(async () => {
  await rules.cleanup();
  await server.stop();
});

test.each([NOTICE, LINK, GRANT])(
  '%s is closed to outsiders, and no phone writes it',
  async path => {
    await assertSucceeds(as('child').doc(path).get());
    for (const outsider of [null, 'stranger', 'removed']) {
      await assertFails(as(outsider).doc(path).get());
      await assertFails(as(outsider).doc(path).parent.get());
    }
    for (const member of ['admin', 'child']) {
      const stored = as(member).doc(path);
      await assertFails(stored.parent.add({userId: member}));
      await assertFails(stored.update({version: 2}));
      await assertFails(stored.delete());
    }
  },
);

test('a grant is read only by its receiver, while in the family', async () => {
  await assertFails(as('admin').doc(GRANT).get());
  await assertFails(as('admin').doc(GRANT).parent.get());
  await assertFails(as('removed').doc(`${GRANT}-left-behind`).get());
});

test.each([
  ['families', 'id'],
  ['subscriptions', 'familyId'],
])('a query on %s finds only one’s own family', async (name, field) => {
  const search = (userId: string) =>
    as(userId).collection(name).where(field, '==', 'home').get();
  await assertSucceeds(search('child'));
  await assertFails(search('stranger'));
  await assertFails(as('admin').collection(name).get());
});
