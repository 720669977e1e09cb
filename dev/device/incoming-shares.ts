import type { IncomingShares } from '../../src/ports/sharing';
import { Emitter } from '../../src/utils/emitter';
import { deleteTree, listDescendants, readBlob } from './file-store';
import { writeBlob } from './file-system';
import { importFile } from './pickers';
import { getUriName, joinUri, ROOT_URI } from './uris';

/** A pending share is stored as files, so that it also reaches the app after a reload. */
const PENDING_SHARE_URI = joinUri(ROOT_URI, 'pending-share');
const arrivals = new Emitter();

export async function shareIntoApp(files: File[]): Promise<void> {
  for (const [index, file] of files.entries()) {
    await writeBlob(joinUri(PENDING_SHARE_URI, String(index), file.name), file);
  }
  arrivals.emit();
}

export const incomingShares: IncomingShares = {
  async takeSharedFiles() {
    const entries = (await listDescendants(PENDING_SHARE_URI)).filter(
      (entry) => !entry.isDirectory,
    );
    const files = await Promise.all(
      entries.map(async ({ uri }) => {
        const file = await importFile(new File([await readBlob(uri)], getUriName(uri)));
        await deleteTree(uri);
        return file;
      }),
    );
    return { files, failedNames: [] };
  },
  subscribe: arrivals.subscribe,
};
