import { lookup as lookUpMime } from 'mime-types';
import { MIB } from '../../utils/bytes';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import { MAX_FILE_BYTES } from '../common/limits';
import type { Download, DownloadRequest, Upload, UploadRequest } from './transfer';
import type { TransferContext } from './transfer-context';

/** A batch of this size waits for Wi-Fi until the user allows mobile data. */
export const LARGE_BATCH_BYTES = 100 * MIB;

interface QueuePosition {
  sequenceNumber: number;
  /** The size of all requests that are queued together. */
  batchBytes: number;
}

function createCommonFields(
  { ports }: TransferContext,
  { origin = 'user', tag, wifiOnly, chargingOnly = false }: UploadRequest | DownloadRequest,
  { sequenceNumber, batchBytes }: QueuePosition,
) {
  return {
    id: createId(ports.crypto),
    sequenceNumber,
    bytesDone: 0,
    state: 'queued' as const,
    error: null,
    attempts: 0,
    crashCount: 0,
    origin,
    tag: tag ?? null,
    wifiOnly: wifiOnly ?? (origin === 'system' || batchBytes >= LARGE_BATCH_BYTES),
    chargingOnly,
  };
}

export function createUpload(
  context: TransferContext,
  request: UploadRequest,
  position: QueuePosition,
): Upload {
  const upload: Upload = {
    ...createCommonFields(context, request, position),
    direction: 'up',
    name: request.name,
    sourceUri: request.sourceUri,
    ownsSource: request.ownsSource,
    folderId: request.folderId,
    replacesVersionId: request.replacesVersionId,
    copies: request.copies,
    media: request.media,
    fileId: request.fileId ?? createId(context.ports.crypto),
    // `lookup` would treat a bare name such as "mp4" as an extension.
    mime:
      (request.name.includes('.') && lookUpMime(request.name.trim())) || 'application/octet-stream',
    bytesTotal: request.sizeBytes,
  };
  if (request.sizeBytes <= MAX_FILE_BYTES) return upload;
  const error = { code: 'fileTooLarge', params: { maxBytes: MAX_FILE_BYTES } } as const;
  return { ...upload, state: 'failed', error };
}

export function findRequestedContent(
  { catalog }: TransferContext,
  { fileId, versionId }: DownloadRequest,
): { sha256: string; sizeBytes: number } | undefined {
  return versionId ? catalog.getVersion(fileId, versionId) : catalog.getFile(fileId);
}

export function createDownload(
  context: TransferContext,
  request: DownloadRequest,
  position: QueuePosition,
): Download {
  const file = context.catalog.getFile(request.fileId);
  const content = findRequestedContent(context, request);
  if (!file || !content) throw new EngineError('fileRemoved');
  return {
    ...createCommonFields(context, request, position),
    direction: 'down',
    fileId: file.id,
    name: file.name,
    mime: file.mime,
    sha256: content.sha256,
    bytesTotal: content.sizeBytes,
    destination: request.destination,
  };
}
