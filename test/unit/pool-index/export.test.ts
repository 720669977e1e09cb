import { beforeEach, describe, expect, test, vi } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { SYSTEM_FOLDER_ID } from '../../../src/services/catalog/model';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { MAX_FILE_COUNT, MAX_INDEX_PAGE_BYTES } from '../../../src/services/common/limits';
import { exportIndex } from '../../../src/services/pool-index/export-index';
import { importIndex } from '../../../src/services/pool-index/import-index';
import { GIB, MIB } from '../../../src/utils/bytes';
import {
  addFile,
  hashText,
  listPaths,
  listRecordLines,
  toFileRef,
} from '../catalog/catalog-harness';
import { createDevice, createProviders, publishFile, setUpPoolTests } from './pool-harness';

setUpPoolTests();

let source, target, file;
beforeEach(async () => {
  source = await createDevice(...createProviders(1));
  target = await createDevice();
  file = await publishFile(source, 'résumé.txt');
});

async function exportText() {
  const { uri } = await exportIndex(source);
  return Buffer.from(
    await source.ports.files.readBytes(uri, { offset: 0, length: GIB }),
  ).toString();
}

async function importText(device, text, password?) {
  const uri = device.ports.files.getAppUri('cache', 'picked.txt');
  await device.ports.files.writeBytes(uri, 0, Buffer.from(text));
  return importIndex(device, uri, password);
}

describe.each([
  ['a plain export', undefined],
  ['an encrypted export', 'password'],
])('%s', (_description, password) => {
  beforeEach(async () => {
    if (password) await source.keyring.setUp(password);
  });

  test('of many blocks rebuilds the catalog in an empty app', async () => {
    const longMime = `image/${'x'.repeat(15_000)}`;
    for (let index = 0; index < 80; index++)
      addFile(source.catalog, `фото ${index}.jpg`, { mime: longMime });
    expect(await importText(target, await exportText(), password)).toEqual({ fileCount: 81 });
    expect(listRecordLines(target.catalog)).toEqual(listRecordLines(source.catalog));
    expect(target.poolIndex.store.getState().poolId).toBe(source.poolIndex.getWritablePoolId());
    expect(target.keyring.getWriteKey()).toEqual(source.keyring.getWriteKey());
  });

  test.each([
    ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['no final line break', (text) => text.trimEnd()],
    ['blank lines around it', (text) => `\n${text}\n\n`],
  ])('imports with %s', async (_change, editText) => {
    await importText(target, editText(await exportText()), password);
    expect(listPaths(target.catalog)).toEqual(['résumé.txt']);
  });

  test.each([
    ['cut in its header', 'importTruncated', (text) => text.slice(0, 40)],
    ['cut in a record', 'importTruncated', (text) => text.slice(0, -150)],
    ['cut at a line break', 'importTruncated', (text) => text.replace(/.*\n$/, '')],
    ['cut in its checksum', 'importTruncated', (text) => text.slice(0, -10)],
    ['with an altered record', 'importDamaged', (text) => text.replace(/(\n.*?)[Aa]/, '$1b')],
    ['of a later format', 'updateNeeded', (text) => text.replace('"version":1', '"version":2')],
    ['replaced by other JSON', 'importForeign', () => '{"files":[]}'],
  ])('%s is refused as %s and changes nothing', async (_change, code, editText) => {
    await expect(importText(target, editText(await exportText()), password)).rejects.toThrow(code);
    expect(listRecordLines(target.catalog)).toEqual([]);
    expect([...target.ports.keyValue.values, ...target.ports.secrets.values]).toEqual([]);
  });

  test('undoes no later rename or purge', async () => {
    const purged = addFile(source.catalog, 'purged.txt');
    const text = await exportText();
    renameItem(source.catalog, toFileRef(file), 'renamed.txt');
    await purgeItems(source.catalog, [toFileRef(purged)]);
    await importText(source, text);
    expect(listPaths(source.catalog)).toEqual(['renamed.txt']);
  });
});

test('an encrypted export shows no record and needs its password', async () => {
  await source.keyring.setUp('password');
  const text = await exportText();
  expect(text).not.toMatch(/sumé|"file"/);
  await expect(importText(target, text)).rejects.toThrow('passwordNeeded');
  await expect(importText(target, text, 'wrong')).rejects.toThrow('passwordWrong');
});

test('an export of another pool is refused by an app that holds files', async () => {
  const other = await createDevice(...createProviders(1));
  await publishFile(other, 'b.txt');
  await expect(importText(other, await exportText())).rejects.toThrow('importOtherPool');
});

test('the file count of an import leaves out trashed and system files', async () => {
  addFile(source.catalog, 'pack', { folderId: SYSTEM_FOLDER_ID });
  await trashItems(source.catalog, [toFileRef(addFile(source.catalog, 'trashed.txt'))]);
  expect(await importText(target, await exportText())).toEqual({ fileCount: 1 });
});

test('an export with more files than uploads may add is imported', async () => {
  const fileCount = MAX_FILE_COUNT + 1;
  const header = { ...JSON.parse((await exportText()).split('\n')[0]), lineCount: fileCount };
  // One short record, repeated, keeps the merge quick.
  const recordLine = `${JSON.stringify(['file', file.id, [['name', 0, 'a']]])}\n`;
  const body = `${JSON.stringify(header)}\n${recordLine.repeat(fileCount)}`;
  const text = body + JSON.stringify({ sha256: hashText(body) });
  expect(await importText(target, text)).toEqual({ fileCount });
});

test('an oversized export is refused before it is read', async () => {
  vi.spyOn(target.ports.files, 'statFile').mockResolvedValue({ sizeBytes: GIB, modifiedAt: 0 });
  await expect(importText(target, await exportText())).rejects.toThrow('importTooLarge');
});

test('a record that spans several blocks is imported whole', async () => {
  addFile(source.catalog, 'long.jpg', { mime: `image/${'x'.repeat(200_000)}` });
  await importText(target, await exportText());
  expect(listRecordLines(target.catalog)).toEqual(listRecordLines(source.catalog));
});

test('a line past the limit of an index page is refused', async () => {
  const [headerLine] = (await exportText()).split('\n');
  const text = `${headerLine}\n${'x'.repeat(MAX_INDEX_PAGE_BYTES + MIB)}\n`;
  await expect(importText(target, text)).rejects.toThrow('importTooLarge');
});
