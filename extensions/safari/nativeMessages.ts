/** What the extension can ask of SafariHandler.swift. Only a stopped page's address is ever sent. */
export type NativeRequest =
  | {type: 'snapshot'; heldRevision: string}
  | {type: 'shard'; index: number}
  | {type: 'stopped'; url: string}
  | {type: 'heartbeat'; allSites: boolean; working: boolean};

export interface NativeReply {
  /** Changes whenever the app publishes. Empty while nothing is published. */
  revision?: string;
  /** The shard, or the snapshot unless it is the one already held. */
  text?: string;
  error?: string;
}

export type SendNative = (request: NativeRequest) => Promise<NativeReply>;
