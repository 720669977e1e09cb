import { StorageError, type StorageProvider } from '../../../src/ports/storage';
import { createHttpError } from '../common/http-errors';
import { isRangeResponse } from '../common/replies';
import { getItemAddress, type OneDriveApi } from './api';
import { downloadUrlSchema, readJson, readRange } from './replies';

const MAX_CACHED_URL_COUNT = 100;

/** Reads through OneDrive's short-lived download URLs, reusing each until it stops working. */
export function createChunkReader(api: OneDriveApi): StorageProvider['getChunk'] {
  const urlsByItemId = new Map<string, string>();

  async function fetchDownloadUrl(itemId: string, signal?: AbortSignal): Promise<string> {
    const response = await api.sendRequest('GET', getItemAddress(itemId), { signal });
    const url = readJson(response, downloadUrlSchema);
    if (!url) throw new StorageError('refused', 'The item has no download URL.');
    if (urlsByItemId.size >= MAX_CACHED_URL_COUNT) urlsByItemId.clear();
    urlsByItemId.set(itemId, url);
    return url;
  }

  return async (itemId, range, signal) => {
    const requestRange = (url: string) =>
      api.session.sendPreauthorized({ method: 'GET', url, range, signal }).catch((error) => {
        urlsByItemId.delete(itemId);
        throw error;
      });

    const cachedUrl = urlsByItemId.get(itemId);
    const cachedResponse = cachedUrl && (await requestRange(cachedUrl));
    if (cachedResponse && isRangeResponse(cachedResponse)) return readRange(cachedResponse, range);

    const response = await requestRange(await fetchDownloadUrl(itemId, signal));
    // The API has just found the item, so a 404 concerns only the URL.
    if (response.status === 404) throw createHttpError(response, { kind: 'unreachable' });
    return readRange(response, range);
  };
}
