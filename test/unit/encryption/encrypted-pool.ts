import type { MemoryProvider } from '../../fakes/memory-provider';
import { createTestPool } from '../../support/test-pool';

export const PASSWORD = 'gravel otter lantern';

export async function createEncryptedPool(...args: Parameters<typeof createTestPool>) {
  const pool = await createTestPool(...args);
  await pool.device.engine.keyring.setUp(PASSWORD);
  await pool.device.engine.poolIndex.sync();
  return pool;
}

/** Collects every piece that is sent from now on, also of objects that are never completed. */
export function recordSentPieces(providers: MemoryProvider[]) {
  const pieces: { path: string; offset: number; bytes: Buffer }[] = [];
  for (const provider of providers) {
    const putChunk = provider.putChunk.bind(provider);
    provider.putChunk = ({ source, ...request }) => {
      const readAndRecord = async (range) => {
        const bytes = await source.read(range);
        pieces.push({ path: request.path, offset: range.offset, bytes: Buffer.from(bytes) });
        return bytes;
      };
      return putChunk({ ...request, source: { sizeBytes: source.sizeBytes, read: readAndRecord } });
    };
  }
  return pieces;
}

export function listStoredObjects(providers: MemoryProvider[]) {
  return providers.flatMap((provider) =>
    Array.from(provider.objects, ([path, { bytes }]) => ({ path, bytes: Buffer.from(bytes) })),
  );
}

/** The raw and hex forms of `secret`, and its base64 form at each of the three alignments. */
function listEncodings(secret: string | Uint8Array) {
  const bytes = Buffer.from(secret);
  const base64Forms = [0, 1, 2].map((start) =>
    bytes.subarray(start).toString('base64').slice(0, -4),
  );
  return [bytes, bytes.toString('hex'), ...base64Forms];
}

/** Returns the keys of the `secrets` that occur in the path or the bytes of any of `objects`. */
export function findLeaks(
  objects: { path: string; bytes?: Buffer }[],
  secrets: Record<string, string | Uint8Array>,
) {
  const content = Buffer.concat(
    objects.flatMap(({ path, bytes = [] }) => [Buffer.from(path), Buffer.from(bytes)]),
  );
  return Object.keys(secrets).filter((key) =>
    listEncodings(secrets[key]).some((encoding) => content.includes(encoding)),
  );
}
