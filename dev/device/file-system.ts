import type { FileSystem } from '../../src/ports/file-system';
import { MIB, splitRange } from '../../src/utils/bytes';
import { clock, deviceStore } from './device-store';
import {
  createDirectory,
  deleteTree,
  getEntry,
  listChildren,
  readBlob,
  readRange,
  renameFile,
  writeRange,
} from './file-store';
import { APP_URI, getUriName, joinUri } from './uris';

const WRITE_BATCH_BYTES = 16 * MIB;

function assertFreeSpace(sizeBytes: number): void {
  const { freeBytes } = deviceStore.getState();
  if (sizeBytes > freeBytes) {
    throw new Error(`ENOSPC: cannot write ${sizeBytes} bytes with ${freeBytes} bytes free`);
  }
}

/** Creates or replaces the file at `uri`. */
export async function writeBlob(uri: string, blob: Blob, modifiedAt = clock.getTime()) {
  await deleteTree(uri);
  if (blob.size === 0) await writeRange(uri, 0, new Uint8Array(), modifiedAt);
  for (const { offset, length } of splitRange(0, blob.size, WRITE_BATCH_BYTES)) {
    const buffer = await blob.slice(offset, offset + length).arrayBuffer();
    await writeRange(uri, offset, new Uint8Array(buffer), modifiedAt);
  }
}

export const fileSystem: FileSystem = {
  getAppUri: (directory, ...segments) => joinUri(APP_URI, directory, ...segments),

  async statFile(uri) {
    const entry = await getEntry(uri);
    if (!entry || entry.isDirectory) return null;
    return { sizeBytes: entry.sizeBytes, modifiedAt: entry.modifiedAt };
  },

  readBytes: readRange,

  async writeBytes(uri, offset, bytes) {
    assertFreeSpace(offset + bytes.length);
    await writeRange(uri, offset, bytes, clock.getTime());
  },

  async copyFile(sourceUri, targetUri) {
    const blob = await readBlob(sourceUri);
    assertFreeSpace(blob.size);
    await writeBlob(targetUri, blob);
  },

  moveFile: renameFile,

  async exportFile(sourceUri, directoryUri, name) {
    const targetUri = joinUri(directoryUri, name);
    if (await getEntry(targetUri)) throw new Error(`File already exists: ${targetUri}`);
    await renameFile(sourceUri, targetUri);
    return targetUri;
  },

  deleteEntry: deleteTree,

  async listDirectory(directoryUri) {
    if (!directoryUri.startsWith(APP_URI) && !(await getEntry(directoryUri))) {
      throw new Error(`No such directory: ${directoryUri}`);
    }
    const entries = await listChildren(directoryUri);
    return entries.map(({ uri, isDirectory, sizeBytes, modifiedAt }) => ({
      uri,
      name: getUriName(uri),
      isDirectory,
      sizeBytes,
      modifiedAt,
    }));
  },

  async ensureDirectory(parentUri, name) {
    const uri = joinUri(parentUri, name);
    await createDirectory(uri);
    return uri;
  },

  getFreeBytes: async () => deviceStore.getState().freeBytes,
};
