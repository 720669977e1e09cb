import type { drive_v3 } from '@googleapis/drive';
import { Router, type Request } from 'express';
import { KIB, MIB } from '../../../src/utils/bytes';
import type { DriveAccount } from '../drive/drive-account';
import type { ApiContext } from '../drive/drive-server';
import type { NodeLocation, TreeNode } from '../drive/file-tree';
import {
  ApiError,
  getQueryParam,
  getRawBody,
  parseContentRange,
  parseRawBody,
} from '../drive/http';
import type { UploadSession } from '../drive/upload-store';
import { createDriveError } from './errors';
import { requireNode, resolveNewLocation, selectFields, toFileResource } from './resources';

const PIECE_ALIGNMENT_BYTES = 256 * KIB;
const MAX_BODY_BYTES = 64 * MIB;

interface SessionMetadata {
  location: NodeLocation;
  declaredBytes: number | null;
  fields?: string;
}

function requireSpace(account: DriveAccount, sizeBytes: number): void {
  if (account.hasSpaceFor(sizeBytes)) return;
  const message = "The user's Drive storage quota has been exceeded.";
  throw createDriveError(403, 'storageQuotaExceeded', message);
}

/** Parses a `multipart/related` body (RFC 2387) of exactly two parts: metadata, then content. */
function parseMultipart(request: Request): { metadata: drive_v3.Schema$File; content: Buffer } {
  const contentType = request.get('Content-Type') ?? '';
  const boundary = /^multipart\/related; ?boundary=(.+)$/.exec(contentType)?.[1];
  // latin1 maps bytes to characters one to one.
  const sections = `\r\n${getRawBody(request).toString('latin1')}`.split(`\r\n--${boundary}`);
  const [metadata, content, ...extraParts] = sections
    .slice(1, -1)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
  if (!metadata || !content || extraParts.length > 0 || !sections.at(-1)?.startsWith('--')) {
    throw createDriveError(400, 'badContent', 'Malformed multipart body.');
  }
  return { metadata: JSON.parse(metadata.toString('utf8')), content };
}

async function storeMultipart(account: DriveAccount, request: Request): Promise<TreeNode> {
  const { metadata, content } = parseMultipart(request);
  const location = resolveNewLocation(account, metadata);
  requireSpace(account, content.length);
  return account.tree.commitFile(location, await account.uploads.stageBytes(content));
}

function startSession(account: DriveAccount, request: Request) {
  const metadata: drive_v3.Schema$File = JSON.parse(getRawBody(request).toString('utf8') || '{}');
  const location = resolveNewLocation(account, metadata);
  const declaredBytes = Number(request.get('X-Upload-Content-Length')) || null;
  requireSpace(account, declaredBytes ?? 0);
  const fields = getQueryParam(request, 'fields');
  return account.uploads.createSession<SessionMetadata>({ location, declaredBytes, fields });
}

/** Returns the file once the last piece has arrived. */
async function receivePiece(
  account: DriveAccount,
  session: UploadSession<SessionMetadata>,
  request: Request,
): Promise<TreeNode | undefined> {
  const isStatusQuery = /^bytes \*\/(\d+|\*)$/.test(request.get('Content-Range') ?? '');
  if (isStatusQuery) return undefined;
  const { location, declaredBytes } = session.metadata;
  const range = parseContentRange(request);
  if (!range || range.total !== (declaredBytes ?? range.total)) {
    throw new ApiError(400, 'Failed to parse Content-Range header.');
  }
  if (range.start > session.receivedBytes) {
    throw new ApiError(400, 'The upload offset exceeds the size already uploaded.');
  }
  const isLast = range.end === range.total;
  if (!isLast && (range.end - range.start) % PIECE_ALIGNMENT_BYTES !== 0) {
    throw new ApiError(400, `The piece is not a multiple of ${PIECE_ALIGNMENT_BYTES} bytes.`);
  }
  if (isLast) {
    requireSpace(account, range.total);
    requireNode(account, location.parentId);
  }
  const newBytes = getRawBody(request).subarray(session.receivedBytes - range.start);
  account.uploads.appendBytes(session, newBytes);
  if (!isLast) return undefined;
  return account.tree.commitFile(location, await account.uploads.stageSession(session));
}

export function createUploadRouter(context: ApiContext): Router {
  const router = Router().use('/upload', parseRawBody(MAX_BODY_BYTES));

  router.post('/upload/drive/v3/files', async (request, response) => {
    const account = context.authenticateRequest(request);
    const origin = context.getPublicOrigin();
    const uploadType = getQueryParam(request, 'uploadType');
    if (uploadType === 'multipart') {
      const file = toFileResource(origin, account, await storeMultipart(account, request));
      response.json(selectFields(file, getQueryParam(request, 'fields')));
    } else if (uploadType === 'resumable') {
      const { id } = startSession(account, request);
      response.location(`${origin}/upload/sessions/${account.profile.id}?upload_id=${id}`).end();
    } else {
      throw createDriveError(400, 'invalidParameter', `Invalid uploadType '${uploadType}'.`);
    }
  });

  router.put('/upload/sessions/:accountId', async (request, response) => {
    const account = context.getAvailableAccount(request.params.accountId);
    const sessionId = getQueryParam(request, 'upload_id') ?? '';
    const session = account.uploads.getSession<SessionMetadata>(sessionId);
    if (!session) throw new ApiError(404, 'Not Found');
    const { location, fields } = session.metadata;
    // A completed session keeps responding with its file.
    const node =
      account.tree.getNode(location.id) ?? (await receivePiece(account, session, request));
    if (node) {
      response.json(selectFields(toFileResource(context.getPublicOrigin(), account, node), fields));
      return;
    }
    if (session.receivedBytes > 0) response.set('Range', `bytes=0-${session.receivedBytes - 1}`);
    response.status(308).end();
  });

  return router;
}
