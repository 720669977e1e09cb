import type { Unsubscribe } from './device';

/**
 * A file whose `uri` stays readable after a restart. The exception is a file that the device has no
 * space to copy, which is readable until the process ends.
 */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** True when `uri` is the app's own copy, to be deleted when the upload ends. */
  isCopy: boolean;
}

/** A directory whose `uri` stays readable and writable after a restart. */
export interface PickedDirectory {
  uri: string;
  name: string;
}

export interface Pickers {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickDirectory(
    startAt?: 'messagingMedia' | 'downloads' | 'documents',
  ): Promise<PickedDirectory | null>;
}

export interface Sharing {
  /** The receiver sees the last segment of `uri` as the file name. */
  shareFile(uri: string, mime: string): Promise<void>;
  openFileWith(uri: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface IncomingShares {
  /**
   * Takes durable copies of the files that other apps shared, then clears the pending share.
   * `failedNames` lists the files that could not be copied whole.
   */
  takeSharedFiles(): Promise<{ files: PickedFile[]; failedNames: string[] }>;
  /** Fires when a share arrives while the app is running. */
  subscribe(listener: () => void): Unsubscribe;
}
