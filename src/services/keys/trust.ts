import type {KeyNotice} from '@kithbell/contract/keys';
import type {Household} from '../family/types';
import {merged, pinOf, withPins, type Keyring, type Pin} from './keyring';

// The household and the notice are the server's word. They can take away what
// the keyring allows, but never make a phone trusted.

export function isListed(
  {devices, members}: Household,
  {deviceId, memberId}: Pick<Pin, 'deviceId' | 'memberId'>,
): boolean {
  return (
    members.some(member => member.id === memberId) &&
    devices.some(phone => phone.id === deviceId && phone.memberId === memberId)
  );
}

export const gonePins = (ring: Keyring, household: Household): Pin[] =>
  ring.pins.filter(pin => !isListed(household, pin));

export function isNewKeyDue(ring: Keyring, household: Household): boolean {
  return (
    household.family.departures > ring.newest.departures ||
    ring.removed.length > ring.newest.removals ||
    gonePins(ring, household).length > 0
  );
}

export const isBehind = (ring: Keyring, notice: KeyNotice | null): boolean =>
  notice !== null && notice.version > ring.newest.version;

/** The admin has started afresh since this phone was linked. */
export const isSuperseded = (
  ring: Keyring,
  notice: KeyNotice | null,
): boolean => isBehind(ring, notice) && notice?.lineage !== ring.lineage;

export const isAdminPhone = (ring: Keyring, deviceId: string): boolean =>
  pinOf(ring, deviceId)?.memberId === ring.admin.memberId;

/** The public key is known once the phone has begun to link. */
type Joiner = Pick<Pin, 'deviceId' | 'memberId'> &
  Partial<Pick<Pin, 'publicKey'>>;

/** The admin links any phone. Another adult links their own, and the admin's when the admin has no linked phone left. */
export function mayLink(
  ring: Keyring,
  household: Household,
  sponsorId: string,
  {deviceId, memberId, publicKey}: Joiner,
): boolean {
  const sponsor = pinOf(ring, sponsorId);
  const adminId = ring.admin.memberId;
  if (!sponsor || sponsor.memberId === adminId) {
    return sponsor !== undefined;
  }
  const isChild = household.members.some(
    ({id, mode}) => id === sponsor.memberId && mode === 'kid',
  );
  // A joiner is pinned before it has the keyring, and must be able to try again.
  const adminHasPhone = ring.pins.some(
    pin =>
      pin.memberId === adminId &&
      isListed(household, pin) &&
      (pin.deviceId !== deviceId || pin.publicKey !== publicKey),
  );
  return (
    !isChild &&
    (memberId === sponsor.memberId || (memberId === adminId && !adminHasPhone))
  );
}

/** A phone that an adult vouched for can be lost before the admin's next one hears of it, so that no key ever strikes it off. */
function withoutUnknownAdminPhones(ring: Keyring, renewed: Keyring): Keyring {
  return {
    ...ring,
    pins: ring.pins.filter(
      ({deviceId}) => !isAdminPhone(ring, deviceId) || pinOf(renewed, deviceId),
    ),
  };
}

/** Takes from another pinned phone's keyring only what that phone is entitled to say. */
export function withGrant(
  ring: Keyring,
  offered: Keyring,
  {senderId, receiverId}: {senderId: string; receiverId: string},
  household: Household,
): Keyring {
  // A phone that struck itself off could make its own key look safe from it.
  if (offered.lineage !== ring.lineage || offered.removed.includes(senderId)) {
    return ring;
  }
  const isForAdmin = isAdminPhone(ring, receiverId);
  if (isAdminPhone(ring, senderId)) {
    const isNewKey = offered.newest.version > ring.newest.version;
    return merged(
      isNewKey && !isForAdmin ? withoutUnknownAdminPhones(ring, offered) : ring,
      offered,
    );
  }

  const isAnothers = ({deviceId, memberId}: Pin): boolean =>
    [
      pinOf(ring, deviceId),
      household.devices.find(({id}) => id === deviceId),
    ].some(known => known && known.memberId !== memberId);
  // A second phone reaches the others through the admin, who must know every
  // holder of the key in order to shut it out later. The admin's own must be
  // listed, or an adult could vouch for a phone of theirs and take the role.
  const isWanted = (pin: Pin): boolean =>
    pin.memberId === ring.admin.memberId
      ? !isForAdmin && isListed(household, pin)
      : isForAdmin;
  return withPins(
    ring,
    offered.pins.filter(
      pin =>
        mayLink(ring, household, senderId, pin) &&
        isWanted(pin) &&
        !isAnothers(pin),
    ),
  );
}
