import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Clock } from '../../ports/device';
import { KIB } from '../../utils/bytes';
import { parseJson } from '../../utils/json';
import { forEachInSlices } from '../../utils/time-slicer';
import type { IndexRecord } from '../catalog/record';
import { splitPageText, type PageText } from '../catalog/record-entry';
import { isValidRecord } from '../catalog/record-schema';
import { LINE_FEED } from './index-file';

const PAGE_LENGTH = 512 * KIB;

export interface ParsedLine {
  json: string;
  record: IndexRecord;
}

/** The JSON of each record of `texts`. Lazy, so that the index is never in memory twice. */
export function* iterateLines(texts: PageText[]): Generator<string> {
  for (const text of texts) yield* splitPageText(text);
}

/** Reads `lines` one page at a time. A record longer than `maxLength` gets its own page. */
export function* splitIntoPages(
  lines: Iterable<string>,
  maxLength = PAGE_LENGTH,
): Generator<string[]> {
  let page: string[] = [];
  let pageLength = 0;
  for (const line of lines) {
    if (page.length > 0 && pageLength + line.length > maxLength) {
      yield page;
      page = [];
      pageLength = 0;
    }
    page.push(line);
    pageLength += line.length;
  }
  if (page.length > 0) yield page;
}

/** Ends each line with a line feed. */
export async function encodeLines(clock: Clock, lines: string[]): Promise<Uint8Array> {
  const encodedLines: Uint8Array[] = [];
  await forEachInSlices(clock, lines, (line) => encodedLines.push(utf8ToBytes(`${line}\n`)));
  return concatBytes(...encodedLines);
}

/** The last element is whatever follows the last line feed, and may be empty. */
function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines: Uint8Array[] = [];
  let start = 0;
  for (let end = bytes.indexOf(LINE_FEED); end !== -1; end = bytes.indexOf(LINE_FEED, start)) {
    lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  lines.push(bytes.subarray(start));
  return lines;
}

/** Returns null unless every line is a valid record. */
export async function parseLines(clock: Clock, bytes: Uint8Array): Promise<ParsedLine[] | null> {
  const lines = splitLines(bytes).filter((line) => line.length > 0);
  const parsedLines: ParsedLine[] = [];
  await forEachInSlices(clock, lines, (line) => {
    const json = utf8toStringLoose(line);
    const record = parseJson(json);
    if (isValidRecord(record)) parsedLines.push({ json, record });
  });
  return parsedLines.length === lines.length ? parsedLines : null;
}
