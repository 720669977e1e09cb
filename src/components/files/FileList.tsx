import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomClearance } from '../../ui/bottom-layout';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { ListCell, RowCountContext } from './ListCell';

const SAMPLE_ROW_COUNT = 100;
/** Anchoring would scroll a row that is inserted at the top out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface FileListProps<T> extends FlashListProps<T> {
  data: readonly T[];
  ref?: Ref<FlashListRef<T> | null>;
}

/**
 * A FlashList for any number of rows. FlashList positions a row of an unmeasured type at 200 px and
 * corrects only a few hundred rows in each pass, which leaves a long list blank after a jump. So it
 * gets just a sample of the last row type until it has measured one.
 */
export function FileList<T>({
  ref,
  data,
  contentContainerStyle,
  onRefresh,
  refreshing,
  ...props
}: FileListProps<T>) {
  const { getItemType, onLoad, onCommitLayoutEffect } = props;
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh ?? undefined, refreshing ?? false);
  const listRef = useRef<FlashListRef<T>>(null);
  useImperativeHandle<FlashListRef<T> | null, FlashListRef<T> | null>(ref, () => listRef.current);

  const { lastType, firstIndexOfLastType, sampleRows } = useMemo(() => {
    const lastRow = data.at(-1);
    const type = lastRow === undefined ? null : getItemType?.(lastRow, data.length - 1);
    const firstIndex = data.findIndex((row, index) => getItemType?.(row, index) === type);
    const rows = data.slice(0, firstIndex + SAMPLE_ROW_COUNT);
    return { lastType: type, firstIndexOfLastType: firstIndex, sampleRows: rows };
  }, [data, getItemType]);
  const [measuredType, setMeasuredType] = useState<typeof lastType>(null);
  const listedRows = measuredType === lastType ? data : sampleRows;

  function updateMeasuredType() {
    if (measuredType === lastType) return;
    const isMeasured = (index: number) =>
      index >= firstIndexOfLastType && listRef.current?.getLayout(index)?.isHeightMeasured;
    if (sampleRows.some((_, index) => isMeasured(index))) setMeasuredType(lastType);
  }

  return (
    <RowCountContext value={listedRows.length}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...props}
        ref={listRef}
        data={listedRows}
        refreshControl={refreshControl}
        CellRendererComponent={ListCell}
        contentContainerStyle={StyleSheet.flatten([{ paddingBottom }, contentContainerStyle])}
        onLoad={(info) => {
          updateMeasuredType();
          onLoad?.(info);
        }}
        onCommitLayoutEffect={() => {
          updateMeasuredType();
          onCommitLayoutEffect?.();
        }}
      />
    </RowCountContext>
  );
}
