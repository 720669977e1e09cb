import { z } from 'zod';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { PutRequest, RemoteObject, StorageProvider } from '../../../src/ports/storage';
import { raceWithAbort } from '../../../src/utils/async';
import { parseCheckpoint } from '../common/checkpoint';
import { catchMissing } from '../common/json-api';
import { getBaseName, getParentPath } from '../common/paths';
import { uploadObject } from '../common/resumable-upload';
import { getFilePath, type GoogleDriveApi } from './api';
import { DriveDirectories } from './directories';
import { FileIdPool } from './file-id-pool';
import { DIRECTORY_MIME_TYPE, toRemoteObject } from './replies';
import { createUploadProtocol } from './upload-protocol';

const checkpointSchema = z.object({ fileId: z.string(), sessionUrl: z.string().optional() });

type Checkpoint = z.infer<typeof checkpointSchema>;

export function createGoogleDriveStorage(
  api: GoogleDriveApi,
  crypto: CryptoPrimitives,
): StorageProvider {
  let directories = new DriveDirectories(api);
  let fileIds = new FileIdPool(api);

  /** The id is saved before any byte is sent, so a repeated upload cannot create a second file. */
  async function reserveFileId({ onCheckpoint, signal }: PutRequest): Promise<Checkpoint> {
    const checkpoint = { fileId: await raceWithAbort(fileIds.takeId(), signal) };
    await onCheckpoint?.(JSON.stringify(checkpoint), 0);
    return checkpoint;
  }

  async function uploadFile(request: PutRequest, { fileId, sessionUrl }: Checkpoint) {
    const { path, signal, onCheckpoint } = request;
    const parentId = await raceWithAbort(directories.ensureDirectory(getParentPath(path)), signal);
    const metadata = { id: fileId, name: getBaseName(path), parents: [parentId] };
    return uploadObject(createUploadProtocol(api, crypto, metadata, request), {
      ...request,
      checkpoint: sessionUrl,
      onCheckpoint: async (url, confirmedBytes) =>
        onCheckpoint?.(JSON.stringify({ fileId, sessionUrl: url }), confirmedBytes),
    });
  }

  async function createFile(request: PutRequest): Promise<RemoteObject> {
    const checkpoint =
      parseCheckpoint(request.checkpoint, checkpointSchema) ?? (await reserveFileId(request));
    const usedDirectories = directories;
    const object = await catchMissing(uploadFile(request, checkpoint));
    if (object) return object;

    // The user removed the file or a directory. Concurrent uploads discard the cached ids only once.
    if (directories === usedDirectories) {
      directories = new DriveDirectories(api);
      fileIds = new FileIdPool(api);
    }
    await deleteFiles([checkpoint.fileId], request.signal);
    return uploadFile(request, await reserveFileId(request));
  }

  async function findFileIds(path: string, signal?: AbortSignal): Promise<string[]> {
    return (await directories.findFiles(path, signal)).map(({ id }) => id);
  }

  async function deleteFiles(ids: string[], signal?: AbortSignal): Promise<void> {
    for (const id of ids) await api.deleteResource(getFilePath(id), signal);
  }

  return {
    async putChunk(request) {
      if (request.checkpoint || request.onCheckpoint) return createFile(request);
      // With no checkpoint to hold its id, an earlier attempt can be found only by name.
      const replacedIds = await findFileIds(request.path, request.signal);
      const object = await createFile(request);
      await deleteFiles(replacedIds, request.signal);
      return object;
    },

    getChunk: (remoteId, range, signal) => api.downloadRange(remoteId, range, signal),

    async stat(remoteId, signal) {
      const file = await api.findFile(remoteId, signal);
      return file && toRemoteObject(file);
    },

    async delete(target, signal) {
      if ('remoteId' in target) return deleteFiles([target.remoteId], signal);
      const checkpoint = parseCheckpoint(target.checkpoint, checkpointSchema);
      const ids = checkpoint ? [checkpoint.fileId] : await findFileIds(target.path, signal);
      return deleteFiles(ids, signal);
    },

    async quota(signal) {
      const { limit, usage } = (await api.fetchAbout(signal)).storageQuota;
      return { totalBytes: limit === undefined ? null : Number(limit), usedBytes: Number(usage) };
    },

    async list(directoryPath, signal) {
      const children = await directories.listChildren(directoryPath, signal);
      const files = children.filter(({ mimeType }) => mimeType !== DIRECTORY_MIME_TYPE);
      const subdirectories = children.filter(({ mimeType }) => mimeType === DIRECTORY_MIME_TYPE);
      return {
        objects: files.map(toRemoteObject),
        directoryNames: [...new Set(subdirectories.map(({ name }) => name))],
      };
    },
  };
}
