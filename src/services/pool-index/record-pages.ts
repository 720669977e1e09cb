import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { forEachBatch } from '../../utils/batches';
import { KIB } from '../../utils/bytes';
import { parseJson } from '../../utils/json';
import type { IndexRecord } from '../catalog/record';
import type { RecordEntry } from '../catalog/record-entry';
import { isValidRecord } from '../catalog/record-schema';
import { LINE_FEED } from './index-file';

const PAGE_LENGTH = 512 * KIB;

export interface SerializedPage {
  lines: string[];
  /** The sequence number of the last line's record. */
  lastSequence: number;
}

/** Captures `entries` as they are now, without copying their text. A longer record gets its own page. */
export function splitIntoPages(entries: RecordEntry[], maxLength = PAGE_LENGTH): SerializedPage[] {
  const pages: SerializedPage[] = [];
  let page: SerializedPage | undefined;
  let pageLength = 0;
  entries.forEach(({ json, sequence }) => {
    if (!page || pageLength + json.length > maxLength) {
      page = { lines: [], lastSequence: 0 };
      pages.push(page);
      pageLength = 0;
    }
    page.lines.push(json);
    page.lastSequence = sequence;
    pageLength += json.length;
  });
  return pages;
}

export function joinLines(lines: string[]): string {
  return `${lines.join('\n')}\n`;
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
export async function parseRecords(bytes: Uint8Array): Promise<IndexRecord[] | null> {
  const lines = splitLines(bytes).filter((line) => line.length > 0);
  const records: IndexRecord[] = [];
  await forEachBatch(lines, (batch) => {
    records.push(...batch.map((line) => parseJson(bytesToUtf8(line))).filter(isValidRecord));
  });
  return records.length === lines.length ? records : null;
}
