import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FileList } from '../../components/files/FileList';
import { FileRow } from '../../components/files/FileRow';
import { formatFolderPath } from '../../components/files/folder-text';
import { useEngine } from '../../hooks/useEngine';
import { useExposure } from '../../hooks/useExposure';
import { formatBytes, joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { EMPTY_FILE_GROUP, type FileGroup } from '../../services/catalog/file-scan';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { ReuploadButton } from './ReuploadButton';
import { CONDITION_STYLES } from './conditions';

export function DegradedFilesScreen({ route }: ScreenProps<'DegradedFiles'>) {
  const { t } = useTranslation();
  const { condition } = route.params;
  const { filesByCondition } = useStore(useEngine().redundancy.store);
  const group = filesByCondition.get(condition) ?? EMPTY_FILE_GROUP;
  return (
    <FileGroupScreen
      title={t(CONDITION_STYLES[condition].labelKey)}
      group={group}
      footer={condition === 'unrepairable' && <ReuploadButton files={group.files} />}
    />
  );
}

export function ExposedFilesScreen({ route }: ScreenProps<'ExposedFiles'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const name = useEngine().accounts.getAccount(accountId)?.label ?? '';
  const exposures = useExposure();
  return (
    <FileGroupScreen
      title={t('health.list.onlyOn', { name })}
      group={exposures && (exposures.get(accountId) ?? EMPTY_FILE_GROUP)}
    />
  );
}

interface FileGroupScreenProps {
  title: string;
  /** Undefined while loading. */
  group: FileGroup | undefined;
  footer?: ReactNode;
}

function FileGroupScreen({ title, group, footer }: FileGroupScreenProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  if (!group?.files.length) {
    return (
      <Screen header={<Header title={title} />}>
        {group ? (
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t('health.list.emptyTitle')}
            message={t('health.list.emptyMessage')}
          />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  const subtitle = joinDetails(
    t('common.fileCount', { count: group.files.length }),
    formatBytes(group.sizeBytes),
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} subtitle={subtitle} />}
      footer={footer}
    >
      <FileList
        data={group.files}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FileRow file={item} details={formatFolderPath(catalog, item.folderId)} />
        )}
      />
    </Screen>
  );
}
