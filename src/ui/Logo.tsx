import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { LOGO_CORNER_RATIO, LOGO_PATHS, LOGO_STROKE_WIDTH } from './logo-paths';
import { useTheme } from './useTheme';

export function Logo({ size = 44 }: { size?: number }) {
  const { onGradient } = useTheme().colors;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Gradient radius={size * LOGO_CORNER_RATIO} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <G
            fill={onGradient}
            stroke={onGradient}
            strokeWidth={LOGO_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {LOGO_PATHS.map(({ path, opacity }) => (
              <Path key={path} d={path} opacity={opacity} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}
