import type { PickedFile, Pickers } from '../../src/ports/sharing';
import { openFileChooser } from './file-chooser';
import { listDescendants } from './file-store';
import { fileSystem, writeBlob } from './file-system';
import { showSystemDialog } from './system-dialog';
import { getStoragePath, getUriName, STORAGE_URI } from './uris';

/** Copies `file` into the app's data directory, where it stays readable after a reload. */
export async function importFile(file: File): Promise<PickedFile> {
  const uri = fileSystem.getAppUri('data', 'picked', crypto.randomUUID(), file.name);
  await writeBlob(uri, file, file.lastModified);
  return { uri, name: file.name, sizeBytes: file.size, isCopy: true };
}

export const pickers: Pickers = {
  async pickFiles({ multiple }) {
    return Promise.all((await openFileChooser(multiple)).map(importFile));
  },

  async pickDirectory() {
    const directories = (await listDescendants(STORAGE_URI)).filter((entry) => entry.isDirectory);
    const uri = await showSystemDialog<string | null>({
      title: 'Choose a folder',
      choices: {
        ...Object.fromEntries(directories.map((entry) => [getStoragePath(entry.uri), entry.uri])),
        Cancel: null,
      },
    });
    return uri === null ? null : { uri, name: getUriName(uri) };
  },
};
