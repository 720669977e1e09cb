import type { MediaAsset, MediaCollection } from '../../ports/media-library';

export type DeviceSource =
  { type: 'media'; collection: MediaCollection } | { type: 'directory'; uri: string };

interface DeviceFileBase {
  /** Identifies the file across scans: its asset id, or its directory's URI and its path. */
  key: string;
  name: string;
  modifiedAt: number;
}

interface AssetFile extends DeviceFileBase {
  type: 'asset';
  asset: MediaAsset;
}

export interface DirectoryFile extends DeviceFileBase {
  type: 'file';
  uri: string;
  sizeBytes: number;
  /** The directories between the scanned one and the file. */
  directoryNames: readonly string[];
}

/** One of the user's own files: an asset of the media library or a file in a granted directory. */
export type DeviceFile = AssetFile | DirectoryFile;

export function getKeyPrefix(source: DeviceSource): string {
  return source.type === 'media' ? 'asset|' : `${source.uri}|`;
}

export function getCreationTime(file: DeviceFile): number {
  return file.type === 'asset' ? file.asset.capturedAt : file.modifiedAt;
}

export function isFavorite(file: DeviceFile): boolean {
  return file.type === 'asset' && file.asset.isFavorite;
}
