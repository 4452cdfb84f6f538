import {useStore} from 'zustand';
import {asksForAnswer} from '../../services/alerts/alertNotice';
import {useAction, useHousehold, useServices} from '../../shared/hooks';
import type {Action} from '../../shared/hooks/useAction';

/**
 * Seen holds for the whole family, so only the admin can do this, and it leaves
 * out emergency calls and whatever a relative is waiting to have answered.
 */
export function useMarkAllSeen(): Action<[]> & {count: number} {
  const inbox = useServices().alerts;
  const {me, isAdmin} = useHousehold();
  const unseen = useStore(inbox.state, state => state.alerts).filter(
    alert =>
      isAdmin &&
      alert.state === 'new' &&
      alert.memberId !== me.id &&
      alert.kind !== 'emergencyCall' &&
      !asksForAnswer(alert),
  );
  const action = useAction(async () => {
    for (const {id} of unseen) {
      await inbox.markSeen(id);
    }
  });
  return {...action, count: unseen.length};
}
