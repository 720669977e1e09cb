import type { PutRequest, RemoteObject, StorageProvider } from '../../../src/ports/storage';
import { createNotStoredError } from '../common/http-errors';
import { getObjectKey, type S3Client, type UploadReceipt } from './client';
import { hasErrorCode } from './errors';
import {
  abortAbandonedUploads,
  abortUploadsToPath,
  MIN_PART_BYTES,
  uploadParts,
} from './multipart';
import {
  checkBucketAccess,
  deleteObject,
  formatHash,
  listDirectory,
  readObject,
  statObject,
} from './objects';

/** A `remoteId` is the object's path. */
export function createS3Storage(client: S3Client): StorageProvider {
  let hasSweptUploads = false;

  async function uploadObject(request: PutRequest): Promise<UploadReceipt> {
    const { path, source, signal } = request;
    if (source.sizeBytes <= MIN_PART_BYTES) {
      const body = await source.read({ offset: 0, length: source.sizeBytes });
      return client.putBytes({ key: getObjectKey(path), body, signal });
    }
    if (!hasSweptUploads) {
      hasSweptUploads = true;
      await abortAbandonedUploads(client, signal);
    }
    return uploadParts(client, request);
  }

  async function confirmUpload({ path, signal }: PutRequest, receipt: UploadReceipt) {
    const object = await statObject(client, path, signal);
    if (!object) throw createNotStoredError();
    const isVerified = receipt.isVerified && object.hash === formatHash(receipt.etag);
    return isVerified ? object : { ...object, hash: null };
  }

  /** The upload either expired, or completed without its reply arriving. */
  async function recoverLostUpload(request: PutRequest): Promise<RemoteObject> {
    const object = await statObject(client, request.path, request.signal);
    if (object?.sizeBytes === request.source.sizeBytes) return { ...object, hash: null };
    return putChunk({ ...request, checkpoint: null });
  }

  async function putChunk(request: PutRequest): Promise<RemoteObject> {
    try {
      return await confirmUpload(request, await uploadObject(request));
    } catch (error) {
      if (!request.checkpoint || !hasErrorCode(error, 'NoSuchUpload', 'InvalidPart')) throw error;
      return recoverLostUpload(request);
    }
  }

  return {
    putChunk,
    getChunk: (remoteId, range, signal) => readObject(client, remoteId, range, signal),
    stat: (remoteId, signal) => statObject(client, remoteId, signal),
    list: (directoryPath, signal) => listDirectory(client, directoryPath, signal),

    async delete(target, signal) {
      if ('remoteId' in target) return deleteObject(client, target.remoteId, signal);
      await abortUploadsToPath(client, target, signal);
      await deleteObject(client, target.path, signal);
    },

    async quota(signal) {
      await checkBucketAccess(client, signal);
      return { totalBytes: null, usedBytes: null };
    },
  };
}
