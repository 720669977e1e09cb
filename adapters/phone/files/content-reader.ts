/** Ranged reads of Android content URIs. Only seekable SAF documents can be opened directly. */
import type { ByteRange } from '../../../src/ports/storage';
import { createMutex } from '../mutex';
import { copyFile, deleteEntry, readRange, statFile } from './operations';
import { createTemporaryUri } from './uris';

/** expo-file-system lets the garbage collector close a SAF descriptor during a read. */
const DIRECT_READ_ATTEMPTS = 2;
const COPY_IDLE_TIMEOUT_MS = 2 * 60_000;

interface CachedCopy {
  uri: string;
  expiryTimer?: ReturnType<typeof setTimeout>;
}

const cachedCopies = new Map<string, CachedCopy>();
const runExclusive = createMutex();

function tryReadDirectly(uri: string, range: ByteRange): Uint8Array | null {
  for (let attempt = 0; attempt < DIRECT_READ_ATTEMPTS; attempt++) {
    try {
      return readRange(uri, range);
    } catch {
      // If the URI is unreadable and not merely unseekable, the copy reports the cause.
    }
  }
  return null;
}

async function readFromCopy(uri: string, range: ByteRange): Promise<Uint8Array> {
  // The key includes the size and the time, so a changed source is copied again.
  const cacheKey = JSON.stringify([uri, statFile(uri)]);
  const copy = cachedCopies.get(cacheKey) ?? { uri: createTemporaryUri(uri) };
  clearTimeout(copy.expiryTimer);
  if (!statFile(copy.uri)) await copyFile(uri, copy.uri);
  cachedCopies.set(cacheKey, copy);
  copy.expiryTimer = setTimeout(() => {
    cachedCopies.delete(cacheKey);
    deleteEntry(copy.uri);
  }, COPY_IDLE_TIMEOUT_MS);
  return readRange(copy.uri, range);
}

export async function readContentRange(uri: string, range: ByteRange): Promise<Uint8Array> {
  return tryReadDirectly(uri, range) ?? runExclusive(() => readFromCopy(uri, range));
}
