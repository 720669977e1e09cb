import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Catalog } from '../../../src/services/catalog/catalog';
import { renameItem, setStarred } from '../../../src/services/catalog/edits';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { PageCache } from '../../../src/services/catalog/page-cache';
import { splitPageText } from '../../../src/services/catalog/record-entry';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import {
  addFile,
  createVersion,
  listPaths,
  listRecordLines,
  openCatalog,
  toFileRef,
} from './catalog-harness';

let catalog, keyValue;
beforeEach(async () => {
  vi.useFakeTimers();
  catalog = await openCatalog();
  keyValue = catalog.ports.keyValue;
});
afterEach(() => void vi.useRealTimers());

const reopenCatalog = () => openCatalog(catalog.ports);
const addFiles = (count) =>
  Array.from({ length: count }, (_, index) => addFile(catalog, `${index}`));

test('a flushed catalog reopens as it was', async () => {
  const media = { capturedAt: 1, captureOffsetMinutes: -60, durationMs: 3 };
  addFile(catalog, 'фото "1".jpg', {
    folderId: createFolder(catalog, ROOT_FOLDER_ID, 'A').id,
    media,
  });
  const [purged] = addFiles(2);
  await purgeItems(catalog, [toFileRef(purged)]);
  await catalog.flush();
  const reopened = await reopenCatalog();
  expect(listRecordLines(reopened)).toEqual(listRecordLines(catalog));
  expect(reopened.listAllFiles()).toEqual(catalog.listAllFiles());
  expect(reopened.getStoredBytes('account1')).toBe(catalog.getStoredBytes('account1'));
  expect(reopened.hasPurgedContent(purged.sha256)).toBe(true);
});

test('a change is flushed without being asked', async () => {
  addFile(catalog, 'a');
  await vi.advanceTimersByTimeAsync(1000);
  expect(listPaths(await reopenCatalog())).toEqual(['a']);
});

test('stamps keep increasing after a restart with an earlier clock', async () => {
  addFile(catalog, 'a');
  await catalog.flush();
  catalog.ports.clockSkew.offsetMs = -3_600_000;
  expect((await reopenCatalog()).records.clock.createStamp()).toBeGreaterThan(
    catalog.records.clock.lastStamp,
  );
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a crash after %i keys leaves the old state or the new',
  async (keyCount) => {
    addFile(catalog, 'old');
    await catalog.flush();
    addFile(catalog, 'new', { folderId: createFolder(catalog, ROOT_FOLDER_ID, 'A').id });
    let remainingCount = keyCount;
    vi.spyOn(keyValue, 'setMany').mockImplementation(async (entries) => {
      for (const [key, value] of entries) {
        if (remainingCount-- > 0) keyValue.values.set(key, value);
        if (remainingCount <= 0) throw new Error('Killed');
      }
    });
    await expect(catalog.flush()).rejects.toThrow('Killed');
    expect(listPaths(await reopenCatalog())).toEqual(keyCount < 7 ? ['old'] : ['A/new', 'old']);
  },
);

test('the flush after a failed one saves its changes', async () => {
  addFile(catalog, 'a');
  vi.spyOn(keyValue, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(catalog.flush()).rejects.toThrow('Disk full');
  await catalog.flush();
  expect(listPaths(await reopenCatalog())).toEqual(['a']);
});

test('concurrent flushes write the last page once, and no other', async () => {
  addFiles(450);
  await catalog.flush();
  const setMany = vi.spyOn(keyValue, 'setMany');
  await Promise.all(['a', 'b', 'c'].map((name) => addFile(catalog, name) && catalog.flush()));
  const keys = setMany.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(keys).toEqual([
    'catalog.page.2.2.0',
    'catalog.page.2.2.1',
    'catalog.page.2.2.2',
    'catalog.root',
  ]);
});

test('a huge page is split into values that are small and well-formed', async () => {
  const sections = ['😀x'.repeat(400_000), '', 'end'];
  await new PageCache(keyValue).savePages([[0, () => sections]], null);
  for (const value of keyValue.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(800_000);
    expect(value.isWellFormed()).toBe(true);
  }
  const pages = [];
  await new PageCache(keyValue).loadPages((page) => pages.push(page));
  expect(pages).toEqual([sections]);
});

test('a damaged page loses only its own records, and invalidates the cache id', async () => {
  addFiles(250);
  await catalog.flush();
  keyValue.values.set(
    [...keyValue.values.keys()].find((key) => key.startsWith('catalog.page.0.')),
    '[',
  );
  const reopened = await reopenCatalog();
  expect(reopened.getTotals()).toMatchObject({
    fileCount: 50,
    totalBytes: reopened.getStoredBytes('account1'),
  });
  expect(reopened.records.cacheId).not.toBe(catalog.records.cacheId);
});

test('a load that fails can be repeated', async () => {
  addFile(catalog, 'a');
  await catalog.flush();
  const retried = new Catalog(catalog.ports);
  vi.spyOn(keyValue, 'listKeys').mockRejectedValueOnce(new Error('Busy'));
  await expect(retried.load()).rejects.toThrow('Busy');
  await retried.load();
  await retried.load();
  expect(retried.records.totalLength).toBe(catalog.records.totalLength);
});

test('a change to a reopened page keeps its other records', async () => {
  const [file] = addFiles(3);
  await catalog.flush();
  const reopened = await reopenCatalog();
  renameItem(reopened, toFileRef(file), 'a much longer name');
  addFile(reopened, 'new');
  await reopened.flush();
  const { records } = await reopenCatalog();
  const names = reopened.listAllFiles().map(({ id }) => records.readFile(id).file.name);
  expect(names).toEqual(['a much longer name', '1', '2', 'new']);
});

test('a reopened catalog has the summary of each file', async () => {
  const file = addFile(catalog, 'a', { version: createVersion('a', ['account1', 'account2']) });
  await setStarred(catalog, [file.id], true);
  await catalog.flush();
  const reopened = await reopenCatalog();
  expect(reopened.getSummary(file.id).holderGroups).toEqual([['account1', 'account2']]);
  expect(reopened.listTaggedFiles('starred')).toEqual([catalog.getFile(file.id)]);
});

test('a capture of the records ignores later changes', () => {
  const file = addFile(catalog, 'old');
  const expectedLines = listRecordLines(catalog);
  const texts = catalog.records.captureTexts();
  renameItem(catalog, toFileRef(file), 'new');
  addFile(catalog, 'other');
  expect(texts.flatMap(splitPageText)).toEqual(expectedLines);
});

test('a folder lists and counts each file once after a change that precedes its first listing', async () => {
  const [starred, trashed] = addFiles(250);
  await catalog.flush();
  const reopened = await reopenCatalog();
  for (const target of [catalog, reopened]) {
    await trashItems(target, [toFileRef(trashed)]);
    await setStarred(target, [starred.id], true);
  }
  expect(reopened.getTotals()).toEqual(catalog.getTotals());
  expect(listPaths(reopened)).toEqual(listPaths(catalog));
});

test('damaged files of a page are derived from its records', async () => {
  addFiles(2);
  await catalog.flush();
  const filesKey = 'catalog.page.0.1.1';
  keyValue.values.set(filesKey, keyValue.values.get(filesKey).replace('{', '?'));
  expect((await reopenCatalog()).listFiles(ROOT_FOLDER_ID)).toEqual(catalog.listAllFiles());
});
