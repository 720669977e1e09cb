import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { FolderTree } from '../../../src/services/catalog/folder-tree';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { FOLDER_KIND } from '../../../src/services/catalog/record';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import { openCatalog, toFolderRef } from './catalog-harness';

const SEED = 1;
const folderIds = fc.constantFrom(ROOT_FOLDER_ID, 'a', 'b', 'c', 'd', 'e');
const edits = fc.record({
  id: folderIds,
  parent: folderIds,
  name: fc.constantFrom('x', 'y', null),
});

function describeTree(tree) {
  const listChildIds = (parentId) => tree.listSubfolders(parentId).map(({ id }) => id);
  return new Map(
    tree.listFolders().map((folder) => [folder.id, [folder, listChildIds(folder.id).sort()]]),
  );
}

test('an incrementally updated tree equals a rebuilt one after any sequence of edits', async () => {
  const histories = fc.array(edits, { minLength: 20 });
  for (const history of fc.sample(histories, { seed: SEED, numRuns: 50 })) {
    const catalog = await openCatalog();
    for (const { id, ...values } of history) {
      catalog.writeValues(FOLDER_KIND, id, values);
      expect(describeTree(catalog.tree)).toEqual(describeTree(new FolderTree(catalog.records)));
    }
  }
});

test('purging a folder and its subfolder does not rebuild the tree', async () => {
  const catalog = await openCatalog();
  const { parentId } = ensureFolderPath(catalog, ROOT_FOLDER_ID, ['A', 'B']);
  const resolveTree = vi.spyOn(catalog.tree, 'resolveTree');
  await purgeItems(catalog, [toFolderRef({ id: parentId })]);
  catalog.tree.listFolders();
  expect(resolveTree).not.toHaveBeenCalled();
});

test('a folder that arrives before its parent does not rebuild the tree', async () => {
  const catalog = await openCatalog();
  const resolveTree = vi.spyOn(catalog.tree, 'resolveTree');
  catalog.writeValues(FOLDER_KIND, 'child', { parent: 'unknown', name: 'A' });
  catalog.tree.listFolders();
  expect(resolveTree).not.toHaveBeenCalled();
});
