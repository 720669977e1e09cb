import { describe, expect, test } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { DownloadCache } from '../../../src/services/local-copies/download-cache';
import { isFinished } from '../../../src/services/transfers/transfer';
import { AbortError, sleep } from '../../../src/utils/async';
import { MemoryFileSystem } from '../../fakes/memory-file-system';
import { countDataRequests, createTestPool } from '../../support/test-pool';

const CONTENT = Uint8Array.of(1, 2, 3);

async function createPoolWithFile(name = 'report.pdf') {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile(name, CONTENT);
  return {
    device,
    file,
    files: device.ports.files,
    localCopies: device.engine.localCopies,
    countDownloads: () => countDataRequests(providers[0], 'getChunk'),
    listCachedUris: () => device.ports.files.listUris('file:///app/cache'),
  };
}

describe('fetchLocalUri', () => {
  test("stores the content in the private cache under the file's name", async () => {
    const { file, files, localCopies } = await createPoolWithFile();
    const uri = await localCopies.fetchLocalUri(file.id);
    expect(uri).toMatch(/^file:\/\/\/app\/cache\/.*\/report\.pdf$/);
    expect(files.getBytes(uri)).toEqual(CONTENT);
  });

  test('shares one download between concurrent calls', async () => {
    const { file, localCopies, countDownloads } = await createPoolWithFile();
    await Promise.all([localCopies.fetchLocalUri(file.id), localCopies.fetchLocalUri(file.id)]);
    expect(countDownloads()).toBe(1);
  });

  test('reuses the cache after a restart', async () => {
    const { device, file, localCopies, countDownloads } = await createPoolWithFile();
    await localCopies.fetchLocalUri(file.id);
    await device.restart();
    await device.engine.localCopies.fetchLocalUri(file.id);
    expect(countDownloads()).toBe(1);
  });

  test('gives a renamed file its new name without downloading it again', async () => {
    const { device, file, localCopies, countDownloads } = await createPoolWithFile();
    await localCopies.fetchLocalUri(file.id);
    renameItem(device.engine.catalog, { type: 'file', id: file.id }, 'final.pdf');
    expect(await localCopies.fetchLocalUri(file.id)).toMatch(/\/final\.pdf$/);
    expect(countDownloads()).toBe(1);
  });

  test('keeps the versions of a file apart', async () => {
    const { device, file, files, localCopies } = await createPoolWithFile();
    await device.uploadFile(file.name, Uint8Array.of(9), { fileId: file.id });
    const oldUri = await localCopies.fetchLocalUri(file.id, { versionId: file.currentVersionId });
    const currentUri = await localCopies.fetchLocalUri(file.id);
    expect([files.getBytes(oldUri), files.getBytes(currentUri)]).toEqual([
      CONTENT,
      Uint8Array.of(9),
    ]);
  });

  test('downloads again after the system has cleared the cache', async () => {
    const { file, files, localCopies } = await createPoolWithFile();
    await files.deleteEntry(await localCopies.fetchLocalUri(file.id));
    expect(files.getBytes(await localCopies.fetchLocalUri(file.id))).toEqual(CONTENT);
  });

  test("copies the device's original instead of downloading", async () => {
    const { device, file, files, localCopies, countDownloads } = await createPoolWithFile();
    await device.addOriginalFile(file.sha256, CONTENT);
    expect(files.getBytes(await localCopies.fetchLocalUri(file.id))).toEqual(CONTENT);
    expect(countDownloads()).toBe(0);
  });

  test('downloads when the located original has other content', async () => {
    const { device, file, files, localCopies } = await createPoolWithFile();
    await device.addOriginalFile(file.sha256, Uint8Array.of(3, 2, 1));
    expect(files.getBytes(await localCopies.fetchLocalUri(file.id))).toEqual(CONTENT);
  });

  test('keeps downloading for a caller after another has aborted', async () => {
    const { file, files, localCopies } = await createPoolWithFile();
    const controller = new AbortController();
    const abortedFetch = localCopies.fetchLocalUri(file.id, { signal: controller.signal });
    const remainingFetch = localCopies.fetchLocalUri(file.id);
    controller.abort();
    await expect(abortedFetch).rejects.toThrow(AbortError);
    expect(files.getBytes(await remainingFetch)).toEqual(CONTENT);
  });

  test('cancels the download when its last caller aborts', async () => {
    const { device, file, localCopies } = await createPoolWithFile();
    device.ports.device.setState({ network: 'offline' });
    const controller = new AbortController();
    const options = { signal: controller.signal, onTransfer: () => controller.abort() };
    await expect(localCopies.fetchLocalUri(file.id, options)).rejects.toThrow(AbortError);
    await sleep(1000);
    expect(device.engine.transfers.list.listTransfers().every(isFinished)).toBe(true);
  });
});

describe('clearCache', () => {
  test('deletes every cached file', async () => {
    const { file, localCopies, listCachedUris } = await createPoolWithFile();
    await localCopies.fetchLocalUri(file.id);
    await localCopies.clearCache();
    expect(listCachedUris()).toEqual([]);
    expect(localCopies.getCacheBytes()).toBe(0);
  });

  test('keeps a waiting download from refilling the cache', async () => {
    const { device, file, localCopies, listCachedUris } = await createPoolWithFile();
    device.ports.device.setState({ network: 'offline' });
    const fetchResult = localCopies.fetchLocalUri(file.id).catch((error) => error);
    await sleep(1000);
    await localCopies.clearCache();
    device.ports.device.setState({ network: 'wifi' });
    await sleep(1000);
    expect(await fetchResult).toBeInstanceOf(AbortError);
    expect(listCachedUris()).toEqual([]);
  });
});

describe('DownloadCache', () => {
  const createContent = (id, sizeBytes = 10) => ({ id, name: id, sha256: id, sizeBytes });

  async function createFilledCache(ids, maxBytes) {
    const files = new MemoryFileSystem();
    const cache = new DownloadCache(files, maxBytes);
    const addFile = (id) => {
      files.setFile('file:///source', new Uint8Array(10));
      return cache.addFile(createContent(id), 'file:///source');
    };
    for (const id of ids) await addFile(id);
    const listNames = () => files.listUris('file:///app/cache').map((uri) => uri.split('/').pop());
    return { files, cache, addFile, listNames };
  }

  test('evicts the least recently used file above its limit', async () => {
    const { cache, addFile, listNames } = await createFilledCache(['a', 'b', 'c', 'd'], 40);
    await cache.findUri(createContent('a'));
    await addFile('e');
    expect(listNames()).toEqual(['a', 'c', 'd', 'e']);
  });

  test('keeps a file that exceeds the limit only until the next launch', async () => {
    const { files, listNames } = await createFilledCache(['a'], 5);
    expect(listNames()).toEqual(['a']);
    await new DownloadCache(files, 5).load();
    expect(listNames()).toEqual([]);
  });
});
