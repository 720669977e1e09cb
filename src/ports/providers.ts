import type { LinkProvider, StorageProvider } from './storage';

export const PROVIDER_TYPES = [
  'googleDrive',
  'oneDrive',
  'dropbox',
  'telegram',
  's3',
  'webdav',
] as const;

export type ProviderType = (typeof PROVIDER_TYPES)[number];

/** Kept only in the secure store. */
export type Credentials = Record<string, string>;

export type S3Credentials = {
  /** Normalised: has a scheme and no trailing slash. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export type WebDavCredentials = {
  /** Normalised: has a scheme and no trailing slash. */
  url: string;
  username: string;
  password: string;
};

export interface SignInResult {
  credentials: Credentials;
  /** The provider's stable id for the user. Holds no secret. */
  identity: string;
  /** An email address, user name or host that tells two accounts of one provider apart. */
  displayName: string;
}

export type CodeSignInStep =
  | { kind: 'code'; codeLength: number; delivery: 'app' | 'sms' | 'call' | 'email' }
  | { kind: 'password'; hint: string | null }
  | { kind: 'done'; result: SignInResult }
  | {
      kind: 'rejected';
      reason: 'invalidPhone' | 'noAccount' | 'invalidCode' | 'expiredCode' | 'invalidPassword';
    };

export interface CodeSignInSession {
  submitPhoneNumber(phoneNumber: string): Promise<CodeSignInStep>;
  submitCode(code: string): Promise<CodeSignInStep>;
  submitPassword(password: string): Promise<CodeSignInStep>;
  /** Idempotent. The session closes itself before it returns `done`. */
  close(): Promise<void>;
}

export type SignInMethod =
  | { kind: 'form' }
  | {
      kind: 'oauth';
      /** True if the provider can reject its narrow scope, so that a wider one may be offered. */
      hasWiderScope: boolean;
      /** Resolves to null when the user closes the prompt. */
      authorize(options?: { useWiderScope: boolean }): Promise<SignInResult | null>;
    }
  | { kind: 'code'; startSession(): CodeSignInSession };

export interface ProviderHasher {
  update(bytes: Uint8Array): void;
  /** In the format of `RemoteObject.hash`. */
  digest(): string;
}

export interface Connection {
  storage: StorageProvider;
  links?: LinkProvider;
  /**
   * Computes the provider's kind of hash, which the engine compares with the result of `putChunk`.
   * Without it, `putChunk` returns a hash only if the adapter checked it against the bytes sent.
   */
  createHasher?: () => ProviderHasher;
  /** The provider's per-file limit, if a chunk could reach it. */
  maxChunkBytes?: number;
  /** How many small objects may be transferred concurrently. */
  maxConcurrentRequests: number;
  close?: () => Promise<void>;
}

export interface ProviderDescriptor {
  type: ProviderType;
  signIn: SignInMethod;
  /** Makes no request. `saveCredentials` persists rotated tokens or session keys. */
  openConnection(
    credentials: Credentials,
    saveCredentials: (credentials: Credentials) => Promise<void>,
  ): Connection;
}
