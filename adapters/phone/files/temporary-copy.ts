import { fileSystem } from './file-system';
import { createTemporaryUri } from './uris';

/** Calls `readCopy` with a copy of the file, under an ASCII name that is never used again. */
export async function withTemporaryCopy<T>(
  uri: string,
  readCopy: (copyUri: string) => Promise<T>,
): Promise<T> {
  const copyUri = createTemporaryUri(uri);
  await fileSystem.copyFile(uri, copyUri);
  try {
    return await readCopy(copyUri);
  } finally {
    await fileSystem.deleteEntry(copyUri);
  }
}
