import FileX from 'lucide-react-native/icons/file-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileList } from '../../components/files/FileList';
import { FileName } from '../../components/files/FileName';
import { formatFolderPath } from '../../components/files/folder-text';
import { ItemIcon } from '../../components/files/ItemIcon';
import { useEngine } from '../../hooks/useEngine';
import { translateErrorInfo } from '../../i18n/errors';
import type { ScreenProps } from '../../navigation/routes';
import { getParentId } from '../../services/catalog/folders';
import type { RestoreEntry } from '../../services/restore/restore-log';
import { Header } from '../../ui/Header';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';
import { CATEGORY_STYLES } from './report-categories';

/** Lists one category as it was when the screen opened. Only a non-empty category links here. */
export function RestoreReportScreen({ route }: ScreenProps<'RestoreReport'>) {
  const { t } = useTranslation();
  const { log } = useEngine().restore;
  const { category } = route.params;
  const entries = useMemo(
    () =>
      log.listEntries(({ state, savedName }) =>
        category === 'renamed' ? savedName !== undefined : state === category,
      ),
    [log, category],
  );
  const header = (
    <Header
      title={t(CATEGORY_STYLES[category].labelKey)}
      subtitle={t('common.itemCount', { count: entries.length })}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FileList
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </Screen>
  );
}

function EntryRow({ entry }: { entry: RestoreEntry }) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const item = catalog.getItem(entry);
  return (
    <View accessible style={styles.row}>
      {item ? <ItemIcon item={item} /> : <IconTile icon={FileX} tone="neutral" />}
      <View style={layoutStyles.rowText}>
        <FileName name={entry.name} />
        <Hint text={item && formatFolderPath(catalog, getParentId(item))} />
        {entry.savedName !== undefined && (
          <Text variant="detail" color="warning">
            {t('transfers.status.savedAs', { name: entry.savedName })}
          </Text>
        )}
        {entry.error && (
          <Text variant="detail" color="danger">
            {translateErrorInfo(entry.error)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingVertical: 14, paddingHorizontal: spacing.list },
});
