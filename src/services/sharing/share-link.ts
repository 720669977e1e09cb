import { z } from 'zod';
import type { LinkProvider } from '../../ports/storage';
import type { Catalog } from '../catalog/catalog';
import type { Row } from '../catalog/table';
import { EngineError } from '../common/errors';
import type { Core } from '../core';

/** What any device needs to revoke a link. It is part of the index, so it never holds the URL. */
const linkSchema = z.object({
  fileId: z.string(),
  versionId: z.string(),
  /** Whether the file was encrypted when the link was created. */
  wasEncrypted: z.boolean(),
  accountId: z.string(),
  remoteId: z.string(),
  /** True if `remoteId` is not a replica but an unencrypted copy that is deleted with the link. */
  isPlainCopy: z.boolean(),
  /** Null until the provider has confirmed the link. */
  revocationId: z.string().nullable(),
  createdAt: z.number(),
  expiresAt: z.number().nullable(),
  /** The row is removed once the provider has confirmed the revocation. */
  isRevoking: z.boolean(),
});

export type ShareLink = Row<z.infer<typeof linkSchema>>;

export type LinkTarget = Pick<ShareLink, 'accountId' | 'remoteId'>;

export function getLinkTable(catalog: Catalog) {
  return catalog.getTable('links', linkSchema);
}

/** A provider revokes all the links of one object together. */
export function isSameTarget(a: LinkTarget, b: LinkTarget): boolean {
  return a.accountId === b.accountId && a.remoteId === b.remoteId;
}

/** True if the link's file was trashed, purged or encrypted. */
export function isFileWithdrawn(catalog: Catalog, link: ShareLink): boolean {
  const file = catalog.getFile(link.fileId);
  // A file that is neither known nor purged has not been merged yet.
  if (!file) return catalog.isPurged(link.fileId);
  return catalog.isFileTrashed(file) || (file.encrypted && !link.wasEncrypted);
}

/** True if the catalog no longer lists the version or the replica that the link serves. */
export function isContentRemoved(catalog: Catalog, link: ShareLink): boolean {
  if (!catalog.getFile(link.fileId)) return false;
  const version = catalog.getVersion(link.fileId, link.versionId);
  if (!version) return true;
  const replicas = version.chunks.flatMap((chunk) => chunk.replicas);
  return !link.isPlainCopy && !replicas.some((replica) => isSameTarget(replica, link));
}

export function withLinkProvider<T>(
  { accounts }: Core,
  accountId: string,
  request: (links: LinkProvider) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  return accounts.withConnection(
    accountId,
    ({ links }) => {
      if (!links) throw new EngineError('linkUnavailable');
      return request(links);
    },
    { signal },
  );
}
