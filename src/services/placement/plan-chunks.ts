import type { ByteRange } from '../../ports/storage';
import { MIB } from '../../utils/bytes';
import { EngineError } from '../common/errors';
import { MAX_CHUNK_COUNT } from '../common/limits';
import { getEncryptedSize, getPlaintextSize } from '../encryption/frames';
import { FREE_SPACE_MARGIN, type Candidate } from './choose-account';

/** A file is not cut below this size merely to fit the accounts. */
const MIN_FITTED_CHUNK_BYTES = MIB;

export interface ChunkPlanRequest {
  sizeBytes: number;
  isEncrypted: boolean;
  maxChunkBytes: number;
  parallelParts: number;
  copies: number;
  candidates: readonly Candidate[];
}

export function getStoredSize(sizeBytes: number, isEncrypted: boolean): number {
  return isEncrypted ? getEncryptedSize(sizeBytes) : sizeBytes;
}

/** Chunks are equal to within one byte. */
export function getChunkRange(
  sizeBytes: number,
  chunkCount: number,
  chunkIndex: number,
): ByteRange {
  const offset = Math.floor((sizeBytes * chunkIndex) / chunkCount);
  const endOffset = Math.floor((sizeBytes * (chunkIndex + 1)) / chunkCount);
  return { offset, length: endOffset - offset };
}

/** How much more free space `candidates` need in order to take `storedBytes`. */
export function getMissingBytes(storedBytes: number, candidates: readonly Candidate[]): number {
  const requiredBytes = Math.ceil(storedBytes * FREE_SPACE_MARGIN);
  const freeSizes = candidates.map((candidate) => candidate.freeBytes ?? 0);
  const totalFreeBytes = freeSizes.reduce((sum, freeBytes) => sum + freeBytes, 0);
  // When the total would suffice, the free space is too fragmented: one account must make room.
  const usableBytes = totalFreeBytes < requiredBytes ? totalFreeBytes : Math.max(...freeSizes);
  return Math.max(1, requiredBytes - usableBytes);
}

function getMinChunkCount(request: ChunkPlanRequest): number {
  const providerLimits = request.candidates
    .flatMap((candidate) => candidate.maxChunkBytes ?? [])
    .map((limit) => (request.isEncrypted ? getPlaintextSize(limit) : limit));
  const chunkCount = Math.ceil(
    request.sizeBytes / Math.min(request.maxChunkBytes, ...providerLimits),
  );
  if (chunkCount <= 1) return chunkCount;
  if (chunkCount > MAX_CHUNK_COUNT) throw new EngineError('tooManyChunks');
  // A multiple of `parallelParts` leaves no part idle in the last round.
  return Math.ceil(chunkCount / request.parallelParts) * request.parallelParts;
}

export function canHoldChunks(
  request: ChunkPlanRequest,
  chunkCount: number,
  copies: number,
): boolean {
  const chunkBytes = getStoredSize(Math.ceil(request.sizeBytes / chunkCount), request.isEncrypted);
  let replicaCapacity = 0;
  for (const { freeBytes } of request.candidates) {
    // The margin applies once: to the last chunk that the account takes.
    const spareBytes = (freeBytes ?? Infinity) - chunkBytes * FREE_SPACE_MARGIN;
    if (spareBytes < 0) continue;
    replicaCapacity += Math.min(chunkCount, 1 + Math.floor(spareBytes / chunkBytes));
  }
  return replicaCapacity >= chunkCount * copies;
}

/** Returns the fewest chunks that allow the most copies, or null if not even one copy fits. */
export function planChunkCount(request: ChunkPlanRequest): number | null {
  const minChunkCount = getMinChunkCount(request);
  if (minChunkCount === 0) return 0;
  const maxFittedCount = Math.min(MAX_CHUNK_COUNT, request.sizeBytes / MIN_FITTED_CHUNK_BYTES);
  const maxChunkCount = Math.max(minChunkCount, maxFittedCount);
  for (let copies = Math.min(request.copies, request.candidates.length); copies >= 1; copies--) {
    for (let chunkCount = minChunkCount; chunkCount <= maxChunkCount; chunkCount *= 2) {
      if (canHoldChunks(request, chunkCount, copies)) return chunkCount;
    }
  }
  return null;
}
