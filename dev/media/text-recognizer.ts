import { createWorker, OEM, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/ports/media-analysis';
import { readBlob } from '../device/file-store';

/** Tesseract reads stray letters into pictures without text, at a confidence below this. */
const MIN_CONFIDENCE = 60;

let worker: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${location.origin}/vendor`;
  const newWorker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/worker.min.js`,
    corePath: `${vendorUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: vendorUrl,
    cacheMethod: 'none',
    // `recognize` rejects with the same error. Without a handler it is also thrown uncaught.
    errorHandler: () => undefined,
  });
  await newWorker.setParameters({ debug_file: '/dev/null' });
  return newWorker;
}

export const textRecognizer: TextRecognizer = {
  async recognizeImageText(uri) {
    const image = await readBlob(uri);
    // Rejects for a damaged image, about which Tesseract would also write console errors.
    (await createImageBitmap(image)).close();
    worker ??= startWorker();
    const { data } = await (await worker).recognize(image);
    return data.confidence >= MIN_CONFIDENCE ? data.text.trim() : '';
  },
};
