import type { PhotoDay } from '../../services/photos/photo-timeline';

/** A heading, or one line of the day's files from `startIndex`. */
export type GridRow =
  { type: 'heading'; day: PhotoDay } | { type: 'files'; day: PhotoDay; startIndex: number };

export interface GridMonth {
  /** The `date` of the month's first row. */
  date: number;
  rowIndex: number;
}

/** Rows have one of two fixed heights, which lets the list jump to any of them. */
export function buildGridRows(days: PhotoDay[], columnCount: number) {
  const rows: GridRow[] = [];
  const headingIndices: number[] = [];
  const months: GridMonth[] = [];
  let monthStart = Infinity;
  for (const day of days) {
    if (day.date < monthStart) {
      monthStart = new Date(day.date).setUTCDate(1);
      months.push({ date: day.date, rowIndex: rows.length });
    }
    headingIndices.push(rows.length);
    rows.push({ type: 'heading', day });
    for (let startIndex = 0; startIndex < day.files.length; startIndex += columnCount) {
      rows.push({ type: 'files', day, startIndex });
    }
  }
  return { rows, headingIndices, months };
}

export function getRowKey(row: GridRow): string {
  return `${row.day.date}/${row.type === 'files' ? row.startIndex : row.type}`;
}
