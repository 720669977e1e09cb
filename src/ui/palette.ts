export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** A colour's value in each mode. */
export interface ColorPair {
  light: string;
  dark: string;
}

export const SURFACES = {
  light: { page: '#F7F8FC', card: WHITE, inset: '#F1F3F9', line: '#E5E7EB', toast: '#1A1F36' },
  dark: { page: '#0D0F1A', card: '#1A1E2E', inset: '#141828', line: '#252A3E', toast: '#2E3450' },
  black: { page: BLACK, card: '#12141C', inset: '#0A0B10', line: '#23263A', toast: '#2A2E42' },
};

export const TEXT_COLORS = {
  text: { light: '#1A1F36', dark: '#E8EAF0' },
  secondary: { light: '#5B667A', dark: '#A5B0C5' },
  onAccent: { light: WHITE, dark: '#0D0F1A' },
  danger: { light: '#B91C1C', dark: '#FF7A7A' },
  success: { light: '#166534', dark: '#22C55E' },
  warning: { light: '#9A4508', dark: '#F59E0B' },
};

/** The boundary of an unchecked control: 3:1 on every surface. */
export const OUTLINE = { light: '#808A9D', dark: '#6B7A99' };

/** State colours for bars and rings. They need a contrast of only 3:1, so they can be brighter. */
export const GRAPHIC_COLORS = {
  danger: { light: '#DC2626', dark: TEXT_COLORS.danger.dark },
  success: { light: '#059669', dark: TEXT_COLORS.success.dark },
  warning: { light: '#CF7006', dark: TEXT_COLORS.warning.dark },
};

export const STAR_COLOR = '#FBBF24';

export const ACCENTS = {
  blue: { light: '#1D5BDB', dark: '#60A5FA', gradientStops: ['#4F46E5', '#6D28D9'] },
  violet: { light: '#6D28D9', dark: '#B79CFB', gradientStops: ['#86198F'] },
  teal: { light: '#0F6B64', dark: '#2DD4BF', gradientStops: ['#155E75'] },
  green: { light: '#166534', dark: '#4ADE80', gradientStops: ['#115E59'] },
  amber: { light: '#9A4508', dark: '#FBBF24', gradientStops: ['#9F1239'] },
  rose: { light: '#B5123A', dark: '#FB8A9B', gradientStops: ['#86198F'] },
};

export type AccentName = keyof typeof ACCENTS;

export const TYPE_COLORS = {
  image: { light: '#9A4508', dark: '#F59E0B', pastel: '#FEF3C7' },
  video: { light: '#9333EA', dark: '#C084FC', pastel: '#F3E8FF' },
  audio: { light: '#166534', dark: '#22C55E', pastel: '#DCFCE7' },
  pdf: { light: '#B91C1C', dark: '#FF7A7A', pastel: '#FEE2E2' },
  archive: { light: '#C2410C', dark: '#FB923C', pastel: '#FFEDD5' },
  other: { ...TEXT_COLORS.secondary, pastel: '#E9ECF4' },
};

export const FOLDER_TINT_COLORS = ['#3B82F6', '#10B981', '#F59E0B', '#F43F5E', '#8B5CF6'];

/** Series colours, ordered so that neighbours differ in hue. `pale` is drawn on the gradient. */
export const CATEGORY_COLORS = [
  { light: '#2563EB', dark: '#60A5FA', pale: '#A5DEFF' },
  { light: '#BF6604', dark: '#FBBF24', pale: '#FCD34D' },
  { light: '#058A61', dark: '#34D399', pale: '#6EE7B7' },
  { light: '#DB2777', dark: '#F472B6', pale: '#FDB8DC' },
  { light: '#7C3AED', dark: '#A78BFA', pale: '#DDD6FE' },
  { light: '#55870E', dark: '#A3E635', pale: '#D3F78B' },
  { light: '#D9480F', dark: '#FB923C', pale: '#FDBA8C' },
  { light: '#0B83A3', dark: '#22D3EE', pale: '#67E8F9' },
];
