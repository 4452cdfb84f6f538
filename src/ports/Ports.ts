import type {Backend, Network} from './Backend';
import type {Billing} from './Billing';
import type {Clock} from './Clock';
import type {Cryptography} from './Cryptography';
import type {Notifier} from './Notifier';
import type {Permissions} from './Permissions';
import type {Handoff, PhoneInfo, Wakeups} from './Phone';
import type {PushGateway} from './PushGateway';
import type {Scorer} from './Scorer';
import type {Screening} from './Screening';
import type {KeyValueStorage, SecretStorage} from './storage';

/** Everything that an entry point hands to the app. */
export interface Ports {
  backend: Backend;
  network: Network;
  clock: Clock;
  cryptography: Cryptography;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  scorer: Scorer;
  phone: PhoneInfo;
  handoff: Handoff;
  wakeups: Wakeups;
  notifier: Notifier;
  permissions: Permissions;
  screening: Screening;
  /** Without it, alerts come by the Firestore listener alone. */
  push?: PushGateway;
  /** Without it, upgrades are not on sale. */
  billing?: Billing;
}
