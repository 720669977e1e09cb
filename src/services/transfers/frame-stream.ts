import { hexToBytes } from '@noble/hashes/utils.js';
import type { Chunk } from '../catalog/model';
import type { FrameStream } from '../encryption/frames';
import type { TransferContext } from './transfer-context';

/** Returns null for a chunk that is not encrypted. */
export function getFrameStream(
  { keyring }: TransferContext,
  keyId: string | null,
  chunk: Pick<Chunk, 'id' | 'nonce' | 'sizeBytes'>,
): FrameStream | null {
  if (keyId === null) return null;
  if (chunk.nonce === null) throw new Error(`Encrypted chunk ${chunk.id} has no nonce`);
  return {
    key: keyring.getKey(keyId),
    noncePrefix: hexToBytes(chunk.nonce),
    context: chunk.id,
    plaintextBytes: chunk.sizeBytes,
  };
}
