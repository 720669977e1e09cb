import type { Ports } from '../../../ports';
import type { ByteRange } from '../../../ports/storage';
import { decodeText } from '../../../utils/decode-text';
import { getFileKind } from '../../catalog/file-kind';
import type { FileItem } from '../../catalog/model';
import { MAX_TEXT_LENGTH } from '../text-value';
import { readOfficeText } from './office-text';
import type { RecognizerGate } from './recognizer-gate';

const MAX_PDF_PAGE_COUNT = 5;
/** UTF-8 takes up to three bytes for one UTF-16 unit. */
const MAX_TEXT_FILE_BYTES = 3 * MAX_TEXT_LENGTH;
/** The formats that both systems decode. */
const IMAGE_MIME = /^image\/(jpeg|png|webp|heic|heif|avif|gif|bmp)$/;
const OFFICE_MIME = /^application\/vnd\.(openxmlformats-officedocument\.|ms-.*\.macroenabled)/i;

type TextFormat = 'image' | 'pdf' | 'office' | 'text';

interface Extraction {
  text: string;
  /** Why the scanned pages of a PDF were left out, if they were. */
  scanBlocker?: 'consent' | 'recognizer' | null;
}

/** Null when no text can be read from a file of this type. */
export function getTextFormat({ mime }: FileItem): TextFormat | null {
  if (IMAGE_MIME.test(mime)) return 'image';
  if (OFFICE_MIME.test(mime)) return 'office';
  const kind = getFileKind(mime);
  return kind === 'pdf' || kind === 'text' ? kind : null;
}

async function extractPdfText(
  ports: Ports,
  gate: RecognizerGate,
  uri: string,
): Promise<Extraction> {
  const pages = await ports.pdfReader.readFirstPages(uri, MAX_PDF_PAGE_COUNT);
  try {
    const texts: string[] = [];
    let scanBlocker: Extraction['scanBlocker'];
    for (const page of pages) {
      if ('text' in page) {
        texts.push(page.text);
        continue;
      }
      scanBlocker ??= await gate.findBlocker();
      if (!scanBlocker) texts.push(await ports.textRecognizer.recognizeImageText(page.imageUri));
    }
    return { text: texts.join(' '), scanBlocker };
  } finally {
    for (const page of pages) if ('imageUri' in page) await ports.files.deleteEntry(page.imageUri);
  }
}

/** `uri` holds the content of `file`. For an image, the caller has checked `gate`. */
export async function extractText(
  ports: Ports,
  gate: RecognizerGate,
  file: FileItem,
  uri: string,
): Promise<Extraction> {
  const read = (range: ByteRange) => ports.files.readBytes(uri, range);
  switch (getTextFormat(file)) {
    case 'image':
      return { text: await ports.textRecognizer.recognizeImageText(uri) };
    case 'pdf':
      return extractPdfText(ports, gate, uri);
    case 'office':
      return { text: await readOfficeText({ sizeBytes: file.sizeBytes, read }, ports.clock) };
    default:
      return { text: decodeText(await read({ offset: 0, length: MAX_TEXT_FILE_BYTES })) };
  }
}
