import type { PhotoDay } from '../../services/photos/photo-timeline';
import { concatArrays } from '../../utils/arrays';

/** A heading, or one line of the day's files from `startIndex`. */
export type GridRow =
  { type: 'heading'; day: PhotoDay } | { type: 'files'; day: PhotoDay; startIndex: number };

export interface GridMonth {
  /** The `date` of the month's first row. */
  date: number;
  rowIndex: number;
}

/** A day keeps its identity until its files change, so a new photo rebuilds only its own day. */
const cachedRowsByDay = new WeakMap<PhotoDay, { columnCount: number; rows: GridRow[] }>();

function getDayRows(day: PhotoDay, columnCount: number): GridRow[] {
  const cached = cachedRowsByDay.get(day);
  if (cached?.columnCount === columnCount) return cached.rows;
  const rows: GridRow[] = [{ type: 'heading', day }];
  for (let startIndex = 0; startIndex < day.files.length; startIndex += columnCount) {
    rows.push({ type: 'files', day, startIndex });
  }
  cachedRowsByDay.set(day, { columnCount, rows });
  return rows;
}

/** Rows have one of two fixed heights, which lets the list jump to any of them. */
export function buildGridRows(days: PhotoDay[], columnCount: number) {
  const rowGroups: GridRow[][] = [];
  const headingIndices: number[] = [];
  const months: GridMonth[] = [];
  let rowCount = 0;
  let monthStart = Infinity;
  for (const day of days) {
    if (day.date < monthStart) {
      monthStart = new Date(day.date).setUTCDate(1);
      months.push({ date: day.date, rowIndex: rowCount });
    }
    const dayRows = getDayRows(day, columnCount);
    headingIndices.push(rowCount);
    rowGroups.push(dayRows);
    rowCount += dayRows.length;
  }
  return { rows: concatArrays(rowGroups), headingIndices, months };
}

export function getRowKey(row: GridRow): string {
  return `${row.day.date}/${row.type === 'files' ? row.startIndex : row.type}`;
}
