import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { listFileKeys, readText, writeText } from './support/fake-expo-file-system';
import { mockPlatform, nativeModule } from './support/mock-platform';

const PHOTO_URI = 'file:///sdcard/DCIM/a.jpg';

const deviceState = createStore(() => ({ isForeground: true }));
const memoryCache = new Map();
const diskCache = new Map();

/** expo-image on Android, where an image's pixels are the text of its file. */
const Image = {
  async loadAsync({ uri }) {
    if (!memoryCache.has(uri)) memoryCache.set(uri, readText(uri));
    return { pixels: memoryCache.get(uri), release() {} };
  },
  writeToCacheAsync: async (image, cacheKey) => diskCache.set(cacheKey, image.pixels),
  getCachePathAsync: async (cacheKey) => cacheKey,
  async clearDiskCache() {
    if (deviceState.getState().isForeground) diskCache.clear();
  },
};

vi.mock('expo-video', () => ({}));
vi.mock('expo-video-thumbnails', () => ({}));
vi.doMock('expo-image', () => ({ Image }));
vi.doMock('../../../adapters/phone/device-state', () => ({ deviceState }));
mockPlatform('android');
const { clearImageCacheOnForeground, thumbnailer } =
  await import('../../../adapters/phone/media/thumbnailer');

const createThumbnail = () => thumbnailer.createThumbnail(PHOTO_URI, 'image', 384);

beforeEach(() => {
  deviceState.setState({ isForeground: true });
  nativeModule.encodeJpeg.mockImplementation(async (path) => diskCache.get(path));
  writeText(PHOTO_URI, 'original');
});

it('shows the new content of a photo that was edited in place', async () => {
  await createThumbnail();
  writeText(PHOTO_URI, 'edited');
  expect((await createThumbnail()).bytes).toBe('edited');
});

it('leaves no copy of the photo when encoding fails', async () => {
  nativeModule.encodeJpeg.mockRejectedValue(new Error('not decodable'));
  await expect(createThumbnail()).rejects.toThrow('not decodable');
  expect([...listFileKeys('/app/cache'), ...diskCache.keys()]).toEqual([]);
});

it('clears the cache of a headless run when the app opens', async () => {
  deviceState.setState({ isForeground: false });
  clearImageCacheOnForeground();
  await createThumbnail();
  expect(diskCache.size).toBe(1);
  deviceState.setState({ isForeground: true });
  await vi.waitFor(() => expect(diskCache.size).toBe(0));
});
