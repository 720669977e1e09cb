import type { files } from 'dropbox';
import { Router, type Request } from 'express';
import { MIB } from '../../../src/utils/bytes';
import type { DriveAccount } from '../drive/drive-account';
import type { ApiContext } from '../drive/drive-server';
import { getRawBody, parseRawBody, sendContent } from '../drive/http';
import { createInputError, createTaggedError } from './errors';
import { computeContentHash, findNode, requireNode, toFileMetadata } from './resources';

const BASE_PATH = '/content/2/files';
const MAX_BODY_BYTES = 150 * MIB;
const NON_ASCII_PATTERN = /[\u007f-\uffff]/g;
const MALFORMED_PATH_PATTERN = /[\\\u007f]| (\/|$)/;
const DISALLOWED_NAME_PATTERN = /\/(thumbs\.db|desktop\.ini|\.ds_store|\.dropbox(\.attr)?)$/i;

function parseArgument<Argument>(request: Request): Argument {
  const header = request.get('Dropbox-API-Arg');
  if (!header || header.match(NON_ASCII_PATTERN)) {
    throw createInputError('HTTP header "Dropbox-API-Arg": could not decode input as JSON');
  }
  return JSON.parse(header);
}

function toHeaderJson(value: object): string {
  return JSON.stringify(value).replace(NON_ASCII_PATTERN, (character) => {
    return `\\u${Buffer.from(character, 'utf16le').swap16().toString('hex')}`;
  });
}

async function readUploadBody(request: Request, expectedHash: string | undefined): Promise<Buffer> {
  if (request.get('Content-Type') !== 'application/octet-stream') {
    throw createInputError('Bad HTTP "Content-Type" header.');
  }
  const bytes = getRawBody(request);
  if (expectedHash !== undefined && expectedHash !== (await computeContentHash([bytes]))) {
    throw createTaggedError<files.UploadError>({ '.tag': 'content_hash_mismatch' });
  }
  return bytes;
}

function findWriteError(
  account: DriveAccount,
  { path, mode }: files.CommitInfo,
  { sizeBytes, hash }: { sizeBytes: number; hash: string },
): files.WriteError | null {
  if (MALFORMED_PATH_PATTERN.test(path)) return { '.tag': 'malformed_path', malformed_path: path };
  if (DISALLOWED_NAME_PATTERN.test(path)) return { '.tag': 'disallowed_name' };
  const existing = findNode(account, path);
  if (existing?.isDirectory) return { '.tag': 'conflict', conflict: { '.tag': 'folder' } };
  if (existing && existing.hash !== hash && mode?.['.tag'] !== 'overwrite') {
    return { '.tag': 'conflict', conflict: { '.tag': 'file' } };
  }
  return account.hasSpaceFor(sizeBytes) ? null : { '.tag': 'insufficient_space' };
}

function requireSession(
  account: DriveAccount,
  cursor: files.UploadSessionCursor,
  createError: (error: files.UploadSessionLookupError) => Error,
) {
  const session = account.uploads.getSession(cursor.session_id);
  if (!session) throw createError({ '.tag': 'not_found' });
  if (session.receivedBytes === cursor.offset) return session;
  throw createError({ '.tag': 'incorrect_offset', correct_offset: session.receivedBytes });
}

export function createContentRouter(context: ApiContext): Router {
  const router = Router().use(BASE_PATH, parseRawBody(MAX_BODY_BYTES));

  router.all(`${BASE_PATH}/download`, (request, response) => {
    const account = context.authenticateRequest(request);
    const node = requireNode(account, parseArgument<files.DownloadArg>(request).path);
    response.set('Dropbox-API-Result', toHeaderJson(toFileMetadata(node)));
    sendContent(response, account, node);
  });

  router.post(`${BASE_PATH}/upload`, async (request, response) => {
    const account = context.authenticateRequest(request);
    const commit = parseArgument<files.UploadArg>(request);
    const session = account.uploads.createSession(null);
    account.uploads.appendBytes(session, await readUploadBody(request, commit.content_hash));
    const content = await account.uploads.stageSession(session);
    const reason = findWriteError(account, commit, content);
    if (reason) {
      throw createTaggedError<files.UploadError>({
        '.tag': 'path',
        reason,
        upload_session_id: session.id,
      });
    }
    const node = account.tree.commitFileAtPath(commit.path.split('/').slice(1), content);
    account.uploads.removeSession(session.id);
    response.json(toFileMetadata(node));
  });

  router.post(`${BASE_PATH}/upload_session/start`, async (request, response) => {
    const account = context.authenticateRequest(request);
    const { content_hash } = parseArgument<files.UploadSessionStartArg>(request);
    const bytes = await readUploadBody(request, content_hash);
    const session = account.uploads.createSession(null);
    account.uploads.appendBytes(session, bytes);
    response.json({ session_id: session.id } satisfies files.UploadSessionStartResult);
  });

  router.post(`${BASE_PATH}/upload_session/append_v2`, async (request, response) => {
    const account = context.authenticateRequest(request);
    const { cursor, content_hash } = parseArgument<files.UploadSessionAppendArg>(request);
    const bytes = await readUploadBody(request, content_hash);
    const createError = createTaggedError<files.UploadSessionAppendError>;
    account.uploads.appendBytes(requireSession(account, cursor, createError), bytes);
    response.json(null);
  });

  router.post(`${BASE_PATH}/upload_session/finish`, async (request, response) => {
    const account = context.authenticateRequest(request);
    const { cursor, commit, content_hash } = parseArgument<files.UploadSessionFinishArg>(request);
    const bytes = await readUploadBody(request, content_hash);
    const createError = createTaggedError<files.UploadSessionFinishError>;
    const session = requireSession(account, cursor, (error) =>
      createError({ '.tag': 'lookup_failed', lookup_failed: error }),
    );
    // The session keeps these bytes even if the commit fails.
    account.uploads.appendBytes(session, bytes);
    const content = await account.uploads.stageSession(session);
    const reason = findWriteError(account, commit, content);
    if (reason) throw createError({ '.tag': 'path', path: reason });
    const node = account.tree.commitFileAtPath(commit.path.split('/').slice(1), content);
    account.uploads.removeSession(session.id);
    response.json(toFileMetadata(node));
  });

  return router;
}
