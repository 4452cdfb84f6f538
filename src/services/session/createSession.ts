import {isRefusal, Refusal} from '@kithbell/contract/errors';
import {
  EmailAuthProvider,
  linkWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import {createStore} from 'zustand/vanilla';
import {isString, nullOr, shapeOf} from '../core/guards';
import type {Needs} from '../Services';
import {depart, unansweredDeparture} from './departure';
import type {Account, Session, SessionState} from './types';
import {withAuth} from './withAuth';

const KEY = 'account';
const isAccount = shapeOf<Account>({userId: isString, email: nullOr(isString)});

export function createSession({core}: Needs): Session {
  const {data, lifetime, ports} = core;
  const state = createStore<SessionState>(() => ({
    account: null,
    signInLost: false,
  }));

  async function adopt({uid, email}: User): Promise<void> {
    const account: Account = {userId: uid, email};
    state.setState({account, signInLost: false});
    await data.write({[KEY]: account});
  }

  async function reconcile(user: User | null): Promise<void> {
    const {account} = state.getState();
    if (user && (!account || account.userId === user.uid)) {
      if (account?.email !== user.email) {
        await adopt(user);
      }
    } else if (account) {
      state.setState({signInLost: true});
      // An account that was asked to go and has gone: only the answer was lost.
      const departure = await unansweredDeparture(core);
      if (departure) {
        await core.wipe(departure);
      }
    }
  }

  /** One account's data must never open under another's sign-in. */
  async function signInAsOwner(
    auth: Auth,
    email: string,
    password: string,
  ): Promise<User> {
    const stopGuarding = auth.beforeAuthStateChanged(user => {
      const {account} = state.getState();
      if (user && account && account.userId !== user.uid) {
        throw new Refusal('signInRefused');
      }
    });
    const {user} = await signInWithEmailAndPassword(
      auth,
      email,
      password,
    ).finally(stopGuarding);
    return user;
  }

  async function linkEmail(
    auth: Auth,
    email: string,
    password: string,
  ): Promise<User> {
    if (!auth.currentUser) {
      throw new Refusal('unauthenticated');
    }
    const credential = EmailAuthProvider.credential(email, password);
    try {
      return (await linkWithCredential(auth.currentUser, credential)).user;
    } catch (error) {
      // After a lost reply the email is already ours, and signing in proves it.
      return signInAsOwner(auth, email, password).catch(() =>
        Promise.reject(error),
      );
    }
  }

  return {
    state,
    async load() {
      state.setState({account: (await data.read(KEY, isAccount)) ?? null});
    },
    start() {
      const auth = ports.backend.auth();
      lifetime.onEnd(
        auth.onAuthStateChanged(user => lifetime.run(() => reconcile(user))),
      );
    },
    async signIn() {
      if (!state.getState().account) {
        await withAuth(core, async auth =>
          adopt(auth.currentUser ?? (await signInAnonymously(auth)).user),
        );
      }
    },
    signInWithEmail: (email, password) =>
      withAuth(core, auth => signInAsOwner(auth, email, password).then(adopt)),
    addEmail: (email, password) =>
      withAuth(core, auth => linkEmail(auth, email, password).then(adopt)),
    async sendPasswordReset(email) {
      try {
        await withAuth(core, auth => {
          auth.languageCode = core.i18n.language;
          return sendPasswordResetEmail(auth, email);
        });
      } catch (error) {
        // Saying that an address is unknown would tell strangers who has an account.
        if (!isRefusal(error, 'wrongEmailOrPassword')) {
          throw error;
        }
      }
    },
    signOut: () =>
      state.getState().signInLost
        ? core.wipe('signedOut')
        : depart(core, 'signedOut'),
    deleteAccount: () => depart(core, 'deleted'),
  };
}
