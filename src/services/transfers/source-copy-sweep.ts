import type { Core, Service } from '../core';
import type { PendingShares } from '../sharing/pending-shares';

/**
 * Pickers, shares and the photo library hand out copies in these directories. A copy that no queued
 * upload or pending share refers to was orphaned by a crash. The sweep runs while loading, after
 * `pendingShares` has loaded and before any new copy is made.
 */
export function createSourceCopySweep(
  { ports, transfers }: Core,
  pendingShares: PendingShares,
): Service {
  const { files } = ports;
  const sweepDirectory = async (directoryUri: string, usedSegments: Set<string>) => {
    for (const entry of await files.listDirectory(directoryUri)) {
      if (!usedSegments.has(entry.uri.split('/').findLast(Boolean) ?? ''))
        await files.deleteEntry(entry.uri);
    }
  };
  return {
    async load() {
      const queuedUris = transfers.list
        .listTransfers()
        .flatMap((transfer) => (transfer.direction === 'up' ? transfer.sourceUri : []));
      const sharedUris = pendingShares.store.getState().files.map(({ uri }) => uri);
      const usedSegments = new Set([...queuedUris, ...sharedUris].flatMap((uri) => uri.split('/')));
      const directoryUris = [
        files.getAppUri('data', 'imports'),
        files.getAppUri('cache', 'temporary'),
      ];
      await Promise.all(directoryUris.map((uri) => sweepDirectory(uri, usedSegments))).catch(
        ports.reportCrash,
      );
    },
  };
}
