import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Parser } from 'htmlparser2';
import type { Clock } from '../../../ports/device';
import type { ByteSource } from '../../../ports/storage';
import { KIB, MIB, splitRange } from '../../../utils/bytes';
import { yieldIfDue } from '../../../utils/time-slicer';
import { MAX_TEXT_LENGTH } from '../text-value';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

const MAX_XML_BYTES = 4 * MIB;
const PARSE_STEP_BYTES = 8 * KIB;
/** The parts of a docx, xlsx or pptx file that hold text, the most important first. */
const PART_PATTERNS = [
  /^word\/document\d*\.xml$/,
  /^word\/(header\d*|footer\d*|footnotes|endnotes|comments)\.xml$/,
  /^xl\/sharedStrings\.xml$/,
  /^xl\/worksheets\/[^/]+\.xml$/,
  /^ppt\/slides\/[^/]+\.xml$/,
  /^ppt\/notesSlides\/[^/]+\.xml$/,
];
/** A paragraph, shared string, cell, tab or line break. Runs inside them can split a word. */
const SEPARATOR_TAG = /(^|:)(p|si|c|tab|br|cr)$/;
const TEXT_TAG = /(^|:)t$/;
const CELL_TAG = /(^|:)c$/;
const CELL_VALUE_TAG = /(^|:)v$/;

function listTextParts(entries: ZipEntry[]): ZipEntry[] {
  const getPartNumber = ({ path }: ZipEntry) => Number(/\d+/.exec(path)?.[0] ?? 0);
  return PART_PATTERNS.flatMap((pattern) =>
    entries
      .filter(({ path }) => pattern.test(path))
      .sort((left, right) => getPartNumber(left) - getPartNumber(right)),
  );
}

function createTextParser(appendText: (text: string) => void): Parser {
  let isInText = false;
  let needsSeparator = true;
  let isSharedStringCell = false;
  return new Parser(
    {
      onopentag(name, attributes) {
        // The value of such a cell is only an index into the shared strings.
        if (CELL_TAG.test(name)) isSharedStringCell = attributes.t === 's';
        isInText = TEXT_TAG.test(name) || (CELL_VALUE_TAG.test(name) && !isSharedStringCell);
      },
      ontext(text) {
        if (!isInText) return;
        appendText(needsSeparator ? ` ${text}` : text);
        needsSeparator = false;
      },
      onclosetag(name) {
        isInText = false;
        needsSeparator ||= SEPARATOR_TAG.test(name);
      },
    },
    { xmlMode: true },
  );
}

/** The leading text of a docx, xlsx or pptx file. Rejects when the archive is malformed. */
export async function readOfficeText(source: ByteSource, clock: Clock): Promise<string> {
  let text = '';
  let xmlBytes = 0;
  for (const entry of listTextParts(await listZipEntries(source))) {
    const decoder = new TextDecoder();
    const parser = createTextParser((addition) => (text += addition));
    for await (const piece of readZipEntry(source, entry)) {
      for (const { offset, length } of splitRange(0, piece.length, PARSE_STEP_BYTES)) {
        await yieldIfDue(clock);
        parser.write(decoder.decode(piece.subarray(offset, offset + length), { stream: true }));
        xmlBytes += length;
        if (xmlBytes >= MAX_XML_BYTES || text.length >= MAX_TEXT_LENGTH) return text;
      }
    }
  }
  return text;
}
