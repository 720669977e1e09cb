import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Item } from '../../services/catalog/items';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import type { TextRange } from '../../utils/text-range';
import { FileName } from './FileName';
import { getItemPressProps, type ItemInteraction } from './item-press';
import { ItemIcon } from './ItemIcon';
import { ItemMenuButton } from './ItemMenuButton';

export interface ItemRowProps extends ItemInteraction {
  item: Item;
  nameHighlights?: readonly TextRange[];
  details: string;
  /** Follows `details` on the same line, or wraps below it. */
  indicators?: ReactNode;
  /** Replaces the menu button. */
  trailing?: ReactNode;
  /** An extra line below the details. */
  children?: ReactNode;
}

/** The layout of a file or a folder in a list. It includes the list's side margin. */
export function ItemRow({
  item,
  nameHighlights,
  details,
  indicators,
  trailing,
  children,
  ...interaction
}: ItemRowProps) {
  const styles = useStyles();
  const isSelected = interaction.selection?.selectedIds.has(item.id);
  return (
    <View style={styles.row}>
      <Touchable
        {...getItemPressProps(item.id, interaction)}
        style={[styles.body, !trailing && styles.bodyUnderMenu, isSelected && styles.selectedBody]}
      >
        <ItemIcon item={item} />
        <View style={layoutStyles.rowText}>
          <FileName name={item.name} highlights={nameHighlights} />
          <View style={styles.details}>
            <Text variant="detail" color="secondary" numberOfLines={2} style={layoutStyles.shrink}>
              {details}
            </Text>
            {indicators && <View style={styles.indicators}>{indicators}</View>}
          </View>
          {children}
        </View>
      </Touchable>
      {trailing || <ItemMenuButton item={item} {...interaction} style={styles.menu} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.row,
  },
  bodyUnderMenu: { paddingEnd: sizes.touchTarget + spacing.xs },
  selectedBody: { backgroundColor: tones.accent.wash },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    rowGap: 2,
    minHeight: 20,
  },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  menu: { top: 0, bottom: 0, end: spacing.sm },
}));
