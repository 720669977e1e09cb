import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FileClock from 'lucide-react-native/icons/file-clock';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useEngine } from '../../hooks/useEngine';
import { usePermission } from '../../hooks/usePermission';
import { formatBytes, joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { chooseDuplicates, listDuplicateSets } from '../../services/cleanup/duplicates';
import { listOldVersions } from '../../services/cleanup/old-versions';
import { sumStoredBytes } from '../../services/cleanup/stored-bytes';
import { listSizedTrash } from '../../services/cleanup/trashed-items';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { selectTint } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useTheme } from '../../ui/useTheme';
import { sumSizes } from '../../utils/bytes';
import type { SpaceSegment } from './SegmentRing';
import { confirmCleanup } from './cleanup-dialogs';
import { SpaceChart } from './SpaceChart';
import { useLocalCopies } from './useLocalCopies';

interface CleanupGroup extends SpaceSegment {
  icon: LucideIcon;
  hint: string;
  isPending?: boolean;
  onPress(): void;
}

function renderGroup({ sizeBytes, ...rowProps }: CleanupGroup) {
  return <SettingsRow key={rowProps.label} {...rowProps} value={formatBytes(sizeBytes)} />;
}

export function CleanupScreen({ navigation }: ScreenProps<'Cleanup'>) {
  const { t } = useTranslation();
  const { categoryTints } = useTheme();
  const { cleanup, localCopies, ports } = useEngine();
  const media = usePermission('media');
  const mediaLocation = usePermission('mediaLocation');
  const { copies, progress, minAgeDays } = useLocalCopies();
  const duplicates = useAsyncQuery(listDuplicateSets)?.flatMap(
    (set) => chooseDuplicates(set).removed,
  );
  const oldVersions = useAsyncQuery(listOldVersions);
  const trash = useAsyncQuery(listSizedTrash);

  useEffect(() => {
    void cleanup.searchDevice();
    return () => cleanup.cancelSearch();
  }, [cleanup, media.status, mediaLocation.status]);

  const [requestMediaAccess] = useAsyncAction(async () => {
    if ((await media.requestPermission()) !== 'denied') await mediaLocation.requestPermission();
  });

  const [addDirectory] = useAsyncAction(async () => {
    const directory = await ports.pickers.pickDirectory();
    if (!directory) return;
    await cleanup.addDirectory(directory.uri);
    showToast(t('cleanup.directoryAdded', { name: directory.name }));
    void cleanup.searchDevice();
  });

  const [clearCache] = useAsyncAction(async () => {
    const text = {
      title: t('cleanup.cache.confirmTitle'),
      message: t('cleanup.cache.confirmMessage'),
    };
    if (!(await confirmCleanup({ ...text, confirmLabel: t('common.clear') }))) return;
    const previousBytes = localCopies.getCacheBytes();
    await localCopies.clearCache();
    showToast(t('cleanup.freed', { freedBytes: previousBytes - localCopies.getCacheBytes() }));
  });

  const deviceGroups: CleanupGroup[] = [
    {
      icon: CloudCheck,
      tone: selectTint(categoryTints, 0),
      label: t('cleanup.local.title'),
      hint: joinDetails(
        t('common.fileCount', { count: copies.length }),
        minAgeDays > 0 && t('cleanup.local.olderThan', { count: minAgeDays }),
      ),
      sizeBytes: sumSizes(copies),
      onPress: () => navigation.navigate('LocalCopies'),
    },
    {
      icon: Eraser,
      tone: selectTint(categoryTints, 2),
      label: t('cleanup.cache.title'),
      hint: t('cleanup.cache.hint'),
      sizeBytes: localCopies.getCacheBytes(),
      onPress: clearCache,
    },
  ];
  const poolGroups = (
    [
      {
        route: 'Duplicates',
        icon: Copy,
        tintIndex: 1,
        label: t('routes.duplicates'),
        items: duplicates,
      },
      {
        route: 'OldVersions',
        icon: FileClock,
        tintIndex: 4,
        label: t('cleanup.versions.title'),
        items: oldVersions,
      },
      { route: 'TrashReview', icon: Trash, tintIndex: 3, label: t('routes.trash'), items: trash },
    ] as const
  ).map(({ route, tintIndex, items, ...group }): CleanupGroup => ({
    ...group,
    tone: selectTint(categoryTints, tintIndex),
    hint: items ? t('common.itemCount', { count: items.length }) : t('common.loading'),
    isPending: !items,
    sizeBytes: sumStoredBytes(items ?? []),
    onPress: () => navigation.navigate(route),
  }));

  return (
    <Screen header={<Header title={t('routes.cleanup')} />}>
      <SpaceChart
        deviceSegments={deviceGroups}
        poolSegments={poolGroups}
        searchProgress={progress}
      />
      {media.status === 'undetermined' && (
        <Notice
          message={t('cleanup.mediaRequest')}
          action={{ label: t('permissions.allow'), onPress: requestMediaAccess }}
        />
      )}
      <PermissionNotice kind="media" />
      {media.status === 'granted' && <PermissionNotice kind="mediaLocation" />}
      <SettingsGroup title={t('cleanup.onDevice')}>
        {deviceGroups.map(renderGroup)}
        <SettingsRow
          icon={FolderSearch}
          tone="neutral"
          label={t('cleanup.addDirectory')}
          hint={t('cleanup.addDirectoryHint')}
          onPress={addDirectory}
        />
      </SettingsGroup>
      <SettingsGroup title={t('cleanup.inPool')} hint={t('cleanup.poolHint')}>
        {poolGroups.map(renderGroup)}
      </SettingsGroup>
    </Screen>
  );
}
