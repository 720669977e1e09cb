import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NoAccountsState } from '../../components/accounts/NoAccountsState';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { useUpload } from '../../hooks/useUpload';
import { translateErrorInfo } from '../../i18n/errors';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import type { ErrorCode } from '../../services/common/errors';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonList } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';

export function EmptyFolder({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const hasAccounts = useHasAccounts();
  const status = useStore(useEngine().poolIndex.store, (state) => state.status);
  const { pickAndUploadFiles } = useUpload();
  const isRoot = folderId === ROOT_FOLDER_ID;

  if (isRoot && !hasAccounts) return <NoAccountsState />;
  if (isRoot && status !== 'ready')
    return <UnreadPool errorCode={status === 'connecting' ? 'poolNotReady' : status} />;
  return (
    <EmptyState
      icon={FolderOpen}
      title={isRoot ? t('files.empty.poolTitle') : t('files.empty.folderTitle')}
      message={t('files.empty.message')}
      action={{
        icon: Upload,
        label: t('files.upload.files'),
        onPress: () => pickAndUploadFiles(folderId),
      }}
    />
  );
}

/** A pool whose index has not been read may hold files, so it is never shown as empty. */
function UnreadPool({ errorCode }: { errorCode: ErrorCode }) {
  const [refreshPool, isRefreshing] = usePoolRefresh();
  const refreshOnMount = useEffectEvent(refreshPool);
  useLayoutEffect(() => void refreshOnMount(), []);

  if (isRefreshing) return <SkeletonList style={{ paddingHorizontal: spacing.list }} />;
  return (
    <ErrorState
      message={translateErrorInfo({ code: errorCode, params: {} })}
      onRetry={refreshPool}
    />
  );
}
