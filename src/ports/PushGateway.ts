/** Names an alert and says nothing about it. */
export interface PushPayload {
  alertId: string;
}

export interface PushGateway {
  /** Resolves to the token by which other phones address this one. */
  register(): Promise<string>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (payload: PushPayload) => void): () => void;
  /** `recipientIds` are the tokens of the recipients' phones. */
  send(recipientIds: readonly string[], payload: PushPayload): Promise<void>;
}
