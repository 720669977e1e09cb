import type { RemoteListing, StorageProvider } from '../../../src/ports/storage';
import { uploadObject } from '../common/resumable-upload';
import { getItemAddress, getPathAddress, type OneDriveApi } from './api';
import { createChunkReader } from './download';
import { createError, itemPageSchema, itemSchema, readJson, toRemoteObject } from './replies';
import { createUploadProtocol } from './upload-protocol';

const LIST_QUERY = `$top=1000&$select=${Object.keys(itemSchema.shape).join(',')}`;
const NOT_IMPLEMENTED_STATUS = 501;

export function createOneDriveStorage(api: OneDriveApi): StorageProvider {
  /** The recycle bin uses quota, so it is only the fallback for drives without permanentDelete. */
  async function deleteItem(itemId: string, signal?: AbortSignal): Promise<void> {
    const address = getItemAddress(itemId);
    const response = await api.sendRequest('POST', `${address}/permanentDelete`, { signal });
    if (response.status === 204) return;
    const error = createError(response);
    const mayBeUnsupported =
      error.kind === 'refused' ||
      error.kind === 'missing' ||
      response.status === NOT_IMPLEMENTED_STATUS;
    if (!mayBeUnsupported) throw error;
    await api.deleteResource(address, signal);
  }

  return {
    putChunk: (request) => uploadObject(createUploadProtocol(api, request), request),
    getChunk: createChunkReader(api),
    stat: (remoteId, signal) => api.findObject(getItemAddress(remoteId), signal),

    async delete(target, signal) {
      if ('remoteId' in target) return deleteItem(target.remoteId, signal);
      if (target.checkpoint) await api.cancelUploadSession(target.checkpoint, signal);
      const object = await api.findObject(getPathAddress(target.path), signal);
      if (object) await deleteItem(object.remoteId, signal);
    },

    async quota(signal) {
      const { total, remaining } = (await api.fetchDrive(signal)).quota ?? {};
      // A total of 0 means unknown. `remaining`, unlike `used`, accounts for the recycle bin.
      if (!total) return { totalBytes: null, usedBytes: null };
      return {
        totalBytes: total,
        usedBytes: typeof remaining === 'number' ? total - remaining : null,
      };
    },

    async list(directoryPath, signal) {
      const listing: RemoteListing = { objects: [], directoryNames: [] };
      const address = `${getPathAddress(directoryPath)}/children?${LIST_QUERY}`;
      let response = await api.sendRequest('GET', address, { signal });
      if (response.status === 404 && createError(response).kind === 'missing') return listing;
      while (true) {
        const page = readJson(response, itemPageSchema);
        for (const item of page.value) {
          if (item.folder) listing.directoryNames.push(item.name);
          else listing.objects.push(toRemoteObject(item));
        }
        const url = page['@odata.nextLink'];
        if (!url) return listing;
        response = await api.session.sendAuthorized({ method: 'GET', url, signal });
      }
    },
  };
}
