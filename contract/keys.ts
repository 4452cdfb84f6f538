export const keyPaths = {
  notice: (familyId: string): string => `families/${familyId}/keys/current`,
  grants: (familyId: string): string => `families/${familyId}/keyGrants`,
  links: (familyId: string): string => `families/${familyId}/keyLinks`,
};

/** All that the server knows of the newest family key. */
export interface KeyNotice {
  /** Shared by the keys that follow from one fresh start. */
  lineage: string;
  version: number;
  /** The family's `departures` when the key was made. */
  departures: number;
}

/** One phone's keyring, wrapped for another. It outlives its sender, and so does not name it. */
export interface KeyGrant {
  /** The receiving phone and its account. */
  deviceId: string;
  userId: string;
  /** Rises with each keyring of the sender, so that a late request cannot undo a newer one. */
  revision: number;
  wrapped: string;
}

/** A grant's document id is the SHA-256 of this text, in hex. */
export const grantAddress = (senderId: string, receiverId: string): string =>
  `grant ${senderId} ${receiverId}`;

/** The joiner is the phone being linked, and the sponsor holds the key. */
export type LinkRole = 'joiner' | 'sponsor';

export const otherRole = (role: LinkRole): LinkRole =>
  role === 'joiner' ? 'sponsor' : 'joiner';

/** All that one phone has said in one attempt. The nullable fields fill in order. */
export interface LinkMessage {
  publicKey: string;
  commitment: string;
  /** Opens the commitment, in answer to the other phone's. */
  reveal: {nonce: string; peerCommitment: string} | null;
  /** Sealed under the attempt's key: the joiner's consent, or the sponsor's keyring. */
  confirmation: string | null;
  abandoned: boolean;
}

export interface LinkSide extends LinkMessage {
  deviceId: string;
  memberId: string;
}

/** Stored under the joiner's device id, until that phone is linked. */
export type Link = Partial<Record<LinkRole, LinkSide>>;
