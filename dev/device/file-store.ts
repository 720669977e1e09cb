import { openDB, type DBSchema, type IDBPTransaction } from 'idb';
import { lookup } from 'mime-types';
import type { FileStat } from '../../src/ports/file-system';
import type { IncompleteReason, MediaAsset, MediaCollection } from '../../src/ports/media-library';
import type { ByteRange } from '../../src/ports/storage';
import { MIB } from '../../src/utils/bytes';
import { getParentUri, getUriName, ROOT_URI } from './uris';

/** Content is split into blocks, so that a ranged read or write costs the same in any file. */
const BLOCK_BYTES = MIB;

export interface AssetMetadata extends Omit<MediaAsset, 'name' | 'modifiedAt'> {
  collection: Exclude<MediaCollection, 'all'>;
  isInCloud: boolean;
  incompleteReason: IncompleteReason | null;
}

export interface FileEntry extends FileStat {
  uri: string;
  parentUri: string;
  isDirectory: boolean;
  /** The key prefix of the file's blocks, which a move leaves in place. */
  contentId: string;
  /** Set when the file is in the photo library. */
  asset?: AssetMetadata;
}

interface FileSchema extends DBSchema {
  entries: { key: string; value: FileEntry; indexes: { parentUri: string } };
  blocks: { key: [contentId: string, blockOffset: number]; value: Uint8Array };
}

type WriteTransaction = IDBPTransaction<FileSchema, ['entries', 'blocks'], 'readwrite'>;

const database = openDB<FileSchema>('tarn-files', 1, {
  upgrade(newDatabase) {
    newDatabase
      .createObjectStore('entries', { keyPath: 'uri' })
      .createIndex('parentUri', 'parentUri');
    newDatabase.createObjectStore('blocks');
  },
});

async function runTransaction(mutate: (transaction: WriteTransaction) => Promise<unknown>) {
  const transaction: WriteTransaction = (await database).transaction(
    ['entries', 'blocks'],
    'readwrite',
  );
  await Promise.all([mutate(transaction), transaction.done]);
}

function createEntry(uri: string, isDirectory: boolean): FileEntry {
  const contentId = crypto.randomUUID();
  return { uri, parentUri: getParentUri(uri), isDirectory, contentId, sizeBytes: 0, modifiedAt: 0 };
}

function requireFile(entry: FileEntry | undefined, uri: string): FileEntry {
  if (!entry || entry.isDirectory) throw new Error(`No such file: ${uri}`);
  return entry;
}

function listBlockOffsets(start: number, end: number): number[] {
  const firstIndex = Math.floor(start / BLOCK_BYTES);
  const blockCount = end > start ? Math.ceil(end / BLOCK_BYTES) - firstIndex : 0;
  return Array.from({ length: blockCount }, (_, index) => (firstIndex + index) * BLOCK_BYTES);
}

/** Copies the bytes that two regions of a file, given with their file offsets, have in common. */
function copyOverlap(
  source: Uint8Array,
  sourceOffset: number,
  target: Uint8Array,
  targetOffset: number,
) {
  const start = Math.max(sourceOffset, targetOffset);
  const end = targetOffset + target.length;
  target.set(source.subarray(start - sourceOffset, end - sourceOffset), start - targetOffset);
}

async function putDirectories(transaction: WriteTransaction, directoryUri: string) {
  const entries = transaction.objectStore('entries');
  for (let uri = directoryUri; uri.length > ROOT_URI.length; uri = getParentUri(uri)) {
    const entry = await entries.get(uri);
    if (entry?.isDirectory) return;
    if (entry) throw new Error(`Not a directory: ${uri}`);
    await entries.put(createEntry(uri, true));
  }
}

async function removeEntry(transaction: WriteTransaction, { uri, contentId }: FileEntry) {
  const blockKeys = IDBKeyRange.bound([contentId, 0], [contentId, Infinity]);
  await transaction.objectStore('blocks').delete(blockKeys);
  await transaction.objectStore('entries').delete(uri);
}

function getDescendantKeys(directoryUri: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryUri}/`, `${directoryUri}/\uffff`);
}

export async function getEntry(uri: string): Promise<FileEntry | undefined> {
  return (await database).get('entries', uri);
}

export async function listChildren(directoryUri: string): Promise<FileEntry[]> {
  return (await database).getAllFromIndex('entries', 'parentUri', directoryUri);
}

export async function listDescendants(directoryUri: string): Promise<FileEntry[]> {
  return (await database).getAll('entries', getDescendantKeys(directoryUri));
}

/** Regions that were never written read as zeros. */
export async function readRange(
  uri: string,
  { offset, length }: ByteRange = { offset: 0, length: Infinity },
): Promise<Uint8Array<ArrayBuffer>> {
  const transaction = (await database).transaction(['entries', 'blocks']);
  const entry = requireFile(await transaction.objectStore('entries').get(uri), uri);
  const bytes = new Uint8Array(Math.max(0, Math.min(length, entry.sizeBytes - offset)));
  await Promise.all(
    listBlockOffsets(offset, offset + bytes.length).map(async (blockOffset) => {
      const block = await transaction.objectStore('blocks').get([entry.contentId, blockOffset]);
      if (block) copyOverlap(block, blockOffset, bytes, offset);
    }),
  );
  return bytes;
}

export async function readBlob(uri: string, range?: ByteRange): Promise<Blob> {
  const type = lookup(getUriName(uri)) || 'application/octet-stream';
  return new Blob([await readRange(uri, range)], { type });
}

/** Creates the file and its parent directories if necessary. */
export function writeRange(uri: string, offset: number, bytes: Uint8Array, modifiedAt: number) {
  return runTransaction(async (transaction) => {
    const entries = transaction.objectStore('entries');
    const blocks = transaction.objectStore('blocks');
    await putDirectories(transaction, getParentUri(uri));
    const entry = requireFile((await entries.get(uri)) ?? createEntry(uri, false), uri);
    const end = offset + bytes.length;
    const sizeBytes = Math.max(entry.sizeBytes, end);
    await Promise.all(
      listBlockOffsets(offset, end).map(async (blockOffset) => {
        const block = new Uint8Array(Math.min(BLOCK_BYTES, sizeBytes - blockOffset));
        const isPartialWrite = offset > blockOffset || end < blockOffset + block.length;
        if (isPartialWrite) block.set((await blocks.get([entry.contentId, blockOffset])) ?? []);
        copyOverlap(bytes, offset, block, blockOffset);
        await blocks.put(block, [entry.contentId, blockOffset]);
      }),
    );
    await entries.put({ ...entry, sizeBytes, modifiedAt });
  });
}

export function setAssetMetadata(uri: string, asset: AssetMetadata) {
  return runTransaction(async (transaction) => {
    const entries = transaction.objectStore('entries');
    await entries.put({ ...requireFile(await entries.get(uri), uri), asset });
  });
}

export function createDirectory(uri: string) {
  return runTransaction((transaction) => putDirectories(transaction, uri));
}

/** Replaces a file at `targetUri`. */
export function renameFile(sourceUri: string, targetUri: string) {
  return runTransaction(async (transaction) => {
    const entries = transaction.objectStore('entries');
    const source = requireFile(await entries.get(sourceUri), sourceUri);
    await putDirectories(transaction, getParentUri(targetUri));
    await entries.delete(sourceUri);
    const target = await entries.get(targetUri);
    if (target) await removeEntry(transaction, target);
    await entries.put({ ...source, uri: targetUri, parentUri: getParentUri(targetUri) });
  });
}

export function deleteTree(uri: string) {
  return runTransaction(async (transaction) => {
    const entries = transaction.objectStore('entries');
    for (const query of [getDescendantKeys(uri), uri]) {
      for (const entry of await entries.getAll(query)) await removeEntry(transaction, entry);
    }
  });
}
