/** File operations on URIs that `resolveUri` has already resolved. */
import { Directory, File, FileMode } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { FileStat } from '../../../src/ports/file-system';
import type { ByteRange } from '../../../src/ports/storage';
import { isContentUri } from './uris';

export function createDirectory(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

/** `File.parentDirectory` unescapes characters such as `[`, which Android's parser rejects. */
function createParentDirectory(uri: string): void {
  createDirectory(uri.slice(0, uri.lastIndexOf('/')));
}

export function statFile(uri: string): FileStat | null {
  const file = new File(uri);
  return file.exists ? { sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 } : null;
}

export function readRange(uri: string, { offset, length }: ByteRange): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function writeRange(uri: string, offset: number, bytes: Uint8Array): void {
  const file = new File(uri);
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.ReadWrite);
  try {
    handle.offset = offset;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function deleteEntry(uri: string): void {
  // On iOS the File constructor throws for a URI that ends in a slash.
  const entries = [new File(uri.replace(/\/$/, '')), new Directory(uri)];
  entries.find((entry) => entry.exists)?.delete();
}

export async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
  const source = new File(sourceUri);
  // `move` deletes the target before it looks at the source.
  if (!source.exists) throw new Error('The source of the move does not exist');
  if (sourceUri === targetUri) return;
  createParentDirectory(targetUri);
  await source.move(new File(targetUri), { overwrite: true });
}

async function copyContent(sourceUri: string, targetUri: string): Promise<void> {
  const source = new File(sourceUri);
  const target = new File(targetUri);
  await source.copy(target, { overwrite: true });
  if (!isContentUri(sourceUri)) return;
  // `copy` succeeds with no bytes when the provider serves a pipe. The legacy call streams it.
  if (target.size === 0) await copyAsync({ from: sourceUri, to: targetUri });
  if (target.size < source.size) {
    throw new Error(`The copy has ${target.size} of ${source.size} bytes`);
  }
}

/** Leaves no partial target behind when it fails. */
export async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  createParentDirectory(targetUri);
  try {
    await copyContent(sourceUri, targetUri);
  } catch (error) {
    deleteEntry(targetUri);
    throw error;
  }
}
