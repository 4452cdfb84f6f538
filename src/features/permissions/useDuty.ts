import type {Duty} from '../../services/coverage/channels';
import {useHousehold, useServices} from '../../shared/hooks';

export function useDuty(): Duty {
  const {me, family} = useHousehold();
  const {platform} = useServices().core.ports.phone;
  return {platform, mode: me.mode, planId: family.planId};
}
