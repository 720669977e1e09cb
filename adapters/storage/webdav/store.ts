import {
  isStorageError,
  StorageError,
  type ByteRange,
  type PutRequest,
  type Quota,
} from '../../../src/ports/storage';
import { raceWithAbort } from '../../../src/utils/async';
import { splitRange } from '../../../src/utils/bytes';
import { isHtmlPage, isSuccess } from '../common/http-errors';
import type { ObjectStore } from '../common/object-store';
import { getBaseName, getParentPath } from '../common/paths';
import { getRangeBytes, isRangeResponse, parseTimestamp } from '../common/replies';
import type { HttpResponse } from '../common/http';
import type { WebDavClient } from './client';
import { DirectoryCreator } from './directory-creator';
import { createNotWebDavError, createWebDavError } from './errors';
import { MetadataReader } from './metadata-reader';

/** The standard says 409. Some servers answer 403 or 404, and nginx answers 500. */
const MISSING_PARENT_STATUSES = [403, 404, 409, 500];
const MAX_CONCURRENT_DELETES = 8;

export function createWebDavStore(client: WebDavClient): ObjectStore {
  const directories = new DirectoryCreator(client);
  const metadata = new MetadataReader(client);
  let isHeadUsable = true;

  /**
   * Writes straight to the final name. A temporary name and MOVE would cost a round trip and protect
   * nothing: names are never reused, and a partial object fails the size confirmation.
   */
  async function putObject({ path, source, signal }: PutRequest): Promise<string> {
    const parentPath = getParentPath(path);
    const parentCreation = directories.ensureDirectory(parentPath);
    const body = await source.read({ offset: 0, length: source.sizeBytes });
    const request = { method: 'PUT', url: client.getObjectUrl(path), body, signal };

    await raceWithAbort(parentCreation, signal);
    let response = await client.send(request);
    if (MISSING_PARENT_STATUSES.includes(response.status)) {
      directories.clearCache();
      await raceWithAbort(directories.ensureDirectory(parentPath), signal);
      response = await client.send(request);
    }
    assertWriteSucceeded(response);
    return path;
  }

  /**
   * Saves parsing a PROPFIND reply, which is a tenth of the work of a small upload. Once a HEAD has
   * confirmed nothing, no more are sent: some servers refuse it or omit the size.
   */
  async function confirmSize(path: string, expectedBytes: number, signal?: AbortSignal) {
    if (!isHeadUsable) return null;
    const response = await client
      .send({ method: 'HEAD', url: client.getObjectUrl(path), signal })
      .catch((error: unknown) => {
        // A server may redirect to a URL that is signed only for GET, or close the connection.
        if (isStorageError(error)) return null;
        throw error;
      });
    const sizeBytes = Number(response?.headers.get('content-length'));
    if (response?.status !== 200 || isHtmlPage(response) || sizeBytes !== expectedBytes) {
      isHeadUsable = false;
      return null;
    }
    const modifiedAt = parseTimestamp(response.headers.get('last-modified'));
    return { remoteId: path, name: getBaseName(path), sizeBytes, hash: null, modifiedAt };
  }

  async function getObject(path: string, range: ByteRange, signal?: AbortSignal) {
    const response = await client.send({
      method: 'GET',
      url: client.getObjectUrl(path),
      range,
      signal,
    });
    if (response.status === 404)
      throw new StorageError('missing', 'The file is not on the server.');
    if (!isRangeResponse(response)) throw createWebDavError(response);
    if (isPortalPage(response)) {
      // A stored HTML file looks the same when the server ignores `Range`.
      if (!/\.x?html?$/i.test(path)) throw createNotWebDavError(response);
      await client.fetchBaseResource(signal);
    }
    return getRangeBytes(response, range);
  }

  async function deleteObject(path: string, signal?: AbortSignal): Promise<void> {
    const response = await client.send({
      method: 'DELETE',
      url: client.getObjectUrl(path),
      signal,
    });
    if (response.status !== 404) assertWriteSucceeded(response);
  }

  async function deleteObjects(paths: string[], signal?: AbortSignal): Promise<void> {
    for (const { offset, length } of splitRange(0, paths.length, MAX_CONCURRENT_DELETES)) {
      await Promise.all(
        paths.slice(offset, offset + length).map((path) => deleteObject(path, signal)),
      );
    }
  }

  async function listDirectory(directoryPath: string, signal?: AbortSignal) {
    const listing = await metadata.listDirectory(directoryPath, signal);
    if (listing.objects.length > 0) directories.markExisting(directoryPath);
    return listing;
  }

  async function fetchQuota(signal?: AbortSignal): Promise<Quota> {
    const { quotaUsedBytes: usedBytes, quotaAvailableBytes } =
      await client.fetchBaseResource(signal);
    if (usedBytes === null || quotaAvailableBytes === null) return { totalBytes: null, usedBytes };
    const totalBytes = usedBytes + quotaAvailableBytes;
    // A server that tracks no quota may report zero for both.
    return totalBytes > 0 ? { totalBytes, usedBytes } : { totalBytes: null, usedBytes: null };
  }

  return {
    addressing: 'path',
    putObject,
    confirmSize,
    getObject,
    deleteObjects,
    statObjects: (paths, signal) => metadata.statObjects(paths, signal),
    list: listDirectory,
    quota: fetchQuota,
  };
}

/** Apache's own success pages are HTML too, but have status 201. */
function isPortalPage(response: HttpResponse): boolean {
  return response.status === 200 && isHtmlPage(response);
}

function assertWriteSucceeded(response: HttpResponse): void {
  if (isPortalPage(response)) throw createNotWebDavError(response);
  // A 207 reply to a write lists failures.
  if (!isSuccess(response) || response.status === 207) throw createWebDavError(response);
}
