export interface Connectivity {
  /** Rereads the network state. An unknown state counts as online. */
  checkIsOnline(): Promise<boolean>;
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
