/** The pool's data model. Times are epoch milliseconds and SHA-256 values are lowercase hex. */

export const ROOT_FOLDER_ID = 'root';
/** Holds the app's own files, such as thumbnail packs. No listing, total or search includes it. */
export const SYSTEM_FOLDER_ID = 'system';

export interface Folder {
  id: string;
  /** Null for the root and system folders. */
  parentId: string | null;
  name: string;
  createdAt: number;
  trashedAt: number | null;
}

export interface MediaMetadata {
  capturedAt: number | null;
  /** The UTC offset at the place of capture. */
  captureOffsetMinutes: number | null;
  durationMs: number | null;
}

/** `sizeBytes`, `sha256` and `encrypted` describe the current version. */
export interface FileItem extends MediaMetadata {
  id: string;
  folderId: string;
  name: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
  encrypted: boolean;
  starred: boolean;
  createdAt: number;
  modifiedAt: number;
  trashedAt: number | null;
  currentVersionId: string;
}

/** A replica that is still pending exists only in the transfer journal. */
export type ReplicaState = 'stored' | 'missing' | 'damaged';

export interface Replica {
  id: string;
  accountId: string;
  remoteId: string;
  state: ReplicaState;
  checkedAt: number | null;
  /** `RemoteObject.hash` as verified at upload, or null if the provider gave none. */
  providerHash: string | null;
}

export interface Chunk {
  id: string;
  index: number;
  /** The plaintext length. */
  sizeBytes: number;
  /** The length of each replica, which exceeds `sizeBytes` when encrypted. */
  storedBytes: number;
  /** The hash of the chunk's plaintext. */
  sha256: string;
  /** Hex. Null when the version is not encrypted. */
  nonce: string | null;
  replicas: Replica[];
}

export interface Version {
  id: string;
  sizeBytes: number;
  /** The hash of the whole plaintext. */
  sha256: string;
  createdAt: number;
  /** The pool key that encrypted the chunks, or null. */
  keyId: string | null;
  /** How many replicas each chunk should have, on different accounts. */
  requiredCopies: number;
  /** In file order. Empty for an empty file. */
  chunks: Chunk[];
}

export interface ChunkRef {
  fileId: string;
  versionId: string;
  chunkIndex: number;
}

/** Identifies a file or a folder in a selection that may hold both. */
export interface ItemRef {
  type: 'file' | 'folder';
  id: string;
}
