import { Directory, File } from 'expo-file-system';
import { getAndroidModule } from '../../../modules/tarn-files/android-module';
import type { DirectoryEntry } from '../../../src/ports/file-system';
import { yieldToEventLoop } from '../../../src/utils/async';
import { MIB, splitRange } from '../../../src/utils/bytes';
import { resolveUri } from './bookmarks';
import { createDirectory, deleteEntry, readRange } from './operations';
import { isAppUri, isContentUri, joinUri } from './uris';

/** Each entry costs several synchronous system calls. */
const ENTRIES_PER_TURN = 100;
const EXPORT_BYTES_PER_TURN = 2 * MIB;
/** With any other type, Android appends that type's extension to a name that lacks it. */
const GENERIC_MIME = 'application/octet-stream';

function describeEntry(parentUri: string, entry: File | Directory): DirectoryEntry {
  const isFile = entry instanceof File;
  return {
    // Built on the unresolved URI, so that it stays valid for as long as the parent's does.
    uri: joinUri(parentUri, entry.name),
    name: entry.name,
    isDirectory: !isFile,
    sizeBytes: isFile ? entry.size : 0,
    modifiedAt: isFile ? (entry.lastModified ?? 0) : 0,
  };
}

export async function listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
  // `Directory.list` blocks the thread for several queries per SAF document and gives no names.
  if (isContentUri(directoryUri)) return getAndroidModule().listDocuments(directoryUri);

  const directory = new Directory(await resolveUri(directoryUri));
  if (!directory.exists) {
    if (isAppUri(directoryUri)) return [];
    throw new Error('The granted directory is no longer accessible');
  }
  const entries: DirectoryEntry[] = [];
  for (const [index, entry] of directory.list().entries()) {
    if ((index + 1) % ENTRIES_PER_TURN === 0) await yieldToEventLoop();
    if (entry.exists) entries.push(describeEntry(directoryUri, entry));
  }
  return entries;
}

export async function ensureDirectory(parentUri: string, name: string): Promise<string> {
  if (isContentUri(parentUri)) {
    // Shared storage ignores case, and creating a used name would give "name (1)".
    const existing = (await listDirectory(parentUri)).find(
      (entry) => entry.isDirectory && entry.name.toLowerCase() === name.toLowerCase(),
    );
    return joinUri((existing ?? new Directory(parentUri).createDirectory(name)).uri);
  }
  const resolvedParentUri = await resolveUri(parentUri);
  if (isAppUri(parentUri)) createDirectory(resolvedParentUri);
  // Outside the app's directories, Android lets only the parent create a child.
  if (!new Directory(joinUri(resolvedParentUri, name)).exists) {
    new Directory(resolvedParentUri).createDirectory(name);
  }
  return joinUri(parentUri, name);
}

/** `File.move` cannot name a SAF target, and it queries every document in the directory. */
async function copyToDocument(source: File, document: File): Promise<void> {
  for (const range of splitRange(0, source.size, EXPORT_BYTES_PER_TURN)) {
    document.write(readRange(source.uri, range), { append: true });
    await yieldToEventLoop();
  }
  if (document.size !== source.size) {
    throw new Error(`The exported document has ${document.size} of ${source.size} bytes`);
  }
}

/** Returns the document's new URI. Android 9 reports a failure after a rename that succeeded. */
async function renameDocument(document: File, directoryUri: string, name: string): Promise<string> {
  try {
    return await getAndroidModule().renameDocument(document.uri, name);
  } catch (error) {
    if (document.exists) throw error;
    const renamedEntry = (await listDirectory(directoryUri)).find((entry) => entry.name === name);
    if (!renamedEntry) throw error;
    return renamedEntry.uri;
  }
}

export async function exportFile(
  sourceUri: string,
  directoryUri: string,
  name: string,
  partialName: string,
): Promise<string> {
  const source = new File(await resolveUri(sourceUri));
  const directory = new Directory(await resolveUri(directoryUri));
  if (!source.exists) throw new Error('The source of the export does not exist');

  // Outside the app's directories, Android writes only to a file that exists.
  const partialFile = directory.createFile(partialName, GENERIC_MIME);
  try {
    if (isContentUri(directoryUri)) {
      await copyToDocument(source, partialFile);
      const uri = await renameDocument(partialFile, directoryUri, name);
      deleteEntry(source.uri);
      return uri;
    }
    await source.move(partialFile, { overwrite: true });
    // Throws if `name` is in use.
    partialFile.rename(name);
    return joinUri(directoryUri, name);
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}
