import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFolderStats } from '../../hooks/useFolderStats';
import type { Folder } from '../../services/catalog/model';
import { TileGradient } from '../../ui/Gradient';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { formatFolderStats, getFolderName } from './folder-text';
import { FolderIcon, useFolderTint } from './FolderIcon';
import { getItemPressProps } from './item-press';
import { ItemMenuButton } from './ItemMenuButton';
import { SelectionOutline } from './SelectionOutline';
import { useItemInteraction, type ItemProps } from './useItemInteraction';

export const FolderTile = memo(function FolderTile({
  folder,
  ...itemProps
}: ItemProps<Folder> & { folder: Folder }) {
  // Re-renders the formatted stats when the language changes.
  useTranslation();
  const styles = useStyles();
  const tint = useFolderTint(folder.id);
  const stats = useFolderStats(folder.id);
  const interaction = useItemInteraction(folder, itemProps);
  return (
    <View style={layoutStyles.fill}>
      <Touchable {...getItemPressProps(folder.id, interaction)} style={styles.tile}>
        <TileGradient color={tint.color} />
        <FolderIcon folderId={folder.id} />
        <View style={styles.text}>
          <Text variant="row" numberOfLines={2}>
            {getFolderName(folder)}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {formatFolderStats(stats)}
          </Text>
        </View>
        {itemProps.selection?.selectedIds.has(folder.id) && (
          <SelectionOutline radius={radii.card} />
        )}
      </Touchable>
      <ItemMenuButton item={folder} {...interaction} style={styles.menu} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.lg,
    minHeight: 140,
    padding: spacing.list,
    paddingEnd: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  text: { gap: 2 },
  menu: { top: spacing.list, end: spacing.sm },
}));
