/**
 * A page of the local cache has three sections: a header, its files and its records' joined JSON.
 * Opening the pool parses only the header. Entries and files are saved as one array for each
 * property, which Hermes parses twice as fast as one array for each item.
 */
import { z } from 'zod';
import { parseJson } from '../../utils/json';
import { getOrCreate } from '../../utils/maps';
import { EMPTY_SUMMARY, type FileSummary } from './file-summary';
import type { FileItem } from './model';
import { joinPageText, type FolderTotals, type PageFiles, type RecordPage } from './record-entry';

/**
 * Raise it with any change to the columns or to how their values are derived, and migrate the pages
 * of earlier versions: they may hold records that no account has yet.
 */
const PAGE_FORMAT_VERSION = 2;

/** For a column with few distinct values, which the decoded items then share. */
interface DictionaryColumn<T> {
  values: T[];
  indexes: number[];
}

interface PageHeader extends Pick<RecordPage, 'kind' | 'upperBounds'> {
  folderTotals: FolderTotals[];
  ids: string[];
  sequences: number[];
  summaries: DictionaryColumn<FileSummary>;
  offsets: number[];
}

type FileColumns = ReturnType<typeof encodeFiles>;

// Validating each value would take longer than the rest of opening the pool.
const isObject = (value: unknown) => typeof value === 'object' && value !== null;
const headerSchema = z.tuple([z.literal(PAGE_FORMAT_VERSION), z.custom<PageHeader>(isObject)]);
const filesSchema = z.custom<FileColumns>(isObject);

function encodeDictionary<T>(column: T[]): DictionaryColumn<T> {
  const values: T[] = [];
  const indexesByValue = new Map<T, number>();
  const getIndex = (value: T) => getOrCreate(indexesByValue, value, () => values.push(value) - 1);
  return { values, indexes: column.map(getIndex) };
}

/** An entry without a file has null in each column. */
function encodeFiles(files: PageFiles) {
  const encodeColumn = <Key extends keyof FileItem>(key: Key) =>
    files.map((file) => file && file[key]);
  return {
    folderId: encodeDictionary(encodeColumn('folderId')),
    name: encodeColumn('name'),
    mime: encodeDictionary(encodeColumn('mime')),
    sizeBytes: encodeColumn('sizeBytes'),
    sha256: encodeColumn('sha256'),
    encrypted: encodeColumn('encrypted'),
    starred: encodeColumn('starred'),
    createdAt: encodeColumn('createdAt'),
    modifiedAt: encodeColumn('modifiedAt'),
    trashedAt: encodeColumn('trashedAt'),
    currentVersionId: encodeColumn('currentVersionId'),
    capturedAt: encodeColumn('capturedAt'),
    captureOffsetMinutes: encodeColumn('captureOffsetMinutes'),
    durationMs: encodeColumn('durationMs'),
  };
}

function decodeFileItem(id: string, columns: FileColumns, index: number): FileItem | null {
  if (columns.name[index] === null) return null;
  const { folderId, mime } = columns;
  return {
    id,
    folderId: folderId.values[folderId.indexes[index] ?? 0],
    name: columns.name[index],
    mime: mime.values[mime.indexes[index] ?? 0],
    sizeBytes: columns.sizeBytes[index],
    sha256: columns.sha256[index],
    encrypted: columns.encrypted[index],
    starred: columns.starred[index],
    createdAt: columns.createdAt[index],
    modifiedAt: columns.modifiedAt[index],
    trashedAt: columns.trashedAt[index],
    currentVersionId: columns.currentVersionId[index],
    capturedAt: columns.capturedAt[index],
    captureOffsetMinutes: columns.captureOffsetMinutes[index],
    durationMs: columns.durationMs[index],
  } satisfies Record<keyof FileItem, unknown> as FileItem;
}

function sumByFolder(files: PageFiles): FolderTotals[] {
  const totalsByFolder = new Map<string, FolderTotals>();
  for (const file of files) {
    if (file?.trashedAt !== null) continue;
    const { folderId } = file;
    const createTotals = () => ({ folderId, fileCount: 0, sizeBytes: 0 });
    const totals = getOrCreate(totalsByFolder, folderId, createTotals);
    totals.fileCount++;
    totals.sizeBytes += file.sizeBytes;
  }
  return Array.from(totalsByFolder.values());
}

/** Captures `page` as it is now. The slow part, serialising it, is left to the returned function. */
export function capturePage(page: RecordPage, files: PageFiles): () => string[] {
  const { kind, entries, text } = page;
  const upperBounds = { ...page.upperBounds };
  const capturedFiles = files.concat();
  const sequences = entries.map(({ sequence }) => sequence);
  const summaries = entries.map(({ summary }) => summary);
  return function serializePage() {
    const { joined, offsets } = joinPageText(text);
    const header: PageHeader = {
      kind,
      upperBounds,
      folderTotals: sumByFolder(capturedFiles),
      ids: entries.slice(0, sequences.length).map(({ id }) => id),
      sequences,
      summaries: encodeDictionary(summaries),
      offsets,
    };
    const filesJson = JSON.stringify(encodeFiles(capturedFiles));
    return [JSON.stringify([PAGE_FORMAT_VERSION, header]), filesJson, joined];
  };
}

/** Returns null for a page that is damaged or has another format. */
export function parsePage(
  pageIndex: number,
  headerJson: string,
  filesJson: string,
  joined: string,
): RecordPage | null {
  const header = headerSchema.safeParse(parseJson(headerJson)).data?.[1];
  if (!header) return null;
  const { kind, upperBounds, folderTotals, ids, sequences, summaries, offsets } = header;
  const page: RecordPage = {
    index: pageIndex,
    kind,
    entries: [],
    text: { joined, offsets },
    files: { json: filesJson, folderTotals },
    upperBounds,
  };
  page.entries = ids.map((id, index) => ({
    id,
    page,
    index,
    sequence: sequences[index] ?? 0,
    summary: summaries.values[summaries.indexes[index] ?? 0] ?? EMPTY_SUMMARY,
  }));
  return page;
}

/** Returns undefined if `filesJson` is damaged. */
export function parseFiles({ entries }: RecordPage, filesJson: string): PageFiles | undefined {
  const columns = filesSchema.safeParse(parseJson(filesJson)).data;
  return columns && entries.map(({ id, index }) => decodeFileItem(id, columns, index));
}
