import type { Credentials, ProviderType } from '../../src/ports/providers';

export interface LocalServerOptions {
  /** Where accounts and objects persist between runs. */
  dataDirectory: string;
  /** The origin that clients use, if a proxy stands in front. Defaults to the server's own. */
  publicOrigin?: string;
}

export interface TestAccount {
  /** Unique across all servers, for example `webdav-1`. */
  id: string;
  type: ProviderType;
  label: string;
  quotaBytes: number | null;
  /** Credentials that open a connection without an interactive sign-in. */
  credentials: Credentials;
  identity: string;
  displayName: string;
}

export interface StoredObject {
  /** Relative to the account's `Tarn` directory. */
  path: string;
  sizeBytes: number;
}

/** A failure that the server reports for one account, in its provider's own error format. */
export type AccountFault = 'unreachable' | 'auth' | 'full' | 'throttled';

/** A storage server on an ephemeral loopback port, with the controls that tests and the panel use. */
export interface LocalServer {
  origin: string;
  accounts: TestAccount[];
  getFault(accountId: string): AccountFault | null;
  setFault(accountId: string, fault: AccountFault | null): Promise<void>;
  setQuota(accountId: string, quotaBytes: number | null): Promise<void>;
  /** The space that other apps use. Absent if the provider reports no usage. */
  setExternalUsage?(accountId: string, usedBytes: number): Promise<void>;
  listObjects(accountId: string): Promise<StoredObject[]>;
  readObject(accountId: string, path: string): Promise<Uint8Array>;
  deleteObject(accountId: string, path: string): Promise<void>;
  /** Flips one bit. A provider that reports hashes then reports the new one. */
  corruptObject(accountId: string, path: string): Promise<void>;
  /** Sets the modification time to `ageMs` ago. Only the S3 and WebDAV servers can. */
  backdateObject?(accountId: string, path: string, ageMs: number): Promise<void>;
  /** Deletes every object and clears faults and quota overrides. */
  reset(): Promise<void>;
  close(): Promise<void>;
}
