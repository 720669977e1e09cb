import { utf8ToBytes } from '@noble/hashes/utils.js';
import { XMLBuilder } from 'fast-xml-parser';
import { z } from 'zod';
import type { PutRequest } from '../../../src/ports/storage';
import { throwIfAborted } from '../../../src/utils/async';
import { MIB, splitRange } from '../../../src/utils/bytes';
import { parseCheckpoint } from '../common/checkpoint';
import { ROOT_DIRECTORY } from '../common/paths';
import { defineXmlElement, defineXmlList } from '../common/replies';
import { getObjectKey, unquoteEtag, type S3Client, type UploadReceipt } from './client';
import { ignoreRefusal } from './errors';

export const MIN_PART_BYTES = 5 * MIB;
const MAX_PART_COUNT = 10_000;
const ABANDONED_UPLOAD_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const sessionSchema = z.object({
  uploadId: z.string(),
  etags: z.array(z.string()),
  isVerified: z.boolean(),
});
const initiateSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string().min(1) }),
});
const completeSchema = z.object({ CompleteMultipartUploadResult: z.object({ ETag: z.string() }) });
const uploadsSchema = z.object({
  ListMultipartUploadsResult: defineXmlElement({
    Upload: defineXmlList(
      z.object({ Key: z.string(), UploadId: z.string().min(1), Initiated: z.string() }),
    ),
  }),
});

/** Continues the upload in `request.checkpoint`, or starts one. */
export async function uploadParts(client: S3Client, request: PutRequest): Promise<UploadReceipt> {
  const { source, signal, onCheckpoint } = request;
  const key = getObjectKey(request.path);
  const session =
    parseCheckpoint(request.checkpoint, sessionSchema) ?? (await startSession(client, request));
  const { uploadId, etags } = session;
  // Cloudflare R2 requires parts of equal size.
  const partBytes = Math.max(
    MIN_PART_BYTES,
    Math.ceil(source.sizeBytes / MAX_PART_COUNT / MIB) * MIB,
  );

  for (const range of splitRange(etags.length * partBytes, source.sizeBytes, partBytes)) {
    throwIfAborted(signal);
    const query = { uploadId, partNumber: String(etags.length + 1) };
    const receipt = await client.putBytes({ key, query, body: await source.read(range), signal });
    etags.push(receipt.etag);
    session.isVerified &&= receipt.isVerified;
    await onCheckpoint?.(JSON.stringify(session), range.offset + range.length);
  }

  const parts = etags.map((etag, index) => ({ PartNumber: index + 1, ETag: `"${etag}"` }));
  const body = utf8ToBytes(new XMLBuilder().build({ CompleteMultipartUpload: { Part: parts } }));
  const headers = { 'content-type': 'application/xml' };
  const reply = await client.fetchXml(
    { method: 'POST', key, query: { uploadId }, headers, body, signal },
    completeSchema,
  );
  return {
    etag: unquoteEtag(reply.CompleteMultipartUploadResult.ETag),
    isVerified: session.isVerified,
  };
}

async function startSession(client: S3Client, { path, signal, onCheckpoint }: PutRequest) {
  const reply = await client.fetchXml(
    {
      method: 'POST',
      key: getObjectKey(path),
      query: { uploads: '' },
      headers: { 'content-type': 'application/octet-stream' },
      body: new Uint8Array(),
      signal,
    },
    initiateSchema,
  );
  const uploadId = reply.InitiateMultipartUploadResult.UploadId;
  const session: z.infer<typeof sessionSchema> = { uploadId, etags: [], isVerified: true };
  await onCheckpoint?.(JSON.stringify(session), 0);
  return session;
}

/** Aborts every unfinished upload to `path`: its parts are billed, yet appear in no listing. */
export async function abortUploadsToPath(
  client: S3Client,
  { path, checkpoint }: { path: string; checkpoint: string | null },
  signal?: AbortSignal,
): Promise<void> {
  const key = getObjectKey(path);
  const session = parseCheckpoint(checkpoint, sessionSchema);
  if (session) await abortUpload(client, key, session.uploadId, signal);
  for (const upload of await listUploads(client, key, signal)) {
    if (upload.Key === key) await abortUpload(client, key, upload.UploadId, signal);
  }
}

/** Aborts the app's old uploads, such as those of a device that was lost or wiped. */
export async function abortAbandonedUploads(client: S3Client, signal?: AbortSignal): Promise<void> {
  for (const upload of await listUploads(client, `${ROOT_DIRECTORY}/`, signal)) {
    if (client.getServerTime() - Date.parse(upload.Initiated) > ABANDONED_UPLOAD_AGE_MS) {
      await abortUpload(client, upload.Key, upload.UploadId, signal);
    }
  }
}

async function listUploads(client: S3Client, prefix: string, signal?: AbortSignal) {
  const request = { method: 'GET', query: { uploads: '', prefix }, signal };
  const reply = await client.fetchXml(request, uploadsSchema).catch(ignoreRefusal);
  return reply?.ListMultipartUploadsResult.Upload.filter(({ Key }) => Key.startsWith(prefix)) ?? [];
}

async function abortUpload(client: S3Client, key: string, uploadId: string, signal?: AbortSignal) {
  await client.send({ method: 'DELETE', key, query: { uploadId }, signal }).catch(ignoreRefusal);
}
