import type {Service, Watched} from '../core/types';

export interface LinkAttempt {
  /** The phone being linked. */
  deviceId: string;
  /** `compare`: show the digits. `confirmed`: waiting for the other person. */
  step: 'waiting' | 'compare' | 'confirmed' | 'linked' | 'failed';
  digits: string | null;
}

export interface KeysState {
  /** This phone holds a family key. */
  linked: boolean;
  /** The newest key that this phone holds; 0 with none. */
  keyVersion: number;
  /** False until this phone is linked, and while a new key is due. */
  canSeal: boolean;
  /** This is the admin's phone, but the linked phones would not take a key from it. */
  offerFreshStart: boolean;
  /** The family's phones that are not linked yet, as far as this phone knows. */
  unlinkedDeviceIds: string[];
  /** Those of them that this phone may link. */
  linkableDeviceIds: string[];
  /** Comparisons that this phone is in or is asked to join, by the phone being linked. */
  attempts: Record<string, LinkAttempt>;
}

export interface Sealed {
  keyVersion: number;
  ciphertext: string;
}

export interface FamilyKeys extends Service {
  state: Watched<KeysState>;
  /**
   * Pads `value` as JSON and binds it to the family, `documentId` and the key
   * version. Rejects with `notLinked` when this phone holds no key fit for use.
   */
  seal(documentId: string, value: unknown): Promise<Sealed>;
  /** Undefined when this phone lacks the key or the data is not genuine. Rejects when the secrets cannot be read. */
  open(documentId: string, sealed: Sealed): Promise<unknown>;
  /**
   * Starts, joins or retries a comparison; one under way carries on. The phone
   * being linked passes its own id. Only a person may retry a failed one, since
   * each attempt gives the server a guess at the digits.
   */
  beginLink(deviceId: string): Promise<void>;
  confirmLink(deviceId: string): Promise<void>;
  /** The digits differ. */
  rejectLink(deviceId: string): Promise<void>;
  /** For the admin: a new key, after which every other phone links again. */
  startAfresh(): Promise<void>;
  /** Rejects with `notLinked` unless this phone and one of that member's are linked. */
  transferAdmin(memberId: string): Promise<void>;
}
