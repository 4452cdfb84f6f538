import type {Member} from '@kithbell/contract/family';
import type {OpenInvite} from '@kithbell/contract/invites';
import type {Roster} from '@kithbell/contract/roster';
import type {Mode} from '@kithbell/contract/vocabulary';
import type {Service, Watched} from '../core/types';

export type {OpenInvite};

export interface Household extends Roster {
  me: Member;
}

export type FamilyState =
  /** `loading` and `unreachable`: signed in, and it is not yet known whether there is a family. */
  | {
      phase: 'signedOut' | 'loading' | 'unreachable' | 'noFamily';
      household: null;
    }
  /** `newPhone`: the account is a member, and this phone is not yet one of its devices. */
  | {phase: 'newPhone' | 'active'; household: Household};

export interface Person {
  displayName: string;
  /** E.164. It reaches the family sealed, once the phone is linked. */
  ownNumber: string | null;
}

export interface FamilyService extends Service {
  state: Watched<FamilyState>;
  /** The number typed on Create or Join, kept until the lists have taken it. */
  unsharedNumber: Watched<{number: string | null}>;
  clearUnsharedNumber(): Promise<void>;
  /** Tries again after `unreachable`. */
  retry(): void;
  /** Asks the server now, without waiting for the listeners. */
  refresh(): Promise<void>;
  /** These three resolve once the phase is `active`. The last two can reject with `deviceLimit`. */
  create(familyName: string, person: Person): Promise<void>;
  join(code: string, person: Person): Promise<void>;
  addThisPhone(replaceDeviceId: string | null): Promise<void>;
  createInvite(replaceMemberId?: string): Promise<OpenInvite>;
  listInvites(): Promise<OpenInvite[]>;
  revokeInvite(code: string): Promise<void>;
  setMode(memberId: string, mode: Mode): Promise<void>;
  /** Rejects with `premiumRequired` for more than one on the free plan. */
  setTrustedRecipients(memberId: string, recipientIds: string[]): Promise<void>;
  removeMember(memberId: string): Promise<void>;
  removePhone(deviceId: string): Promise<void>;
  /** The server's half. Screens call `keys.transferAdmin`, which also tells the linked phones. */
  transferAdmin(memberId: string): Promise<void>;
  /** For another adult, once the admin's phones have been silent for 30 days. */
  claimAdmin(): Promise<void>;
  leave(): Promise<void>;
}
