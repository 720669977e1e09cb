import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import type { Context, default as S3rver, Middleware, Store } from '@20minutes/s3rver';
import { XMLBuilder } from 'fast-xml-parser';

/** Closes the gaps between s3rver and Amazon S3 that a client of this API subset can observe. */
export function applyS3rverFixes(server: S3rver): void {
  makeWritesAtomic(server.store);
  keepDirectoriesOnDelete(server.store);
  listDeepPrefixes(server.store);
  server.middleware.unshift(handleMissingOperations, fixFirstByteRange, fixDoubleEscaping);
}

export function hasUpload(store: Store, bucket: string, uploadId: string): boolean {
  return (
    /^\w+$/.test(uploadId) && existsSync(join(getUploadsDirectory(store, bucket), uploadId, 'key'))
  );
}

function getUploadsDirectory(store: Store, bucket: string): string {
  return store.getResourcePath(bucket, undefined, 'uploads');
}

/** s3rver keeps the bytes of an interrupted PUT as an object. */
function makeWritesAtomic(store: Store): void {
  const putContent = store.putContent.bind(store);
  store.putContent = async (filePath, content) => {
    const temporaryPath = join(dirname(filePath), randomUUID());
    try {
      const result = await putContent(temporaryPath, content);
      await rename(temporaryPath, filePath);
      return result;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  };
}

/** s3rver prunes emptied directories, which fails for an absent one and races with concurrent PUTs. */
function keepDirectoriesOnDelete(store: Store): void {
  store.deleteObject = async (bucket, key) => {
    for (const resource of ['object', 'object.md5', 'metadata.json']) {
      await rm(store.getResourcePath(bucket, key, resource), { force: true });
    }
  };
}

/** s3rver omits a common prefix unless an object lies directly under it. */
function listDeepPrefixes(store: Store): void {
  const listObjects = store.listObjects.bind(store);
  store.listObjects = async (bucket, options) => {
    const listing = await listObjects(bucket, options);
    const directory = join(store.getBucketPath(bucket), options.prefix ?? '');
    if (!options.delimiter || !options.prefix?.endsWith('/') || !existsSync(directory))
      return listing;

    const commonPrefixes: string[] = [];
    for (const entry of await readdir(directory, { withFileTypes: true })) {
      if (!entry.isDirectory()) continue;
      const prefix = `${options.prefix}${entry.name}/`;
      const { objects } = await listObjects(bucket, { prefix, maxKeys: 1 });
      if (objects.length > 0) commonPrefixes.push(prefix);
    }
    return { ...listing, commonPrefixes };
  };
}

/** s3rver escapes the text of its XML replies twice. */
const fixDoubleEscaping: Middleware = async (context, next) => {
  await next();
  if (typeof context.body === 'string') context.body = context.body.replaceAll('&amp;', '&');
};

/** s3rver reads `bytes=0-0` as the whole object. */
const fixFirstByteRange: Middleware = async (context, next) => {
  await next();
  const { body } = context;
  if (context.get('range') !== 'bytes=0-0' || !(body instanceof Readable)) return;
  await once(body, 'readable');
  const sizeBytes = context.response.get('content-range').split('/')[1];
  context.body = body.read(1) ?? '';
  context.status = sizeBytes === '0' ? 416 : 206;
  context.set('content-range', `bytes 0-0/${sizeBytes}`);
};

/** Acts on s3rver's errors, which it raises only after it has verified the signature. */
const handleMissingOperations: Middleware = async (context, next) => {
  try {
    await next();
  } catch (error) {
    const { code } = error as { code?: string };
    const { method, query } = context;
    const isUnsupported = code === 'MethodNotAllowed' || code === 'NotImplemented';
    if (isUnsupported && method === 'DELETE' && query.uploadId)
      return abortUpload(context, query.uploadId);
    if (isUnsupported && method === 'GET' && 'uploads' in query) return listUploads(context);
    if (code === 'NoSuchKey' && method === 'PUT' && (await tryCopyObject(context))) return;
    throw error;
  }
};

function sendXml(context: Context, document: object): void {
  context.status = 200;
  context.type = 'application/xml';
  context.body = new XMLBuilder().build(document);
}

async function abortUpload(context: Context, uploadId: string): Promise<void> {
  const directory = join(getUploadsDirectory(context.store, context.params.bucket), uploadId);
  await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  context.status = 204;
}

async function listUploads(context: Context): Promise<void> {
  const directory = getUploadsDirectory(context.store, context.params.bucket);
  const uploadIds = existsSync(directory) ? await readdir(directory) : [];
  // An upload that completes meanwhile fails to read, and is left out.
  const results = await Promise.allSettled(
    uploadIds.map(async (uploadId) => {
      const keyPath = join(directory, uploadId, 'key');
      const { mtime } = await stat(keyPath);
      return {
        Key: await readFile(keyPath, 'utf8'),
        UploadId: uploadId,
        Initiated: mtime.toISOString(),
      };
    }),
  );
  const uploads = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .filter(({ Key }) => Key.startsWith(context.query.prefix ?? ''));
  sendXml(context, { ListMultipartUploadsResult: { IsTruncated: false, Upload: uploads } });
}

/** s3rver does not decode reserved characters, such as `&` and `+`, in the source key. */
async function tryCopyObject(context: Context): Promise<boolean> {
  const { store, params, headers } = context;
  const source = decodeURIComponent(context.get('x-amz-copy-source'));
  const sourceKey = source.slice(`/${params.bucket}/`.length);
  if (!(await store.existsObject(params.bucket, sourceKey))) return false;
  const { etag } = await store.copyObject(
    params.bucket,
    sourceKey,
    params.bucket,
    params.key,
    headers,
  );
  sendXml(context, { CopyObjectResult: { ETag: etag } });
  return true;
}
