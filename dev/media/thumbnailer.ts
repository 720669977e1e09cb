import type { Thumbnail, Thumbnailer } from '../../src/ports/media-analysis';
import { readBlob } from '../device/file-store';
import { createDrawingContext, encodeCanvas } from './canvas';

const VIDEO_FRAME_SECONDS = 0.1;

async function encodeScaled(source: ImageBitmapSource, maxPixels: number): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxPixels / Math.max(bitmap.width, bitmap.height));
  const context = createDrawingContext(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
  bitmap.close();
  return encodeCanvas(context.canvas);
}

async function createVideoThumbnail(uri: string, maxPixels: number): Promise<Thumbnail> {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onloadeddata = () => (video.currentTime = VIDEO_FRAME_SECONDS);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`Cannot decode the video at ${uri}`));
      Object.assign(video, { preload: 'auto', src: uri });
    });
    const bytes = await encodeScaled(video, maxPixels);
    return { bytes, durationMs: Math.round(video.duration * 1000) };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export const thumbnailer: Thumbnailer = {
  async createThumbnail(uri, kind, maxPixels) {
    if (kind === 'video') return createVideoThumbnail(uri, maxPixels);
    return { bytes: await encodeScaled(await readBlob(uri), maxPixels), durationMs: null };
  },
};
