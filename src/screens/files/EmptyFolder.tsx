import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { useUpload } from '../../hooks/useUpload';
import { translateErrorInfo } from '../../i18n/errors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import type { ErrorCode } from '../../services/common/errors';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonList } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';

export function EmptyFolder({ folderId }: { folderId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccounts = useHasAccounts();
  const status = useStore(useEngine().poolIndex.store, (state) => state.status);
  const { pickAndUploadFiles } = useUpload();
  const isRoot = folderId === ROOT_FOLDER_ID;

  if (!hasAccounts) {
    return (
      <EmptyState
        icon={Cloud}
        title={t('files.empty.noAccountTitle')}
        message={t('files.empty.noAccountMessage')}
        action={{ label: t('common.addAccount'), onPress: () => navigation.navigate('AddAccount') }}
      />
    );
  }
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
  const { poolIndex, accountMonitor } = useEngine();
  const showError = useShowError();
  const [isSyncing, setIsSyncing] = useState(true);
  useEffect(() => {
    if (!isSyncing) return;
    accountMonitor
      .refreshAccounts()
      .then(() => poolIndex.sync())
      .catch(showError)
      .finally(() => setIsSyncing(false));
  }, [isSyncing, accountMonitor, poolIndex, showError]);

  if (isSyncing) return <SkeletonList style={{ paddingHorizontal: spacing.list }} />;
  return (
    <ErrorState
      message={translateErrorInfo({ code: errorCode, params: {} })}
      onRetry={() => setIsSyncing(true)}
    />
  );
}
