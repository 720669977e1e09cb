import { t } from 'i18next';
import { KIB } from '../utils/bytes';
import { isolateLeftToRight, isolateText } from './bidi';
import { localeStore } from './locale-store';

export const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** Constructing an Intl formatter is slow on Hermes, so each is built once for each locale. */
function createFormatterCache<Options, Formatter>(
  Constructor: new (tag: string, options: Options) => Formatter,
) {
  const formatters = new Map<string, Formatter>();
  return (options: Options): Formatter => {
    const { formatTag } = localeStore.getState();
    const key = formatTag + JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Constructor(formatTag, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const getNumberFormatter = createFormatterCache(Intl.NumberFormat);
const getDateFormatter = createFormatterCache(Intl.DateTimeFormat);

export function formatNumber(value: number, maximumFractionDigits = 1): string {
  return getNumberFormatter({ maximumFractionDigits }).format(value);
}

/** `fraction` is from 0 to 1. Only 1 reads as 100%. */
export function formatPercent(fraction: number): string {
  const shownFraction = fraction >= 1 ? 1 : Math.min(fraction || 0, 0.99);
  return isolateText(getNumberFormatter({ style: 'percent' }).format(shownFraction));
}

/** "1/2" */
export function formatRatio(numerator: number, denominator: number): string {
  return isolateLeftToRight(`${formatNumber(numerator)}/${formatNumber(denominator)}`);
}

const SIZE_UNITS = [
  { key: 'format.terabytes', byteCount: KIB ** 4, maxFractionDigits: 2 },
  { key: 'format.gigabytes', byteCount: KIB ** 3, maxFractionDigits: 2 },
  { key: 'format.megabytes', byteCount: KIB ** 2, maxFractionDigits: 1 },
  { key: 'format.kilobytes', byteCount: KIB, maxFractionDigits: 1 },
] as const;

/** "512 bytes", "4.2 MB", "7.36 GB". A kilobyte is 1,024 bytes, as the providers count it. */
export function formatBytes(byteCount: number): string {
  // Rounding first shows 1,023.9 KB as 1 MB instead of 1,024 KB.
  const unit = SIZE_UNITS.find(
    (candidate) => Math.round((byteCount * KIB) / candidate.byteCount) >= KIB,
  );
  if (!unit) return isolateText(t('format.bytes', { count: Math.round(byteCount) }));
  const amount = byteCount / unit.byteCount;
  const integerDigitCount = String(Math.floor(amount)).length;
  const fractionDigits = Math.min(unit.maxFractionDigits, Math.max(0, 3 - integerDigitCount));
  return isolateText(t(unit.key, { amount: formatNumber(amount, fractionDigits) }));
}

export function formatSpeed(bytesPerSecond: number): string {
  const speed = t('format.speed', { sizeBytes: bytesPerSecond });
  return isolateText(speed.replace('/', `/${WORD_JOINER}`));
}

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  day: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** `time` is in epoch milliseconds. `timeZone` defaults to the device's. */
export function formatDate(
  time: number,
  style: keyof typeof DATE_STYLES = 'date',
  timeZone?: 'UTC',
): string {
  // Months and years are grouped by the Gregorian calendar, which is not Persian's default.
  const options = { ...DATE_STYLES[style], timeZone, calendar: 'gregory' };
  return isolateText(getDateFormatter(options).format(time));
}

/** Omits the year of a date in the current year. */
export function formatShortDate(time: number, now = Date.now()): string {
  const isCurrentYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatDate(time, isCurrentYear ? 'day' : 'date');
}

/** "just now", "5 minutes ago", and the date after a week. A future `time` reads as "just now". */
export function formatRelativeTime(time: number, now = Date.now()): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return t('format.justNow');
  if (elapsedMs < HOUR_MS)
    return t('format.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS) return t('format.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  if (elapsedMs < WEEK_MS) return t('format.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  return formatShortDate(time, now);
}

function splitDuration(durationMs: number) {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** An estimate: "45 sec", "12 min", "2 hr 5 min", "3 days". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.max(durationMs, SECOND_MS));
  if (durationMs >= 2 * DAY_MS)
    return t('common.dayCount', { count: Math.round(durationMs / DAY_MS) });
  if (hours > 0) return t('format.hoursAndMinutes', { hours, minutes });
  return minutes > 0 ? t('format.minutes', { minutes }) : t('format.seconds', { seconds });
}

/** A playback position: "3:07", "1:02:09". */
export function formatPlaybackTime(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const fields = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  const digits = fields.map((field, index) =>
    getNumberFormatter({ minimumIntegerDigits: index === 0 ? 1 : 2 }).format(field),
  );
  return isolateLeftToRight(digits.join(':'));
}

/** "A, B and C" */
export function formatList(items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length <= 1) return isolateText(last);
  const others = items.slice(0, -1).map(isolateText).join(t('format.listSeparator'));
  return t('format.list', { others, last });
}

/** Fits a line of a list row at a font scale of 200%. */
const MAX_UNBROKEN_LENGTH = 14;
/** The year, month or day of a CJK date, which can otherwise break at any character. */
const CJK_DATE_FIELD = /(\d)([年月日년월일])/g;

function preventLineBreaks(text: string): string {
  if (text.length > MAX_UNBROKEN_LENGTH) return text;
  return text
    .replaceAll(' ', NO_BREAK_SPACE)
    .replace(CJK_DATE_FIELD, `$1${WORD_JOINER}$2${WORD_JOINER}`);
}

/** "4 MB · Jan 7", which wraps between short details. Falsy entries are left out. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details
    .flatMap((detail) => (detail ? [isolateText(preventLineBreaks(detail))] : []))
    .join(' · ');
}
