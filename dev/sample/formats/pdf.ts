// The CommonJS build, because Metro resolves the ES build's tslib to a wrapper that needs Node.
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib/cjs';
import { encodeCanvas } from '../../media/canvas';

interface PdfPage {
  heading: string;
  paragraphs: string[];
  picture?: HTMLCanvasElement;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEADING_COLOR = rgb(0.11, 0.25, 0.55);
const TEXT_COLOR = rgb(0.15, 0.17, 0.24);

export async function createPdf(pages: PdfPage[]): Promise<BlobPart> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const headingFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [index, { heading, paragraphs, picture }] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A4);
    let y = PAGE_HEIGHT - MARGIN - 24;
    page.drawText(heading, { x: MARGIN, y, size: 26, font: headingFont, color: HEADING_COLOR });
    if (picture) {
      const height = (TEXT_WIDTH * picture.height) / picture.width;
      y -= height + 24;
      const image = await pdf.embedJpg(encodeCanvas(picture));
      page.drawImage(image, { x: MARGIN, y, width: TEXT_WIDTH, height });
    }
    const textStyle = { x: MARGIN, color: TEXT_COLOR, maxWidth: TEXT_WIDTH, lineHeight: 21 };
    page.drawText(paragraphs.join('\n\n'), { ...textStyle, y: y - 40, size: 14 });
    page.drawText(`${index + 1} / ${pages.length}`, { ...textStyle, y: 36, size: 10 });
  }
  return new Uint8Array(await pdf.save());
}

/** A PDF without a text layer. */
export async function createScannedPdf(scan: HTMLCanvasElement): Promise<BlobPart> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const image = await pdf.embedJpg(encodeCanvas(scan));
  pdf.addPage(PageSizes.A4).drawImage(image, { width: PAGE_WIDTH, height: PAGE_HEIGHT });
  return new Uint8Array(await pdf.save());
}
