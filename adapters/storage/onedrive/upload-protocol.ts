import type { PutRequest } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { toJsonContent } from '../common/json-api';
import {
  formatContentRange,
  type SessionState,
  type UploadProtocol,
} from '../common/resumable-upload';
import { getPathAddress, type OneDriveApi } from './api';
import {
  itemSchema,
  newSessionSchema,
  readJson,
  sessionStatusSchema,
  toRemoteObject,
} from './replies';

/** An upload URL holds its own token, so its 401 says nothing about the account's grant. */
const EXPIRED_SESSION_STATUSES = [401, 404, 410];
const REPEATED_PIECE_STATUS = 416;
const INCOMPLETE_STATUS = 202;

function readSessionState(response: HttpResponse): SessionState {
  const [nextRange] = readJson(response, sessionStatusSchema).nextExpectedRanges;
  // A session whose commit failed expects no more bytes, so no piece can complete it.
  if (nextRange === undefined) return { kind: 'expired' };
  return { kind: 'open', confirmedBytes: Number.parseInt(nextRange, 10) };
}

export function createUploadProtocol(
  api: OneDriveApi,
  { path, source, signal }: PutRequest,
): UploadProtocol {
  const address = getPathAddress(path);

  async function fetchState(url: string): Promise<SessionState> {
    const response = await api.session.sendPreauthorized({ method: 'GET', url, signal });
    const isExpired = EXPIRED_SESSION_STATUSES.includes(response.status);
    return isExpired ? { kind: 'expired' } : readSessionState(response);
  }

  return {
    async uploadWhole(bytes) {
      const response = await api.sendRequest('PUT', `${address}/content`, { body: bytes, signal });
      return toRemoteObject(readJson(response, itemSchema));
    },

    async startSession() {
      const response = await api.sendRequest('POST', `${address}/createUploadSession`, {
        ...toJsonContent({ item: { '@microsoft.graph.conflictBehavior': 'replace' } }),
        signal,
      });
      return readJson(response, newSessionSchema).uploadUrl;
    },

    async sendPiece(url, offset, bytes) {
      const response = await api.session.sendPreauthorized({
        method: 'PUT',
        url,
        headers: { 'Content-Range': formatContentRange(offset, bytes.length, source.sizeBytes) },
        body: bytes,
        signal,
      });
      const { status } = response;
      if (status === INCOMPLETE_STATUS) return readSessionState(response);
      // A piece can get a transient 404, so only the status request declares a session expired.
      if (status === REPEATED_PIECE_STATUS || EXPIRED_SESSION_STATUSES.includes(status)) {
        return fetchState(url);
      }
      return { kind: 'complete', object: toRemoteObject(readJson(response, itemSchema)) };
    },

    fetchState,
    findObject: () => api.findObject(address, signal),
  };
}
