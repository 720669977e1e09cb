import type * as PdfJs from 'pdfjs-dist';
import { readRange } from '../device/file-store';

declare global {
  var pdfjsLib: typeof PdfJs;
}

let library: Promise<typeof PdfJs> | undefined;

/** pdf.js uses `import.meta`, which Metro cannot bundle, so it is loaded by URL. */
function loadLibrary(): Promise<typeof PdfJs> {
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      type: 'module',
      src: '/vendor/pdf.min.mjs',
    });
    script.onload = () => {
      pdfjsLib.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
      resolve(pdfjsLib);
    };
    script.onerror = () => reject(new Error(`Cannot load ${script.src}`));
    document.head.append(script);
  });
}

export async function openPdf(uri: string): Promise<PdfJs.PDFDocumentProxy> {
  library ??= loadLibrary();
  const { getDocument, VerbosityLevel } = await library;
  return getDocument({ data: await readRange(uri), verbosity: VerbosityLevel.ERRORS }).promise;
}

export async function renderPage(page: PdfJs.PDFPageProxy, widthPixels: number) {
  const viewport = page.getViewport({ scale: widthPixels / page.getViewport({ scale: 1 }).width });
  const { width, height } = viewport;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
