import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/tokens';
import { CELL_GAP, useGridMetrics } from './useGridMetrics';

const ROW_COUNT = 4;

export function PhotoGridSkeleton() {
  const { columnCount, cellWidth, cellHeight } = useGridMetrics();
  return (
    <Skeleton style={styles.grid}>
      <View style={styles.heading}>
        <SkeletonBlock width="40%" height={16} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <SkeletonBlock
              key={columnIndex}
              width={cellWidth}
              height={cellHeight}
              radius={radii.control}
              rowIndex={rowIndex}
            />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: CELL_GAP },
});
