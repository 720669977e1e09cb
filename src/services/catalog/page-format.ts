/**
 * A page of the local cache has two sections: its entries, and its records' joined JSON. The entries
 * are saved as one array for each property, which Hermes parses twice as fast as one for each entry.
 */
import { z } from 'zod';
import { parseJson } from '../../utils/json';
import { getOrCreate } from '../../utils/maps';
import { EMPTY_SUMMARY, type FileSummary } from './file-summary';
import type { FileItem } from './model';
import { joinPageText, type RecordEntry, type RecordPage } from './record-entry';

/** Raise it with any change to the columns or to how their values are derived. */
const PAGE_FORMAT_VERSION = 1;

/** For a column with few distinct values, which the decoded entries then share. */
interface DictionaryColumn<T> {
  values: T[];
  indexes: number[];
}

type CapturedEntry = Omit<RecordEntry, 'page' | 'index'>;
type EntryColumns = ReturnType<typeof encodeEntries>;

// Validating each value would take longer than the rest of opening the pool.
const pageSchema = z.tuple([
  z.literal(PAGE_FORMAT_VERSION),
  z.string(),
  z.custom<EntryColumns>((columns) => typeof columns === 'object' && columns !== null),
]);

function encodeDictionary<T>(column: T[]): DictionaryColumn<T> {
  const values: T[] = [];
  const indexesByValue = new Map<T, number>();
  const getIndex = (value: T) => getOrCreate(indexesByValue, value, () => values.push(value) - 1);
  return { values, indexes: column.map(getIndex) };
}

/** An entry without a file has null in each column of a file's property. */
function encodeEntries(entries: CapturedEntry[], offsets: number[]) {
  const encodeFileColumn = <Key extends keyof FileItem>(key: Key) =>
    entries.map(({ file }) => file && file[key]);
  return {
    offsets,
    id: entries.map(({ id }) => id),
    sequence: entries.map(({ sequence }) => sequence),
    summary: encodeDictionary(entries.map(({ summary }) => summary)),
    folderId: encodeDictionary(encodeFileColumn('folderId')),
    name: encodeFileColumn('name'),
    mime: encodeDictionary(encodeFileColumn('mime')),
    sizeBytes: encodeFileColumn('sizeBytes'),
    sha256: encodeFileColumn('sha256'),
    encrypted: encodeFileColumn('encrypted'),
    starred: encodeFileColumn('starred'),
    createdAt: encodeFileColumn('createdAt'),
    modifiedAt: encodeFileColumn('modifiedAt'),
    trashedAt: encodeFileColumn('trashedAt'),
    currentVersionId: encodeFileColumn('currentVersionId'),
    capturedAt: encodeFileColumn('capturedAt'),
    captureOffsetMinutes: encodeFileColumn('captureOffsetMinutes'),
    durationMs: encodeFileColumn('durationMs'),
  };
}

function decodeFileItem(columns: EntryColumns, index: number): FileItem | null {
  if (columns.name[index] === null) return null;
  const { folderId, mime } = columns;
  return {
    id: columns.id[index],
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

/** Captures `page` as it is now. The slow part, serialising it, is left to the returned function. */
export function capturePage({ kind, entries, text }: RecordPage): () => string[] {
  const captured = entries.map(({ id, sequence, file, summary }) => ({
    id,
    sequence,
    file,
    summary,
  }));
  return function serializePage() {
    const { joined, offsets } = joinPageText(text);
    return [JSON.stringify([PAGE_FORMAT_VERSION, kind, encodeEntries(captured, offsets)]), joined];
  };
}

/** Returns null for a page that is damaged or has another format. */
export function parsePage(
  pageIndex: number,
  entriesJson: string,
  joined: string,
): RecordPage | null {
  const parsed = pageSchema.safeParse(parseJson(entriesJson));
  if (!parsed.success) return null;
  const [, kind, columns] = parsed.data;
  const { offsets, summary } = columns;
  const page: RecordPage = { index: pageIndex, kind, entries: [], text: { joined, offsets } };
  page.entries = columns.id.map((id, index) => ({
    id,
    page,
    index,
    sequence: columns.sequence[index] ?? 0,
    file: decodeFileItem(columns, index),
    summary: summary.values[summary.indexes[index] ?? 0] ?? EMPTY_SUMMARY,
  }));
  return page;
}
