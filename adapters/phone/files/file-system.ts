import { Paths } from 'expo-file-system';
import type { FileSystem } from '../../../src/ports/file-system';
import { yieldToEventLoop } from '../../../src/utils/async';
import { clock } from '../system';
import { resolveUri } from './bookmarks';
import { readContentRange } from './content-reader';
import { ensureDirectory, exportFile, listDirectory } from './directories';
import { copyFile, deleteEntry, moveFile, readRange, statFile, writeRange } from './operations';
import { getAppUri, isContentUri } from './uris';

const MAX_BLOCKING_MS = 30;

let turnStartedAt: number | null = null;
let nextTurn = Promise.resolve();

/**
 * File handles are synchronous, so a loop that awaits nothing but reads or writes would never let
 * the screen or a timer run. This waits for the next turn once the present one has run too long.
 */
async function yieldIfBlocking(): Promise<void> {
  if (turnStartedAt === null) {
    turnStartedAt = clock.getMonotonicTime();
    nextTurn = yieldToEventLoop().then(() => {
      turnStartedAt = null;
    });
  } else if (clock.getMonotonicTime() - turnStartedAt > MAX_BLOCKING_MS) {
    await nextTurn;
  }
}

export const fileSystem: FileSystem = {
  getAppUri,
  statFile: async (uri) => statFile(await resolveUri(uri)),
  async readBytes(uri, range) {
    await yieldIfBlocking();
    if (isContentUri(uri)) return readContentRange(uri, range);
    return readRange(await resolveUri(uri), range);
  },
  async writeBytes(uri, offset, bytes) {
    await yieldIfBlocking();
    writeRange(await resolveUri(uri), offset, bytes);
  },
  copyFile: async (sourceUri, targetUri) =>
    copyFile(await resolveUri(sourceUri), await resolveUri(targetUri)),
  moveFile: async (sourceUri, targetUri) =>
    moveFile(await resolveUri(sourceUri), await resolveUri(targetUri)),
  deleteEntry: async (uri) => deleteEntry(await resolveUri(uri)),
  exportFile,
  listDirectory,
  ensureDirectory,
  getFreeBytes: async () => Paths.availableDiskSpace,
};
