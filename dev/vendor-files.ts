import { build } from 'esbuild';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildDocumentPage } from '../plugins/build-document-page';
import { PROJECT_DIRECTORY } from './expo-cli';

/** Files that the browser loads by URL, outside the Metro bundle. */
const VENDOR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** What react-native-webview injects. It precedes the page's policy, which would block it. */
const WEB_VIEW_BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

export async function writeVendorFiles(): Promise<void> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev/public/vendor');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'document-page.html'),
    buildDocumentPage().replace('<head>', `<head>${WEB_VIEW_BRIDGE}`),
  );
  await build({
    entryPoints: [require.resolve('./device/scrypt-worker')],
    bundle: true,
    outdir: outputDirectory,
  });
  for (const file of VENDOR_FILES) {
    await copyFile(
      path.join(PROJECT_DIRECTORY, 'node_modules', file),
      path.join(outputDirectory, path.basename(file)),
    );
  }
}
