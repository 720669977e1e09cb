import { MIB } from '../../utils/bytes';
import type { MediaMetadata } from '../catalog/model';
import type { ErrorInfo } from '../common/errors';

/** Files up to this size are transferred several at a time for each account. */
export const SMALL_FILE_BYTES = 8 * MIB;

/** In order of priority. `preview` is a download that the user is waiting to look at. */
export const TRANSFER_ORIGINS = ['preview', 'user', 'restore', 'backup', 'system'] as const;

export type TransferOrigin = (typeof TRANSFER_ORIGINS)[number];
export type TransferState = 'queued' | 'running' | 'paused' | 'failed' | 'done' | 'cancelled';

/** Why a queued transfer cannot start. `pool` means that the pool is not open for writing yet. */
export type WaitReason = 'pausedAll' | 'offline' | 'wifi' | 'charging' | 'account' | 'pool';

interface RequestOptions {
  /** Defaults to `user`. */
  origin?: TransferOrigin;
  /** Lets the requester recognise its transfers after a restart. */
  tag?: string;
  /** By default, `system` work and large batches wait for Wi-Fi. */
  wifiOnly?: boolean;
  chargingOnly?: boolean;
}

export interface UploadRequest extends RequestOptions {
  sourceUri: string;
  /** True if `sourceUri` is the app's own copy, which is deleted when done or cancelled. */
  ownsSource?: boolean;
  name: string;
  folderId: string;
  sizeBytes: number;
  /** Adds a version to this file. By default a new file is created. */
  fileId?: string;
  /** Stores the content of this version of `fileId` again, and replaces it. */
  replacesVersionId?: string;
  /** Defaults to the pool's setting. */
  copies?: number;
  media?: Partial<MediaMetadata>;
}

export type DownloadDestination =
  /** Replaces a file in an app directory. */
  | { kind: 'appFile'; uri: string }
  /** Keeps an identical file that is already there, and never overwrites a different one. */
  | { kind: 'directory'; directoryUri: string }
  | { kind: 'mediaLibrary' };

export interface DownloadRequest extends RequestOptions {
  fileId: string;
  /** Defaults to the current version. */
  versionId?: string;
  destination: DownloadDestination;
}

export interface DownloadResult {
  /** Null for the media library. */
  uri: string | null;
  /** Differs from the file's name if that was unsafe or taken. */
  savedName: string;
  wasAlreadyPresent: boolean;
}

interface TransferBase {
  id: string;
  /** Increases in the order of queueing. */
  sequenceNumber: number;
  fileId: string;
  name: string;
  mime: string;
  bytesDone: number;
  bytesTotal: number;
  state: TransferState;
  error: ErrorInfo | null;
  attempts: number;
  /** How often in a row the process died while this ran and made no progress. */
  crashCount: number;
  origin: TransferOrigin;
  tag: string | null;
  wifiOnly: boolean;
  chargingOnly: boolean;
}

export interface Upload
  extends
    TransferBase,
    Pick<
      UploadRequest,
      'sourceUri' | 'ownsSource' | 'folderId' | 'replacesVersionId' | 'copies' | 'media'
    > {
  direction: 'up';
  /** Set when done: some chunk has fewer replicas than required. */
  isUnderReplicated?: boolean;
}

export interface Download extends TransferBase {
  direction: 'down';
  /** Identifies the content, which survives the replacement of a version by an encrypted one. */
  sha256: string;
  destination: DownloadDestination;
  /** Set when done. */
  result?: DownloadResult;
}

export type Transfer = Upload | Download;

export function isFinished(transfer: Transfer): boolean {
  return transfer.state === 'done' || transfer.state === 'cancelled';
}

/** Previews and the app's own work are absent from Transfers and its totals. */
export function isListed(transfer: Transfer): boolean {
  return transfer.origin !== 'preview' && transfer.origin !== 'system';
}

/** From 0 to 1, for one transfer or a summary of several. */
export function getProgress({ bytesDone, bytesTotal }: Pick<Transfer, 'bytesDone' | 'bytesTotal'>) {
  return bytesTotal > 0 ? bytesDone / bytesTotal : 0;
}
