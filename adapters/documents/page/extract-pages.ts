import { OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ExtractedPage } from '../protocol';
import { readPageText, renderPage } from './pdf-document';

/** About 200 dpi on an A4 page. */
const RECOGNITION_WIDTH_PX = 1650;
/** Scanner apps stamp a short line of text, such as their name, on a page that is an image. */
const MAX_STAMP_LENGTH = 40;

async function containsImage(page: PDFPageProxy): Promise<boolean> {
  const { fnArray } = await page.getOperatorList();
  const imageOperators = [
    OPS.paintImageXObject,
    OPS.paintImageMaskXObject,
    OPS.paintInlineImageXObject,
  ];
  return fnArray.some((operator) => imageOperators.includes(operator));
}

async function extractPage(page: PDFPageProxy): Promise<ExtractedPage> {
  const text = await readPageText(page);
  const isScan = text.length <= MAX_STAMP_LENGTH && (await containsImage(page));
  if (!isScan) return { text };
  // The `display` intent waits for animation frames, which an invisible view may never get.
  const canvas = await renderPage(page, RECOGNITION_WIDTH_PX, 'print');
  const dataUrl = canvas.toDataURL('image/jpeg', 0.8);
  return { jpegBase64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
}

export async function extractPages(
  pdf: PDFDocumentProxy,
  maxPageCount: number,
): Promise<ExtractedPage[]> {
  const pages: ExtractedPage[] = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
    pages.push(await extractPage(await pdf.getPage(pageNumber)));
  }
  return pages;
}
