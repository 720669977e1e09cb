import type {
  DriveItemUploadableProperties,
  UploadSession as GraphUploadSession,
} from '@microsoft/microsoft-graph-types';
import express, { Router, type Request, type Response } from 'express';
import { KIB, MIB } from '../../../src/utils/bytes';
import type { DriveAccount } from '../drive/drive-account';
import type { ApiContext } from '../drive/drive-server';
import type { StagedContent } from '../drive/file-tree';
import { getQueryParam, getRawBody, parseContentRange, parseRawBody } from '../drive/http';
import type { UploadSession } from '../drive/upload-store';
import { createAccessError, createGraphError } from './errors';
import { createPathPattern, parsePath, toDriveItem } from './resources';

const CONFLICT_BEHAVIOR = '@microsoft.graph.conflictBehavior';
const SESSION_PATH = '/up/:accountId/:sessionId';
const PIECE_ALIGNMENT_BYTES = 320 * KIB;
const MAX_PIECE_BYTES = 60 * MIB - 1;
const MAX_SIMPLE_UPLOAD_BYTES = 250_000_000;

interface UploadTarget {
  segments: string[];
  conflictBehavior: string;
}

function validateTarget(account: DriveAccount, target: UploadTarget, sizeBytes: number): void {
  const existing = account.tree.resolvePath(target.segments);
  if (existing && (existing.isDirectory || target.conflictBehavior !== 'replace')) {
    throw createGraphError(409, 'nameAlreadyExists', 'An item with the same name already exists.');
  }
  if (!account.hasSpaceFor(sizeBytes)) {
    throw createGraphError(507, 'quotaLimitReached', 'Insufficient Space Available');
  }
}

function commitUpload(
  response: Response,
  account: DriveAccount,
  { segments }: UploadTarget,
  content: StagedContent,
): void {
  response.status(account.tree.resolvePath(segments) ? 200 : 201);
  response.json(toDriveItem(account, account.tree.commitFileAtPath(segments, content)));
}

function toSessionStatus(session: UploadSession<UploadTarget>): GraphUploadSession {
  return {
    expirationDateTime: new Date(session.expiresAt).toISOString(),
    nextExpectedRanges: [`${session.receivedBytes}-`],
  };
}

export function createUploadRouter(context: ApiContext): Router {
  const router = Router();

  function findSession(request: Request<{ accountId: string; sessionId: string }>) {
    // An upload URL is pre-authenticated, and a bearer token makes it fail.
    if (request.get('Authorization')) throw createAccessError('invalidToken');
    const account = context.getAvailableAccount(request.params.accountId);
    const session = account.uploads.getSession<UploadTarget>(request.params.sessionId);
    if (!session) throw createGraphError(404, 'itemNotFound', 'The upload session was not found');
    return { account, session };
  }

  const parseSimpleUpload = parseRawBody(MAX_SIMPLE_UPLOAD_BYTES);
  router.put(createPathPattern('content'), parseSimpleUpload, async (request, response) => {
    const account = context.authenticateRequest(request);
    const conflictBehavior = getQueryParam(request, CONFLICT_BEHAVIOR) ?? 'replace';
    const target = { segments: parsePath(request.params[0]), conflictBehavior };
    const bytes = getRawBody(request);
    validateTarget(account, target, bytes.length);
    commitUpload(response, account, target, await account.uploads.stageBytes(bytes));
  });

  router.post(createPathPattern('createUploadSession'), express.json(), (request, response) => {
    const account = context.authenticateRequest(request);
    const item: DriveItemUploadableProperties & { [CONFLICT_BEHAVIOR]?: string } =
      request.body?.item ?? {};
    const conflictBehavior = item[CONFLICT_BEHAVIOR] ?? 'fail';
    const target = { segments: parsePath(request.params[0]), conflictBehavior };
    validateTarget(account, target, item.fileSize ?? 0);
    const session = account.uploads.createSession(target);
    const uploadUrl = `${context.getPublicOrigin()}/up/${account.profile.id}/${session.id}`;
    response.json({ ...toSessionStatus(session), uploadUrl } satisfies GraphUploadSession);
  });

  router.put(SESSION_PATH, parseRawBody(MAX_PIECE_BYTES), async (request, response) => {
    const { account, session } = findSession(request);
    const range = parseContentRange(request);
    if (!range) throw createGraphError(400, 'invalidRequest', 'Content-Range is malformed.');
    if (range.start !== session.receivedBytes) {
      throw createGraphError(416, 'invalidRange', 'The fragment overlaps or is out of order.');
    }
    if (range.end < range.total) {
      if ((range.end - range.start) % PIECE_ALIGNMENT_BYTES !== 0) {
        throw createGraphError(400, 'invalidRange', 'The fragment is not a multiple of 320 KiB.');
      }
      account.uploads.appendBytes(session, getRawBody(request));
      response.status(202).json(toSessionStatus(session));
      return;
    }
    validateTarget(account, session.metadata, range.total);
    account.uploads.appendBytes(session, getRawBody(request));
    commitUpload(response, account, session.metadata, await account.uploads.stageSession(session));
    account.uploads.removeSession(session.id);
  });

  router.get(SESSION_PATH, (request, response) => {
    response.json(toSessionStatus(findSession(request).session));
  });

  router.delete(SESSION_PATH, (request, response) => {
    const { account, session } = findSession(request);
    account.uploads.removeSession(session.id);
    response.status(204).end();
  });

  return router;
}
