import type { PressableProps } from 'react-native';
import type { Selection } from '../../hooks/useSelection';

export interface ItemInteraction {
  /** While it is active, a press toggles the item instead of opening it. */
  selection?: Selection;
  onOpen: () => void;
  onOpenMenu?: () => void;
}

export type ItemPressProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'onPress' | 'onLongPress'
>;

export function getItemPressProps(
  itemId: string,
  { selection, onOpen, onOpenMenu }: ItemInteraction,
): ItemPressProps {
  if (!selection?.isActive) return { onPress: onOpen, onLongPress: onOpenMenu };
  return {
    role: 'checkbox',
    'aria-checked': selection.selectedIds.has(itemId),
    onPress: () => selection.toggleItem(itemId),
  };
}
