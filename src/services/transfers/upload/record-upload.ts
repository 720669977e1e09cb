import type { Chunk, FileItem, Version } from '../../catalog/model';
import { getChunkRange, getStoredSize } from '../../placement/plan-chunks';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import type { ChunkProgress, UploadPlan, UploadProgress } from './upload-progress';

export interface RecordedUpload {
  upload: Upload;
  file: FileItem;
  version: Version;
}

function createChunk(
  plan: UploadPlan,
  { id, index, nonce, sha256, replicas }: ChunkProgress,
): Chunk {
  if (sha256 === null) throw new Error(`Chunk ${id} of a complete upload has no sha256`);
  const sizeBytes = getChunkRange(plan.stat.sizeBytes, plan.chunkCount, index).length;
  const storedBytes = getStoredSize(sizeBytes, plan.keyId !== null);
  const storedReplicas = replicas.flatMap((replica) => replica.stored ?? []);
  return { id, index, sizeBytes, storedBytes, sha256, nonce, replicas: storedReplicas };
}

/** Adds a complete upload to the catalog. Idempotent, so it is safe to repeat after a crash. */
export function recordUpload(
  { catalog, ports }: TransferContext,
  upload: Upload,
  { plan, chunks }: UploadProgress,
): RecordedUpload {
  if (plan.sha256 === null) throw new Error(`Complete upload ${upload.id} has no sha256`);
  const version = {
    id: plan.versionId,
    sizeBytes: plan.stat.sizeBytes,
    sha256: plan.sha256,
    createdAt: ports.clock.getTime(),
    keyId: plan.keyId,
    requiredCopies: plan.requiredCopies,
    chunks: chunks.map((chunk) => createChunk(plan, chunk)),
  };
  const file = catalog.addVersion({
    fileId: upload.fileId,
    folderId: upload.folderId,
    name: upload.name,
    mime: upload.mime,
    modifiedAt: Math.round(plan.stat.modifiedAt),
    media: { capturedAt: null, captureOffsetMinutes: null, durationMs: null, ...upload.media },
    replacesVersionId: upload.replacesVersionId,
    version,
  });
  return { upload, file, version };
}
