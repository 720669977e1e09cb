import { Paths } from 'expo-file-system';
import type { FileSystem } from '../../../src/ports/file-system';
import { yieldIfDue } from '../../../src/utils/time-slicer';
import { clock } from '../system';
import { resolveUri } from './bookmarks';
import { readContentRange } from './content-reader';
import { ensureDirectory, exportFile, listDirectory } from './directories';
import { copyFile, deleteEntry, moveFile, readRange, statFile, writeRange } from './operations';
import { getAppUri, isContentUri } from './uris';

/** File handles are synchronous, so without `yieldIfDue` a loop of reads or writes would block. */
export const fileSystem: FileSystem = {
  getAppUri,
  statFile: async (uri) => statFile(await resolveUri(uri)),
  async readBytes(uri, range) {
    await yieldIfDue(clock);
    if (isContentUri(uri)) return readContentRange(uri, range);
    return readRange(await resolveUri(uri), range);
  },
  async writeBytes(uri, offset, bytes) {
    await yieldIfDue(clock);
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
