import { bytesToHex } from '@noble/hashes/utils.js';
import type { Chunk, Replica } from '../../catalog/model';
import type { TransferOrigin } from '../transfer';
import type { TransferContext } from '../transfer-context';
import { createChunkDecoder } from './chunk-decoder';
import { DamagedReplicaError, streamReplica } from './read-replica';

interface HashRequest {
  replica: Replica;
  chunk: Pick<Chunk, 'id' | 'nonce' | 'sizeBytes' | 'storedBytes'>;
  keyId: string | null;
  origin: TransferOrigin;
  signal: AbortSignal | undefined;
}

/**
 * Downloads the whole replica and returns the SHA-256 of its plaintext, or null if it is truncated
 * or not authentic.
 */
export async function hashReplica(
  context: TransferContext,
  { replica, chunk, keyId, origin, signal }: HashRequest,
): Promise<string | null> {
  const { storedBytes } = chunk;
  const decodeBytes = createChunkDecoder(context, keyId, chunk);
  const hasher = context.ports.crypto.createHasher('sha256');
  let offset = 0;
  const hashRemainder = (partSignal: AbortSignal) => {
    const range = { offset, length: storedBytes - offset };
    return streamReplica(context, { replica, range, signal: partSignal }, (bytes) => {
      hasher.update(decodeBytes(offset, bytes));
      offset += bytes.length;
    });
  };

  const part = { accountId: replica.accountId, storedBytes, fileBytes: storedBytes, origin };
  try {
    await context.partScheduler.runPart(part, signal, hashRemainder);
    return bytesToHex(hasher.digest());
  } catch (error) {
    if (error instanceof DamagedReplicaError) return null;
    throw error;
  }
}
