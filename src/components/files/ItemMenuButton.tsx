import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Item } from '../../services/catalog/items';
import { CheckIndicator } from '../../ui/Checkbox';
import { IconButton } from '../../ui/IconButton';
import { sizes } from '../../ui/tokens';
import type { ItemInteraction } from './item-press';

interface ItemMenuButtonProps extends Omit<ItemInteraction, 'onOpen'> {
  item: Item;
  /** The absolute position over the item, of which the button must be a sibling. */
  style: StyleProp<ViewStyle>;
}

/** During a selection it is a check mark that lets presses through to the item. */
export function ItemMenuButton({ item, selection, onOpenMenu, style }: ItemMenuButtonProps) {
  const { t } = useTranslation();
  if (selection?.isActive) {
    return (
      <View style={[styles.frame, styles.check, style]}>
        <CheckIndicator isChecked={selection.selectedIds.has(item.id)} />
      </View>
    );
  }
  if (!onOpenMenu) return null;
  return (
    <View style={[styles.frame, style]}>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        tone="neutral"
        label={t('common.moreActionsFor', { name: item.name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  check: { pointerEvents: 'none' },
});
