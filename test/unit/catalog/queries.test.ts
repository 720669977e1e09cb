import { beforeEach, expect, test } from 'vitest';
import { setStarred } from '../../../src/services/catalog/edits';
import { getFileKind } from '../../../src/services/catalog/file-kind';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID, SYSTEM_FOLDER_ID } from '../../../src/services/catalog/model';
import {
  listDuplicateGroups,
  listLargestFiles,
  listRecentFiles,
  listStarredFiles,
} from '../../../src/services/catalog/queries';
import { listFolder } from '../../../src/services/catalog/sorting';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import {
  addFile,
  addVersion,
  createVersion,
  hashText,
  listPaths,
  openCatalog,
  toFileRef,
} from './catalog-harness';

let catalog;
beforeEach(async () => {
  catalog = await openCatalog();
});

const getNames = (items) => items.map(({ name }) => name);
const listRoot = (sortField, sortDescending = false) =>
  listFolder(catalog, ROOT_FOLDER_ID, { sortField, sortDescending });

test.each([
  ['numbers by value', ['IMG_2.jpg', 'IMG_003.jpg', 'IMG_10.jpg', 'IMG_100000000000000000001.jpg']],
  ['without case or accents', ['apple', 'Éclair', 'edge', 'Łódź', 'mango', 'Zebra']],
  ['a name before its numbered duplicates', ['a.txt', 'a (2).txt', 'a (10).txt']],
  ['Persian digits by value', ['عکس ۲', 'عکس ۱۰']],
  ['dotted numbers by value', ['v1.2', 'v1.2.1', 'v1.10']],
])('names sort %s', (_description, names) => {
  for (const name of [...names].reverse()) addFile(catalog, name);
  expect(getNames(listRoot('name').files)).toEqual(names);
});

test.each([
  ['date', ['b', 'c', 'a']],
  ['size', ['c', 'a', 'b']],
  ['type', ['c', 'b', 'a']],
])('files sort by %s in both directions', (field, names) => {
  addFile(catalog, 'a', { modifiedAt: 3, mime: 'video/mp4', version: createVersion('12') });
  addFile(catalog, 'b', { modifiedAt: 1, mime: 'image/png', version: createVersion('123') });
  addFile(catalog, 'c', { modifiedAt: 2, mime: 'audio/mpeg', version: createVersion('1') });
  expect(getNames(listRoot(field).files)).toEqual(names);
  expect(getNames(listRoot(field, true).files)).toEqual(names.reverse());
});

test('folders sort by their recursive size', () => {
  addFile(catalog, 'a', { folderId: createFolder(catalog, ROOT_FOLDER_ID, 'A').id });
  createFolder(catalog, ROOT_FOLDER_ID, 'B');
  expect(getNames(listRoot('size').folders)).toEqual(['B', 'A']);
});

test('system files appear in no listing or total', () => {
  addFile(catalog, 'thumbnails', { folderId: SYSTEM_FOLDER_ID });
  expect(listPaths(catalog)).toEqual([]);
  expect(catalog.getTotals()).toEqual({ recordCount: 1, fileCount: 0, totalBytes: 0 });
});

test.each(Object.entries({ listLargestFiles, listRecentFiles }))(
  '%s returns the top files',
  (_name, listTopFiles) => {
    for (const rank of [9, 1, 7, 3, 8, 2, 5, 4, 6]) {
      addFile(catalog, `${rank}`, {
        version: { ...createVersion('x'.repeat(rank)), createdAt: rank },
      });
    }
    expect(getNames(listTopFiles(catalog, 2))).toEqual(['9', '8']);
  },
);

test('starred files leave out the trash', async () => {
  const files = ['a', 'b', 'c'].map((name) => addFile(catalog, name));
  await setStarred(catalog, [files[0].id, files[1].id], true);
  await trashItems(catalog, [toFileRef(files[1])]);
  expect(getNames(listStarredFiles(catalog))).toEqual(['a']);
});

test('duplicate groups count only live files with content', async () => {
  const files = ['same', 'same', 'same', 'other', '', ''].map((content) =>
    addFile(catalog, 'a', { version: createVersion(content) }),
  );
  await trashItems(catalog, [toFileRef(files[2])]);
  expect(await listDuplicateGroups(catalog)).toEqual([
    { sha256: hashText('same'), files: files.slice(0, 2), reclaimableBytes: 4 },
  ]);
});

test('a lookup by hash follows a new version', () => {
  const file = addFile(catalog, 'a', { version: createVersion('old') });
  const findFiles = (content) => getNames(catalog.findFilesByHash(hashText(content)));
  expect(findFiles('old')).toEqual(['a']);
  addVersion(catalog, file, createVersion('newer'));
  expect([findFiles('old'), findFiles('newer')]).toEqual([[], ['a']]);
});

test.each([
  ['image/svg+xml', 'image'],
  ['application/pdf', 'pdf'],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'document'],
  ['application/epub+zip', 'document'],
  ['application/json', 'text'],
  ['application/x-7z-compressed', 'archive'],
  ['application/octet-stream', 'other'],
])('the kind of %s is %s', (mime, kind) => {
  expect(getFileKind(mime)).toBe(kind);
});
