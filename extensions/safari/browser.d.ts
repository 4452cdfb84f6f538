/** The part of the WebExtensions API that the extension uses. */
declare const browser: {
  runtime: {
    getURL(path: string): string;
    sendMessage(url: string): Promise<'open' | 'stop' | undefined>;
    sendNativeMessage(
      application: string,
      request: import('./nativeMessages').NativeRequest,
    ): Promise<import('./nativeMessages').NativeReply | undefined>;
    onMessage: {
      addListener(
        listener: (
          url: string,
          sender: {tab?: {id?: number}; frameId?: number},
          respond: (answer: 'open' | 'stop') => void,
        ) => boolean,
      ): void;
    };
  };
  permissions: {
    contains(wanted: {origins: string[]}): Promise<boolean>;
    onRemoved: {addListener(listener: () => void): void};
  };
  tabs: {
    getCurrent(): Promise<{id: number}>;
    update(tabId: number, change: {url: string}): Promise<unknown>;
    remove(tabId: number): Promise<void>;
  };
};
