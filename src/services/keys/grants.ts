import {grantAddress} from '@kithbell/contract/keys';
import type {Household} from '../family/types';
import type {KeysContext} from './context';
import {openJson, purpose} from './envelope';
import {adopted, isKeyring, pinOf, type Keyring, type Pin} from './keyring';
import {isAdminPhone, isListed, withGrant} from './trust';
import type {Held} from './vault';

type Peer = Pick<Pin, 'deviceId' | 'publicKey'>;

interface Offer {
  senderId: string;
  ring: Keyring;
}

/** Revisions, by grant id. */
export type GrantsRead = Record<string, number>;

export interface Grants {
  wrap(
    ring: Keyring,
    receivers: Peer[],
  ): Promise<Array<{deviceId: string; wrapped: string}>>;
  /** Takes a keyring that this phone published. */
  keepOwn(ring: Keyring): Promise<void>;
  receive(household: Household): Promise<GrantsRead>;
  send(household: Household): Promise<void>;
}

/** Earlier news first: it was sent while its sender was still entitled to send it. */
const byAge = ({ring: one}: Offer, {ring: other}: Offer): number =>
  one.admin.term - other.admin.term ||
  one.newest.version - other.newest.version;

export function createGrants(context: KeysContext): Grants {
  const {core, vault, relay} = context;
  const {identity, server} = core;
  const {cryptography} = core.ports;
  const opened = new Map<string, {wrapped: string; ring: Keyring}>();

  /** Only the two phones can derive the key, so whatever opens under it came from the other. */
  async function channel(
    peer: Peer,
    senderId: string,
    receiverId: string,
  ): Promise<{key: string; use: string}> {
    const familyId = context.requireHousehold().family.id;
    const use = purpose('grant', familyId, senderId, receiverId);
    const {privateKey} = await identity.keyPair();
    const key = await cryptography.deriveKey(
      privateKey,
      peer.publicKey,
      familyId,
      use,
    );
    return {key, use};
  }

  const wrap: Grants['wrap'] = (ring, receivers) =>
    Promise.all(
      receivers.map(async receiver => {
        const {deviceId} = receiver;
        const {key, use} = await channel(
          receiver,
          identity.deviceId(),
          deviceId,
        );
        return {
          deviceId,
          wrapped: await cryptography.seal(key, JSON.stringify(ring), use),
        };
      }),
    );

  async function offerFrom(sender: Peer): Promise<Offer | null> {
    const senderId = sender.deviceId;
    const address = await cryptography.sha256(
      grantAddress(senderId, identity.deviceId()),
    );
    const wrapped = relay.state.getState().grants?.get(address)?.wrapped;
    const known = opened.get(senderId);
    if (!wrapped || known?.wrapped === wrapped) {
      return known ? {senderId, ring: known.ring} : null;
    }
    // One unusable public key must not keep the other grants from being read.
    const ring = await channel(sender, senderId, identity.deviceId()).then(
      ({key, use}) => openJson(cryptography, key, wrapped, use),
      () => undefined,
    );
    if (!isKeyring(ring)) {
      return null;
    }
    opened.set(senderId, {wrapped, ring});
    return {senderId, ring};
  }

  async function keepOwn(published: Keyring): Promise<void> {
    await vault.update(({ring, proposedLineage}) => {
      // The server may have held a fresh start back until there were later keys.
      if (
        published.lineage === proposedLineage &&
        published.newest.version > (ring?.newest.version ?? 0)
      ) {
        return {
          ring: adopted(ring, published),
          proposedLineage: null,
          successorId: null,
        };
      }
      return published.lineage === ring?.lineage
        ? {ring: adopted(ring, published)}
        : {};
    });
  }

  /** One grant can make another's sender trusted, so this goes round until nothing changes. */
  async function takeOffers(household: Household): Promise<void> {
    const before = await vault.read();
    const receiverId = identity.deviceId();
    const senders =
      before.ring?.pins.filter(pin => pin.deviceId !== receiverId) ?? [];
    const offers = (await Promise.all(senders.map(offerFrom)))
      .filter(offer => offer !== null)
      .sort(byAge);
    const after = await vault.update(({ring}) => ({
      ring:
        ring && ring === before.ring
          ? offers.reduce(
              (sum, {senderId, ring: offered}) =>
                withGrant(sum, offered, {senderId, receiverId}, household),
              ring,
            )
          : ring,
    }));
    if (after.ring !== before.ring) {
      await takeOffers(household);
    }
  }

  /** The admin's phones tell everyone. Another adult's tell the admin's of a second phone. */
  function revisionOwed(held: Held, ring: Keyring, receiver: Pin): number {
    const ownId = identity.deviceId();
    const memberId = pinOf(ring, ownId)?.memberId;
    const ownPhones = ring.pins.filter(pin => pin.memberId === memberId);
    return isAdminPhone(ring, ownId) ||
      (ownPhones.length > 1 && isAdminPhone(ring, receiver.deviceId))
      ? held.revision
      : held.announced;
  }

  return {
    wrap,
    keepOwn,
    async receive(household) {
      const heard = [...(relay.state.getState().grants ?? [])];
      const {publicKey} = await identity.keyPair();
      const own = await offerFrom({deviceId: identity.deviceId(), publicKey});
      if (own) {
        await keepOwn(own.ring);
      }
      await takeOffers(household);
      return Object.fromEntries(
        heard.map(([id, {revision}]) => [id, revision]),
      );
    },
    async send(household) {
      const held = await vault.read();
      const {ring, revision} = held;
      if (!ring || !context.linkedRing() || household.me.mode === 'kid') {
        return;
      }
      const receivers = ring.pins.filter(
        pin =>
          pin.deviceId !== identity.deviceId() &&
          isListed(household, pin) &&
          (held.sent[pin.deviceId] ?? 0) < revisionOwed(held, ring, pin),
      );
      if (receivers.length > 0) {
        await server.call('sendKeyGrants', {
          revision,
          grants: await wrap(ring, receivers),
        });
        const sent = ring.pins.map(
          pin =>
            [
              pin.deviceId,
              receivers.includes(pin)
                ? revision
                : (held.sent[pin.deviceId] ?? 0),
            ] as const,
        );
        await vault.update(() => ({sent: Object.fromEntries(sent)}));
      }
    },
  };
}
