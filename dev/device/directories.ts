import { createDirectory } from './file-store';
import { getStorageUri } from './uris';

/** The directories that a new device has, as paths in its storage. */
export const STANDARD_DIRECTORIES = {
  camera: 'DCIM/Camera',
  videos: 'Movies',
  screenshots: 'Pictures/Screenshots',
  messagingMedia: 'Messages/Media',
  documents: 'Documents',
  downloads: 'Download',
};

export async function createStandardDirectories(): Promise<void> {
  await Promise.all(
    Object.values(STANDARD_DIRECTORIES).map((path) => createDirectory(getStorageUri(path))),
  );
}
