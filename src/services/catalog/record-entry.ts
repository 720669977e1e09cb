import { isStored, type FileView } from './file-view';
import type { FileItem, Version } from './model';

/** Marks the few file records that a query must parse, so that the rest stay unparsed. */
export const RECORD_TAGS = ['garbage', 'purged', 'moved', 'degraded', 'plainHistory'] as const;
export type RecordTag = (typeof RECORD_TAGS)[number];

/** A record in memory: its serialised form, and what listings need without parsing it. */
export interface RecordEntry {
  readonly id: string;
  json: string;
  /** The value of `RecordStore.sequence` when the record last changed on this device. */
  sequence: number;
  /** See `FileView.file`. Null for other kinds of record. */
  file: FileItem | null;
  readonly page: RecordPage;
}

/** The records of one kind that the local cache saves together. */
export interface RecordPage {
  readonly index: number;
  readonly kind: string;
  readonly entries: RecordEntry[];
}

/** True if a chunk has a missing or damaged replica, or is on fewer accounts than required. */
function isDegraded({ chunks, requiredCopies }: Version): boolean {
  return chunks.some(
    ({ replicas }) =>
      !replicas.every(isStored) ||
      new Set(replicas.map(({ accountId }) => accountId)).size < requiredCopies,
  );
}

export function listTags(view: FileView): RecordTag[] {
  const tags: RecordTag[] = [];
  if (view.garbage.length > 0) tags.push('garbage');
  if (view.purgedHashes.length > 0) tags.push('purged');
  if (view.ownerIds.size > 0) tags.push('moved');
  if (view.versions.some(({ version }) => isDegraded(version))) tags.push('degraded');
  const hasPlainVersion = view.versions.some(({ version }) => version.keyId === null);
  if (view.file?.encrypted && hasPlainVersion) tags.push('plainHistory');
  return tags;
}

type FileRow = [
  folderId: string,
  name: string,
  mime: string,
  sizeBytes: number,
  sha256: string,
  encrypted: boolean,
  starred: boolean,
  createdAt: number,
  modifiedAt: number,
  trashedAt: number | null,
  currentVersionId: string,
  capturedAt: number | null,
  captureOffsetMinutes: number | null,
  durationMs: number | null,
];

/** Arrays, because Hermes parses them much faster than objects with named keys. */
export type EntryRow = [
  id: string,
  jsonLength: number,
  sequence: number,
  file: FileRow | null,
  tags: RecordTag[] | null,
];

export function encodeEntryRow(entry: Omit<RecordEntry, 'page'>, tags?: RecordTag[]): EntryRow {
  const { file } = entry;
  const fileRow: FileRow | null = file && [
    file.folderId,
    file.name,
    file.mime,
    file.sizeBytes,
    file.sha256,
    file.encrypted,
    file.starred,
    file.createdAt,
    file.modifiedAt,
    file.trashedAt,
    file.currentVersionId,
    file.capturedAt,
    file.captureOffsetMinutes,
    file.durationMs,
  ];
  return [entry.id, entry.json.length, entry.sequence, fileRow, tags ?? null];
}

/** Shares the strings that equal those of `previous`, the preceding file, to save memory. */
export function decodeFileRow(id: string, row: FileRow, previous: FileItem | null): FileItem {
  return {
    id,
    folderId: previous?.folderId === row[0] ? previous.folderId : row[0],
    name: row[1],
    mime: previous?.mime === row[2] ? previous.mime : row[2],
    sizeBytes: row[3],
    sha256: row[4],
    encrypted: row[5],
    starred: row[6],
    createdAt: row[7],
    modifiedAt: row[8],
    trashedAt: row[9],
    currentVersionId: row[10],
    capturedAt: row[11],
    captureOffsetMinutes: row[12],
    durationMs: row[13],
  };
}
