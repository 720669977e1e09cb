import { z } from 'zod';
import {
  isStorageError,
  StorageError,
  type ByteRange,
  type RemoteListing,
  type RemoteObject,
} from '../../../src/ports/storage';
import { getBaseName, joinPath, ROOT_DIRECTORY } from '../common/paths';
import {
  createMalformedReplyError,
  defineXmlElement,
  defineXmlList,
  getRangeBytes,
  parseTimestamp,
} from '../common/replies';
import { getObjectKey, unquoteEtag, type S3Client } from './client';
import { ignoreRefusal } from './errors';

/** Below S3's 1,000, because parsing a page blocks the JavaScript thread. */
export const S3_PAGE_SIZE = 250;

const listingSchema = z.object({
  ListBucketResult: z.object({
    IsTruncated: z.stringbool(),
    NextMarker: z.string().optional(),
    Contents: defineXmlList(
      z.object({
        Key: z.string(),
        Size: z.coerce.number(),
        ETag: z.string().default(''),
        LastModified: z.string(),
      }),
    ),
    CommonPrefixes: defineXmlList(z.object({ Prefix: z.string() })),
  }),
});

const versionListSchema = defineXmlList(z.object({ Key: z.string(), VersionId: z.string() }));
const versionsSchema = z.object({
  ListVersionsResult: defineXmlElement({
    Version: versionListSchema,
    DeleteMarker: versionListSchema,
  }),
});

export function formatHash(etag: string): string | null {
  return etag ? `etag:${unquoteEtag(etag)}` : null;
}

export async function readObject(
  client: S3Client,
  path: string,
  range: ByteRange,
  signal?: AbortSignal,
) {
  return getRangeBytes(
    await client.send({ method: 'GET', key: getObjectKey(path), range, signal }),
    range,
  );
}

/**
 * Reads one byte, because a failed HEAD has no body: it cannot tell a missing key from a missing
 * bucket, nor a revoked access key from clock skew.
 */
export async function statObject(
  client: S3Client,
  path: string,
  signal?: AbortSignal,
): Promise<RemoteObject | null> {
  const request = { method: 'GET', key: getObjectKey(path), signal };
  try {
    let response = await client.send({ ...request, range: { offset: 0, length: 1 } });
    // An empty object has no first byte.
    if (response.status === 416) response = await client.send(request);
    const { headers } = response;
    const size =
      response.status === 206
        ? headers.get('content-range')?.split('/')[1]
        : headers.get('content-length');
    const etag = headers.get('etag');
    if (!etag || !/^\d+$/.test(size ?? '')) throw createMalformedReplyError(response);
    return {
      remoteId: path,
      name: getBaseName(path),
      sizeBytes: Number(size),
      hash: formatHash(etag),
      modifiedAt: parseTimestamp(headers.get('last-modified')),
    };
  } catch (error) {
    if (isStorageError(error, 'missing')) return null;
    throw error;
  }
}

/** Uses the original ListObjects call, since some servers lack ListObjectsV2. */
export async function listDirectory(
  client: S3Client,
  directoryPath: string,
  signal?: AbortSignal,
): Promise<RemoteListing> {
  const prefix = `${getObjectKey(directoryPath)}/`;
  const objects: RemoteObject[] = [];
  const directoryNames = new Set<string>();
  let marker: string | undefined;

  do {
    const query = {
      prefix,
      delimiter: '/',
      'max-keys': String(S3_PAGE_SIZE),
      ...(marker && { marker }),
    };
    const page = (await client.fetchXml({ method: 'GET', query, signal }, listingSchema))
      .ListBucketResult;
    // Web consoles represent a directory by an empty object whose key is the prefix.
    for (const entry of page.Contents.filter(({ Key }) => Key !== prefix)) {
      const name = getBaseName(entry.Key);
      objects.push({
        remoteId: joinPath(directoryPath, name),
        name,
        sizeBytes: entry.Size,
        hash: formatHash(entry.ETag),
        modifiedAt: parseTimestamp(entry.LastModified),
      });
    }
    for (const { Prefix } of page.CommonPrefixes)
      directoryNames.add(Prefix.slice(prefix.length, -1));
    marker = page.IsTruncated ? getNextMarker(page, marker) : undefined;
  } while (marker);

  return { objects, directoryNames: [...directoryNames] };
}

export async function checkBucketAccess(client: S3Client, signal?: AbortSignal): Promise<void> {
  const query = { prefix: `${ROOT_DIRECTORY}/`, 'max-keys': '1' };
  await client.fetchXml({ method: 'GET', query, signal }, listingSchema);
}

function getNextMarker(
  page: z.infer<typeof listingSchema>['ListBucketResult'],
  marker?: string,
): string {
  const nextMarker =
    page.NextMarker || page.Contents.at(-1)?.Key || page.CommonPrefixes.at(-1)?.Prefix;
  if (!nextMarker || nextMarker === marker) {
    throw new StorageError('unreachable', 'The server sent an incomplete list of files.');
  }
  return nextMarker;
}

export async function deleteObject(
  client: S3Client,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const key = getObjectKey(path);
  try {
    const { headers } = await client.send({ method: 'DELETE', key, signal });
    if (headers.get('x-amz-delete-marker') === 'true') {
      await deleteVersions(client, key, signal).catch(ignoreRefusal);
    }
  } catch (error) {
    if (!isStorageError(error, 'missing')) throw error;
  }
}

/** A versioned bucket only hides a deleted key, and bills for its versions until each is deleted. */
async function deleteVersions(client: S3Client, key: string, signal?: AbortSignal): Promise<void> {
  const query = { versions: '', prefix: key };
  const reply = await client.fetchXml({ method: 'GET', query, signal }, versionsSchema);
  const { Version, DeleteMarker } = reply.ListVersionsResult;
  // Markers go last, so that an interruption cannot make the object reappear.
  for (const { VersionId } of [...Version, ...DeleteMarker].filter(({ Key }) => Key === key)) {
    await client.send({ method: 'DELETE', key, query: { versionId: VersionId }, signal });
  }
}
