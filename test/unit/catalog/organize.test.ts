import { beforeEach, describe, expect, test, vi } from 'vitest';
import { renameItem, setMediaMetadata } from '../../../src/services/catalog/edits';
import { createFolder, ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { listNameConflicts, moveItems } from '../../../src/services/catalog/move';
import { createUniqueName, sanitizeName, validateName } from '../../../src/services/catalog/names';
import {
  listTrash,
  purgeItems,
  restoreItems,
  trashItems,
} from '../../../src/services/catalog/trash-bin';
import { removeOldVersions } from '../../../src/services/catalog/versions';
import {
  addFile,
  addVersion,
  createVersion,
  listGarbageIds,
  listPaths,
  listRecordLines,
  NO_MEDIA,
  openCatalog,
  toFileRef,
  toFolderRef,
} from './catalog-harness';

let catalog;
beforeEach(async () => {
  catalog = await openCatalog();
});

const ensurePath = (...names) => ensureFolderPath(catalog, ROOT_FOLDER_ID, names);

describe('names', () => {
  test('numbering a name that 5,000 files have takes few lookups', () => {
    const names = new Set(['image.jpg']);
    for (let number = 2; number <= 5000; number++) names.add(`image (${number}).jpg`);
    const isTaken = vi.fn((name) => names.has(name));
    expect(createUniqueName('image.jpg', 'file', isTaken)).toBe('image (5001).jpg');
    expect(isTaken.mock.calls.length).toBeLessThan(30);
  });

  test('files of one name are numbered consecutively', () => {
    const names = Array.from({ length: 6 }, () => addFile(catalog, 'a').name);
    expect(names).toEqual(['a', 'a (2)', 'a (3)', 'a (4)', 'a (5)', 'a (6)']);
  });

  test.each([
    ['  ', 'nameEmpty'],
    ['a/b', 'nameInvalid'],
    ['a\nb', 'nameInvalid'],
    ['..', 'nameInvalid'],
    ['x'.repeat(256), 'nameTooLong'],
  ])('typed name %# is refused with its cause', (name, code) => {
    expect(() => validateName(name)).toThrow(code);
  });

  test('the length limit counts characters, not code units', () => {
    expect(validateName('😀'.repeat(255))).toHaveLength(510);
  });

  test('a typed name is trimmed and normalised', () => {
    expect(validateName(' cafe\u0301 ')).toBe('caf\u00e9');
  });

  test('an uploaded name that is too long keeps its extension', () => {
    expect(sanitizeName(`${'x'.repeat(300)}.tar.gz`)).toBe(`${'x'.repeat(248)}.tar.gz`);
  });

  test('a rename to a taken name is refused', () => {
    ensurePath('Docs');
    expect(() => renameItem(catalog, toFileRef(addFile(catalog, 'a')), 'Docs ')).toThrow(
      'nameTaken',
    );
  });
});

describe('folders', () => {
  test('ensureFolderPath reuses existing folders', () => {
    expect(ensurePath('A', 'B')).toBe(ensurePath('A', 'B'));
  });

  test('a new folder is distinct from a renamed one that had its name', () => {
    const first = ensurePath('A');
    renameItem(catalog, toFolderRef(first), 'B');
    expect(createFolder(catalog, ROOT_FOLDER_ID, 'A').id).not.toBe(first.id);
  });

  test('the 65th level is refused', () => {
    const deepest = ensurePath(...Array(64).fill('level'));
    expect(() => createFolder(catalog, deepest.id, 'x')).toThrow('folderTooDeep');
  });

  test('totals are recursive and leave out the trash', async () => {
    const folderId = ensurePath('A', 'B').id;
    const file = addFile(catalog, 'a', { folderId, version: createVersion('123') });
    addFile(catalog, 'b', { folderId, version: createVersion('12345') });
    const getStats = () => catalog.getFolderStats(ensurePath('A').id);
    expect(getStats()).toEqual({ fileCount: 2, folderCount: 1, sizeBytes: 8 });
    await trashItems(catalog, [toFileRef(file)]);
    expect(getStats()).toEqual({ fileCount: 1, folderCount: 1, sizeBytes: 5 });
  });
});

test('setting one media value keeps the others', () => {
  const file = addFile(catalog, 'a.mp4', { media: { ...NO_MEDIA, capturedAt: 5 } });
  setMediaMetadata(catalog, file.id, { durationMs: 9 });
  expect(catalog.getFile(file.id)).toMatchObject({ capturedAt: 5, durationMs: 9 });
});

describe('move', () => {
  test('a folder cannot move into its descendant, and then nothing moves', async () => {
    const refs = [toFileRef(addFile(catalog, 'a')), toFolderRef(ensurePath('A'))];
    await expect(moveItems(catalog, refs, ensurePath('A', 'B').id)).rejects.toThrow(
      'moveIntoItself',
    );
    expect(listPaths(catalog)).toEqual(['a']);
  });

  test('the depth limit counts the subfolders of a moved folder', async () => {
    const target = ensurePath(...Array(63).fill('level'));
    ensurePath('A', 'B');
    await expect(moveItems(catalog, [toFolderRef(ensurePath('A'))], target.id)).rejects.toThrow(
      'folderTooDeep',
    );
  });

  test.each([
    ['keepBoth', ['A/a (2).txt', 'A/a.txt']],
    ['skip', ['A/a.txt', 'a.txt']],
    ['replace', ['A/a.txt']],
  ])('a conflict is resolved by %s', async (policy, expectedPaths) => {
    const folderId = ensurePath('A').id;
    addFile(catalog, 'a.txt', { folderId });
    const refs = [toFileRef(addFile(catalog, 'a.txt'))];
    expect(await listNameConflicts(catalog, refs, folderId)).toEqual(refs);
    await moveItems(catalog, refs, folderId, policy);
    expect(listPaths(catalog)).toEqual(expectedPaths);
  });

  test('replacing keeps the old content as the previous version and deletes nothing', async () => {
    const source = addFile(catalog, 'a.txt');
    const target = addFile(catalog, 'a.txt', { folderId: ensurePath('A').id });
    const versions = [source, target].flatMap(({ id }) => catalog.getVersions(id));
    await moveItems(catalog, [toFileRef(source)], target.folderId, 'replace');
    expect(catalog.getVersions(target.id)).toEqual(versions);
    expect([source, target].flatMap((file) => listGarbageIds(catalog, file))).toEqual([]);
  });

  test('namesakes that move together do not replace each other', async () => {
    const files = ['A', 'B'].map((name) =>
      addFile(catalog, 'a', { folderId: ensurePath(name).id }),
    );
    await moveItems(catalog, files.map(toFileRef), ROOT_FOLDER_ID, 'replace');
    expect(listPaths(catalog)).toEqual(['a', 'a (2)']);
  });

  test('only the first of several namesakes replaces an existing file', async () => {
    addFile(catalog, 'a');
    const files = ['A', 'B'].map((name) =>
      addFile(catalog, 'a', { folderId: ensurePath(name).id }),
    );
    await moveItems(catalog, files.map(toFileRef), ROOT_FOLDER_ID, 'replace');
    expect(listPaths(catalog)).toEqual(['a', 'a (2)']);
  });

  test('replacing does not revive a removed version that awaits deletion', async () => {
    const source = addFile(catalog, 'a.txt');
    addVersion(catalog, source);
    removeOldVersions(catalog, source.id);
    const target = addFile(catalog, 'a.txt', { folderId: ensurePath('A').id });
    await moveItems(catalog, [toFileRef(source)], target.folderId, 'replace');
    expect(listPaths(catalog)).toEqual(['A/a.txt']);
  });
});

describe('trash', () => {
  test('a folder is not restored past the depth limit', async () => {
    const trashedRef = toFolderRef(ensurePath('A', 'B'));
    await trashItems(catalog, [trashedRef]);
    const target = ensurePath(...Array(63).fill('level'));
    await moveItems(catalog, [toFolderRef(ensurePath('A'))], target.id);
    await expect(restoreItems(catalog, [trashedRef])).rejects.toThrow('folderTooDeep');
    expect(listTrash(catalog)).toMatchObject([trashedRef]);
  });

  let file, folder;
  beforeEach(() => {
    folder = ensurePath('A', 'B');
    file = addFile(catalog, 'secret.txt', { folderId: folder.id });
  });

  test('a trashed folder is one item, and restoring it brings back its contents', async () => {
    await trashItems(catalog, [toFolderRef(folder)]);
    expect(listTrash(catalog)).toMatchObject([{ name: 'B', sizeBytes: file.sizeBytes }]);
    expect(catalog.isFileLive(file)).toBe(false);
    await restoreItems(catalog, listTrash(catalog));
    expect(listPaths(catalog)).toEqual(['A/B/secret.txt']);
  });

  test('a file whose folder is trashed returns to the nearest live ancestor', async () => {
    await trashItems(catalog, [toFileRef(file), toFolderRef(folder)]);
    await restoreItems(catalog, [toFileRef(file)]);
    expect(listPaths(catalog)).toEqual(['A/secret.txt']);
  });

  test('a file restored along with its folder returns to that folder', async () => {
    const refs = [toFileRef(file), toFolderRef(folder)];
    await trashItems(catalog, refs);
    await restoreItems(catalog, refs);
    expect(listPaths(catalog)).toEqual(['A/B/secret.txt']);
  });

  test('a file whose folder was purged returns to the root', async () => {
    await trashItems(catalog, [toFileRef(file), toFolderRef(folder)]);
    await purgeItems(catalog, [toFolderRef(folder)]);
    await restoreItems(catalog, [toFileRef(file)]);
    expect(listPaths(catalog)).toEqual(['secret.txt']);
  });

  test('a restored file is numbered if its name has been taken', async () => {
    await trashItems(catalog, [toFileRef(file)]);
    addFile(catalog, 'secret.txt', { folderId: folder.id });
    await restoreItems(catalog, [toFileRef(file)]);
    expect(catalog.getFile(file.id).name).toBe('secret (2).txt');
  });

  test('a purge keeps the id and the content hash but not the name', async () => {
    expect(catalog.hasPurgedContent(file.sha256)).toBe(false);
    await purgeItems(catalog, [toFolderRef(ensurePath('A'))]);
    expect(catalog.isPurged(file.id)).toBe(true);
    expect(catalog.hasPurgedContent(file.sha256)).toBe(true);
    expect(listRecordLines(catalog).join()).not.toContain('secret');
  });
});
