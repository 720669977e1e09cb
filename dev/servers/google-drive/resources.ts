import type { drive_v3 } from '@googleapis/drive';
import type { DriveAccount } from '../drive/drive-account';
import { createRandomId, ROOT_ID, type NodeLocation, type TreeNode } from '../drive/file-tree';
import { createDriveError } from './errors';

export const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';
export const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';

const GENERATED_ID_PATTERN = /^1[0-9a-f]{32}$/;

export function generateFileId(): string {
  return `1${createRandomId()}`;
}

export function getMimeType(node: TreeNode): string {
  return node.isDirectory ? DIRECTORY_MIME_TYPE : 'application/octet-stream';
}

/** Trashed files are found too: only their `trashed` field differs. */
export function requireNode({ tree }: DriveAccount, id: string): TreeNode {
  const node = tree.getNode(id);
  if (!node) throw createDriveError(404, 'notFound', `File not found: ${id}.`);
  return node;
}

/** Validates the metadata of files.create. Names need not be unique. */
export function resolveNewLocation(
  account: DriveAccount,
  metadata: drive_v3.Schema$File,
): NodeLocation {
  const id = metadata.id ?? generateFileId();
  if (!GENERATED_ID_PATTERN.test(id)) {
    throw createDriveError(400, 'fileIdNotUsable', 'The provided file ID is not usable.');
  }
  if (account.tree.getNode(id)) {
    throw createDriveError(409, 'fileIdInUse', 'A file already exists with the provided ID.');
  }
  const parent = requireNode(account, metadata.parents?.[0] ?? ROOT_ID);
  return { id, parentId: parent.id, name: metadata.name ?? 'Untitled' };
}

export function toFileResource(
  origin: string,
  account: DriveAccount,
  node: TreeNode,
): drive_v3.Schema$File {
  return {
    kind: 'drive#file',
    id: node.id,
    name: node.name,
    mimeType: getMimeType(node),
    parents: [node.parentId],
    trashed: account.tree.isTrashed(node),
    modifiedTime: node.modifiedAt,
    size: node.isDirectory ? undefined : String(node.sizeBytes),
    md5Checksum: node.isDirectory ? undefined : node.hash,
    webViewLink: `${origin}/shared/${account.profile.id}/${node.id}`,
  };
}

/** Applies a `fields` parameter such as `nextPageToken,files(id,name)`, one level deep. */
export function selectFields(resource: object, fields = DEFAULT_FILE_FIELDS): object {
  if (Array.isArray(resource)) return resource.map((item) => selectFields(item, fields));
  const values = new Map(Object.entries(resource));
  const entries = [...fields.matchAll(/(\w+)(?:\(([^)]*)\))?/g)].map(([, name = '', subfields]) => {
    if (!values.has(name)) {
      throw createDriveError(400, 'invalidParameter', `Invalid field selection ${name}`);
    }
    return [name, subfields ? selectFields(values.get(name), subfields) : values.get(name)];
  });
  return Object.fromEntries(entries);
}
