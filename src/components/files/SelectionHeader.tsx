import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { isFile } from '../../services/catalog/items';
import { IconButton } from '../../ui/IconButton';
import { useTheme } from '../../ui/useTheme';
import { SelectionBar, type SelectionProps } from './SelectionBar';
import { useFileActions } from './useFileActions';

/** Replaces a screen's header during a selection. An action that takes effect ends the selection. */
export function SelectionHeader({ selection, items }: SelectionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { offlineFiles } = useEngine().localCopies;
  const actions = useFileActions(selection.endSelection);
  const selectedItems = useMemo(
    () => items.filter(({ id }) => selection.selectedIds.has(id)),
    [items, selection],
  );
  const files = selectedItems.filter(isFile);
  const singleFile = selectedItems.length === 1 ? files[0] : undefined;
  const isEmpty = selectedItems.length === 0;
  const hasOnlyFiles = !isEmpty && files.length === selectedItems.length;
  const areStarred = hasOnlyFiles && files.every(({ starred }) => starred);
  const areOffline = hasOnlyFiles && files.every(({ id }) => offlineFiles.getStatus(id));
  return (
    <SelectionBar selection={selection} items={items} selectedCount={selectedItems.length}>
      <IconButton
        icon={Share2}
        label={t('files.actions.shareFile')}
        disabled={!singleFile}
        onPress={() => singleFile && actions.shareFile(singleFile)}
      />
      <IconButton
        icon={Download}
        label={t('common.saveToPhone')}
        disabled={isEmpty}
        onPress={() => actions.saveToDevice(selectedItems)}
      />
      <IconButton
        icon={areOffline ? CircleOff : CircleArrowDown}
        label={areOffline ? t('files.actions.removeOffline') : t('files.actions.makeOffline')}
        disabled={!hasOnlyFiles}
        onPress={() => actions.toggleOffline(files)}
      />
      <IconButton
        icon={Star}
        tone="warning"
        iconFill={areStarred ? colors.star : undefined}
        label={areStarred ? t('files.actions.unstar') : t('files.actions.star')}
        disabled={!hasOnlyFiles}
        onPress={() => actions.toggleStar(files)}
      />
      <IconButton
        icon={FolderInput}
        tone="accent"
        label={t('common.move')}
        disabled={isEmpty}
        onPress={() => actions.moveItems(selectedItems)}
      />
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('files.actions.trash')}
        disabled={isEmpty}
        onPress={() => actions.trashItems(selectedItems)}
      />
    </SelectionBar>
  );
}
