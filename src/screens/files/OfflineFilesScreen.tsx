import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import type { Engine } from '../../services/engine';
import type { OfflineFiles } from '../../services/local-copies/offline-files';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { createThrottle } from '../../utils/throttle';
import { CollectionScreen } from './CollectionScreen';
import { useSortedFiles } from './useSortedFiles';

const REFRESH_DELAY_MS = 500;

const queryOfflineFiles = ({ localCopies }: Engine) => localCopies.offlineFiles.listLiveFiles();

function useOfflineRevision(offlineFiles: OfflineFiles): number {
  const [revision, incrementRevision] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const refresh = createThrottle(incrementRevision, REFRESH_DELAY_MS);
    const unsubscribe = offlineFiles.changes.subscribe(refresh.schedule);
    return () => {
      unsubscribe();
      refresh.cancel();
    };
  }, [offlineFiles]);
  return revision;
}

export function OfflineFilesScreen({ navigation }: ScreenProps<'OfflineFiles'>) {
  const { t } = useTranslation();
  const { offlineFiles } = useEngine().localCopies;
  const files = useSortedFiles(queryOfflineFiles, useOfflineRevision(offlineFiles));
  const pendingCount = useMemo(
    () => files?.filter(({ id }) => offlineFiles.getStatus(id) === 'pending').length ?? 0,
    [files, offlineFiles],
  );
  const banner = pendingCount > 0 && (
    <Notice
      tone="warning"
      message={t('files.offline.pendingNotice', { count: pendingCount })}
      action={{ label: t('routes.transfers'), onPress: () => navigation.navigate('Transfers') }}
      style={{ marginVertical: spacing.sm }}
    />
  );
  return (
    <CollectionScreen
      isSortable
      title={t('routes.offlineFiles')}
      files={files}
      banner={banner}
      emptyState={
        <EmptyState
          icon={CircleArrowDown}
          tone="success"
          title={t('files.offline.emptyTitle')}
          message={t('files.offline.emptyMessage')}
        />
      }
    />
  );
}
