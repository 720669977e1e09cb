import { useEffect, useState } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { ignoreExpectedError } from '../../services/common/errors';
import { fetchPreviewContent, type PreviewContent } from '../../services/preview/preview-content';
import type { Transfer } from '../../services/transfers/transfer';
import { AbortError } from '../../utils/async';

type ContentState =
  | { status: 'loading'; transfer?: Transfer }
  | { status: 'loaded'; content: PreviewContent }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

/** Loads the file's current version once, while `isEnabled`. Unmounting cancels the download. */
export function usePreviewContent(fileId: string, isEnabled: boolean) {
  const engine = useEngine();
  const [state, setState] = useState<ContentState>({ status: 'loading' });
  const shouldFetch = isEnabled && state.status === 'loading';

  useEffect(() => {
    const file = engine.catalog.getFile(fileId);
    if (!shouldFetch || !file) return;
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (nextState: ContentState) => !signal.aborted && setState(nextState);
    const onTransfer = (transfer: Transfer) => updateState({ status: 'loading', transfer });
    fetchPreviewContent(engine, file, { signal, onTransfer })
      .then(
        (content) => {
          updateState({ status: 'loaded', content });
          return engine.thumbnails.backfillThumbnail(fileId);
        },
        (error: unknown) => {
          updateState(
            error instanceof AbortError ? { status: 'cancelled' } : { status: 'failed', error },
          );
          throw error;
        },
      )
      .catch(ignoreExpectedError(engine.ports));
    return () => controller.abort();
  }, [engine, fileId, shouldFetch]);

  return {
    state,
    cancelLoad: () => setState({ status: 'cancelled' }),
    restartLoad: () => setState({ status: 'loading' }),
    markUnreadable: () => setState({ status: 'loaded', content: { kind: 'unreadable' } }),
  };
}
