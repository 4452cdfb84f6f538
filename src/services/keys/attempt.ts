import {otherRole, type Link, type LinkSide} from '@kithbell/contract/keys';
import type {Comparison} from './comparison';
import type {KeysContext} from './context';
import {
  adopted,
  isKeyring,
  isPinned,
  withLinkedPhone,
  type PhoneIdentity,
} from './keyring';
import {isListed, mayLink} from './trust';
import type {LinkAttempt} from './types';

/** A comparison, and what its two people have decided. It lives only in memory. */
export interface Attempt {
  comparison: Comparison;
  view(): LinkAttempt;
  confirm(): void;
  reject(): void;
  /** Takes every step that the relayed messages allow. */
  advance(link: Link | undefined): Promise<void>;
}

export function createAttempt(
  context: KeysContext,
  joinerId: string,
  comparison: Comparison,
  tellLinkedPhones: () => Promise<void>,
): Attempt {
  const {vault, core} = context;
  const {role} = comparison;
  let confirmed = false;
  let linked = false;

  function step(): LinkAttempt['step'] {
    if (linked || comparison.message().abandoned) {
      return linked ? 'linked' : 'failed';
    }
    if (comparison.digits() === null) {
      return 'waiting';
    }
    return confirmed ? 'confirmed' : 'compare';
  }

  /** It must be the phone and the member that the screen names. */
  function isAcceptable(peer: PhoneIdentity): boolean {
    const household = context.requireHousehold();
    const ring = context.linkedRing();
    if (role === 'joiner') {
      return peer.deviceId !== joinerId && isListed(household, peer);
    }
    return (
      peer.deviceId === joinerId &&
      isListed(household, peer) &&
      ring !== null &&
      mayLink(ring, household, core.identity.deviceId(), peer)
    );
  }

  async function takeKeyring(sponsor: LinkSide | undefined): Promise<void> {
    if (!comparison.message().confirmation) {
      await comparison.confirmWith(true);
    }
    if (!sponsor?.confirmation) {
      return;
    }
    const given = await comparison.openConfirmation(sponsor.confirmation);
    const peer = comparison.peer();
    // A sponsor that left itself out would keep the key through its own removal.
    if (!isKeyring(given) || !peer || !isPinned(given, peer)) {
      return comparison.abandon();
    }
    await vault.update(({ring}) => ({
      ring: adopted(ring, given),
      announced: 0,
      proposedLineage: null,
      successorId: null,
    }));
    linked = true;
  }

  async function giveKeyring(joiner: LinkSide | undefined): Promise<void> {
    const peer = comparison.peer();
    if (!peer || !joiner?.confirmation || comparison.message().confirmation) {
      return;
    }
    const consent = await comparison.openConfirmation(joiner.confirmation);
    if (consent !== true || step() !== 'confirmed' || !isAcceptable(peer)) {
      return comparison.abandon();
    }
    await vault.update(({ring, revision, announced}) => ({
      ring: ring && withLinkedPhone(ring, peer),
      announced:
        peer.memberId === ring?.admin.memberId ? revision + 1 : announced,
    }));
    // The others hear first, so that no phone holds the key without their knowing.
    await tellLinkedPhones();
    await comparison.confirmWith((await vault.read()).ring);
  }

  const hasGivenKeyring = (): boolean =>
    role === 'sponsor' && comparison.message().confirmation !== null;

  return {
    comparison,
    view: () => ({
      deviceId: joinerId,
      step: step(),
      digits: step() === 'failed' ? null : comparison.digits(),
    }),
    confirm() {
      confirmed ||= step() === 'compare';
    },
    reject() {
      if (!linked) {
        comparison.abandon();
      }
    },
    async advance(link) {
      // The joiner closes the link once it has stored the keyring.
      linked ||= !link && hasGivenKeyring() && step() === 'confirmed';
      const side = link?.[otherRole(role)];
      if (!linked && (comparison.peer() || (side && isAcceptable(side)))) {
        await comparison.hear(side);
      }
      if (step() === 'confirmed') {
        await (role === 'joiner' ? takeKeyring(side) : giveKeyring(side));
      }
    },
  };
}
