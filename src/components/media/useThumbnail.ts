import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { FileItem } from '../../services/catalog/model';
import { ignoreExpectedError } from '../../services/common/errors';
import { getMediaKind } from '../../services/photos/media-kind';

/** A cell that scrolls past sooner reads and downloads nothing. */
const DEBOUNCE_MS = 40;

/** `uri` is null while the thumbnail loads, and for a file that has none. */
export function useThumbnail(file: FileItem): { uri: string | null; hasThumbnail: boolean } {
  const { thumbnails, accounts, ports } = useEngine();
  const { id, sha256 } = file;
  const isMedia = getMediaKind(file) !== null;
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const hasThumbnail = useSyncExternalStore(
    thumbnails.changes.subscribe,
    () => isMedia && thumbnails.hasThumbnail(file),
  );
  // Locking clears the cache.
  const isLocked = useIsLocked();
  const uri = hasThumbnail && !isLocked ? thumbnails.getCachedUri(file) : null;
  const needsFetch = !isLocked && uri === null && isMedia;

  useEffect(() => {
    if (!needsFetch) return;
    const controller = new AbortController();
    async function loadThumbnail() {
      if (!hasThumbnail) return thumbnails.backfillThumbnail(id, controller.signal);
      if (await thumbnails.fetchUri(sha256, controller.signal)) requestRender();
    }
    const startLoad = () => loadThumbnail().catch(ignoreExpectedError(ports));
    const timer = setTimeout(startLoad, DEBOUNCE_MS);
    // A failed download is repeated when its account is back or compaction has replaced its pack.
    const retryTriggers = hasThumbnail ? [accounts.availabilityChanges, thumbnails.changes] : [];
    const subscriptions = retryTriggers.map((trigger) => trigger.subscribe(startLoad));
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      controller.abort();
    };
  }, [thumbnails, accounts, ports, id, sha256, hasThumbnail, needsFetch]);

  return { uri, hasThumbnail };
}
