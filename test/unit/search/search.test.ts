import { expect, test } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { getTimeRange } from '../../../src/services/search/date-filter';
import { MAX_MATCH_COUNT } from '../../../src/services/search/match-files';
import { parseTerms } from '../../../src/services/search/search-terms';
import { encodeTextValue } from '../../../src/services/search/text-value';
import { createTestPool } from '../../support/test-pool';
import { addFile, createVersion, toFileRef, toFolderRef } from '../catalog/catalog-harness';

async function createIndexedPool() {
  const { catalog, search, textPacks } = (await createTestPool()).device.engine;
  return {
    catalog,
    textPacks,
    async addTextFile(name, text, overrides = {}) {
      const file = addFile(catalog, name, overrides);
      await textPacks.putValue(file.sha256, encodeTextValue(text));
      return file;
    },
    async findNames(text, filters = {}) {
      await search.updateIndex();
      const results = await search.findItems({ terms: parseTerms(text), ...filters });
      return Object.values(results).flatMap((items) => items.map(({ name }) => name));
    },
  };
}

test('lists folders, then matches by name, then matches by text', async () => {
  const { catalog, addTextFile, findNames } = await createIndexedPool();
  await addTextFile('letter.txt', 'about your tax return', { modifiedAt: 2 });
  addFile(catalog, 'Taxes.txt', { modifiedAt: 1 });
  createFolder(catalog, ROOT_FOLDER_ID, 'Tax');
  expect(await findNames('tax')).toEqual(['Tax', 'Taxes.txt', 'letter.txt']);
});

test('orders more files than one batch newest first', async () => {
  const { catalog, findNames } = await createIndexedPool();
  const times = Array.from({ length: 1201 }, (_, index) => (index * 577) % 1201);
  times.forEach((modifiedAt) => addFile(catalog, `${modifiedAt}.txt`, { modifiedAt }));
  const expected = times.sort((left, right) => right - left).map((time) => `${time}.txt`);
  expect(await findNames('txt')).toEqual(expected);
});

test('keeps an old match by name when newer matches by text exceed the limit', async () => {
  const { catalog, addTextFile, findNames } = await createIndexedPool();
  addFile(catalog, 'Taxes.txt');
  const newerContent = { version: createVersion(), modifiedAt: 1 };
  await addTextFile('letter.txt', 'tax', newerContent);
  for (let index = 0; index < MAX_MATCH_COUNT + 200; index++)
    addFile(catalog, `${index}.txt`, newerContent);
  const names = await findNames('tax');
  expect(names).toHaveLength(MAX_MATCH_COUNT);
  expect(names[0]).toBe('Taxes.txt');
});

test('requires every word, in the name or the text, in any order', async () => {
  const { addTextFile, findNames } = await createIndexedPool();
  await addTextFile('Warranty.txt', 'This dishwasher is covered');
  await addTextFile('Manual.txt', 'Loading the dishwasher');
  expect(await findNames('dishwasher  warranty')).toEqual(['Warranty.txt']);
});

test('filters by type', async () => {
  const { catalog, findNames } = await createIndexedPool();
  addFile(catalog, 'trip.txt');
  addFile(catalog, 'trip.jpg', { mime: 'image/jpeg' });
  expect(await findNames('trip', { kinds: ['image'] })).toEqual(['trip.jpg']);
});

test('filters a photo by the date of capture', async () => {
  const { catalog, findNames } = await createIndexedPool();
  const now = new Date(2026, 5, 1).getTime();
  const capturedAt = new Date(2025, 11, 31, 23, 59).getTime();
  const media = { capturedAt, captureOffsetMinutes: null, durationMs: null };
  addFile(catalog, 'old.jpg', { modifiedAt: now, media });
  addFile(catalog, 'new.jpg', { modifiedAt: now });
  expect(await findNames('', { timeRange: getTimeRange('lastYear', now) })).toEqual(['old.jpg']);
});

test('follows a rename', async () => {
  const { catalog, findNames } = await createIndexedPool();
  const file = addFile(catalog, 'draft.txt');
  await findNames('txt');
  renameItem(catalog, toFileRef(file), 'final.txt');
  expect(await findNames('txt')).toEqual(['final.txt']);
});

test('drops the files of a folder that is trashed', async () => {
  const { catalog, findNames } = await createIndexedPool();
  const folder = createFolder(catalog, ROOT_FOLDER_ID, 'Old');
  addFile(catalog, 'draft.txt', { folderId: folder.id });
  await findNames('draft');
  await trashItems(catalog, [toFolderRef(folder)]);
  expect(await findNames('draft')).toEqual([]);
});

test('never lists a system file', async () => {
  const { textPacks, addTextFile, findNames } = await createIndexedPool();
  await addTextFile('a.txt', 'telescope');
  await textPacks.flush();
  expect(await findNames('pack')).toEqual([]);
});

test('places files that are added after indexing by their time', async () => {
  const { catalog, findNames } = await createIndexedPool();
  const addFiles = (times) =>
    times.forEach((modifiedAt) => addFile(catalog, `${modifiedAt}.txt`, { modifiedAt }));
  const indexedTimes = Array.from({ length: 256 }, (_, index) => 2 + 2 * index);
  const addedTimes = [1, 255, 257, 259, 600];
  addFiles(indexedTimes);
  await findNames('txt');
  addFiles(addedTimes);
  const expectedTimes = [...indexedTimes, ...addedTimes].sort((left, right) => right - left);
  expect(await findNames('txt')).toEqual(expectedTimes.map((time) => `${time}.txt`));
});

test('does not combine the words of adjacent names', async () => {
  const { catalog, findNames } = await createIndexedPool();
  ['red', 'fox', 'fox red', 'red 2'].forEach((name, modifiedAt) =>
    addFile(catalog, name, { modifiedAt }),
  );
  expect(await findNames('red fox')).toEqual(['fox red']);
});
