import type {Household} from '../../services/family/types';
import type {SessionState} from '../../services/session/types';

/** What a member would need in order to come back. The admin can invite anyone back but themself. */
export function signOutRisk(
  {account, signInLost}: SessionState,
  {me, members}: Household,
): 'canReturn' | 'needsInvite' | 'losesAccount' | 'mustStay' {
  if (account?.email) {
    return 'canReturn';
  }
  if (me.role !== 'admin') {
    return 'needsInvite';
  }
  return members.length === 1 || signInLost ? 'losesAccount' : 'mustStay';
}
