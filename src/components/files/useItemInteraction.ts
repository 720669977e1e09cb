import type { Selection } from '../../hooks/useSelection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isFile, type Item } from '../../services/catalog/items';
import type { ItemInteraction } from './item-press';
import { showItemActions } from './ItemActionsSheet';

export interface ItemProps<T extends Item> {
  selection?: Selection;
  /** By default a file opens in Preview and a folder in the Files tab. */
  onPress?: (item: T) => void;
}

export function useItemInteraction<T extends Item>(
  item: T,
  { selection, onPress }: ItemProps<T>,
): ItemInteraction {
  const navigation = useAppNavigation();

  function openItem() {
    const { id } = item;
    if (onPress) onPress(item);
    else if (isFile(item)) navigation.navigate('Preview', { fileId: id });
    else navigation.navigate('Tabs', { screen: 'Files', params: { folderId: id } }, { pop: true });
  }

  const onSelect = selection && (() => selection.toggleItem(item.id));
  return { selection, onOpen: openItem, onOpenMenu: () => showItemActions(item, { onSelect }) };
}
