import { createHmac, randomBytes } from 'node:crypto';
import type { Drive, Permission, SharingLink } from '@microsoft/microsoft-graph-types';
import express, { Router, type Request } from 'express';
import type { DriveAccount } from '../drive/drive-account';
import type { ApiContext } from '../drive/drive-server';
import { createRandomId, type TreeNode } from '../drive/file-tree';
import { getPage, getQueryParam, sendContent } from '../drive/http';
import { createAccessError, createGraphError } from './errors';
import { createPathPattern, parsePath, requireItem, toDriveItem } from './resources';

const ITEM_PATH = '/v1.0/me/drive/items/:id';
const DOWNLOAD_URL_LIFETIME_MS = 5 * 60 * 1000;

export function createItemRouter(context: ApiContext): Router {
  const router = Router();
  const signingKey = randomBytes(32);

  function signDownload(id: string, expiresAt: string): string {
    return createHmac('sha256', signingKey).update(`${id} ${expiresAt}`).digest('hex');
  }

  function createDownloadUrl({ profile }: DriveAccount, { id }: TreeNode): string {
    const expiresAt = String(Date.now() + DOWNLOAD_URL_LIFETIME_MS);
    const path = `/download/${profile.id}/${id}/${expiresAt}`;
    return `${context.getPublicOrigin()}${path}?tempauth=${signDownload(id, expiresAt)}`;
  }

  function toDownloadableItem(account: DriveAccount, node: TreeNode) {
    const downloadUrl = node.isDirectory ? undefined : createDownloadUrl(account, node);
    return { ...toDriveItem(account, node), '@microsoft.graph.downloadUrl': downloadUrl };
  }

  function findItem(request: Request<{ id: string }>) {
    const account = context.authenticateRequest(request);
    return { account, node: requireItem(account.tree.getUntrashedNode(request.params.id)) };
  }

  router.get('/v1.0/me/drive', (request, response) => {
    const account = context.authenticateRequest(request);
    const total = account.quotaBytes ?? 0;
    const used = account.quotaBytes === null ? 0 : account.getUsedBytes();
    response.json({
      // OneDrive varies the case of drive ids between responses.
      id: account.profile.identity.toUpperCase(),
      driveType: 'personal',
      owner: { user: { displayName: account.profile.email } },
      quota: { total, used, remaining: Math.max(0, total - used) },
    } satisfies Drive);
  });

  router.get(/^\/v1\.0\/me\/drive\/special\/approot(?::\/([^:]+):?)?$/, (request, response) => {
    const account = context.authenticateRequest(request);
    const node = requireItem(account.tree.resolvePath(parsePath(request.params[0])));
    response.json(toDownloadableItem(account, node));
  });

  const childrenPaths = ['/v1.0/me/drive/special/approot/children', createPathPattern('children')];
  router.get(childrenPaths, (request, response) => {
    const account = context.authenticateRequest(request);
    const directory = requireItem(account.tree.resolvePath(parsePath(request.params[0])));
    const offset = Number(getQueryParam(request, '$skiptoken') ?? 0);
    const { items, nextOffset } = getPage(account.tree.listUntrashedChildren(directory.id), offset);
    const nextLink = `${context.getPublicOrigin()}${request.path}?$skiptoken=${nextOffset}`;
    response.json({
      value: items.map((node) => toDriveItem(account, node)),
      '@odata.nextLink': nextOffset === null ? undefined : nextLink,
    });
  });

  router.get(ITEM_PATH, (request, response) => {
    const { account, node } = findItem(request);
    response.json(toDownloadableItem(account, node));
  });

  router.get(`${ITEM_PATH}/content`, (request, response) => {
    const { account, node } = findItem(request);
    response.redirect(302, createDownloadUrl(account, node));
  });

  router.get('/download/:accountId/:id/:expiresAt', (request, response) => {
    const { accountId, id, expiresAt } = request.params;
    const account = context.getAvailableAccount(accountId);
    const isSigned = getQueryParam(request, 'tempauth') === signDownload(id, expiresAt);
    if (!isSigned || Number(expiresAt) < Date.now() || account.fault === 'auth') {
      throw createAccessError('invalidToken');
    }
    sendContent(response, account, requireItem(account.tree.getUntrashedNode(id)));
  });

  // The recycle bin counts towards the quota.
  router.delete(ITEM_PATH, (request, response) => {
    const { account, node } = findItem(request);
    account.tree.saveNode({ ...node, isExplicitlyTrashed: true });
    response.status(204).end();
  });

  router.post(`${ITEM_PATH}/permanentDelete`, (request, response) => {
    const { account, node } = findItem(request);
    account.tree.removeNode(node.id);
    response.status(204).end();
  });

  router.post(`${ITEM_PATH}/createLink`, express.json(), (request, response) => {
    const { account, node } = findItem(request);
    const { type, scope }: SharingLink = request.body ?? {};
    if (type !== 'view' || scope !== 'anonymous') {
      throw createGraphError(400, 'invalidRequest', 'The link type or scope is not valid.');
    }
    const linkId = node.linkId ?? createRandomId();
    account.tree.saveNode({ ...node, linkId });
    const webUrl = `${context.getPublicOrigin()}/shared/${account.profile.id}/${linkId}`;
    const permission: Permission = { id: linkId, roles: ['read'], link: { type, scope, webUrl } };
    response.status(node.linkId ? 200 : 201).json(permission);
  });

  router.delete(`${ITEM_PATH}/permissions/:permissionId`, (request, response) => {
    const { account, node } = findItem(request);
    if (node.linkId !== request.params.permissionId) {
      throw createGraphError(404, 'itemNotFound', 'The permission could not be found.');
    }
    account.tree.saveNode({ ...node, linkId: null });
    response.status(204).end();
  });

  return router;
}
