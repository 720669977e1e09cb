import { expect, test, vi } from 'vitest';
import { FileCache } from '../../../src/services/common/file-cache';
import { MemoryFileSystem } from '../../fakes/memory-file-system';
import type { TestDevice } from '../../support/test-device';
import { countDataRequests, createTestPool } from '../../support/test-pool';

const CONTENT = Uint8Array.of(1, 2, 3);
const THUMBNAIL = Uint8Array.of(9, 9);

function mockThumbnailer({ ports }: TestDevice, durationMs = null) {
  return vi
    .spyOn(ports.thumbnailer, 'createThumbnail')
    .mockResolvedValue({ bytes: THUMBNAIL, durationMs });
}

async function readThumbnail({ engine, ports }: TestDevice, { sha256 }) {
  const uri = await engine.thumbnails.fetchUri(sha256);
  return uri && ports.files.getBytes(uri);
}

test('an upload records the thumbnail and the duration of a video', async () => {
  const { device } = await createTestPool();
  mockThumbnailer(device, 4200);
  const file = await device.uploadFile('clip.mp4', CONTENT);
  expect(file.durationMs).toBe(4200);
  expect(await readThumbnail(device, file)).toEqual(THUMBNAIL);
});

test('identical content is decoded once', async () => {
  const { device } = await createTestPool();
  const createThumbnail = mockThumbnailer(device);
  await device.uploadFile('a.jpg', CONTENT);
  await device.uploadFile('b.jpg', CONTENT);
  expect(createThumbnail).toHaveBeenCalledOnce();
});

test('an SVG never reaches the image decoder', async () => {
  const { device } = await createTestPool();
  const createThumbnail = mockThumbnailer(device);
  await device.uploadFile('logo.svg', CONTENT);
  expect(createThumbnail).not.toHaveBeenCalled();
});

test('an upload finishes although the decoder hangs', async () => {
  const { device } = await createTestPool();
  mockThumbnailer(device).mockReturnValue(new Promise(() => {}));
  expect(await device.uploadFile('a.jpg', CONTENT)).toMatchObject({ name: 'a.jpg' });
});

test('a photo that crashes the decoder is tried twice and then left without a thumbnail', async () => {
  const { device } = await createTestPool();
  const createThumbnail = mockThumbnailer(device).mockImplementation(
    () => new Promise(() => device.process.kill()),
  );
  const { id } = await device.enqueueUpload('a.jpg', CONTENT);
  for (let crashCount = 0; crashCount < 2; crashCount++) {
    await device.process.killed;
    await device.restart();
  }
  await device.engine.transfers.waitForTransfer(id);
  expect(createThumbnail).toHaveBeenCalledTimes(2);
});

test('a missing thumbnail is never made by downloading the original', async () => {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile('clip.mp4', CONTENT);
  mockThumbnailer(device);
  await device.engine.thumbnails.backfillThumbnail(file.id);
  expect(await readThumbnail(device, file)).toBeNull();
  expect(countDataRequests(providers[0], 'getChunk')).toBe(0);
});

test('a missing thumbnail is made from a local copy', async () => {
  const { device } = await createTestPool();
  const file = await device.uploadFile('a.jpg', CONTENT);
  mockThumbnailer(device);
  await device.engine.localCopies.fetchLocalUri(file.id);
  await device.engine.thumbnails.backfillThumbnail(file.id);
  expect(await readThumbnail(device, file)).toEqual(THUMBNAIL);
});

test('a thumbnail returns after the system clears the cache', async () => {
  const { device } = await createTestPool();
  mockThumbnailer(device);
  const file = await device.uploadFile('a.jpg', CONTENT);
  await device.engine.thumbnailPacks.flush();
  await readThumbnail(device, file);
  await device.ports.files.deleteEntry(device.ports.files.getAppUri('cache'));
  expect(await readThumbnail(device, file)).toEqual(THUMBNAIL);
});

test('a full cache evicts the least recently used file', async () => {
  const files = new MemoryFileSystem();
  const cache = new FileCache(files, ['cache', 'test'], 2 * CONTENT.length);
  const addFile = (name: string) => {
    files.setFile(cache.getUri(name), CONTENT);
    return cache.registerFile(name, CONTENT.length);
  };
  await addFile('a');
  await addFile('b');
  await cache.findUri('a');
  await addFile('c');
  expect(files.listUris(cache.getUri())).toEqual([cache.getUri('a'), cache.getUri('c')]);
});
