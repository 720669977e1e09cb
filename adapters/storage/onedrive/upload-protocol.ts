import type { PutRequest } from '../../../src/ports/storage';
import type { HttpRequest, HttpResponse } from '../common/http';
import { toJsonContent } from '../common/json-api';
import {
  formatContentRange,
  type SessionState,
  type UploadProtocol,
} from '../common/resumable-upload';
import { getItemAddress, getPathAddress, type OneDriveApi } from './api';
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
const CONFLICT_STATUS = 409;
const ABSENT_APP_FOLDER_STATUSES = [403, 404];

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

  /** Sends the first request of an upload. Resends it once after removing a known obstacle. */
  async function sendToTarget(
    method: string,
    action: string,
    content: Pick<HttpRequest, 'headers' | 'body'>,
  ): Promise<HttpResponse> {
    const sendRequest = () =>
      api.sendRequest(method, `${address}/${action}`, { ...content, signal });
    const response = await sendRequest();
    if (ABSENT_APP_FOLDER_STATUSES.includes(response.status)) {
      // Only a GET reliably creates the app folder.
      await api.sendRequest('GET', getPathAddress(''), { signal });
      return sendRequest();
    }
    if (response.status === CONFLICT_STATUS) {
      // A session whose URL was lost holds the name with an empty file.
      const object = await api.findObject(address, signal);
      if (object?.sizeBytes === 0)
        await api.deleteResource(getItemAddress(object.remoteId), signal);
      return sendRequest();
    }
    return response;
  }

  async function fetchState(url: string): Promise<SessionState> {
    const response = await api.session.sendPreauthorized({ method: 'GET', url, signal });
    if (EXPIRED_SESSION_STATUSES.includes(response.status)) return { kind: 'expired' };
    const state = readSessionState(response);
    // An open session would block the name for its replacement.
    if (state.kind === 'expired') await api.cancelUploadSession(url, signal);
    return state;
  }

  return {
    async uploadWhole(bytes) {
      const response = await sendToTarget('PUT', 'content', { body: bytes });
      return toRemoteObject(readJson(response, itemSchema));
    },

    async startSession() {
      const content = toJsonContent({ item: { '@microsoft.graph.conflictBehavior': 'replace' } });
      const response = await sendToTarget('POST', 'createUploadSession', content);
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
