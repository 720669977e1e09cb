import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { useTheme } from './useTheme';

/** Two peaks above their pool, on a tile of the accent gradient. */
export function Logo({ size = 44 }: { size?: number }) {
  const { onGradient } = useTheme().colors;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Gradient radius={size * 0.3} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <G
            fill={onGradient}
            stroke={onGradient}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M32 33 41.5 20.5 51 33Z" opacity={0.6} />
            <Path d="M13 33 27 14 41 33Z" />
            <Path d="M15 40.5H36M42.5 40.5H49" opacity={0.9} />
            <Path d="M20.5 46H24M30.5 46H43.5" opacity={0.65} />
            <Path d="M27.5 51.5H36.5" opacity={0.4} />
          </G>
        </Svg>
      </View>
    </View>
  );
}
