import { base64 } from '@scure/base';

export type DrawingContext = CanvasRenderingContext2D;

export function createDrawingContext(width: number, height: number): DrawingContext {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // Every canvas here is encoded after one drawing, which is faster without the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}x${height} canvas`);
  return context;
}

/** Synchronous, because `toBlob` waits for idle time, which a busy page delays by seconds. */
export function encodeCanvas(
  canvas: HTMLCanvasElement,
  mime: 'image/jpeg' | 'image/png' = 'image/jpeg',
): Uint8Array<ArrayBuffer> {
  return decodeDataUrl(canvas.toDataURL(mime, 0.86));
}

export function decodeDataUrl(dataUrl: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(base64.decode(dataUrl.slice(dataUrl.indexOf(',') + 1)));
}
