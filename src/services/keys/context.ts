import {Refusal} from '@kithbell/contract/errors';
import type {Device} from '@kithbell/contract/family';
import type {KeyNotice} from '@kithbell/contract/keys';
import type {Core} from '../core/types';
import type {FamilyService, Household} from '../family/types';
import type {Keyring} from './keyring';
import {createRelay, type Relay} from './relay';
import {isBehind, isNewKeyDue, isSuperseded, mayLink} from './trust';
import {createVault, type Vault} from './vault';

/** What the parts of the key service share. */
export interface KeysContext {
  core: Core;
  family: FamilyService;
  vault: Vault;
  relay: Relay;
  /** Null unless this phone is one of a family's devices. */
  household(): Household | null;
  requireHousehold(): Household;
  notice(): KeyNotice | null;
  /** The keyring, unless the admin has since started afresh. */
  linkedRing(): Keyring | null;
  /** The keyring, if no phone that has gone can hold its newest key. */
  sealingRing(): Keyring | null;
  maySponsor(phone: Device): boolean;
}

export function createKeysContext(
  core: Core,
  family: FamilyService,
): KeysContext {
  const vault = createVault(core);
  const relay = createRelay(core);

  function household(): Household | null {
    const state = family.state.getState();
    return state.phase === 'active' ? state.household : null;
  }

  function notice(): KeyNotice | null {
    const heard = relay.state.getState().notice;
    return heard ?? vault.state.getState().held?.notice ?? null;
  }

  function linkedRing(): Keyring | null {
    const ring = vault.state.getState().held?.ring;
    return ring && !isSuperseded(ring, notice()) ? ring : null;
  }

  return {
    core,
    family,
    vault,
    relay,
    household,
    notice,
    linkedRing,
    requireHousehold() {
      const current = household();
      if (!current) {
        throw new Refusal('notMember');
      }
      return current;
    },
    maySponsor({id: deviceId, memberId}) {
      const ring = linkedRing();
      const current = household();
      const publicKey = relay.state.getState().links?.get(deviceId)
        ?.joiner?.publicKey;
      return (
        ring !== null &&
        current !== null &&
        mayLink(ring, current, core.identity.deviceId(), {
          deviceId,
          memberId,
          publicKey,
        })
      );
    },
    sealingRing() {
      const ring = linkedRing();
      const current = household();
      return ring &&
        current &&
        !isBehind(ring, notice()) &&
        !isNewKeyDue(ring, current)
        ? ring
        : null;
    },
  };
}
