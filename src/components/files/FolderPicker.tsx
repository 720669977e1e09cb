import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { ROOT_FOLDER_ID, type Folder } from '../../services/catalog/model';
import { listSortedSubfolders, type SortOrder } from '../../services/catalog/sorting';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet, type SheetHandle } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import { Breadcrumbs } from './Breadcrumbs';
import { formatFolderStats } from './folder-text';
import { showNewFolderDialog } from './item-dialogs';
import { ItemRow } from './ItemRow';

const NAME_ORDER: SortOrder = { sortField: 'name', sortDescending: false };

interface FolderPickerProps {
  title: string;
  confirmLabel: string;
  initialFolderId?: string;
  /** Hidden along with their descendants. */
  excludedFolderIds?: readonly string[];
  /** Runs after the sheet has closed. */
  onPick: (folderId: string) => void;
  onClose: () => void;
}

export function FolderPicker({
  title,
  confirmLabel,
  initialFolderId = ROOT_FOLDER_ID,
  excludedFolderIds,
  onPick,
  onClose,
}: FolderPickerProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const sheetRef = useRef<SheetHandle>(null);
  const [openFolderId, setOpenFolderId] = useState(initialFolderId);
  const folderId = catalog.isFolderWritable(openFolderId) ? openFolderId : ROOT_FOLDER_ID;
  const subfolders = useCatalogQuery(() => {
    const excludedIds = new Set(excludedFolderIds);
    const folders = listSortedSubfolders(catalog, folderId, NAME_ORDER);
    return folders.filter(({ id }) => !excludedIds.has(id));
  }, [folderId, excludedFolderIds]);

  async function createSubfolder() {
    const folder = await showNewFolderDialog(catalog, folderId);
    if (folder) setOpenFolderId(folder.id);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={FolderPlus}
        label={t('common.newFolder')}
        onPress={createSubfolder}
      />
      <Button
        label={confirmLabel}
        onPress={() => sheetRef.current?.close(() => onPick(folderId))}
      />
    </ButtonRow>
  );

  return (
    <Sheet ref={sheetRef} hasOwnList title={title} footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <Breadcrumbs path={catalog.tree.getPath(folderId)} onOpenFolder={setOpenFolderId} />
        <BottomSheetFlatList
          key={folderId}
          data={subfolders}
          keyExtractor={(folder: Folder) => folder.id}
          renderItem={({ item }: { item: Folder }) => (
            <ItemRow
              item={item}
              details={formatFolderStats(catalog.getFolderStats(item.id))}
              onOpen={() => setOpenFolderId(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={FolderOpen}
              title={t('files.picker.emptyTitle')}
              message={t('files.picker.emptyMessage')}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.gutter - spacing.list },
});
