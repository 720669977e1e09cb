import type { FileManagerEntry, FileManagerHandler } from '../../ports/file-manager';
import { withChildController } from '../../utils/async';
import { forEachBatch } from '../../utils/batches';
import { ROOT_FOLDER_ID, type FileItem, type Folder } from '../catalog/model';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import type { Transfer } from '../transfers/transfer';

/** The calling app cannot show why a download waits, so one that is waiting at a check fails. */
const WAIT_CHECK_INTERVAL_MS = 10_000;

function toFileEntry({ id, name, mime, sizeBytes, modifiedAt }: FileItem): FileManagerEntry {
  return { id, name, mime, sizeBytes, modifiedAt };
}

function toFolderEntry({ id, name, createdAt }: Folder): FileManagerEntry {
  return { id, name, mime: null, sizeBytes: 0, modifiedAt: createdAt };
}

/** Exposes live files and folders only. Every call checks the setting, as other apps keep ids. */
export function createFileManagerHandler(
  { catalog, preferences, transfers }: Core,
  localCopies: LocalCopies,
): FileManagerHandler {
  const isEnabled = () => preferences.getState().fileManagerEnabled;

  function getExposedFile(fileId: string): FileItem {
    const file = catalog.getFile(fileId);
    if (!isEnabled() || !file || !catalog.isFileLive(file)) throw new EngineError('fileRemoved');
    return file;
  }

  function getExposedFolder(folderId: string): Folder {
    const folder = catalog.getFolder(folderId);
    const isLive =
      catalog.isFolderWritable(folderId) &&
      catalog.tree.getPath(folderId)[0]?.id === ROOT_FOLDER_ID;
    if (!isEnabled() || !folder || !isLive) throw new EngineError('fileRemoved');
    return folder;
  }

  async function fetchUnlessWaiting(fileId: string, controller: AbortController): Promise<string> {
    let download: Transfer | undefined;
    const timer = setInterval(() => {
      if (download && transfers.getWaitReason(download)) controller.abort();
    }, WAIT_CHECK_INTERVAL_MS);
    try {
      return await localCopies.fetchLocalUri(fileId, {
        signal: controller.signal,
        onTransfer: (transfer) => (download = transfer),
      });
    } finally {
      clearInterval(timer);
    }
  }

  return {
    async getEntry(id) {
      return catalog.getFolder(id)
        ? toFolderEntry(getExposedFolder(id))
        : toFileEntry(getExposedFile(id));
    },

    async listChildren(folderId) {
      const { id } = getExposedFolder(folderId);
      const entries = catalog.tree.listSubfolders(id).map(toFolderEntry);
      await forEachBatch(catalog.listFiles(id), (batch) => entries.push(...batch.map(toFileEntry)));
      return entries;
    },

    async fetchFile(fileId, signal) {
      const { id } = getExposedFile(fileId);
      // A background run that expired leaves the queue suspended until a screen opens.
      transfers.setSuspended(false);
      const uri = await withChildController(signal, (controller) =>
        fetchUnlessWaiting(id, controller),
      );
      // The file may have been hidden during the download.
      getExposedFile(id);
      return uri;
    },
  };
}
