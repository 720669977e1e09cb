import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from './layout-styles';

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
