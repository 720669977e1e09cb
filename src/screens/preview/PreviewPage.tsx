import Download from 'lucide-react-native/icons/download';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFile } from '../../hooks/useFile';
import { useIsLocked } from '../../hooks/useIsLocked';
import { translateError } from '../../i18n/errors';
import type { FileItem } from '../../services/catalog/model';
import { getPreviewKind } from '../../services/preview/preview-content';
import { MIB } from '../../utils/bytes';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { PdfPreview, TextPreview } from './DocumentPreviews';
import { DownloadProgress } from './DownloadProgress';
import { ImagePreview } from './ImagePreview';
import { MediaPlayer } from './MediaPlayer';
import { NoPreview } from './NoPreview';
import { PageMessage } from './PageMessage';
import type { PageContext } from './Pager';
import { Poster } from './Poster';
import { usePreviewContent } from './usePreviewContent';

const MAX_PREFETCH_BYTES = 16 * MIB;

interface PageProps {
  page: PageContext;
  /** Lets an image on a neighbouring page load before it is shown. */
  canPrefetch: boolean;
  /** Called when the active page has its content. */
  onLoaded: (fileId: string) => void;
}

export function PreviewPage({ fileId, ...props }: PageProps & { fileId: string }) {
  const file = useFile(fileId);
  // Locking deletes the local copy and has to stop playback.
  const isLocked = useIsLocked();
  if (!file || isLocked) return null;
  if (getPreviewKind(file)) return <ContentPage key={file.sha256} file={file} {...props} />;
  return props.page.isActive ? <NoPreview file={file} /> : <Poster file={file} />;
}

function ContentPage({ file, page, canPrefetch, onLoaded }: PageProps & { file: FileItem }) {
  const { t } = useTranslation();
  const { isActive } = page;
  const shouldPrefetch =
    canPrefetch && getPreviewKind(file) === 'image' && file.sizeBytes <= MAX_PREFETCH_BYTES;
  const { state, cancelLoad, restartLoad, markUnreadable } = usePreviewContent(
    file.id,
    isActive || shouldPrefetch,
  );
  const content = state.status === 'loaded' ? state.content : null;

  useEffect(() => {
    if (isActive && content) onLoaded(file.id);
  }, [isActive, content, file.id, onLoaded]);

  const viewerProps = { file, page, onError: markUnreadable };
  if (content?.kind === 'image') return <ImagePreview {...viewerProps} uri={content.uri} />;
  if (!isActive || state.status === 'loading') {
    return (
      <Poster file={file}>
        {isActive && state.status === 'loading' && (
          <DownloadProgress file={file} transfer={state.transfer} onCancel={cancelLoad} />
        )}
      </Poster>
    );
  }
  if (state.status === 'failed') {
    return (
      <PageMessage>
        <ErrorState
          title={t('preview.failedTitle')}
          message={translateError(state.error)}
          onRetry={restartLoad}
        />
      </PageMessage>
    );
  }
  if (!content) {
    return (
      <PageMessage>
        <EmptyState
          icon={Download}
          title={t('preview.cancelledTitle')}
          message={t('preview.cancelledMessage', { sizeBytes: file.sizeBytes })}
          action={{ label: t('preview.download'), onPress: restartLoad }}
        />
      </PageMessage>
    );
  }
  switch (content.kind) {
    case 'unreadable':
      return <NoPreview file={file} isUnreadable />;
    case 'text':
      return <TextPreview {...viewerProps} text={content.text} isPartial={content.isPartial} />;
    case 'pdf':
      return <PdfPreview {...viewerProps} uri={content.uri} />;
    default:
      return <MediaPlayer {...viewerProps} uri={content.uri} isAudio={content.kind === 'audio'} />;
  }
}
