import type { Chunk } from '../../catalog/model';
import { decryptFrames, FRAME_BYTES } from '../../encryption/frames';
import { getFrameStream } from '../frame-stream';
import type { TransferContext } from '../transfer-context';
import { DamagedReplicaError } from './read-replica';

/** Takes the stored bytes from `storedOffset`, as whole frames, and returns their plaintext. */
type ChunkDecoder = (storedOffset: number, bytes: Uint8Array) => Uint8Array;

/** The decoder throws DamagedReplicaError if an encrypted frame is not authentic. */
export function createChunkDecoder(
  context: TransferContext,
  keyId: string | null,
  chunk: Pick<Chunk, 'id' | 'nonce' | 'sizeBytes'>,
): ChunkDecoder {
  const frameStream = getFrameStream(context, keyId, chunk);
  return (storedOffset, bytes) => {
    const plaintext = frameStream
      ? decryptFrames(context.ports.crypto, frameStream, storedOffset / FRAME_BYTES, bytes)
      : bytes;
    if (!plaintext) throw new DamagedReplicaError();
    return plaintext;
  };
}
