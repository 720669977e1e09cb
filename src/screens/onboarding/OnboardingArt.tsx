import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { ProviderIcon } from '../../components/accounts/ProviderIcon';
import { selectTint } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

const ART_SIZE = 200;
const TILE_SIZE = 42;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Each provider's tile, by its top start corner, and the stream from it into the lake. */
const SOURCES = [
  { type: 'googleDrive', start: -12, top: 38, streamPath: 'M9 88Q10 126 30 146' },
  { type: 'oneDrive', start: 44, top: -12, streamPath: 'M65 38V90' },
  { type: 'dropbox', start: 114, top: -12, streamPath: 'M135 38V90' },
  { type: 'webdav', start: 170, top: 38, streamPath: 'M191 88Q190 126 170 146' },
] as const;

/** A tarn: two peaks above their lake. */
function Landscape() {
  const { colors, gradient, folderTints } = useTheme();
  const farPeakColor = selectTint(folderTints, 4).color;
  return (
    <G strokeLinejoin="round">
      <Path d="M96 146 134 86 172 146Z" fill={farPeakColor} stroke={farPeakColor} strokeWidth={8} />
      <Path d="M32 146 86 58 140 146Z" fill={gradient[0]} stroke={gradient[0]} strokeWidth={8} />
      <Path
        d="M86 60 101 85 93 81 86 89 79 81 71 85Z"
        fill={colors.onGradient}
        stroke={colors.onGradient}
        strokeWidth={4}
      />
      <Path
        d="M134 87 143 102 137 100 132 104 125 102Z"
        fill={colors.onGradient}
        stroke={colors.onGradient}
        strokeWidth={3}
      />
      <Ellipse cx={100} cy={166} rx={92} ry={31} fill={selectTint(folderTints, 0).color} />
      <G {...ROUND_STROKE} stroke={colors.onGradient} strokeWidth={5}>
        <Path d="M52 155H112M126 155H148" opacity={0.85} />
        <Path d="M62 168H76M90 168H136" opacity={0.6} />
        <Path d="M84 181H116" opacity={0.35} />
      </G>
    </G>
  );
}

export function PoolingArt() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <Svg width={ART_SIZE} height={ART_SIZE}>
        <G
          {...ROUND_STROKE}
          stroke={colors.accent}
          strokeWidth={4}
          strokeDasharray={[0.1, 9]}
          opacity={0.55}
        >
          {SOURCES.map(({ type, streamPath }) => (
            <Path key={type} d={streamPath} />
          ))}
        </G>
        <Landscape />
      </Svg>
      {SOURCES.map(({ type, start, top }) => (
        <View key={type} style={[styles.tile, { start, top }]}>
          <ProviderIcon type={type} size={TILE_SIZE} />
        </View>
      ))}
    </View>
  );
}

export function DoneArt() {
  const { colors, folderTints } = useTheme();
  return (
    <Svg width={ART_SIZE} height={ART_SIZE} viewBox={`0 12 ${ART_SIZE} ${ART_SIZE}`}>
      <Circle cx={46} cy={78} r={26} fill={selectTint(folderTints, 2).color} />
      <Landscape />
      <Circle
        cx={158}
        cy={46}
        r={26}
        fill={selectTint(folderTints, 1).color}
        stroke={colors.card}
        strokeWidth={5}
      />
      <Path
        d="M147 47 155 55 170 38"
        {...ROUND_STROKE}
        stroke={colors.onGradient}
        strokeWidth={5}
      />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    position: 'absolute',
    margin: -3,
    padding: 3,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
