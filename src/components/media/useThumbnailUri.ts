import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useEngine } from '../../hooks/useEngine';
import type { FileItem } from '../../services/catalog/model';
import { ignoreExpectedError } from '../../services/common/errors';
import { getMediaKind } from '../../services/photos/media-kind';

/** A cell that scrolls past sooner reads and downloads nothing. */
const SETTLE_DELAY_MS = 40;

/** Null while the thumbnail loads, and for a file that has none. */
export function useThumbnailUri(file: FileItem): string | null {
  const { thumbnails, accounts, ports } = useEngine();
  const { id, sha256 } = file;
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const hasThumbnail = useSyncExternalStore(thumbnails.changes.subscribe, () =>
    thumbnails.hasThumbnail(file),
  );
  const uri = thumbnails.getCachedUri(file);
  const needsFetch = uri === null && getMediaKind(file) !== null;

  useEffect(() => {
    if (!needsFetch) return;
    const controller = new AbortController();
    async function loadThumbnail() {
      if (!hasThumbnail) return thumbnails.backfillThumbnail(id, controller.signal);
      if (await thumbnails.fetchUri(sha256, controller.signal)) requestRender();
    }
    const startLoad = () => loadThumbnail().catch(ignoreExpectedError(ports));
    const timer = setTimeout(startLoad, SETTLE_DELAY_MS);
    // A failed download is repeated when an account becomes reachable again.
    const unsubscribe = accounts.availabilityChanges.subscribe(startLoad);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      controller.abort();
    };
  }, [thumbnails, accounts, ports, id, sha256, hasThumbnail, needsFetch]);

  return uri;
}
