import type { FileItem } from '../../catalog/model';
import { FRAME_BYTES } from '../../encryption/frames';
import type { TransferContext } from '../transfer-context';
import { createChunkDecoder } from './chunk-decoder';
import { readReplicaRange, withGoodReplica } from './read-replica';

/**
 * Reads at most `maxBytes` from the start of the file's first chunk, outside the queue. Only for
 * display: the hash of a whole chunk cannot verify a part of an unencrypted one.
 */
export function downloadHead(
  context: TransferContext,
  file: FileItem,
  maxBytes: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const ref = { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 };
  const keyId = context.catalog.getVersion(ref.fileId, ref.versionId)?.keyId ?? null;
  return withGoodReplica(context, ref, async (replica, chunk) => {
    const decodeBytes = createChunkDecoder(context, keyId, chunk);
    const length = Math.min(chunk.storedBytes, keyId === null ? maxBytes : FRAME_BYTES);
    const bytes = await readReplicaRange(context, replica, { offset: 0, length }, signal);
    return decodeBytes(0, bytes).subarray(0, maxBytes);
  });
}
