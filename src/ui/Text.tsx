import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { getFontStyle, LINE_HEIGHT_RATIOS } from './fonts';
import type { ColorName } from './theme';
import { typography, type FontWeight, type TextVariant } from './tokens';
import { useTheme } from './useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

const DISPLAY_FONT_SIZE = 20;
const PARAGRAPH_LINE_HEIGHT_RATIO = 1.45;
/** Avoids a single word or CJK character on the last line. */
const HEADING_WRAP_PROPS = {
  lineBreakStrategyIOS: 'standard',
  textBreakStrategy: 'balanced',
} as const;

function getLetterSpacing(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (variant === 'section') return 0.8;
  return fontSize >= DISPLAY_FONT_SIZE ? fontSize * -0.02 : 0;
}

/** Large text grows less, but a title still stays larger than the body text below it. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize > DISPLAY_FONT_SIZE) return 1.5;
  return fontSize > typography.subtitle.fontSize ? 1.7 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors, direction, script } = useTheme();
  const { fontSize, weight: defaultWeight } = typography[variant];
  const isParagraph = variant === 'body' || variant === 'small';
  const lineHeightRatio = Math.max(
    LINE_HEIGHT_RATIOS[script],
    isParagraph ? PARAGRAPH_LINE_HEIGHT_RATIO : 0,
  );
  const textStyle: TextStyle = {
    color: colors[color],
    ...getFontStyle(script, weight ?? defaultWeight),
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    // Letter spacing breaks the joins of Arabic and Devanagari.
    letterSpacing: script === 'latin' ? getLetterSpacing(variant) : 0,
    textAlign: isCentered ? 'center' : undefined,
    textTransform: variant === 'section' ? 'uppercase' : undefined,
    // Aligns by the app's language instead of the device's or the text's own.
    writingDirection: direction,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[textStyle, style]}
      {...(props.role === 'heading' && HEADING_WRAP_PROPS)}
      {...props}
    />
  );
}
