/** Each value must stay well under 1 MB. One key is written atomically; a batch is not. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/** Keys match `[A-Za-z0-9._-]+`. */
export interface SecretStore {
  /** A rejection means that the store is temporarily unavailable, not that the secret is gone. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
