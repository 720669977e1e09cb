import type { drive_v3 } from '@googleapis/drive';
import express, { Router } from 'express';
import type { ApiContext } from '../drive/drive-server';
import { getPage, getQueryParam, sendContent } from '../drive/http';
import { createDriveError } from './errors';
import { compileQuery } from './query';
import {
  DEFAULT_FILE_FIELDS,
  DIRECTORY_MIME_TYPE,
  generateFileId,
  requireNode,
  resolveNewLocation,
  selectFields,
  toFileResource,
} from './resources';

const LINK_PERMISSION_ID = 'anyoneWithLink';
const MAX_COUNT = 1000;

function parseCount(value = '10'): number {
  const count = Number(value);
  if (count >= 1 && count <= MAX_COUNT) return count;
  throw createDriveError(400, 'invalidParameter', `Invalid value '${value}'.`);
}

export function createFileRouter(context: ApiContext): Router {
  const router = Router();

  router.get('/drive/v3/about', (request, response) => {
    const account = context.authenticateRequest(request);
    const fields = getQueryParam(request, 'fields');
    if (!fields) throw createDriveError(400, 'required', "The 'fields' parameter is required.");
    const about: drive_v3.Schema$About = {
      user: { permissionId: account.profile.identity, emailAddress: account.profile.email },
      storageQuota: {
        limit: account.quotaBytes?.toString(),
        usage: String(account.getUsedBytes()),
      },
    };
    response.json(selectFields(about, fields));
  });

  router.get('/drive/v3/files/generateIds', (request, response) => {
    context.authenticateRequest(request);
    const length = parseCount(getQueryParam(request, 'count'));
    const ids = Array.from({ length }, generateFileId);
    response.json({ space: 'drive', ids } satisfies drive_v3.Schema$GeneratedIds);
  });

  router.get('/drive/v3/files', (request, response) => {
    const account = context.authenticateRequest(request);
    const matchesQuery = compileQuery(getQueryParam(request, 'q') ?? '', account.tree);
    const nodes = account.tree.listNodes().filter(matchesQuery);
    if (getQueryParam(request, 'orderBy') !== 'createdTime') nodes.reverse();
    const page = getPage(nodes, Number(getQueryParam(request, 'pageToken') ?? 0));
    const list: drive_v3.Schema$FileList = {
      incompleteSearch: false,
      nextPageToken: page.nextOffset?.toString(),
      files: page.items.map((node) => toFileResource(context.getPublicOrigin(), account, node)),
    };
    const defaultFields = `incompleteSearch,nextPageToken,files(${DEFAULT_FILE_FIELDS})`;
    response.json(selectFields(list, getQueryParam(request, 'fields') ?? defaultFields));
  });

  router.post('/drive/v3/files', express.json(), async (request, response) => {
    const account = context.authenticateRequest(request);
    const metadata: drive_v3.Schema$File = request.body ?? {};
    const location = resolveNewLocation(account, metadata);
    const node =
      metadata.mimeType === DIRECTORY_MIME_TYPE
        ? account.tree.createDirectory(location)
        : account.tree.commitFile(location, await account.uploads.stageBytes(Buffer.alloc(0)));
    const file = toFileResource(context.getPublicOrigin(), account, node);
    response.json(selectFields(file, getQueryParam(request, 'fields')));
  });

  router.get('/drive/v3/files/:id', (request, response) => {
    const account = context.authenticateRequest(request);
    const node = requireNode(account, request.params.id);
    if (getQueryParam(request, 'alt') === 'media') return sendContent(response, account, node);
    const file = toFileResource(context.getPublicOrigin(), account, node);
    response.json(selectFields(file, getQueryParam(request, 'fields')));
  });

  router.delete('/drive/v3/files/:id', (request, response) => {
    const account = context.authenticateRequest(request);
    account.tree.removeNode(requireNode(account, request.params.id).id);
    response.status(204).end();
  });

  router.post('/drive/v3/files/:id/permissions', express.json(), (request, response) => {
    const account = context.authenticateRequest(request);
    const node = requireNode(account, request.params.id);
    const { type, role }: drive_v3.Schema$Permission = request.body ?? {};
    if (type !== 'anyone' || role !== 'reader') {
      throw createDriveError(400, 'invalid', 'The permission type or role is invalid.');
    }
    // A Drive link is addressed by the file id, so sharing again revives the same URL.
    account.tree.saveNode({ ...node, linkId: node.id });
    response.json({ id: LINK_PERMISSION_ID, type, role } satisfies drive_v3.Schema$Permission);
  });

  router.delete('/drive/v3/files/:id/permissions/:permissionId', (request, response) => {
    const account = context.authenticateRequest(request);
    const { id, permissionId } = request.params;
    const node = requireNode(account, id);
    if (!node.linkId || permissionId !== LINK_PERMISSION_ID) {
      throw createDriveError(404, 'notFound', `Permission not found: ${permissionId}.`);
    }
    account.tree.saveNode({ ...node, linkId: null });
    response.status(204).end();
  });

  return router;
}
