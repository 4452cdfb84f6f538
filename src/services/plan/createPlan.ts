import {familyPaths} from '@kithbell/contract/family';
import type {Subscription} from '@kithbell/contract/vocabulary';
import {doc, query, where} from 'firebase/firestore';
import {createStore} from 'zustand/vanilla';
import {isBoolean, isNumber, nullOr, oneOf, shapeOf} from '../core/guards';
import {watchQuery} from '../core/watchQuery';
import {listenWhileActive, type Place} from '../family/listenWhileActive';
import type {Needs} from '../Services';
import {createCheckout} from './checkout';
import {createReceipts} from './receipts';
import type {Plan} from './types';

const KEY = 'subscription';
const DISMISSED = 'lapseDismissed';
const NEVER_SUBSCRIBED: Subscription = {status: 'none', renewsAt: null};

const isSubscription = shapeOf<Subscription>({
  status: oneOf(['active', 'past_due', 'canceled', 'none']),
  renewsAt: nullOr(isNumber),
});

export function createPlan(needs: Needs<'family' | 'settings'>): Plan {
  const {core, family, settings} = needs;
  const {data, lifetime, ports} = core;
  const receipts = createReceipts(core);
  const state = createStore(() => ({
    subscription: NEVER_SUBSCRIBED,
    lapsed: false,
  }));
  let dismissed = false;

  function show({status, renewsAt}: Subscription = NEVER_SUBSCRIBED): void {
    dismissed &&= status !== 'active';
    state.setState({
      subscription: {status, renewsAt},
      lapsed: !dismissed && (status === 'past_due' || status === 'canceled'),
    });
  }

  const save = (): Promise<void> =>
    data.write({[KEY]: state.getState().subscription, [DISMISSED]: dismissed});

  /** The web filter stops with the plan, perhaps while nobody has the app open. */
  async function announceLapse(familyId: string): Promise<void> {
    if (family.state.getState().household?.me.mode !== 'kid') {
      await settings.notify({
        id: 'lapse',
        category: 'familyHealth',
        title: core.i18n.t('plan.lapsed.title'),
        body: core.i18n.t('home.lapsed'),
        target: {screen: 'plan', id: familyId},
      });
    }
  }

  function listen({familyId}: Place): () => void {
    const db = ports.backend.firestore();
    const subscriptions = doc(db, familyPaths.subscription(familyId)).parent;
    const own = query(subscriptions, where('familyId', '==', familyId));
    return watchQuery<Subscription>(lifetime, own, stored => {
      const {status} = state.getState().subscription;
      show(stored.get(familyId));
      if (status === 'active' && state.getState().lapsed) {
        lifetime.run(() => announceLapse(familyId));
      }
      lifetime.run(save);
    });
  }

  return {
    ...createCheckout(needs, receipts),
    onSale: Boolean(ports.billing),
    state,
    dismissLapse() {
      dismissed = true;
      show(state.getState().subscription);
      return save();
    },
    async load() {
      dismissed = (await data.read(DISMISSED, isBoolean)) ?? false;
      show(await data.read(KEY, isSubscription));
      await receipts.load();
    },
    start() {
      receipts.start();
      listenWhileActive(lifetime, family.state, listen);
    },
  };
}
