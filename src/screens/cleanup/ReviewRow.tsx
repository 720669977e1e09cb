import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileName } from '../../components/files/FileName';
import { ItemIcon } from '../../components/files/ItemIcon';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isFile, type Item } from '../../services/catalog/items';
import { CheckIndicator } from '../../ui/Checkbox';
import { Text } from '../../ui/Text';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ReviewRowProps {
  /** Provides the thumbnail, and the preview that a long press opens. */
  item: Item | undefined;
  name: string;
  details: string;
  /** Follows `details`. */
  badges?: ReactNode;
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ReviewRow({
  item,
  name,
  details,
  badges,
  role,
  isChecked,
  ...pressProps
}: ReviewRowProps) {
  const navigation = useAppNavigation();
  const openPreview =
    item && isFile(item)
      ? () => navigation.navigate('Preview', { fileId: item.id, siblings: [item.id] })
      : undefined;
  return (
    <Touchable
      {...pressProps}
      role={role}
      aria-checked={isChecked}
      onLongPress={openPreview}
      style={styles.row}
    >
      {item && <ItemIcon item={item} />}
      <View style={layoutStyles.rowText}>
        <FileName name={name} />
        <View style={styles.details}>
          <Text variant="detail" color="secondary" numberOfLines={2} style={styles.detailsText}>
            {details}
          </Text>
          {badges}
        </View>
      </View>
      <CheckIndicator isChecked={isChecked} isRound={role === 'radio'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 13,
    paddingHorizontal: spacing.list,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  detailsText: { maxWidth: '100%' },
});
