import type {LinkSide} from '@kithbell/contract/keys';
import type {Household} from '../family/types';
import type {KeysContext} from './context';
import {pinOf} from './keyring';
import {isAdminPhone} from './trust';
import type {KeysState, LinkAttempt} from './types';
import {isFoundingPhone} from './upkeep';

const isAsking = (side: LinkSide | undefined): boolean =>
  side !== undefined && !side.abandoned && !side.reveal;

export function describeKeys(
  context: KeysContext,
  household: Household,
  ownAttempts: LinkAttempt[],
): KeysState {
  const ownId = context.core.identity.deviceId();
  const {links} = context.relay.state.getState();
  const ring = context.linkedRing();
  const isAboutToMakeKey =
    !ring && !context.notice() && isFoundingPhone(household);

  // A pinned phone that has not closed its link may never have got the keyring.
  const unlinked = household.devices.filter(({id}) =>
    id === ownId
      ? !ring && !isAboutToMakeKey
      : ring && (!pinOf(ring, id) || links?.get(id)?.joiner),
  );
  const unlinkedDeviceIds = unlinked.map(({id}) => id);
  const linkableDeviceIds = unlinked
    .filter(context.maySponsor)
    .map(({id}) => id);

  const attempts: KeysState['attempts'] = {};
  for (const {id} of household.devices) {
    const own = ownAttempts.find(({deviceId}) => deviceId === id);
    const isAsked =
      id === ownId
        ? isAsking(links?.get(id)?.sponsor)
        : isAsking(links?.get(id)?.joiner) && linkableDeviceIds.includes(id);
    const isOutdated = unlinkedDeviceIds.includes(id)
      ? own?.step === 'linked'
      : own?.step === 'waiting' && !links?.has(id);
    if (own && !isOutdated) {
      attempts[id] = own;
    } else if (isAsked) {
      attempts[id] = {deviceId: id, step: 'waiting', digits: null};
    }
  }

  return {
    linked: ring !== null,
    keyVersion: context.vault.state.getState().held?.ring?.newest.version ?? 0,
    canSeal: context.sealingRing() !== null,
    offerFreshStart:
      household.me.role === 'admin' &&
      !isAboutToMakeKey &&
      !(ring && isAdminPhone(ring, ownId)),
    unlinkedDeviceIds,
    linkableDeviceIds,
    attempts,
  };
}
