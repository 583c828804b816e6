export interface Digest {
  title: string;
  body: string;
}

export interface PushGateway {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it is still available, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Prepares this device to show digests and resolves to its stable token. */
  register(): Promise<string>;
  schedule(digest: Digest): Promise<void>;
  /** Reports taps on a digest, including one that launched the app. Returns the unsubscribe function. */
  addPressListener(listener: () => void): () => void;
  /** Sets what a background fetch runs. Must be called while the entry point loads. */
  setBackgroundHandler(handler: () => Promise<void>): void;
}
