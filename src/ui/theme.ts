import { applyAlpha, blendColors } from './color';
import {
  ACCENTS,
  BLACK,
  CATEGORY_COLORS,
  FOLDER_TINT_COLORS,
  GRAPHIC_COLORS,
  OUTLINE,
  STAR_COLOR,
  SURFACES,
  TEXT_COLORS,
  TYPE_COLORS,
  WHITE,
  type AccentName,
  type ColorPair,
} from './palette';

/** A foreground colour and the pale background that it is drawn on. */
export interface Tint {
  color: string;
  wash: string;
}

export type Tone = 'accent' | 'danger' | 'success' | 'warning' | 'neutral';

interface ThemeOptions {
  mode: 'light' | 'dark';
  accent: AccentName;
  trueBlack: boolean;
}

export function getAccentGradient(accent: AccentName): string[] {
  return [ACCENTS[accent].light, ...ACCENTS[accent].gradientStops];
}

export function createTheme({ mode, accent: accentName, trueBlack }: ThemeOptions) {
  const isDark = mode === 'dark';
  const surfaces = SURFACES[isDark && trueBlack ? 'black' : mode];
  const accent = ACCENTS[accentName];
  const shadowColor = isDark ? BLACK : TEXT_COLORS.text.light;

  const createTint = (color: string, washColor = color): Tint => ({
    color,
    wash: blendColors(washColor, surfaces.card, isDark ? 0.16 : 0.12),
  });
  const createTypeTint = (colors: ColorPair & { pastel: string }): Tint =>
    isDark ? createTint(colors.dark) : { color: colors.light, wash: colors.pastel };
  const neutral = createTypeTint(TYPE_COLORS.other);

  return {
    isDark,
    colors: {
      ...surfaces,
      text: TEXT_COLORS.text[mode],
      secondary: neutral.color,
      accent: accent[mode],
      danger: TEXT_COLORS.danger[mode],
      success: TEXT_COLORS.success[mode],
      warning: TEXT_COLORS.warning[mode],
      /** Text on a fill of any tone. */
      onAccent: TEXT_COLORS.onAccent[mode],
      /** Text on the gradient, the toast, a scrim or `media`. */
      onGradient: WHITE,
      outline: OUTLINE[mode],
      /** The edge of a card-coloured control, which must stay visible on a card. */
      border: blendColors(OUTLINE[mode], surfaces.card, isDark ? 0.45 : 0.28),
      /** The fill of a star, whose outline in `warning` provides the contrast. */
      star: STAR_COLOR,
      media: BLACK,
      scrim: applyAlpha(BLACK, isDark ? 0.7 : 0.4),
    },
    gradient: getAccentGradient(accentName),
    tones: {
      accent: createTint(accent[mode]),
      // A wash of the light theme's deep text colours would look grey.
      danger: createTint(TEXT_COLORS.danger[mode], GRAPHIC_COLORS.danger[mode]),
      success: createTint(TEXT_COLORS.success[mode], TEXT_COLORS.success.dark),
      warning: createTint(TEXT_COLORS.warning[mode], TEXT_COLORS.warning.dark),
      neutral,
    },
    /** The colour of each tone in a bar or a ring. Not for text. */
    graphicColors: {
      accent: accent[mode],
      danger: GRAPHIC_COLORS.danger[mode],
      success: GRAPHIC_COLORS.success[mode],
      warning: GRAPHIC_COLORS.warning[mode],
      neutral: OUTLINE[mode],
    },
    /** For an icon tile or a track on the gradient. */
    heroTint: { color: WHITE, wash: applyAlpha(WHITE, 0.2) },
    typeTints: {
      image: createTypeTint(TYPE_COLORS.image),
      video: createTypeTint(TYPE_COLORS.video),
      audio: createTypeTint(TYPE_COLORS.audio),
      pdf: createTypeTint(TYPE_COLORS.pdf),
      archive: createTypeTint(TYPE_COLORS.archive),
      other: neutral,
    },
    /** For graphics, not text. */
    folderTints: FOLDER_TINT_COLORS.map((color) => createTint(color)),
    /** For graphics, not text: one for each account or chart series. */
    categoryTints: CATEGORY_COLORS.map((colors) => ({
      ...createTint(colors[mode]),
      onGradient: colors.pale,
    })),
    /** Values for the `boxShadow` style. */
    shadows: {
      card: `0 4px 10px ${applyAlpha(shadowColor, isDark ? 0.15 : 0.06)}`,
      sheet: `0 12px 24px ${applyAlpha(shadowColor, isDark ? 0.25 : 0.1)}`,
      overlay: `0 4px 28px ${applyAlpha(shadowColor, isDark ? 0.6 : 0.2)}`,
      bottomBar: `0 -4px 20px ${applyAlpha(shadowColor, isDark ? 0.25 : 0.07)}`,
      hero: `0 10px 20px ${applyAlpha(accent.light, 0.25)}`,
      createButton: `0 8px 24px ${applyAlpha(accent.light, 0.42)}`,
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

export function resolveTint(theme: Theme, tone: Tone | Tint): Tint {
  return typeof tone === 'string' ? theme.tones[tone] : tone;
}

/** Returns the tint at `index`, wrapping around at the end of `tints`. */
export function selectTint<T extends Tint>(tints: T[], index: number): T {
  const tint = tints.at(index % tints.length);
  if (!tint) throw new RangeError('tints must not be empty.');
  return tint;
}
