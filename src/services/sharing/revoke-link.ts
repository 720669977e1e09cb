import { isStorageError, type LinkProvider, type StorageErrorKind } from '../../ports/storage';
import type { Core } from '../core';
import { withLinkProvider, type ShareLink } from './share-link';

/** A provider that answers `createLink` with one of these holds no link to the object. */
const REJECTION_KINDS: readonly StorageErrorKind[] = ['missing', 'refused', 'tooLarge', 'full'];

/** Learns the id of a link whose creation was interrupted, by repeating the request. */
async function recoverRevocationId(links: LinkProvider, link: ShareLink): Promise<string | null> {
  try {
    return (await links.createLink(link.remoteId, link.id)).revocationId;
  } catch (error) {
    if (isStorageError(error) && REJECTION_KINDS.includes(error.kind)) return null;
    throw error;
  }
}

/** Ends the link at its provider and deletes its plain copy. Idempotent. */
export async function revokeAtProvider(
  core: Core,
  link: ShareLink,
  signal: AbortSignal,
): Promise<void> {
  const { accountId, remoteId } = link;
  const revokeLink = async (links: LinkProvider) => {
    const revocationId = link.revocationId ?? (await recoverRevocationId(links, link));
    if (revocationId !== null) await links.revokeLink(revocationId);
  };
  await withLinkProvider(core, accountId, revokeLink, signal);
  if (!link.isPlainCopy) return;
  await core.accounts.withConnection(
    accountId,
    ({ storage }) => storage.delete({ remoteId }, signal),
    { signal },
  );
}
