import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** A `PermissionStatus` for each `PermissionKind`, and a `WebFilterState`. */
export type AccessStatus = {
  call: string;
  sms: string;
  web: string;
  notify: string;
  contacts: string;
  chatMessages: string;
  background: string;
  webFilter: string;
  staysAwake: boolean;
};

/** Permissions, and what is really running. `kind` is a `PermissionKind`. */
export interface Spec extends TurboModule {
  /** For changes other than the app's coming to the front. */
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;

  getStatus(): Promise<AccessStatus>;
  /** Resolves when the prompt has closed, or the settings page has opened. */
  request(kind: string): Promise<void>;
  openSettings(kind: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KithbellAccess');
