import {unique} from '../../domain/unique';
import {arrayOf, isNumber, isString, recordOf, shapeOf} from '../core/guards';

export interface PhoneIdentity {
  deviceId: string;
  memberId: string;
  publicKey: string;
}

/** A phone whose public key two people have checked. */
export interface Pin extends PhoneIdentity {
  /** Rises when the same phone is linked again. */
  serial: number;
}

export interface NewestKey {
  version: number;
  /** The server's count of departures when the key was made. */
  departures: number;
  /** The length of `removed` then. If it is longer now, a removed phone may hold the key. */
  removals: number;
}

/** The family's keys and who may hold them. Every part only grows, so a replayed keyring undoes nothing. */
export interface Keyring {
  lineage: string;
  /** By version. */
  keys: Record<string, string>;
  newest: NewestKey;
  pins: Pin[];
  removed: string[];
  admin: {memberId: string; term: number};
}

export interface MadeKey {
  key: string;
  version: number;
  departures: number;
}

export const isKeyring = shapeOf<Keyring>({
  lineage: isString,
  keys: recordOf(isString),
  newest: shapeOf({
    version: isNumber,
    departures: isNumber,
    removals: isNumber,
  }),
  pins: arrayOf(
    shapeOf<Pin>({
      deviceId: isString,
      memberId: isString,
      publicKey: isString,
      serial: isNumber,
    }),
  ),
  removed: arrayOf(isString),
  admin: shapeOf({memberId: isString, term: isNumber}),
});

export const pinOf = (ring: Keyring, deviceId: string): Pin | undefined =>
  ring.pins.find(pin => pin.deviceId === deviceId);

export function isPinned(ring: Keyring, phone: PhoneIdentity): boolean {
  const pin = pinOf(ring, phone.deviceId);
  return (
    pin?.memberId === phone.memberId &&
    pin.publicKey === phone.publicKey &&
    !ring.removed.includes(phone.deviceId)
  );
}

/** A key held ahead of its version would stand in for the one made to shut its maker out. */
const keysUpTo = (version: number, ring: Keyring | null): Keyring['keys'] =>
  Object.fromEntries(
    Object.entries(ring?.keys ?? {}).filter(
      ([held]) => Number(held) <= version,
    ),
  );

/** Trusts only its founder. Keys that the founder held before still open old data. */
export function freshKeyring(
  lineage: string,
  founder: PhoneIdentity,
  {key, version, departures}: MadeKey,
  before: Keyring | null,
): Keyring {
  return {
    lineage,
    keys: {...before?.keys, [version]: key},
    newest: {version, departures, removals: 0},
    pins: [{...founder, serial: 1}],
    removed: [],
    admin: {memberId: founder.memberId, term: 1},
  };
}

export function withNewKey(
  ring: Keyring,
  {key, version, departures}: MadeKey,
  goneDeviceIds: string[],
): Keyring {
  const removed = [...ring.removed, ...goneDeviceIds];
  return {
    ...ring,
    keys: {...ring.keys, [version]: key},
    newest: {version, departures, removals: removed.length},
    pins: ring.pins.filter(pin => !goneDeviceIds.includes(pin.deviceId)),
    removed,
  };
}

export function withPins(ring: Keyring, offered: Pin[]): Keyring {
  const pins = new Map<string, Pin>();
  for (const pin of [...ring.pins, ...offered]) {
    if (
      pin.serial > (pins.get(pin.deviceId)?.serial ?? 0) &&
      !ring.removed.includes(pin.deviceId)
    ) {
      pins.set(pin.deviceId, pin);
    }
  }
  return {...ring, pins: [...pins.values()]};
}

export function withLinkedPhone(
  ring: Keyring,
  {deviceId, memberId, publicKey}: PhoneIdentity,
): Keyring {
  const serial = (pinOf(ring, deviceId)?.serial ?? 0) + 1;
  return withPins(ring, [{deviceId, memberId, publicKey, serial}]);
}

export function withAdmin(ring: Keyring, memberId: string): Keyring {
  return {...ring, admin: {memberId, term: ring.admin.term + 1}};
}

/** Both must be of one lineage. */
export function merged(ring: Keyring, other: Keyring): Keyring {
  return withPins(
    {
      ...ring,
      keys: {...keysUpTo(other.newest.version, other), ...ring.keys},
      newest:
        other.newest.version > ring.newest.version ? other.newest : ring.newest,
      removed: unique([...ring.removed, ...other.removed]),
      admin: other.admin.term > ring.admin.term ? other.admin : ring.admin,
    },
    other.pins,
  );
}

/** Takes a keyring that may be of another lineage, keeping earlier keys for old data. */
export function adopted(before: Keyring | null, given: Keyring): Keyring {
  if (before?.lineage === given.lineage) {
    return merged(before, given);
  }
  const {version} = given.newest;
  return {
    ...given,
    keys: {...keysUpTo(version - 1, before), ...keysUpTo(version, given)},
  };
}
