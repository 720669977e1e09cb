import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { tl } from '@mtcute/core';
import { KIB, MIB } from '../../../src/utils/bytes';
import type { StoredDocument } from './account-state';
import { createRandomLong, RpcError } from './rpc';

const MAX_PART_BYTES = 512 * KIB;
const MAX_PART_COUNT = 4000;
const MAX_SMALL_FILE_BYTES = 10 * MIB;
const PART_LIFETIME_MS = 30 * 60_000;

export const DEFAULT_FILE_LIMIT_BYTES = MAX_PART_COUNT * MAX_PART_BYTES;

type SavePartRequest = tl.upload.RawSaveFilePartRequest | tl.upload.RawSaveBigFilePartRequest;

interface Upload {
  directory: string;
  parts: Map<number, { sizeBytes: number; expiresAt: number }>;
}

/**
 * Uploaded parts and the documents made from them, under the rules of core.telegram.org/api/files.
 * Its I/O is synchronous, so that each request is atomic.
 */
export class FileStore {
  fileLimitBytes = DEFAULT_FILE_LIMIT_BYTES;
  private readonly uploads = new Map<string, Upload>();
  private readonly uploadsDirectory: string;
  private readonly documentsDirectory: string;

  constructor(dataDirectory: string) {
    this.uploadsDirectory = join(dataDirectory, 'uploads');
    this.documentsDirectory = join(dataDirectory, 'documents');
    mkdirSync(this.documentsDirectory, { recursive: true });
    this.expireUploads();
  }

  savePart(authKey: string, request: SavePartRequest): void {
    const { fileId, filePart, bytes } = request;
    const isBig = request._ === 'upload.saveBigFilePart';
    const partCount = isBig ? request.fileTotalParts : MAX_PART_COUNT;
    if (partCount < 1 || partCount > MAX_PART_COUNT) throw new RpcError(400, 'FILE_PARTS_INVALID');
    if (filePart < 0 || filePart >= partCount) throw new RpcError(400, 'FILE_PART_INVALID');
    if (bytes.length === 0) throw new RpcError(400, 'FILE_PART_EMPTY');
    if (bytes.length > MAX_PART_BYTES) throw new RpcError(400, 'FILE_PART_TOO_BIG');
    if (isBig && filePart < partCount - 1) {
      assertValidPartSize(bytes.length);
      this.assertWithinLimit((partCount - 1) * bytes.length + 1);
    }

    const key = formatUploadKey(authKey, fileId, isBig);
    const upload = this.uploads.get(key) ?? {
      directory: join(this.uploadsDirectory, randomUUID()),
      parts: new Map(),
    };
    this.uploads.set(key, upload);
    mkdirSync(upload.directory, { recursive: true });
    writeFileSync(join(upload.directory, filePart.toFixed()), bytes);
    upload.parts.set(filePart, {
      sizeBytes: bytes.length,
      expiresAt: Date.now() + PART_LIFETIME_MS,
    });
  }

  /** Consumes the parts of `file`. */
  createDocument(authKey: string, file: tl.RawInputFile | tl.RawInputFileBig): StoredDocument {
    const isBig = file._ === 'inputFileBig';
    const key = formatUploadKey(authKey, file.id, isBig);
    const upload = this.uploads.get(key);
    if (file.parts < 1) throw new RpcError(400, 'FILE_PARTS_INVALID');
    if (!upload) throw new RpcError(400, 'FILE_PART_0_MISSING');

    const partSizes = Array.from({ length: file.parts }, (_, index) => {
      const part = upload.parts.get(index);
      if (!part || part.expiresAt < Date.now())
        throw new RpcError(400, `FILE_PART_${index}_MISSING`);
      return part.sizeBytes;
    });
    const partBytes = Math.max(...partSizes);
    if (file.parts > 1) assertValidPartSize(partBytes);
    if (partSizes.slice(0, -1).some((size) => size !== partBytes)) {
      throw new RpcError(400, 'FILE_PART_SIZE_CHANGED');
    }
    const sizeBytes = partSizes.reduce((sum, size) => sum + size);
    if (!isBig && sizeBytes > MAX_SMALL_FILE_BYTES) throw new RpcError(400, 'INPUT_FILE_INVALID');
    this.assertWithinLimit(sizeBytes);

    const id = createRandomLong().toString();
    renameSync(upload.directory, join(this.documentsDirectory, id));
    this.uploads.delete(key);
    const accessHash = createRandomLong().toString();
    return { id, accessHash, fileName: file.name, sizeBytes, partBytes };
  }

  readDocument(document: StoredDocument, offset = 0, length = document.sizeBytes): Uint8Array {
    const { sizeBytes, partBytes } = document;
    const end = Math.min(offset + length, sizeBytes);
    const slices: Uint8Array[] = [];
    for (let index = Math.floor(offset / partBytes); index * partBytes < end; index++) {
      const partOffset = index * partBytes;
      const part = readFileSync(this.getPartPath(document, index));
      slices.push(part.subarray(Math.max(0, offset - partOffset), end - partOffset));
    }
    return Buffer.concat(slices);
  }

  corruptDocument(document: StoredDocument): void {
    const partPath = this.getPartPath(document, 0);
    const part = readFileSync(partPath);
    const offset = Math.floor(part.length / 2);
    part.writeUInt8(part.readUInt8(offset) ^ 1, offset);
    writeFileSync(partPath, part);
  }

  deleteDocument({ id }: StoredDocument): void {
    rmSync(join(this.documentsDirectory, id), { recursive: true, force: true });
  }

  /** Drops the part at `partIndex` of every unfinished upload, or all of their parts. */
  expireUploads(partIndex?: number): void {
    if (partIndex !== undefined) {
      for (const { parts } of this.uploads.values()) parts.delete(partIndex);
      return;
    }
    this.uploads.clear();
    rmSync(this.uploadsDirectory, { recursive: true, force: true });
  }

  private assertWithinLimit(sizeBytes: number): void {
    if (sizeBytes > this.fileLimitBytes) throw new RpcError(400, 'FILE_PARTS_INVALID');
  }

  private getPartPath({ id }: StoredDocument, index: number): string {
    return join(this.documentsDirectory, id, String(index));
  }
}

/** Parts belong to one session, and the two upload methods do not share them. */
function formatUploadKey(authKey: string, fileId: tl.Long, isBig: boolean): string {
  return `${authKey}:${fileId.toString()}:${isBig}`;
}

function assertValidPartSize(sizeBytes: number): void {
  if (sizeBytes % KIB !== 0 || MAX_PART_BYTES % sizeBytes !== 0) {
    throw new RpcError(400, 'FILE_PART_SIZE_INVALID');
  }
}
