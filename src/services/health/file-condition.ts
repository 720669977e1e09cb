import { isStored } from '../catalog/file-view';
import type { Chunk, ChunkRef, Version } from '../catalog/model';
import { listHolderIds } from './chunks';

/**
 * The state of a file's current version. `unavailable`: a chunk is stored only on removed accounts.
 * `unrepairable`: every replica of a chunk is missing or damaged.
 */
export type FileCondition = 'healthy' | 'underReplicated' | 'unavailable' | 'unrepairable';

/** A chunk that has a holder to copy from, and either lacks replicas or has a bad one. */
export interface DegradedChunk {
  ref: ChunkRef;
  storedBytes: number;
  holderIds: string[];
  hasBadReplica: boolean;
}

export interface FileAssessment {
  condition: FileCondition;
  /** Of every version. */
  degradedChunks: DegradedChunk[];
}

function getCondition(version: Version, removedAccountIds: string[]): FileCondition {
  const { chunks, requiredCopies } = version;
  const countHolders = (chunk: Chunk) => listHolderIds(chunk, removedAccountIds).length;
  if (chunks.some(({ replicas }) => !replicas.some(isStored))) return 'unrepairable';
  if (chunks.some((chunk) => countHolders(chunk) === 0)) return 'unavailable';
  if (chunks.some((chunk) => countHolders(chunk) < requiredCopies)) return 'underReplicated';
  return 'healthy';
}

function listDegradedChunks(
  fileId: string,
  version: Version,
  removedAccountIds: string[],
): DegradedChunk[] {
  return version.chunks.flatMap((chunk) => {
    const holderIds = listHolderIds(chunk, removedAccountIds);
    const hasBadReplica = !chunk.replicas.every(isStored);
    const isDegraded = hasBadReplica || holderIds.length < version.requiredCopies;
    if (holderIds.length === 0 || !isDegraded) return [];
    const ref = { fileId, versionId: version.id, chunkIndex: chunk.index };
    return { ref, storedBytes: chunk.storedBytes, holderIds, hasBadReplica };
  });
}

/** Returns null for a file that needs no attention. */
export function assessFile(
  fileId: string,
  versions: [Version, ...Version[]],
  removedAccountIds: string[],
): FileAssessment | null {
  const condition = getCondition(versions[0], removedAccountIds);
  const degradedChunks = versions.flatMap((version) =>
    listDegradedChunks(fileId, version, removedAccountIds),
  );
  if (condition === 'healthy' && degradedChunks.length === 0) return null;
  return { condition, degradedChunks };
}
