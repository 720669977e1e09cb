import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Files from 'lucide-react-native/icons/files';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileList } from '../../components/files/FileList';
import { FolderIcon } from '../../components/files/FolderIcon';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { isolateText } from '../../i18n/bidi';
import { translateError } from '../../i18n/errors';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { isEngineError } from '../../services/common/errors';
import { listRestoreSources, sumSourceStats } from '../../services/restore/restore-sources';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { showMessageDialog } from '../../ui/dialogs';
import { IconTile } from '../../ui/IconTile';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { toggleMember } from '../../utils/sets';
import { AwaitedAccountGroup } from './AwaitedAccounts';
import { chooseDestination } from './choose-destination';
import { SourceRow } from './SourceRow';

export function RestoreSelection({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const sources = useCatalogQuery(listRestoreSources, []);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedSources = sources.filter(({ folder }) => !excludedIds.has(folder.id));
  const isWholePool = selectedSources.length === sources.length;
  const { fileCount, sizeBytes } = sumSourceStats(selectedSources);

  function toggleWholePool() {
    setExcludedIds(new Set(isWholePool ? sources.map(({ folder }) => folder.id) : []));
  }

  const [startRestore, isStarting] = useAsyncAction(async () => {
    const items = selectedSources.flatMap((source) => source.items);
    const destination = await chooseDestination(engine, items);
    if (!destination) return;
    await engine.restore.startRestore(items, destination).catch((error: unknown) => {
      if (!isEngineError(error, 'deviceFull')) throw error;
      const title = t('disconnect.noRoomTitle');
      void showMessageDialog({
        icon: HardDrive,
        tone: 'warning',
        title,
        message: translateError(error),
      });
    });
  });

  const listHeader = (
    <>
      <View style={styles.intro}>
        <PoolStatusNotice />
        <AwaitedAccountGroup />
        <Section title={t('restore.select')} />
      </View>
      <SourceRow
        icon={<Logo size={44} />}
        label={t('restore.wholePool')}
        stats={sumSourceStats(sources)}
        isChecked={isWholePool}
        onPress={toggleWholePool}
      />
    </>
  );
  const footer = (
    <Button
      icon={CloudDownload}
      label={
        fileCount > 0 ? t('restore.start', { count: fileCount, sizeBytes }) : t('common.restore')
      }
      disabled={fileCount === 0}
      isPending={isStarting}
      onPress={startRestore}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FileList
        data={sources}
        extraData={excludedIds}
        keyExtractor={({ folder }) => folder.id}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.listHeader}
        renderItem={({ item: { folder, stats } }) => {
          const isRoot = folder.id === ROOT_FOLDER_ID;
          return (
            <SourceRow
              icon={
                isRoot ? (
                  <IconTile icon={Files} tone="neutral" />
                ) : (
                  <FolderIcon folderId={folder.id} />
                )
              }
              label={isRoot ? t('restore.looseFiles') : isolateText(folder.name)}
              stats={stats}
              isChecked={!excludedIds.has(folder.id)}
              onPress={() => setExcludedIds(toggleMember(excludedIds, folder.id))}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.list,
  },
  listHeader: { paddingBottom: spacing.sm },
});
