import type {Platform} from '@kithbell/contract/vocabulary';

export interface PhoneInfo {
  platform: Platform;
  model: string;
  manufacturer: string;
  /** Such as `en-US`. */
  locale: string;
  /** Upper-case ISO codes, one for each SIM. */
  simRegions(): string[];
}

export interface PickedContact {
  name: string;
  number: string;
}

/** Hand-offs to and from the phone's other apps. */
export interface Handoff {
  share(message: string): Promise<void>;
  copy(text: string): Promise<void>;
  paste(): Promise<string>;
  dial(e164: string): Promise<void>;
  /** For a verified organisation's own site, never for a checked link. */
  openSite(domain: string): Promise<void>;
  /** Null when the user closes the picker. */
  pickContact(): Promise<PickedContact | null>;
  /** Both also deliver what opened the app. */
  onSharedText(listener: (text: string) => void): () => void;
  onAppLink(listener: (url: string) => void): () => void;
}

export interface Wakeups {
  /** The app came to the front, or the system gave it background time, which lasts until the listener settles. */
  onWake(listener: () => Promise<void>): () => void;
}
