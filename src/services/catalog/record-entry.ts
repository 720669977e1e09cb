import type { FileSummary } from './file-summary';
import type { FileItem } from './model';

/** A record in memory: what queries need without parsing it, and where its JSON is. */
export interface RecordEntry {
  readonly id: string;
  readonly page: RecordPage;
  /** The index in `page.entries`. */
  readonly index: number;
  /** The value of `RecordStore.sequence` when the record last changed on this device. */
  sequence: number;
  summary: FileSummary;
}

/**
 * The JSON of each record of a page. It stays joined, as the cache holds it, until a record changes.
 * A change replaces it, so a reference to it captures the page at one instant.
 */
export type PageText = string[] | JoinedText;

export interface JoinedText {
  joined: string;
  /** The offset of each record in `joined`, and then the length of `joined`. */
  offsets: number[];
}

/** The `FileView.file` of each entry of a page. Null for other kinds of record. */
export type PageFiles = (FileItem | null)[];

/** Of the untrashed files of one page whose records name `folderId`. */
export interface FolderTotals {
  folderId: string;
  fileCount: number;
  sizeBytes: number;
}

export type UpperBounds = Pick<FileItem, 'createdAt' | 'sizeBytes'>;

/** The records of one kind that the local cache saves together. */
export interface RecordPage {
  readonly index: number;
  readonly kind: string;
  entries: RecordEntry[];
  text: PageText;
  /** As the cache holds them, until `RecordStore.getPageFiles` first parses them. */
  files: PageFiles | { json: string; folderTotals: FolderTotals[] };
  /** Of every file that the page has held. */
  readonly upperBounds: UpperBounds;
}

/** Empty if `text` has no record at `index`. */
export function readJson(text: PageText, index: number): string {
  if (Array.isArray(text)) return text[index] ?? '';
  return text.joined.slice(text.offsets[index], text.offsets[index + 1] ?? 0);
}

/** Returns a new array. */
export function splitPageText(text: PageText): string[] {
  if (Array.isArray(text)) return text.concat();
  return text.offsets.slice(1).map((_, index) => readJson(text, index));
}

export function joinPageText(text: PageText): JoinedText {
  if (!Array.isArray(text)) return text;
  // On Hermes, `join` would give a UTF-16 string of twice the size.
  let joined = '';
  const endOffsets = text.map((json) => (joined += json).length);
  return { joined, offsets: [0, ...endOffsets] };
}

export function getEntryJson({ page, index }: RecordEntry): string {
  return readJson(page.text, index);
}

export function setEntryJson({ page, index }: RecordEntry, json: string): void {
  const text = splitPageText(page.text);
  text[index] = json;
  page.text = text;
}
