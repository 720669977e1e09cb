import type { ByteRange } from './storage';

export interface FileStat {
  sizeBytes: number;
  modifiedAt: number;
}

export interface DirectoryEntry extends FileStat {
  uri: string;
  name: string;
  isDirectory: boolean;
}

/**
 * `data` is private and durable. `cache` is private and the system may clear it. `shared` is
 * durable and, on iOS, visible in the Files app.
 */
export type AppDirectory = 'data' | 'cache' | 'shared';

/**
 * Files by URI. Every port accepts a URI that was saved in an earlier run. An image or video view
 * accepts only one that `getAppUri` built in this run, because iOS moves app directories on an update.
 */
export interface FileSystem {
  /** Builds a URI inside an app directory. Each segment is escaped. */
  getAppUri(directory: AppDirectory, ...segments: string[]): string;
  /** Returns null when the file does not exist. */
  statFile(uri: string): Promise<FileStat | null>;
  /** Returns fewer bytes than `range.length` only when the file ends first. */
  readBytes(uri: string, range: ByteRange): Promise<Uint8Array>;
  /** App directories only. Creates the file and its parents. `offset` may be past the end. */
  writeBytes(uri: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** `targetUri` is in an app directory. Creates its parents and replaces an existing file. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Both URIs are in app directories. Creates the parents and replaces an existing file. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /**
   * Moves an app file into a granted directory in which both names are unused, and returns its new
   * URI. The file has `partialName` until it is complete, so a crash never truncates `name`.
   */
  exportFile(
    sourceUri: string,
    directoryUri: string,
    name: string,
    partialName: string,
  ): Promise<string>;
  /** Deletes a file or a directory tree. Succeeds when it is already absent. */
  deleteEntry(uri: string): Promise<void>;
  /** An absent app directory is empty. Rejects when a granted directory is no longer accessible. */
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  /** Returns the URI of the child directory `name`, creating it if necessary. */
  ensureDirectory(parentUri: string, name: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

export function isSameStat(a: FileStat, b: FileStat): boolean {
  return a.sizeBytes === b.sizeBytes && a.modifiedAt === b.modifiedAt;
}
