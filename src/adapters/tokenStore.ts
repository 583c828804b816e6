export interface Credentials {
  token: string;
  /** Stored with the token so that a cold start without a network finds this user's cache. */
  userId: string;
}

export interface TokenStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
