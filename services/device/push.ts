/** Wakes the app to fetch its messages. It is optional: the socket and the list do the same job. */
export interface PushGateway {
  /** Gives this phone's address for pushes, or null if it can't have one. */
  register(): Promise<string | null>;
  /** Gives the function that stops listening. */
  onReceive(listener: () => void): () => void;
}
