import {familyPaths} from '@kithbell/contract/family';
import {doc, updateDoc} from 'firebase/firestore';
import {isString} from '../core/guards';
import type {Watched} from '../core/types';
import type {Needs} from '../Services';
import type {FamilyState} from './types';

export const SHARED_LOCALE = 'sharedLocale';

/** Keeps the language on the user's own User document. */
export function shareLocale(
  {core, settings}: Needs<'settings'>,
  familyState: Watched<FamilyState>,
): void {
  const {data, lifetime, ports} = core;

  async function send(): Promise<void> {
    const {phase, household} = familyState.getState();
    const locale = settings.state.getState().language;
    if (
      phase !== 'active' ||
      locale === (await data.read(SHARED_LOCALE, isString))
    ) {
      return;
    }
    await data.write({[SHARED_LOCALE]: undefined});
    const user = doc(
      ports.backend.firestore(),
      familyPaths.user(household.me.userId),
    );
    // Not awaited: offline, Firestore holds the write back. A failed one is sent again on waking.
    updateDoc(user, {locale})
      .then(() => data.write({[SHARED_LOCALE]: locale}))
      .catch(() => undefined);
  }

  lifetime.follow(
    settings.state,
    ({language}) => language,
    () => lifetime.run(send),
  );
  lifetime.onWake(send);
}
