export interface Subscription {
  remove(): void;
}

/** One function that ends them all, as the ports return. */
export function removerOf(...subscriptions: Subscription[]): () => void {
  return () => subscriptions.forEach(subscription => subscription.remove());
}
