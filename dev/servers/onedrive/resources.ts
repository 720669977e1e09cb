import type { DriveItem } from '@microsoft/microsoft-graph-types';
import type { DriveAccount } from '../drive/drive-account';
import type { TreeNode } from '../drive/file-tree';
import { createGraphError } from './errors';

const INVALID_NAME_PATTERN = /["*:<>?/\\|]|^[ ~]|[ .]$|^$/;
const MAX_PATH_LENGTH = 400;

/** Matches `/special/approot:/<path>:/<action>` and captures the path as parameter 0. */
export function createPathPattern(action: string): RegExp {
  return new RegExp(`^/v1\\.0/me/drive/special/approot:/([^:]+):/${action}$`);
}

export function parsePath(path: string | undefined): string[] {
  if (path === undefined) return [];
  const segments = path.split('/');
  if (path.length >= MAX_PATH_LENGTH || segments.some((name) => INVALID_NAME_PATTERN.test(name))) {
    throw createGraphError(400, 'invalidRequest', 'The provided name or path is not valid.');
  }
  return segments;
}

export function requireItem(node: TreeNode | undefined): TreeNode {
  if (!node) throw createGraphError(404, 'itemNotFound', 'The resource could not be found.');
  return node;
}

export function toDriveItem({ tree }: DriveAccount, node: TreeNode): DriveItem {
  const item: DriveItem = {
    id: node.id,
    name: node.name,
    size: node.sizeBytes,
    lastModifiedDateTime: node.modifiedAt,
    parentReference: { id: node.parentId, driveType: 'personal' },
  };
  return node.isDirectory
    ? { ...item, folder: { childCount: tree.listUntrashedChildren(node.id).length } }
    : { ...item, file: { hashes: { quickXorHash: node.hash } } };
}
