import { spacing } from '../../ui/tokens';
import { useContentWidth } from '../../ui/useContentWidth';

export const CELL_GAP = spacing.xs;
export const HEADING_HEIGHT = 48;

const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_SIZE = 120;

/** `cellHeight` is whole, so that rounding errors do not add up over thousands of rows. */
export function useGridMetrics() {
  const gridWidth = useContentWidth() - 2 * spacing.list;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / TARGET_CELL_SIZE));
  const cellWidth = (gridWidth - (columnCount - 1) * CELL_GAP) / columnCount;
  return { columnCount, cellWidth, cellHeight: Math.round(cellWidth) };
}
