import type { FileSystem } from '../../ports/file-system';
import { toSafeLocalName } from '../transfers/download/local-names';
import type { FileContent } from './file-content';
import type { OfflineCopy } from './offline-records';

const PRIVATE_DIRECTORY_NAME = 'Offline';
const COPY_DIRECTORY_PREFIX = 'file-';

/** Null if the copy is absent, or if another app has edited it and it is therefore the user's file. */
export async function findIntactUri(
  files: FileSystem,
  copy: OfflineCopy | null,
): Promise<string | null> {
  if (!copy) return null;
  const uri = files.getAppUri(copy.directory, ...copy.segments);
  const stat = await files.statFile(uri);
  if (stat?.sizeBytes !== copy.sizeBytes) return null;
  return copy.directory === 'data' || stat.modifiedAt === copy.modifiedAt ? uri : null;
}

/** The user browses the shared directory, so it is flat and numbers the names that are taken. */
async function findUnusedSharedName(
  files: FileSystem,
  directoryName: string,
  name: string,
): Promise<string> {
  for (let copyNumber = 1; ; copyNumber++) {
    const candidate = toSafeLocalName(name, copyNumber);
    const stat = await files.statFile(files.getAppUri('shared', directoryName, candidate));
    if (!stat) return candidate;
  }
}

/** Moves the verified app file at `sourceUri` into `sharedDirectoryName`, or if null to app data. */
export async function storeCopy(
  files: FileSystem,
  { id, name, sha256 }: FileContent,
  sourceUri: string,
  sharedDirectoryName: string | null,
): Promise<OfflineCopy | null> {
  const directory = sharedDirectoryName ? 'shared' : 'data';
  const segments = sharedDirectoryName
    ? [sharedDirectoryName, await findUnusedSharedName(files, sharedDirectoryName, name)]
    : [PRIVATE_DIRECTORY_NAME, COPY_DIRECTORY_PREFIX + id, toSafeLocalName(name)];
  const uri = files.getAppUri(directory, ...segments);
  await files.moveFile(sourceUri, uri);
  const stat = await files.statFile(uri);
  return stat && { ...stat, directory, segments, name, sha256 };
}

export async function listPrivateCopyFileIds(files: FileSystem): Promise<string[]> {
  const entries = await files.listDirectory(files.getAppUri('data', PRIVATE_DIRECTORY_NAME));
  return entries.map(({ name }) => name.slice(COPY_DIRECTORY_PREFIX.length));
}

/** Leaves a shared copy that the user has edited. */
export async function deleteCopy(files: FileSystem, copy: OfflineCopy | null): Promise<void> {
  const uri =
    copy?.directory === 'data'
      ? files.getAppUri('data', ...copy.segments.slice(0, -1))
      : await findIntactUri(files, copy);
  if (uri) await files.deleteEntry(uri);
}
