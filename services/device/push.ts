export interface PushGateway {
  register(): Promise<string | null>;
  onReceive(listener: () => void): () => void;
}
