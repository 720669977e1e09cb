import { bytesToHex } from '@noble/hashes/utils.js';
import type { Chunk, Replica, Version } from '../../catalog/model';
import { hashFileRange } from '../../common/hash-file';
import { getPlaintextSize } from '../../encryption/frames';
import type { TransferContext } from '../transfer-context';
import { createChunkDecoder } from './chunk-decoder';
import { DamagedReplicaError, streamReplica } from './read-replica';

export interface ChunkDownload {
  version: Version;
  chunk: Chunk;
  /** The partial file, and where in it the chunk's plaintext starts. */
  partialUri: string;
  fileOffset: number;
  /** How many of the stored bytes are already in the partial file. */
  getOffset(): number;
  saveOffset(storedOffset: number): Promise<void>;
  signal: AbortSignal;
}

/** Returns false if the chunk's SHA-256 differs. */
async function downloadRemainder(
  context: TransferContext,
  download: ChunkDownload,
  replica: Replica,
): Promise<boolean> {
  const { ports } = context;
  const { version, chunk, partialUri, fileOffset, signal } = download;
  const decodeBytes = createChunkDecoder(context, version.keyId, chunk);
  let offset = download.getOffset();
  const getWrittenBytes = () => (version.keyId === null ? offset : getPlaintextSize(offset));
  const writtenRange = { offset: fileOffset, length: getWrittenBytes() };
  const hasher = await hashFileRange(ports, partialUri, writtenRange, signal);

  const range = { offset, length: chunk.storedBytes - offset };
  await streamReplica(context, { replica, range, signal }, async (bytes) => {
    const plaintext = decodeBytes(offset, bytes);
    hasher.update(plaintext);
    await ports.files.writeBytes(partialUri, fileOffset + getWrittenBytes(), plaintext);
    offset += bytes.length;
    // The final offset marks the chunk as verified, so it is saved only after the hash check.
    if (offset < chunk.storedBytes) await download.saveOffset(offset);
  });

  const isIntact = bytesToHex(hasher.digest()) === chunk.sha256;
  await download.saveOffset(isIntact ? chunk.storedBytes : 0);
  return isIntact;
}

/** Completes the chunk from `replica`, and throws DamagedReplicaError only for its own bytes. */
export async function downloadChunk(
  context: TransferContext,
  download: ChunkDownload,
  replica: Replica,
): Promise<void> {
  const isResumed = download.getOffset() > 0;
  if (await downloadRemainder(context, download, replica)) return;
  // The bad bytes may be among those downloaded earlier, from another replica.
  if (isResumed && (await downloadRemainder(context, download, replica))) return;
  throw new DamagedReplicaError();
}
