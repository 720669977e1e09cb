import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';

export type DateFilter = 'any' | 'today' | 'week' | 'month' | 'thisYear' | 'lastYear' | 'older';

/** Epoch milliseconds. `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** In the device's time zone. Undefined for `any`. */
export function getTimeRange(filter: DateFilter, now: number): TimeRange | undefined {
  const getDayStart = (dayOffset: number) => addDays(startOfDay(now), dayOffset).getTime();
  const getYearStart = (yearOffset: number) => addYears(startOfYear(now), yearOffset).getTime();
  return {
    any: undefined,
    today: { start: getDayStart(0), end: getDayStart(1) },
    week: { start: getDayStart(-6), end: getDayStart(1) },
    month: { start: getDayStart(-29), end: getDayStart(1) },
    thisYear: { start: getYearStart(0), end: getYearStart(1) },
    lastYear: { start: getYearStart(-1), end: getYearStart(0) },
    older: { start: -Infinity, end: getYearStart(-1) },
  }[filter];
}
