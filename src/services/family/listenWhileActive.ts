import type {Member} from '@kithbell/contract/family';
import type {Lifetime, Watched} from '../core/types';
import type {FamilyState} from './types';

export type Place = Pick<Member, 'familyId' | 'userId'>;

/** Keeps listeners open while this phone is one of a family's. `listen` returns a function that closes them. */
export function listenWhileActive(
  lifetime: Lifetime,
  familyState: Watched<FamilyState>,
  listen: (place: Place) => () => void,
): void {
  lifetime.follow(
    familyState,
    ({phase, household}) =>
      phase === 'active' && {
        familyId: household.family.id,
        userId: household.me.userId,
      },
    place => (place ? listen(place) : undefined),
  );
}
