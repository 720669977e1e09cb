import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from './layout-styles';

export function splitIntoRows<T>(items: T[], columnCount: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

interface TileRowProps {
  columnCount: number;
  gap: number;
  style?: StyleProp<ViewStyle>;
  children: ReactElement[];
}

/** One row of a grid. Empty cells keep the tiles of a partial row at the column width. */
export function TileRow({ columnCount, gap, style, children }: TileRowProps) {
  return (
    <View style={[styles.row, { gap }, style]}>
      {children}
      {Array.from({ length: columnCount - children.length }, (_, index) => (
        <View key={index} style={layoutStyles.fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
