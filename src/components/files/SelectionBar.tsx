import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Selection } from '../../hooks/useSelection';
import type { Item } from '../../services/catalog/items';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

export interface SelectionProps {
  selection: Selection;
  /** Every item that can be selected. */
  items: readonly Item[];
}

interface SelectionBarProps extends SelectionProps {
  selectedCount: number;
  /** The action buttons. */
  children: ReactNode;
}

export function SelectionBar({ selection, items, selectedCount, children }: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const areAllSelected = selectedCount > 0 && selectedCount === items.length;
  return (
    <View>
      <View style={styles.titleRow}>
        <IconButton
          icon={X}
          iconSize={24}
          label={t('files.selection.cancel')}
          onPress={selection.endSelection}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="bar"
          maxFontSizeMultiplier={1.5}
          style={layoutStyles.fill}
        >
          {t('common.selectedCount', { count: selectedCount })}
        </Text>
        <Button
          variant="ghost"
          size="small"
          label={areAllSelected ? t('files.selection.selectNone') : t('common.selectAll')}
          onPress={() => selection.selectItems(areAllSelected ? [] : items.map(({ id }) => id))}
          style={styles.selectAll}
        />
      </View>
      <View role="toolbar" style={styles.actions}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: 10,
  },
  selectAll: { maxWidth: '45%' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    minHeight: 48,
    marginHorizontal: spacing.list,
    marginBottom: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
