import type { PDFPageProxy } from 'pdfjs-dist';
import { createStore } from 'zustand/vanilla';
import type { PdfPageContent, PdfReader } from '../../src/ports/pdf';
import { fileSystem } from '../device/file-system';
import { encodeCanvas } from './canvas';
import { openPdf, renderPage } from './pdf-library';

const SCAN_WIDTH_PIXELS = 1400;

async function readPage(page: PDFPageProxy): Promise<PdfPageContent> {
  const { items } = await page.getTextContent();
  const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  if (text.trim()) return { text };
  const imageUri = fileSystem.getAppUri('cache', 'pdf-pages', `${crypto.randomUUID()}.jpg`);
  await fileSystem.writeBytes(imageUri, 0, encodeCanvas(await renderPage(page, SCAN_WIDTH_PIXELS)));
  return { imageUri };
}

export const pdfReader: PdfReader = {
  status: createStore(() => ({ isReady: true })),

  async readFirstPages(uri, maxPageCount) {
    const pdf = await openPdf(uri);
    try {
      const pages: PdfPageContent[] = [];
      for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
        pages.push(await readPage(await pdf.getPage(pageNumber)));
      }
      return pages;
    } finally {
      await pdf.destroy();
    }
  },
};
