import type { files, sharing, users } from 'dropbox';
import express, { Router } from 'express';
import type { DriveAccount } from '../drive/drive-account';
import type { ApiContext } from '../drive/drive-server';
import { createRandomId, type TreeNode } from '../drive/file-tree';
import { getPage } from '../drive/http';
import { createInputError, createTaggedError } from './errors';
import { findNode, requireNode, toTaggedMetadata } from './resources';

type SharedLink = Pick<sharing.FileLinkMetadataReference, '.tag' | 'id' | 'name' | 'url'>;

function listPage(account: DriveAccount, directoryId: string, offset: number) {
  const { items, nextOffset } = getPage(account.tree.listUntrashedChildren(directoryId), offset);
  return {
    entries: items.map(toTaggedMetadata),
    cursor: `${directoryId}.${offset + items.length}`,
    has_more: nextOffset !== null,
  } satisfies files.ListFolderResult;
}

export function createRpcRouter(context: ApiContext): Router {
  const router = Router();

  function addRoute(name: string, handle: (account: DriveAccount, argument: never) => unknown) {
    router.post(`/api/2/${name}`, express.json({ strict: false }), (request, response) => {
      const account = context.authenticateRequest(request);
      const takesArgument = !name.startsWith('users/');
      if (takesArgument !== Boolean(request.body)) {
        throw createInputError(
          `request body: expected ${takesArgument ? 'a JSON object' : 'null'}`,
        );
      }
      response.json(handle(account, request.body as never));
    });
  }

  function toSharedLink({ profile }: DriveAccount, node: TreeNode): SharedLink {
    const url = `${context.getPublicOrigin()}/shared/${profile.id}/${node.linkId}`;
    return { '.tag': 'file', id: `id:${node.id}`, name: node.name, url };
  }

  addRoute('users/get_current_account', ({ profile }): Partial<users.FullAccount> => {
    return { account_id: profile.identity, email: profile.email, email_verified: true };
  });

  addRoute('users/get_space_usage', (account): users.SpaceUsage => {
    const allocated = account.quotaBytes;
    return {
      used: account.getUsedBytes(),
      allocation: allocated === null ? { '.tag': 'other' } : { '.tag': 'individual', allocated },
    };
  });

  addRoute('files/get_metadata', (account, { path }: files.GetMetadataArg) => {
    if (path === '') throw createInputError('path: The root folder is unsupported.');
    return toTaggedMetadata(requireNode(account, path));
  });

  addRoute('files/list_folder', (account, { path }: files.ListFolderArg) => {
    const node = requireNode(account, path);
    if (node.isDirectory) return listPage(account, node.id, 0);
    throw createTaggedError<files.ListFolderError>({
      '.tag': 'path',
      path: { '.tag': 'not_folder' },
    });
  });

  addRoute('files/list_folder/continue', (account, { cursor }: files.ListFolderContinueArg) => {
    const [directoryId = '', offset] = cursor.split('.');
    if (!account.tree.getUntrashedNode(directoryId)) {
      throw createTaggedError<files.ListFolderContinueError>({ '.tag': 'reset' });
    }
    return listPage(account, directoryId, Number(offset));
  });

  addRoute('files/delete_v2', (account, { path }: files.DeleteArg): files.DeleteResult => {
    if (path === '') throw createInputError('path: The root folder is unsupported.');
    const node = findNode(account, path);
    if (!node) {
      throw createTaggedError<files.DeleteError>({
        '.tag': 'path_lookup',
        path_lookup: { '.tag': 'not_found' },
      });
    }
    account.tree.removeNode(node.id);
    return { metadata: toTaggedMetadata(node) };
  });

  addRoute(
    'sharing/create_shared_link_with_settings',
    (account, { path }: sharing.CreateSharedLinkWithSettingsArg) => {
      const node = requireNode(account, path);
      if (node.linkId) {
        throw createTaggedError<sharing.CreateSharedLinkWithSettingsError>({
          '.tag': 'shared_link_already_exists',
          shared_link_already_exists: {},
        });
      }
      return toSharedLink(account, account.tree.saveNode({ ...node, linkId: createRandomId() }));
    },
  );

  addRoute('sharing/list_shared_links', (account, { path }: sharing.ListSharedLinksArg) => {
    const nodes = path === undefined ? account.tree.listNodes() : [requireNode(account, path)];
    const links = nodes.filter((node) => node.linkId).map((node) => toSharedLink(account, node));
    return { links, has_more: false };
  });

  addRoute('sharing/revoke_shared_link', (account, { url }: sharing.RevokeSharedLinkArg) => {
    const node = account.tree.findSharedNode(url.slice(url.lastIndexOf('/') + 1));
    if (!node) {
      throw createTaggedError<sharing.RevokeSharedLinkError>({ '.tag': 'shared_link_not_found' });
    }
    account.tree.saveNode({ ...node, linkId: null });
    return null;
  });

  return router;
}
