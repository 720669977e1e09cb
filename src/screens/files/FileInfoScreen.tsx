import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileDetails } from '../../components/files/FileDetails';
import { FileIndicators } from '../../components/files/FileIndicators';
import { showItemActions } from '../../components/files/ItemActionsSheet';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { useFileActions } from '../../components/files/useFileActions';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useFile } from '../../hooks/useFile';
import { isolateText } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout-styles';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { GuideLink } from '../guide/GuideLink';
import { useTrashActions } from './useTrashActions';

export function FileInfoScreen({ route, navigation }: ScreenProps<'FileInfo'>) {
  const { t } = useTranslation();
  const file = useFile(route.params.fileId);
  const isTrashed = useCatalogQuery((catalog) => file && catalog.isFileTrashed(file), [file]);
  const actions = useFileActions();
  const trashActions = useTrashActions();

  if (!file) {
    return (
      <Screen header={<Header title={t('files.info.title')} />}>
        <EmptyState
          icon={FileX}
          title={t('files.info.removedTitle')}
          message={t('errors.fileRemoved')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const headerActions = !isTrashed && (
    <>
      <IconButton
        variant="card"
        icon={Share2}
        label={t('files.actions.shareFile')}
        onPress={() => actions.shareFile(file)}
      />
      <IconButton
        variant="card"
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => showItemActions(file)}
      />
    </>
  );
  const footer = (
    <Button
      icon={Download}
      label={t('common.saveToPhone')}
      onPress={() => actions.saveToDevice([file])}
    />
  );

  return (
    <Screen
      header={<Header title={t('files.info.title')} actions={headerActions} />}
      footer={footer}
    >
      <Card style={styles.summary}>
        <FileThumbnail file={file} size={64} />
        <View style={layoutStyles.fill}>
          <Text variant="subtitle">{isolateText(file.name)}</Text>
          <View style={styles.indicators}>
            <FileIndicators file={file} />
          </View>
        </View>
      </Card>
      {isTrashed && (
        <Notice
          tone="warning"
          message={t('files.info.inTrash')}
          action={{ label: t('common.restore'), onPress: () => trashActions.restoreItems([file]) }}
        />
      )}
      <FileDetails file={file} />
      <GuideLink topic="versions" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6 },
});
