import { ensureFolderPath } from '../../src/services/catalog/folders';
import {
  ROOT_FOLDER_ID,
  type FileItem,
  type MediaMetadata,
} from '../../src/services/catalog/model';
import type { Engine } from '../../src/services/engine';
import { importFile } from '../device/pickers';

/** `folderPath` is slash-separated, and `''` is the pool's root. Missing folders are created. */
export function ensureFolderId({ catalog }: Engine, folderPath: string): string {
  return ensureFolderPath(catalog, ROOT_FOLDER_ID, folderPath.split('/').filter(Boolean)).id;
}

/** Resolves to the transfer's id. A name that the folder already has gets a new version. */
export async function enqueueUpload(
  engine: Engine,
  file: File,
  folderPath: string,
  media?: Partial<MediaMetadata>,
): Promise<string> {
  const { uri: sourceUri, name, sizeBytes } = await importFile(file);
  const folderId = ensureFolderId(engine, folderPath);
  const fileId = engine.catalog.findFileByName(folderId, name)?.id;
  const [transferId] = await engine.transfers.enqueueUploads([
    { sourceUri, ownsSource: true, name, sizeBytes, folderId, fileId, media },
  ]);
  if (!transferId) throw new Error(`The upload of ${name} was not queued`);
  return transferId;
}

/** Like `enqueueUpload`, but resolves to the file once it is stored. */
export async function uploadFile(...args: Parameters<typeof enqueueUpload>): Promise<FileItem> {
  const [{ transfers, catalog }] = args;
  const { fileId, name } = await transfers.waitForTransfer(await enqueueUpload(...args));
  const storedFile = catalog.getFile(fileId);
  if (!storedFile) throw new Error(`${name} is not in the catalog after its upload`);
  return storedFile;
}
