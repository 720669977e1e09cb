import { createHash } from 'node:crypto';
import type { files } from 'dropbox';
import { MIB, splitRange } from '../../../src/utils/bytes';
import type { DriveAccount } from '../drive/drive-account';
import type { TreeNode } from '../drive/file-tree';
import type { HashContent } from '../drive/upload-store';
import { createInputError, createTaggedError } from './errors';

export const computeContentHash: HashContent = async (buffers) => {
  const overall = createHash('sha256');
  for await (const buffer of buffers) {
    for (const { offset, length } of splitRange(0, buffer.length, 4 * MIB)) {
      const block = buffer.subarray(offset, offset + length);
      overall.update(createHash('sha256').update(block).digest());
    }
  }
  return overall.digest('hex');
};

/** `path` is `id:<id>`, `/<segments>`, or the empty string for the app folder. */
export function findNode({ tree }: DriveAccount, path: string): TreeNode | undefined {
  if (path.startsWith('id:')) return tree.getUntrashedNode(path.slice('id:'.length));
  if (!/^(\/[^/]+)*$/.test(path)) throw createInputError(`path: '${path}' did not match pattern`);
  return tree.resolvePath(path.split('/').slice(1));
}

export function requireNode(account: DriveAccount, path: string): TreeNode {
  const node = findNode(account, path);
  if (node) return node;
  throw createTaggedError<files.GetMetadataError>({
    '.tag': 'path',
    path: { '.tag': 'not_found' },
  });
}

export function toFileMetadata(node: TreeNode): files.FileMetadata {
  const modifiedAt = node.modifiedAt.replace(/\.\d+Z$/, 'Z');
  return {
    id: `id:${node.id}`,
    name: node.name,
    size: node.sizeBytes,
    content_hash: node.hash,
    rev: node.hash.slice(0, 21),
    client_modified: modifiedAt,
    server_modified: modifiedAt,
  };
}

export function toTaggedMetadata(
  node: TreeNode,
): files.FileMetadataReference | files.FolderMetadataReference {
  return node.isDirectory
    ? { '.tag': 'folder', id: `id:${node.id}`, name: node.name }
    : { '.tag': 'file', ...toFileMetadata(node) };
}
