import { beforeEach, expect, test, vi } from 'vitest';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { beginDeletions } from '../../../src/services/catalog/garbage';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import {
  addFile,
  forkCatalog,
  getChunkRef,
  openCatalog,
  syncCatalogs,
  toFileRef,
} from './catalog-harness';

let catalog;
beforeEach(async () => {
  catalog = await openCatalog();
});

function addFileToFolder(folderName, name) {
  const folderId = ensureFolderPath(catalog, ROOT_FOLDER_ID, [folderName]).id;
  return addFile(catalog, name, { folderId });
}

/** Returns a file that holds a version moved from another. */
async function addReplacedFile(name) {
  const target = addFileToFolder('A', name);
  await moveItems(catalog, [toFileRef(addFile(catalog, name))], target.folderId, 'replace');
  return target;
}

/** Returns the remote ids that may be deleted. */
async function purgeFile(file) {
  await purgeItems(catalog, [toFileRef(file)]);
  return beginDeletions(catalog, [file.id], 'account1', () => true).map(({ remoteId }) => remoteId);
}

test('a second deletion does not parse the unrelated moved files again', async () => {
  const unrelatedFile = await addReplacedFile('unrelated');
  await purgeFile(await addReplacedFile('first'));
  const readFile = vi.spyOn(catalog.records, 'readFile');
  await purgeFile(await addReplacedFile('second'));
  expect(readFile).not.toHaveBeenCalledWith(unrelatedFile.id);
});

test('a version that became shared after an earlier deletion keeps its object', async () => {
  await purgeFile(await addReplacedFile('earlier'));
  const source = addFile(catalog, 'a');
  const [{ remoteId }] = catalog.getChunk(getChunkRef(source)).replicas;
  const targets = ['A', 'B'].map((folderName) => addFileToFolder(folderName, 'a'));
  const fork = await forkCatalog(catalog);
  await moveItems(catalog, [toFileRef(source)], targets[0].folderId, 'replace');
  await moveItems(fork, [toFileRef(source)], targets[1].folderId, 'replace');
  syncCatalogs(catalog, fork);
  expect(await purgeFile(targets[0])).not.toContain(remoteId);
});
