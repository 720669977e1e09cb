import { describe, expect, test } from 'vitest';
import { listFolderTree } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { enqueueSources, importDirectoryTree } from '../../../src/services/uploads/upload-batch';
import { createTestPool } from '../../support/test-pool';

const OLD_CONTENT = Uint8Array.of(1);
const NEW_CONTENT = Uint8Array.of(2, 2);

function pickFile(device, bytes, name = 'a.txt') {
  const uri = `file:///app/data/imports/${bytes.length}`;
  device.ports.files.setFile(uri, bytes);
  return { uri, name, sizeBytes: bytes.length, isCopy: true, folderId: ROOT_FOLDER_ID };
}

/** The sizes of each root file's versions, the current one first. */
async function getVersionSizesByName({ engine: { catalog, transfers } }) {
  await transfers.waitUntilIdle();
  return Object.fromEntries(
    catalog
      .listFiles(ROOT_FOLDER_ID)
      .map(({ id, name }) => [name, catalog.getVersions(id).map(({ sizeBytes }) => sizeBytes)]),
  );
}

describe('a name conflict', () => {
  test.each([
    ['keepBoth', { 'a.txt': [1], 'a (2).txt': [2] }],
    ['replace', { 'a.txt': [2, 1] }],
    ['skip', { 'a.txt': [1] }],
    [null, { 'a.txt': [1] }],
  ])('is resolved by the policy %s', async (policy, expectedSizes) => {
    const { device } = await createTestPool();
    await device.uploadFile('a.txt', OLD_CONTENT);
    await enqueueSources(device.engine, [pickFile(device, NEW_CONTENT)], async () => policy);
    expect(await getVersionSizesByName(device)).toEqual(expectedSizes);
  });

  test('is found between two encodings of one accent', async () => {
    const { device } = await createTestPool();
    await device.uploadFile('caf\u00e9.txt', OLD_CONTENT);
    const source = pickFile(device, NEW_CONTENT, 'cafe\u0301.txt');
    await enqueueSources(device.engine, [source], async () => 'replace');
    expect(await getVersionSizesByName(device)).toEqual({ 'caf\u00e9.txt': [2, 1] });
  });

  test('deletes the picked copy of a skipped file', async () => {
    const { device } = await createTestPool();
    await device.uploadFile('a.txt', OLD_CONTENT);
    const source = pickFile(device, NEW_CONTENT);
    await enqueueSources(device.engine, [source], async () => 'skip');
    expect(await device.ports.files.statFile(source.uri)).toBeNull();
  });

  test('with an unfinished upload makes the newer file current', async () => {
    const { device } = await createTestPool();
    await device.engine.transfers.setPausedAll(true);
    await device.enqueueUpload('a.txt', OLD_CONTENT);
    await enqueueSources(device.engine, [pickFile(device, NEW_CONTENT)], async () => 'replace');
    await device.engine.transfers.setPausedAll(false);
    expect(await getVersionSizesByName(device)).toEqual({ 'a.txt': [2] });
  });

  test('never turns two picked files into versions of each other', async () => {
    const { device } = await createTestPool();
    await device.uploadFile('a.txt', OLD_CONTENT);
    const sources = [pickFile(device, NEW_CONTENT), pickFile(device, Uint8Array.of(3, 3, 3))];
    await enqueueSources(device.engine, sources, async () => 'replace');
    expect(await getVersionSizesByName(device)).toEqual({ 'a.txt': [2, 1], 'a (2).txt': [3] });
  });
});

test('a batch that would take the pool past its file limit queues nothing', async () => {
  const { device } = await createTestPool();
  const { transfers } = device.engine;
  await device.uploadFile('a.txt', OLD_CONTENT);
  const requests = Array(250_000).fill({ name: 'b.txt', folderId: ROOT_FOLDER_ID, sizeBytes: 1 });
  await expect(transfers.enqueueUploads(requests)).rejects.toMatchObject({ code: 'tooManyFiles' });
  expect(transfers.list.listTransfers()).toHaveLength(1);
});

test('a paused upload counts towards the file limit', async () => {
  const { device } = await createTestPool();
  const { transfers } = device.engine;
  await transfers.setPausedAll(true);
  await transfers.pauseTransfers([(await device.enqueueUpload('a.txt', OLD_CONTENT)).id]);
  expect(() => transfers.assertFileLimit(250_000)).toThrow('tooManyFiles');
});

test('a batch past the file limit is refused before the question about conflicts', async () => {
  const { device } = await createTestPool();
  await device.uploadFile('a.txt', OLD_CONTENT);
  const sources = Array(250_001).fill(pickFile(device, NEW_CONTENT));
  await expect(enqueueSources(device.engine, sources, async () => null)).rejects.toMatchObject({
    code: 'tooManyFiles',
  });
});

test('a file over 1 TB fails while offline, without waiting for its turn', async () => {
  const { device } = await createTestPool();
  device.ports.device.setState({ network: 'offline' });
  const upload = await device.enqueueUpload('a.txt', OLD_CONTENT, { sizeBytes: 2 ** 40 + 1 });
  expect(upload).toMatchObject({ state: 'failed', error: { code: 'fileTooLarge' } });
});

describe('importDirectoryTree', () => {
  const DIRECTORY = { uri: 'file:///trip', name: 'Trip' };

  test('mirrors every subdirectory, including an empty one', async () => {
    const { device } = await createTestPool();
    const { catalog } = device.engine;
    device.ports.files.setFile('file:///trip/day1/b.jpg', NEW_CONTENT);
    await device.ports.files.ensureDirectory(DIRECTORY.uri, 'day2');
    const sources = await importDirectoryTree(device.engine, DIRECTORY, ROOT_FOLDER_ID);
    const folders = listFolderTree(catalog, ROOT_FOLDER_ID);
    expect(folders.map(({ name }) => name)).toEqual(['', 'Trip', 'day1', 'day2']);
    expect(sources).toMatchObject([{ name: 'b.jpg', folderId: folders[2].id, isCopy: false }]);
  });

  test('refuses a tree that is too deep before it creates a folder', async () => {
    const { device } = await createTestPool();
    device.ports.files.setFile(`${DIRECTORY.uri}/${'sub/'.repeat(64)}a.jpg`, NEW_CONTENT);
    await expect(
      importDirectoryTree(device.engine, DIRECTORY, ROOT_FOLDER_ID),
    ).rejects.toMatchObject({ code: 'folderTooDeep' });
    expect(device.engine.catalog.tree.listSubfolders(ROOT_FOLDER_ID)).toEqual([]);
  });

  test('refuses a tree with more files than a pool holds', async () => {
    const { device } = await createTestPool();
    device.ports.files.listDirectory = async () => Array(250_001).fill({ isDirectory: false });
    await expect(
      importDirectoryTree(device.engine, DIRECTORY, ROOT_FOLDER_ID),
    ).rejects.toMatchObject({ code: 'tooManyFiles', params: { count: 250_000 } });
  });

  test('counts the files of the pool before it creates a folder', async () => {
    const { device } = await createTestPool();
    await device.uploadFile('a.txt', OLD_CONTENT);
    device.ports.files.listDirectory = async () => Array(250_000).fill({ isDirectory: false });
    await expect(
      importDirectoryTree(device.engine, DIRECTORY, ROOT_FOLDER_ID),
    ).rejects.toMatchObject({ code: 'tooManyFiles' });
  });

  test('names a directory that cannot be read', async () => {
    const { device } = await createTestPool();
    device.ports.files.revokedUris.add(DIRECTORY.uri);
    await expect(
      importDirectoryTree(device.engine, DIRECTORY, ROOT_FOLDER_ID),
    ).rejects.toMatchObject({ code: 'pickedDirectoryUnreadable', params: { name: 'Trip' } });
  });
});
