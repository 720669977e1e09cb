import { base64 } from '@scure/base';
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// With the worker's module loaded, pdf.js parses on this thread and needs no worker URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { MAX_RANGE_BYTES, requestBytes } from './channel';

/** Half of the largest canvas that iOS allows. */
const MAX_CANVAS_PIXELS = 2 ** 23;

class MessageRangeTransport extends PDFDataRangeTransport {
  override requestDataRange(start: number, end: number): void {
    void requestBytes(start, end).then((bytes) => this.onDataRange(start, bytes));
  }
}

/** Reads the fonts, character maps and image decoders that `buildDocumentPage` embeds. */
class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const encoded = window.document.getElementById(filename)?.textContent;
    if (!encoded) throw new Error(`The page embeds no resource named ${filename}`);
    return base64.decode(encoded);
  }
}

export function openPdf(sizeBytes: number): Promise<PDFDocumentProxy> {
  return getDocument({
    range: new MessageRangeTransport(sizeBytes, null),
    rangeChunkSize: MAX_RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: EmbeddedDataFactory,
    useSystemFonts: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

export async function renderPage(
  page: PDFPageProxy,
  widthPx: number,
  intent: 'display' | 'print',
): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(widthPx / width, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = window.document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  await page.render({ canvas, viewport, intent }).promise;
  page.cleanup();
  return canvas;
}

export async function readPageText(page: PDFPageProxy): Promise<string> {
  // `getTextContent` iterates a ReadableStream with `for await`, which WebKit does not support.
  const reader = page.streamTextContent().getReader();
  let text = '';
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    const { items }: Awaited<ReturnType<PDFPageProxy['getTextContent']>> = result.value;
    for (const item of items) {
      if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
    }
  }
  return text.trim();
}
