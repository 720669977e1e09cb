import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { FileList } from '../../components/files/FileList';
import type { Selection } from '../../hooks/useSelection';
import type { PhotoDay } from '../../services/photos/photo-timeline';
import { spacing } from '../../ui/tokens';
import { DayHeading } from './DayHeading';
import { buildGridRows, getRowKey, type GridRow } from './grid-rows';
import { MonthScrubber } from './MonthScrubber';
import { PhotoCell } from './PhotoCell';
import { CELL_GAP, useGridMetrics } from './useGridMetrics';

/** A shorter grid takes a swipe or two to scroll through. */
const MIN_SCRUBBER_ROW_COUNT = 12;

const getRowType = (row: GridRow) => row.type;

export function PhotoGrid({ days, selection }: { days: PhotoDay[]; selection: Selection }) {
  const { columnCount, cellWidth, cellHeight } = useGridMetrics();
  const { rows, headingIndices, months } = useMemo(
    () => buildGridRows(days, columnCount),
    [days, columnCount],
  );
  const listRef = useRef<FlashListRef<GridRow>>(null);
  // A store, so that scrolling re-renders only the scrubber.
  const [monthIndexStore] = useState(() => createStore(() => 0));
  const restoredCellHeightRef = useRef(cellHeight);

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) =>
      row.type === 'heading' ? (
        <DayHeading day={row.day} selection={selection} />
      ) : (
        <View style={[styles.row, { height: cellHeight + CELL_GAP }]}>
          {row.day.files
            .slice(row.startIndex, row.startIndex + columnCount)
            .map((file, columnIndex) => (
              // Keyed by column, so that a recycled row reuses its cells.
              <PhotoCell key={columnIndex} file={file} width={cellWidth} selection={selection} />
            ))}
        </View>
      ),
    [selection, columnCount, cellWidth, cellHeight],
  );

  function trackMonth({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const getMonthOffset = (monthIndex: number) =>
      listRef.current?.getLayout(months[monthIndex]?.rowIndex ?? 0)?.y ?? Infinity;
    const topMonthIndex = Math.max(
      0,
      months.findLastIndex((_, index) => getMonthOffset(index) <= contentOffset.y + 1),
    );
    // The last months may be too short to reach the top, so the end keeps the one that was chosen.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    monthIndexStore.setState((index) => (isAtEnd ? Math.max(index, topMonthIndex) : topMonthIndex));
  }

  function scrollToMonth(monthIndex: number) {
    monthIndexStore.setState(monthIndex);
    // `scrollToIndex` leaves the list blank after a long jump.
    const offset = listRef.current?.getLayout(months[monthIndex]?.rowIndex ?? 0)?.y ?? 0;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  /** A new cell height remounts the list, which can scroll once it has laid out its last row. */
  function restoreMonth() {
    if (restoredCellHeightRef.current === cellHeight) return;
    if (!listRef.current?.getLayout(rows.length - 1)) return;
    restoredCellHeightRef.current = cellHeight;
    scrollToMonth(monthIndexStore.getState());
  }

  return (
    <>
      <FileList
        // The list keeps the heights that it has measured.
        key={cellHeight}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={headingIndices}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={restoreMonth}
        onScroll={({ nativeEvent }) => trackMonth(nativeEvent)}
      />
      {months.length > 1 && rows.length >= MIN_SCRUBBER_ROW_COUNT && (
        <MonthScrubber months={months} indexStore={monthIndexStore} onSelect={scrollToMonth} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingBottom: CELL_GAP,
    paddingHorizontal: spacing.list,
  },
});
