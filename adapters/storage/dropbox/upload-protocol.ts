import type { files } from 'dropbox';
import type { PutRequest } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { tryParseJson } from '../common/replies';
import type { SessionState, UploadProtocol } from '../common/resumable-upload';
import { toDropboxPath, type DropboxApi } from './api';
import { assertStatus, hasErrorTag, readJson } from './errors';
import { correctOffsetSchema, fileSchema, newSessionSchema, toRemoteObject } from './replies';

/** Returns the session's state if `response` rejects the cursor that was sent, and null otherwise. */
function readCursorRejection(response: HttpResponse): SessionState | null {
  if (hasErrorTag(response, 'not_found') || hasErrorTag(response, 'closed')) {
    return { kind: 'expired' };
  }
  const confirmedBytes = tryParseJson(response, correctOffsetSchema);
  return confirmedBytes === null ? null : { kind: 'open', confirmedBytes };
}

export function createUploadProtocol(
  api: DropboxApi,
  { path, source, signal }: PutRequest,
): UploadProtocol {
  const commit: files.CommitInfo = {
    path: toDropboxPath(path),
    mode: { '.tag': 'overwrite' },
    mute: true,
  };

  async function appendPiece(
    cursor: files.UploadSessionCursor,
    body: Uint8Array,
  ): Promise<SessionState> {
    const route = 'files/upload_session/append_v2';
    const response = await api.callContentRoute(route, { cursor }, { body, signal });
    const state = readCursorRejection(response);
    if (state) return state;
    assertStatus(response, 200);
    return { kind: 'open', confirmedBytes: cursor.offset + body.length };
  }

  async function finishSession(
    cursor: files.UploadSessionCursor,
    body: Uint8Array,
  ): Promise<SessionState> {
    const route = 'files/upload_session/finish';
    const response = await api.callContentRoute(route, { cursor, commit }, { body, signal });
    const state = readCursorRejection(response);
    return state ?? { kind: 'complete', object: toRemoteObject(readJson(response, fileSchema)) };
  }

  return {
    async uploadWhole(body) {
      const response = await api.callContentRoute('files/upload', commit, { body, signal });
      return toRemoteObject(readJson(response, fileSchema));
    },

    async startSession() {
      const request = { body: new Uint8Array(), signal };
      const response = await api.callContentRoute('files/upload_session/start', {}, request);
      return readJson(response, newSessionSchema).session_id;
    },

    // Dropbox has no offset query, but it rejects a wrong offset with the correct one.
    fetchState: (sessionId) => appendPiece({ session_id: sessionId, offset: 0 }, new Uint8Array()),

    sendPiece(sessionId, offset, bytes) {
      const cursor = { session_id: sessionId, offset };
      const isLast = offset + bytes.length >= source.sizeBytes;
      return isLast ? finishSession(cursor, bytes) : appendPiece(cursor, bytes);
    },

    findObject: () => api.findObject(commit.path, signal),
  };
}
