import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {familyPaths, type Membership} from '@kithbell/contract/family';
import {SECOND} from '@kithbell/contract/time';
import {setLogLevel} from 'firebase/firestore';
import {LOOPBACK} from '../../../dev/emulatorAddress';
import {startServer} from '../../support/server';
import {ALLOWED, CALLERS, type Caller} from './expectations';

export type Rules = Awaited<ReturnType<typeof startRules>>;

/** In seconds, as in a token. */
const SIGN_IN_TIME = 1_800_000_000;

const PLACES = {
  stranger: {familyId: 'elsewhere', role: 'admin', mode: 'full'},
  child: {familyId: 'home', role: 'member', mode: 'kid'},
  unlinked: {familyId: 'home', role: 'member', mode: 'full'},
  member: {familyId: 'home', role: 'member', mode: 'essentials'},
  admin: {familyId: 'home', role: 'admin', mode: 'full'},
  owner: {familyId: 'home', role: 'member', mode: 'full'},
} as const;

/** Every field by which a rule could tie a document to a person or their family. */
export const about = (caller: Caller) => ({
  id: 'home',
  familyId: 'home',
  userId: caller,
  memberId: `${caller}-member`,
  locale: 'en',
});

/** Any failure but a denial fails the test. */
export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** The deployed rules over the table's documents, with a client for each caller. */
export async function startRules() {
  setLogLevel('silent');
  const server = await startServer();
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: {host: LOOPBACK, port: server.ports.firestore},
  });

  const batch = server.db.batch();
  for (const path of Object.keys(ALLOWED)) {
    batch.set(server.db.doc(path), about('owner'));
  }
  for (const [userId, place] of Object.entries(PLACES)) {
    const membership: Membership = {
      ...place,
      memberId: `${userId}-member`,
      vouched: userId !== 'unlinked',
      signIns: [SIGN_IN_TIME * SECOND],
    };
    batch.set(server.db.doc(familyPaths.membership(userId)), membership);
  }
  await batch.commit();

  const clients = new Map(
    CALLERS.map(caller => [
      caller,
      (caller === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller, {auth_time: SIGN_IN_TIME})
      ).firestore(),
    ]),
  );
  const as = (caller: Caller) => clients.get(caller)!;

  return {
    db: server.db,
    as,
    async whoMay(
      attempt: (
        client: ReturnType<typeof as>,
        caller: Caller,
      ) => Promise<unknown>,
    ) {
      const outcomes = await Promise.all(
        CALLERS.map(caller => isAllowed(attempt(as(caller), caller))),
      );
      return CALLERS.filter((_, index) => outcomes[index]);
    },
    async stop() {
      await environment.cleanup();
      await server.stop();
    },
  };
}
