import type { drive_v3 } from '@googleapis/drive';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import { StorageError, type PutRequest, type RemoteObject } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { isSuccess } from '../common/http-errors';
import { joinBytes } from '../common/join-bytes';
import { createMalformedReplyError } from '../common/replies';
import {
  formatContentRange,
  type SessionState,
  type UploadProtocol,
} from '../common/resumable-upload';
import type { GoogleDriveApi } from './api';
import {
  assertStatus,
  createError,
  FILE_FIELDS,
  fileSchema,
  readJson,
  toRemoteObject,
} from './replies';

const ID_IN_USE_STATUS = 409;
const INCOMPLETE_STATUS = 308;

function buildMultipartBody(boundary: string, metadata: object, content: Uint8Array): Uint8Array {
  const head =
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
    `${JSON.stringify(metadata)}\r\n` +
    `--${boundary}\r\nContent-Type: application/octet-stream\r\n\r\n`;
  return joinBytes([utf8ToBytes(head), content, utf8ToBytes(`\r\n--${boundary}--`)]);
}

/** `Range` is absent while nothing is stored, and may end short of the bytes sent. */
function parseConfirmedBytes({ headers }: HttpResponse): number {
  const match = /^bytes=0-(\d+)$/.exec(headers.get('range') ?? '');
  return match ? Number(match[1]) + 1 : 0;
}

/** Rejects as `missing` if `metadata.id` or the parent directory can no longer be used. */
export function createUploadProtocol(
  api: GoogleDriveApi,
  crypto: CryptoPrimitives,
  metadata: drive_v3.Schema$File & { id: string },
  { source, signal }: PutRequest,
): UploadProtocol {
  async function findObject(): Promise<RemoteObject | null> {
    const file = await api.findFile(metadata.id, signal);
    return file && toRemoteObject(file);
  }

  function createUnusableTargetError(): StorageError {
    return new StorageError('missing', 'The file or its folder was deleted in Google Drive.');
  }

  async function readCreatedObject(response: HttpResponse): Promise<RemoteObject> {
    const file =
      response.status === ID_IN_USE_STATUS
        ? await api.findFile(metadata.id, signal)
        : readJson(response, fileSchema);
    // A file that is created in a trashed directory is itself trashed.
    if (!file || file.trashed) throw createUnusableTargetError();
    return toRemoteObject(file);
  }

  async function sendPiece(url: string, offset: number, bytes: Uint8Array): Promise<SessionState> {
    const response = await api.session.sendPreauthorized({
      method: 'PUT',
      url,
      headers: { 'Content-Range': formatContentRange(offset, bytes.length, source.sizeBytes) },
      body: bytes,
      // The upload server's errors need not be JSON.
      acceptsHtml: true,
      signal,
    });
    if (response.status === INCOMPLETE_STATUS) {
      return { kind: 'open', confirmedBytes: parseConfirmedBytes(response) };
    }
    if (isSuccess(response) || response.status === ID_IN_USE_STATUS) {
      return { kind: 'complete', object: await readCreatedObject(response) };
    }
    const error = createError(response);
    const isClientError = response.status >= 400 && response.status < 500;
    if (!isClientError || error.kind === 'throttled' || error.kind === 'full') throw error;
    return { kind: 'expired' };
  }

  return {
    async uploadWhole(bytes) {
      const boundary = bytesToHex(crypto.getRandomBytes(16));
      const response = await api.sendRequest('POST', 'files', {
        endpoint: 'upload',
        query: { uploadType: 'multipart', fields: FILE_FIELDS },
        headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
        body: buildMultipartBody(boundary, metadata, bytes),
        signal,
      });
      return readCreatedObject(response);
    },

    async startSession() {
      const response = await api.sendRequest('POST', 'files', {
        endpoint: 'upload',
        query: { uploadType: 'resumable', fields: FILE_FIELDS },
        headers: {
          'Content-Type': 'application/json; charset=UTF-8',
          'X-Upload-Content-Length': String(source.sizeBytes),
        },
        body: JSON.stringify(metadata),
        signal,
      });
      if (response.status === ID_IN_USE_STATUS) throw createUnusableTargetError();
      assertStatus(response, 200);
      const url = response.headers.get('location');
      if (!url) throw createMalformedReplyError(response);
      return url;
    },

    fetchState: (url) => sendPiece(url, 0, new Uint8Array()),
    sendPiece,
    findObject,
  };
}
