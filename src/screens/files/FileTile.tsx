import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileIndicators } from '../../components/files/FileIndicators';
import { FileName } from '../../components/files/FileName';
import { areFilePropsEqual } from '../../components/files/file-props';
import { getItemPressProps } from '../../components/files/item-press';
import { ItemMenuButton } from '../../components/files/ItemMenuButton';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { SelectionOutline } from '../../components/files/SelectionOutline';
import { useItemInteraction, type ItemProps } from '../../components/files/useItemInteraction';
import { formatBytes, formatShortDate, joinDetails } from '../../i18n/format';
import type { FileItem } from '../../services/catalog/model';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';

export const FileTile = memo(function FileTile({
  file,
  ...itemProps
}: ItemProps<FileItem> & { file: FileItem }) {
  // Re-renders the formatted details when the language changes.
  useTranslation();
  const styles = useStyles();
  const interaction = useItemInteraction(file, itemProps);
  return (
    <View style={layoutStyles.fill}>
      <Touchable {...getItemPressProps(file.id, interaction)} style={styles.tile}>
        <FileThumbnail file={file} radius={0} iconSize={40} style={styles.picture} />
        <View style={styles.text}>
          <FileName name={file.name} variant="small" />
          <Text
            variant="badge"
            weight={500}
            color="secondary"
            numberOfLines={2}
            style={styles.details}
          >
            {joinDetails(formatBytes(file.sizeBytes), formatShortDate(file.modifiedAt))}
          </Text>
          <View style={styles.indicators}>
            <FileIndicators file={file} />
          </View>
        </View>
        {itemProps.selection?.selectedIds.has(file.id) && <SelectionOutline radius={radii.sheet} />}
      </Touchable>
      <ItemMenuButton item={file} {...interaction} style={styles.menu} />
    </View>
  );
}, areFilePropsEqual);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picture: { aspectRatio: 10 / 7 },
  text: { flexGrow: 1, padding: spacing.md, paddingTop: 10 },
  details: { flexGrow: 1 },
  indicators: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
    marginTop: 6,
    marginEnd: spacing.list,
    overflow: 'hidden',
  },
  menu: { bottom: 0, end: 2 },
}));
