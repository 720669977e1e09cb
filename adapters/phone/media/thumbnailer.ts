import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getAndroidModule } from '../../../modules/tarn-files/android-module';
import { getIosModule } from '../../../modules/tarn-files/ios-module';
import type { Thumbnail, Thumbnailer } from '../../../src/ports/media-analysis';
import { deviceState } from '../device-state';
import { resolveUri } from '../files/bookmarks';
import { deleteEntry } from '../files/operations';
import { withTemporaryCopy } from '../files/temporary-copy';
import { createMutex } from '../mutex';
import { IS_ANDROID } from '../system';

const JPEG_QUALITY = 80;
const VIDEO_LOAD_TIMEOUT_MS = 5000;

const runExclusive = createMutex();

/** expo-image encodes an image only into its disk cache. */
async function encodeScaledImage(uri: string, maxPixels: number): Promise<Uint8Array> {
  const image = await Image.loadAsync({ uri }, { maxWidth: maxPixels, maxHeight: maxPixels });
  try {
    const cacheKey = randomUUID();
    await Image.writeToCacheAsync(image, cacheKey);
    const path = await Image.getCachePathAsync(cacheKey);
    if (!path) throw new Error('expo-image did not cache the scaled image');
    // The cached file is a PNG on Android, and has the source's format at full quality on iOS.
    const nativeModule = IS_ANDROID ? getAndroidModule() : getIosModule();
    return await nativeModule.encodeJpeg(path, JPEG_QUALITY);
  } finally {
    image.release();
    // The cache would otherwise keep a plain thumbnail of an encrypted file.
    await Image.clearDiskCache();
  }
}

async function readVideoDuration(uri: string): Promise<number | null> {
  const player = createVideoPlayer({ uri });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const durationMs = await new Promise<number | null>((resolve) => {
    timer = setTimeout(() => resolve(null), VIDEO_LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ duration }) =>
      resolve(Math.round(duration * 1000) || null),
    );
  });
  clearTimeout(timer);
  player.release();
  return durationMs;
}

async function createImageThumbnail(uri: string, maxPixels: number): Promise<Thumbnail> {
  // Android caches by URI, so a photo that was edited in place would get its old thumbnail.
  const bytes = await withTemporaryCopy(uri, (copyUri) =>
    runExclusive(() => encodeScaledImage(copyUri, maxPixels)),
  );
  return { bytes, durationMs: null };
}

async function createVideoThumbnail(uri: string, maxPixels: number): Promise<Thumbnail> {
  const frame = await getThumbnailAsync(uri, { time: 0 });
  try {
    const { bytes } = await createImageThumbnail(frame.uri, maxPixels);
    return { bytes, durationMs: await readVideoDuration(uri) };
  } finally {
    deleteEntry(frame.uri);
  }
}

export const thumbnailer: Thumbnailer = {
  createThumbnail: async (uri, kind, maxPixels) =>
    kind === 'video'
      ? createVideoThumbnail(await resolveUri(uri), maxPixels)
      : createImageThumbnail(uri, maxPixels),
};

/** On Android, expo-image clears its cache only with an activity, so a headless run leaves files. */
export function clearImageCacheOnForeground(): void {
  const clearCache = () => void runExclusive(() => Image.clearDiskCache());
  if (deviceState.getState().isForeground) clearCache();
  deviceState.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) clearCache();
  });
}
