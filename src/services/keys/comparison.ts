import {
  otherRole,
  type LinkMessage,
  type LinkRole,
  type LinkSide,
} from '@kithbell/contract/keys';
import type {Cryptography} from '../../ports/Cryptography';
import {openJson, purpose} from './envelope';
import type {PhoneIdentity} from './keyring';

const DIGITS = 6;

interface Party extends PhoneIdentity {
  nonce: string;
}

export interface ComparisonOptions {
  cryptography: Cryptography;
  familyId: string;
  role: LinkRole;
  own: PhoneIdentity;
  privateKey: string;
}

/**
 * One numeric comparison. Each phone commits to its identity and a nonce, and
 * opens its commitment to one other commitment only. Whoever stands between
 * them must therefore choose a public key before knowing the digits it gives.
 */
export interface Comparison {
  role: LinkRole;
  /** All that this phone has to say so far. A new object whenever it changes. */
  message(): LinkMessage;
  peer(): PhoneIdentity | null;
  digits(): string | null;
  hear(side: LinkSide | undefined): Promise<void>;
  /** Seals `value` for the phone that showed the same digits. */
  confirmWith(value: unknown): Promise<void>;
  /** Undefined unless that phone sealed it, in this attempt. */
  openConfirmation(sealed: string): Promise<unknown>;
  abandon(): void;
}

const partsOf = (party: Party): string[] => [
  party.deviceId,
  party.memberId,
  party.publicKey,
  party.nonce,
];

export async function beginComparison({
  cryptography,
  familyId,
  role,
  own,
  privateKey,
}: ComparisonOptions): Promise<Comparison> {
  const commit = (as: LinkRole, party: Party): Promise<string> =>
    cryptography.sha256(purpose('commitment', familyId, as, ...partsOf(party)));

  const me: Party = {...own, nonce: await cryptography.newKey()};
  const commitment = await commit(role, me);
  let message: LinkMessage = {
    publicKey: own.publicKey,
    commitment,
    reveal: null,
    confirmation: null,
    abandoned: false,
  };
  let peer: LinkSide | null = null;
  let agreed: {digits: string; key: string} | null = null;

  function abandon(): void {
    if (!message.abandoned) {
      message = {...message, abandoned: true};
    }
  }

  async function agreeWith(other: Party, promised: string): Promise<void> {
    if ((await commit(otherRole(role), other)) !== promised) {
      return abandon();
    }
    const parties = role === 'joiner' ? [me, other] : [other, me];
    const transcript = await cryptography.sha256(
      purpose('transcript', familyId, ...parties.flatMap(partsOf)),
    );
    const number = parseInt(transcript.slice(0, 12), 16) % 10 ** DIGITS;
    agreed = {
      digits: String(number).padStart(DIGITS, '0'),
      key: await cryptography.deriveKey(
        privateKey,
        other.publicKey,
        transcript,
        purpose('link'),
      ),
    };
  }

  async function hear(side: LinkSide | undefined): Promise<void> {
    if (message.abandoned) {
      return;
    }
    const isForMe =
      side !== undefined &&
      !side.abandoned &&
      (side.reveal?.peerCommitment ?? commitment) === commitment;
    if (!peer) {
      if (!isForMe) {
        return;
      }
      peer = side;
      message = {
        ...message,
        reveal: {nonce: me.nonce, peerCommitment: side.commitment},
      };
    }
    if (!isForMe || side.commitment !== peer.commitment) {
      abandon();
    } else if (side.reveal && !agreed) {
      // The platform refuses a public key that is not on the curve.
      await agreeWith(
        {...peer, nonce: side.reveal.nonce},
        peer.commitment,
      ).catch(abandon);
    }
  }

  return {
    role,
    message: () => message,
    peer: () => peer,
    digits: () => agreed?.digits ?? null,
    hear,
    abandon,
    async confirmWith(value) {
      const confirmation =
        agreed &&
        (await cryptography.seal(
          agreed.key,
          JSON.stringify(value),
          purpose('confirmation', role),
        ));
      message = {...message, confirmation};
    },
    openConfirmation: async sealed =>
      agreed
        ? openJson(
            cryptography,
            agreed.key,
            sealed,
            purpose('confirmation', otherRole(role)),
          )
        : undefined,
  };
}
