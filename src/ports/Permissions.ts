export type PermissionKind =
  | 'call'
  | 'sms'
  | 'web'
  | 'notify'
  /** Android screens calls from saved contacts only with this. */
  | 'contacts'
  /** Android shows chat messages (RCS) only through notification access. */
  | 'chatMessages'
  /** Exemption from Android's battery limits, or iOS's background refresh. */
  | 'background';

export type PermissionStatus =
  | 'granted'
  | 'denied'
  | 'notAsked'
  /** The platform gives no way to tell. */
  | 'unknown'
  /** The platform has no such permission. */
  | 'unavailable';

export type WebFilterState = 'running' | 'stopped' | 'privateDns' | 'otherVpn';

export interface PhoneStatus {
  permissions: Record<PermissionKind, PermissionStatus>;
  webFilter: WebFilterState;
  /** The app keeps running, and so hears family alerts, after it is closed. */
  staysAwake: boolean;
}

export interface Permissions {
  status(): Promise<PhoneStatus>;
  /** Shows the system's prompt or settings page. Read `status` afterwards. */
  request(kind: PermissionKind): Promise<void>;
  openSettings(kind: PermissionKind): Promise<void>;
  /** Fires when the status may have changed. */
  onChange(listener: () => void): () => void;
}
