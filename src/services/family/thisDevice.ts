import type {Device} from '@kithbell/contract/family';
import type {Needs} from '../Services';

/** This phone as the family sees it. */
export function thisDevice({
  core,
  family,
}: Needs<'family'>): Device | undefined {
  return family.state
    .getState()
    .household?.devices.find(({id}) => id === core.identity.deviceId());
}
