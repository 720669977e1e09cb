import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FileList } from '../../components/files/FileList';
import { SelectionBar } from '../../components/files/SelectionBar';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useSelection } from '../../hooks/useSelection';
import { formatBytes, joinDetails } from '../../i18n/format';
import type { Catalog } from '../../services/catalog/catalog';
import { listTrash } from '../../services/catalog/trash-bin';
import { TRASH_RETENTION_DAYS } from '../../services/trash/trash';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { sumSizes } from '../../utils/bytes';
import { GuideLink } from '../guide/GuideLink';
import { SelectButton } from './SelectButton';
import { TrashRow } from './TrashRow';
import { useTrashActions } from './useTrashActions';

function queryTrash(catalog: Catalog) {
  const entries = listTrash(catalog);
  return {
    items: entries.flatMap((entry) => catalog.getItem(entry) ?? []),
    totalBytes: sumSizes(entries),
  };
}

export function TrashScreen() {
  const { t } = useTranslation();
  const selection = useSelection();
  const actions = useTrashActions(selection.endSelection);
  const { items, totalBytes } = useCatalogQuery(queryTrash, []);
  const guideLink = <GuideLink topic="trash" variant="icon" />;

  if (items.length === 0) {
    return (
      <Screen header={<Header title={t('routes.trash')} actions={guideLink} />}>
        <EmptyState
          icon={Trash}
          title={t('files.trash.emptyTitle')}
          message={t('files.trash.emptyMessage', { count: TRASH_RETENTION_DAYS })}
        />
      </Screen>
    );
  }

  const selectedItems = items.filter(({ id }) => selection.selectedIds.has(id));
  const header = selection.isActive ? (
    <SelectionBar selection={selection} items={items} selectedCount={selectedItems.length}>
      <IconButton
        icon={RotateCcw}
        tone="accent"
        label={t('common.restore')}
        disabled={selectedItems.length === 0}
        onPress={() => actions.restoreItems(selectedItems)}
      />
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('files.trash.purge')}
        disabled={selectedItems.length === 0}
        onPress={() => actions.purgeItems(selectedItems)}
      />
    </SelectionBar>
  ) : (
    <Header
      title={t('routes.trash')}
      subtitle={joinDetails(
        t('common.itemCount', { count: items.length }),
        formatBytes(totalBytes),
      )}
      actions={
        <>
          {guideLink}
          <SelectButton selection={selection} />
        </>
      }
    />
  );
  const footer = !selection.isActive && (
    <Button
      variant="dangerSecondary"
      icon={Trash}
      label={t('files.trash.purgeAll')}
      disabled={actions.isPurging}
      onPress={() => actions.purgeItems(items)}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FileList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrashRow item={item} selection={selection} />}
        ListHeaderComponent={
          <Notice
            icon={Clock}
            message={t('files.trash.notice', { count: TRASH_RETENTION_DAYS })}
            style={styles.notice}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.sm, marginHorizontal: spacing.list },
});
