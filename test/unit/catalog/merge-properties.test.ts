import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { renameItem, setStarred } from '../../../src/services/catalog/edits';
import { ensureFolderPath, listFolderTree } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import { FINAL_STAMP, mergeFields } from '../../../src/services/catalog/record';
import { isValidRecord } from '../../../src/services/catalog/record-schema';
import {
  listTrash,
  purgeItems,
  restoreItems,
  trashItems,
} from '../../../src/services/catalog/trash-bin';
import { removeOldVersions, restoreVersion } from '../../../src/services/catalog/versions';
import { EngineError } from '../../../src/services/common/errors';
import {
  addFile,
  addVersion,
  createReplica,
  createVersion,
  forkCatalog,
  getChunkRef,
  listPaths,
  listRecordLines,
  mergeRecordLines,
  openCatalog,
  syncCatalogs,
  toFileRef,
  toFolderRef,
} from './catalog-harness';

const SEED = 20270108;

const fields = fc.array(
  fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom(0, 1, 2, FINAL_STAMP),
    fc.constantFrom(null, true, 1, 'x', ['y', 2]),
  ),
);

function assertForFields(check) {
  fc.assert(
    fc.property(fields, fields, fields, (a, b, c) => void check(a, b, c)),
    { seed: SEED },
  );
}

test('merging fields is commutative', () => {
  assertForFields((a, b) => expect(mergeFields(a, b)).toEqual(mergeFields(b, a)));
});

test('merging fields is associative', () => {
  assertForFields((a, b, c) =>
    expect(mergeFields(mergeFields(a, b), c)).toEqual(mergeFields(a, mergeFields(b, c))),
  );
});

test('merging fields is idempotent', () => {
  assertForFields((a, b) => expect(mergeFields(mergeFields(a, b), b)).toEqual(mergeFields(a, b)));
});

const EDITS = {
  sync: ({ catalog, peer }) => syncCatalogs(catalog, peer),
  addFile: ({ catalog, name, target }) => addFile(catalog, name, { folderId: target.id }),
  addVersion: ({ catalog, file }) => addVersion(catalog, file),
  addFolder: ({ catalog, name, target }) =>
    ensureFolderPath(catalog, target.id, [name.toUpperCase()]),
  rename: ({ catalog, file, name }) => renameItem(catalog, toFileRef(file), name),
  star: ({ catalog, file }) => setStarred(catalog, [file.id], !file.starred),
  moveFile: ({ catalog, file, target }) =>
    moveItems(catalog, [toFileRef(file)], target.id, 'replace'),
  moveFolder: ({ catalog, folder, target }) => moveItems(catalog, [toFolderRef(folder)], target.id),
  trashFile: ({ catalog, file }) => trashItems(catalog, [toFileRef(file)]),
  trashFolder: ({ catalog, folder }) => trashItems(catalog, [toFolderRef(folder)]),
  restoreTrash: ({ catalog }) => restoreItems(catalog, listTrash(catalog)),
  restoreVersion: ({ catalog, file }) =>
    restoreVersion(catalog, file.id, catalog.getVersions(file.id).at(-1).id),
  addReplica: ({ catalog, file }) => catalog.addReplica(getChunkRef(file), createReplica('three')),
  removeReplica: ({ catalog, file, pick }) =>
    catalog.removeReplica(getChunkRef(file), pick(catalog.getChunk(getChunkRef(file)).replicas).id),
  emptyTrash: ({ catalog }) => purgeItems(catalog, listTrash(catalog)),
  removeOldVersions: ({ catalog, file }) => removeOldVersions(catalog, file.id),
};
const DELETING_EDITS = ['emptyTrash', 'removeOldVersions'];

const histories = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(2), fc.nat(99), fc.nat(99)),
  { minLength: 30, maxLength: 60 },
);

const listVersions = (catalog) =>
  catalog.listAllFiles().flatMap(({ id }) => catalog.getVersions(id));

/** Runs `history` on three devices with different clocks, and then syncs them all. */
async function runHistory(history) {
  const first = await openCatalog();
  for (const name of ['A', 'B', 'C']) {
    const folderId = ensureFolderPath(first, ROOT_FOLDER_ID, [name]).id;
    addFile(first, 'a', { folderId, version: createVersion(name, ['one', 'two']) });
  }
  const catalogs = [first, await forkCatalog(first), await forkCatalog(first)];
  catalogs.forEach(
    (catalog, index) => (catalog.ports.clockSkew.offsetMs = (index - 1) * 3_600_000),
  );
  const addedIds = new Set(listVersions(first).map(({ id }) => id));
  const deletedIds = new Set();

  for (const [edit, deviceIndex, subjectIndex, objectIndex] of history) {
    const catalog = catalogs[deviceIndex];
    const pick = (items, index = objectIndex) => items[index % items.length];
    const folders = listFolderTree(catalog, ROOT_FOLDER_ID);
    const file = pick(catalog.listAllFiles(), subjectIndex) ?? addFile(catalog, 'a');
    const idsBefore = listVersions(catalog).map(({ id }) => id);
    const choices = {
      file,
      folder: pick(folders, subjectIndex),
      target: pick(folders),
      name: pick(['a', 'b']),
      peer: pick(catalogs),
    };
    try {
      await EDITS[edit]({ catalog, pick, ...choices });
    } catch (error) {
      if (!(error instanceof EngineError)) throw error;
    }
    const idsAfter = listVersions(catalog).map(({ id }) => id);
    for (const id of idsAfter) addedIds.add(id);
    if (DELETING_EDITS.includes(edit))
      idsBefore.filter((id) => !idsAfter.includes(id)).forEach((id) => deletedIds.add(id));
  }
  for (const index of [1, 2, 1]) syncCatalogs(first, catalogs[index]);
  return { catalogs, keptIds: [...addedIds].filter((id) => !deletedIds.has(id)) };
}

const outcomes = [];
beforeAll(async () => {
  for (const history of fc.sample(histories, {
    seed: SEED,
    numRuns: 25,
  })) {
    outcomes.push(await runHistory(history));
  }
});

async function assertForHistories(check) {
  for (const outcome of outcomes) await check(outcome);
}

function describeCatalog(catalog) {
  const sortById = (items) => items.sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    files: sortById(catalog.listAllFiles()).map((file) => [file, catalog.getVersions(file.id)]),
    folders: sortById(catalog.tree.listFolders()).map((folder) => [
      folder,
      catalog.getFolderStats(folder.id),
    ]),
    paths: listPaths(catalog),
    storedBytes: ['one', 'two', 'three'].map((id) => catalog.getStoredBytes(id)),
  };
}

test('devices converge, and agree with one that merges the records in another order', () =>
  assertForHistories(async ({ catalogs }) => {
    const fresh = await openCatalog();
    mergeRecordLines(fresh, listRecordLines(catalogs[0]).reverse());
    for (const catalog of catalogs)
      expect(describeCatalog(catalog)).toEqual(describeCatalog(fresh));
  }));

test('every version that no device deleted keeps a stored replica', () =>
  assertForHistories(({ catalogs, keptIds }) => {
    const storedVersions = listVersions(catalogs[0]).filter(
      ({ chunks }) => chunks[0].replicas.length > 0,
    );
    expect(storedVersions.map(({ id }) => id)).toEqual(expect.arrayContaining(keptIds));
  }));

test('every file is reachable from the root or the trash', () =>
  assertForHistories(({ catalogs: [catalog] }) => {
    const counts = listTrash(catalog).map(({ type, id }) =>
      type === 'file' ? 1 : catalog.getFolderStats(id).fileCount,
    );
    const reachableCount = counts.reduce(
      (sum, count) => sum + count,
      catalog.getTotals().fileCount,
    );
    expect(reachableCount).toBe(catalog.listAllFiles().length);
  }));

test('every record that a device writes is valid for the others', () =>
  assertForHistories(({ catalogs: [catalog] }) => {
    expect(listRecordLines(catalog).filter((line) => !isValidRecord(JSON.parse(line)))).toEqual([]);
  }));
