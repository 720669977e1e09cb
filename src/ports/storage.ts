export type StorageErrorKind =
  | 'auth'
  | 'full'
  | 'throttled'
  /** No trustworthy response: a timeout, a network error, a 5xx or a captive portal's page. */
  | 'unreachable'
  /** The provider itself confirmed that the object does not exist. */
  | 'missing'
  | 'tooLarge'
  | 'refused';

/** A cause that the user can act on. Each is the key of a translated message in `errors`. */
export type StorageErrorReason =
  | 'certificateUntrusted'
  | 'codeUndeliverable'
  | 'digestUnsupported'
  | 'keysUnavailable'
  | 'loginRejected'
  | 'notWebDav'
  | 'redirectUnencrypted'
  | 'webPageAnswered';

interface StorageErrorDetails {
  /** Its message is shown instead of the general one for the error's kind. */
  reason?: StorageErrorReason;
  /** The provider's own text or error code. It is shown untranslated, so it is never the app's. */
  providerMessage?: string;
  /** For `throttled`: the delay that the provider requested, if it gave one. */
  retryAfterMs?: number;
}

/**
 * The only error that an adapter creates. Errors thrown by the caller's `source` or `onCheckpoint`
 * pass through unchanged. `message` is for developers. No field holds a secret or an upload URL.
 */
export class StorageError extends Error implements StorageErrorDetails {
  override readonly name = 'StorageError';
  readonly reason?: StorageErrorReason;
  readonly providerMessage?: string;
  readonly retryAfterMs?: number;

  constructor(
    readonly kind: StorageErrorKind,
    message: string,
    details: StorageErrorDetails = {},
  ) {
    super(message);
    this.reason = details.reason;
    this.providerMessage = details.providerMessage;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function isStorageError(error: unknown, kind?: StorageErrorKind): error is StorageError {
  return error instanceof StorageError && (kind === undefined || error.kind === kind);
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface ByteSource {
  sizeBytes: number;
  /** Cheapest when called sequentially, one call at a time, on MiB boundaries. */
  read(range: ByteRange): Promise<Uint8Array>;
}

export interface RemoteObject {
  /** Opaque, short and stable. `putChunk`, `stat` and `list` agree on it. */
  remoteId: string;
  /** The last path segment. */
  name: string;
  sizeBytes: number;
  /** The provider's hash as `<algorithm>:<value>`, or null if it gives none. */
  hash: string | null;
  /** Epoch milliseconds by the provider's clock. `stat` and `list` always set it. */
  modifiedAt: number | null;
}

export interface RemoteListing {
  objects: RemoteObject[];
  directoryNames: string[];
}

export interface PutRequest {
  /** Slash-separated, relative to the account's `Tarn` directory. Parents are created. */
  path: string;
  /** Never empty: an empty file has no chunks. */
  source: ByteSource;
  /** The last value given to `onCheckpoint`. An expired one restarts the upload from byte 0. */
  checkpoint?: string | null;
  /** Awaited after each piece of about 5 MiB. The checkpoint is opaque and may hold an upload URL. */
  onCheckpoint?: (checkpoint: string, confirmedBytes: number) => Promise<void>;
  signal?: AbortSignal;
}

/** A stored object, or whatever an interrupted `putChunk` left behind, complete or not. */
export type DeleteTarget = { remoteId: string } | { path: string; checkpoint: string | null };

export interface Quota {
  /** Null when the provider has no limit or reports none. */
  totalBytes: number | null;
  /** Usage of the whole account, or null when the provider reports none. */
  usedBytes: number | null;
}

/** One account's storage. Adapters apply timeouts but never retry: the engine does. */
export interface StorageProvider {
  /**
   * Returns the size and hash that the provider reports, never an echo of the request. Repeating a
   * call with the same path, bytes and latest checkpoint leaves exactly one object.
   */
  putChunk(request: PutRequest): Promise<RemoteObject>;
  /** Returns fewer bytes than `range.length` only when the object ends first. */
  getChunk(remoteId: string, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array>;
  /** Returns null only when the provider confirms that the object is absent or in its bin. */
  stat(remoteId: string, signal?: AbortSignal): Promise<RemoteObject | null>;
  /** Succeeds when the target is already absent. */
  delete(target: DeleteTarget, signal?: AbortSignal): Promise<void>;
  /** Always contacts the provider, so it also tests reachability and the credentials. */
  quota(signal?: AbortSignal): Promise<Quota>;
  /** Every direct child, across all pages. `''` is the root. An absent directory is empty. */
  list(directoryPath: string, signal?: AbortSignal): Promise<RemoteListing>;
}

interface PublicLink {
  url: string;
  /** Opaque input for `revokeLink`. Holds no secret. */
  revocationId: string;
  expiresAt: number | null;
}

export interface LinkProvider {
  createLink(remoteId: string, fileName: string): Promise<PublicLink>;
  /** Ends every link to the same object. Succeeds when they are already revoked. */
  revokeLink(revocationId: string): Promise<void>;
}
