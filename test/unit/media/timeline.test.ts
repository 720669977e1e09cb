import { afterEach, expect, test, vi } from 'vitest';
import { setMediaMetadata, setStarred } from '../../../src/services/catalog/edits';
import { createFolder } from '../../../src/services/catalog/folders';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { readCaptureTime } from '../../../src/services/photos/capture-time';
import { KIB, MIB } from '../../../src/utils/bytes';
import { MemoryFileSystem } from '../../fakes/memory-file-system';
import type { TestDevice } from '../../support/test-device';
import { createTestPool } from '../../support/test-pool';
import { createJpeg } from './jpeg';

afterEach(() => vi.unstubAllEnvs());

async function refreshDays({ engine }: TestDevice) {
  await engine.photoTimeline.refresh();
  return engine.photoTimeline.store.getState().days;
}

async function listDays(device: TestDevice) {
  return (await refreshDays(device)).map(({ date, files }) => [
    new Date(date).toISOString().slice(0, 10),
    ...files.map(({ name }) => name),
  ]);
}

function readTime(bytes: Uint8Array, libraryTime = null, files = new MemoryFileSystem()) {
  files.setFile('file:///a.jpg', bytes);
  return readCaptureTime(files, 'file:///a.jpg', libraryTime);
}

test('a day of photos from London stays one day on a device in Sydney', async () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  const { device } = await createTestPool();
  await device.uploadFile('morning.jpg', createJpeg('2026:05:17 10:00:00', '+01:00'));
  const file = await device.uploadFile('night.jpg', createJpeg('2026:05:17 22:00:00', '+01:00'));

  expect(file).toMatchObject({ capturedAt: Date.UTC(2026, 4, 17, 21), captureOffsetMinutes: 60 });
  expect(await listDays(device)).toEqual([['2026-05-17', 'night.jpg', 'morning.jpg']]);
});

test('a missing offset is derived from the time in the photo library', async () => {
  const libraryTime = Date.UTC(2026, 4, 17, 4, 15, 2);
  expect(await readTime(createJpeg('2026:05:17 10:00:00'), libraryTime)).toEqual({
    capturedAt: Date.UTC(2026, 4, 17, 4, 15),
    captureOffsetMinutes: 345,
  });
});

test('with no offset and no library time, the time zone of the device applies', async () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(await readTime(createJpeg('2026:01:17 23:00:00'))).toEqual({
    capturedAt: Date.UTC(2026, 0, 18, 4),
    captureOffsetMinutes: -300,
  });
});

test.each([
  ['an unset camera clock', createJpeg('0000:00:00 00:00:00')],
  ['a blank date', createJpeg('    :  :     :  :  ')],
  ['a file that is no image', Uint8Array.of(1, 2, 3)],
])('%s gives no capture time', async (_, bytes) => {
  expect(await readTime(bytes)).toBeNull();
});

test('only the head of a photo is read for its capture time', async () => {
  const files = new MemoryFileSystem();
  const bytes = new Uint8Array(8 * MIB);
  bytes.set(createJpeg('2026:05:17 10:00:00', '-03:30'));
  expect(await readTime(bytes, null, files)).toMatchObject({ captureOffsetMinutes: -210 });
  expect(files.bytesRead).toBe(128 * KIB);
});

test('the timeline holds photos and videos, the latest day first', async () => {
  const { device } = await createTestPool();
  const media = { capturedAt: Date.UTC(2025, 0, 2, 12), captureOffsetMinutes: 0 };
  await device.uploadFile('old.jpg', createJpeg('1969:07:20 20:17:00', '+00:00'));
  for (const name of ['clip.mp4', 'logo.svg', 'song.mp3']) {
    await device.uploadFile(name, Uint8Array.of(1), { media });
  }
  expect(await listDays(device)).toEqual([
    ['2025-01-02', 'clip.mp4'],
    ['1969-07-20', 'old.jpg'],
  ]);
});

test('a photo moves to another day when its capture time changes', async () => {
  const { device } = await createTestPool();
  const { id } = await device.uploadFile('a.jpg', createJpeg('2026:05:17 10:00:00', '+00:00'));
  await refreshDays(device);
  setMediaMetadata(device.engine.catalog, id, { capturedAt: Date.UTC(2020, 1, 29) });
  expect(await listDays(device)).toEqual([['2020-02-29', 'a.jpg']]);
});

test('a change to one day leaves the other days untouched', async () => {
  const { device } = await createTestPool();
  const { id } = await device.uploadFile('a.jpg', createJpeg('2026:05:17 10:00:00'));
  await device.uploadFile('b.jpg', createJpeg('2026:05:16 10:00:00'));
  const [, otherDay] = await refreshDays(device);
  await setStarred(device.engine.catalog, [id], true);

  const days = await refreshDays(device);
  expect(days[0].files).toMatchObject([{ starred: true }]);
  expect(days[1]).toBe(otherDay);
});

test('trashing a folder removes its photos from the timeline', async () => {
  const { device } = await createTestPool();
  const folder = createFolder(device.engine.catalog, 'root', 'Trip');
  await device.uploadFile('a.jpg', createJpeg('2026:05:17 10:00:00'), { folderId: folder.id });
  expect(await listDays(device)).toHaveLength(1);
  await trashItems(device.engine.catalog, [{ type: 'folder', id: folder.id }]);
  expect(await listDays(device)).toEqual([]);
});
