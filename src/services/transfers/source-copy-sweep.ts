import type { Core, Service } from '../core';

/**
 * Pickers, shares and the photo library hand out copies in these directories. A copy that no queued
 * upload reads was orphaned by a crash. The sweep runs while loading, before any new copy is made.
 */
export function createSourceCopySweep({ ports, transfers }: Core): Service {
  const { files } = ports;
  const sweepDirectory = async (directoryUri: string, usedSegments: Set<string>) => {
    for (const entry of await files.listDirectory(directoryUri)) {
      if (!usedSegments.has(entry.uri.split('/').findLast(Boolean) ?? ''))
        await files.deleteEntry(entry.uri);
    }
  };
  return {
    async load() {
      const usedSegments = new Set(
        transfers.list
          .listTransfers()
          .flatMap((transfer) =>
            transfer.direction === 'up' ? transfer.sourceUri.split('/') : [],
          ),
      );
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
