import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './expo-cli';

/** Files that the browser loads by URL, outside the Metro bundle. */
const VENDOR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
];

export async function copyVendorFiles(): Promise<void> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev/public/vendor');
  await mkdir(outputDirectory, { recursive: true });
  for (const file of VENDOR_FILES) {
    await copyFile(
      path.join(PROJECT_DIRECTORY, 'node_modules', file),
      path.join(outputDirectory, path.basename(file)),
    );
  }
}
