import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { blendColors } from './color';
import { layoutStyles } from './layout-styles';
import { radii } from './tokens';
import { useTheme } from './useTheme';

const TILE_TINT_ALPHA = 0.08;

interface GradientProps {
  /** Two or more opaque colours. Defaults to the accent gradient. */
  colors?: string[];
  radius?: number;
}

/** Fills its parent diagonally, behind the siblings that follow it. */
export function Gradient({ colors, radius }: GradientProps) {
  const { gradient, direction } = useTheme();
  const gradientId = useId();
  const stops = colors ?? gradient;
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.clip,
        { borderRadius: radius },
        direction === 'rtl' && layoutStyles.mirrored,
      ]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {stops.map((color, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The background of a tile: a faint tint of `color` that fades into the card. */
export function TileGradient({ color }: { color: string }) {
  const { card } = useTheme().colors;
  return (
    <Gradient colors={[blendColors(color, card, TILE_TINT_ALPHA), card]} radius={radii.card} />
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
