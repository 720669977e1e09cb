import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { selectTint } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';

/** Every shape is drawn around its centre, at `x`, `y`. */
interface Placement {
  x: number;
  y: number;
  scale?: number;
  degrees?: number;
}

/** `tintIndex` is an index into the theme's `folderTints`. */
type TintedPlacement = Placement & { tintIndex: number };

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const SYMBOL_PATHS = {
  check: 'M-5.5 0.5 -1.5 4.5 5.5 -4',
  cross: 'M-4.5 -4.5 4.5 4.5M4.5 -4.5 -4.5 4.5',
  clock: 'M0 -7V0L5 3',
  undo: 'M-2 -7 -6 -3 -2 1M-6 -3H2A4.5 4.5 0 0 1 2 6H-1',
  link: 'M-3 -5H-4A5 5 0 0 0 -4 5H-3M3 -5H4A5 5 0 0 1 4 5H3M-3.5 0H3.5',
};

function Shape({ x, y, scale = 1, degrees = 0, children }: Placement & { children: ReactNode }) {
  return <G transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>{children}</G>;
}

export function CloudShape({ tintIndex, ...placement }: TintedPlacement) {
  const { colors, folderTints } = useTheme();
  return (
    <Shape {...placement}>
      <Path
        d="M-20 20A15 15 0 0 1 -21 -10A20 20 0 0 1 17 -8A14 14 0 1 1 21 20Z"
        fill={selectTint(folderTints, tintIndex).color}
      />
      <Path
        d="M-13 -9A12 12 0 0 1 -3 -16"
        {...ROUND_STROKE}
        stroke={colors.onGradient}
        strokeWidth={3}
        opacity={0.55}
      />
    </Shape>
  );
}

export function PhotoShape(placement: Placement) {
  const { colors, folderTints, gradient } = useTheme();
  return (
    <Shape {...placement}>
      <Rect x={-25} y={-22} width={50} height={50} rx={11} fill={colors.media} opacity={0.08} />
      <Rect x={-25} y={-25} width={50} height={50} rx={11} fill={colors.onGradient} />
      <Rect x={-20} y={-20} width={40} height={40} rx={7} fill={gradient[0]} opacity={0.16} />
      <Circle cx={9} cy={-9} r={5} fill={selectTint(folderTints, 2).color} />
      <Path
        d="M-20 11 -7 -5 4 8 10 3 20 13A7 7 0 0 1 13 20H-13A7 7 0 0 1 -20 13Z"
        fill={gradient[0]}
      />
    </Shape>
  );
}

export function DocumentShape({
  tintIndex,
  lineCount,
  ...placement
}: TintedPlacement & { lineCount: number }) {
  const { colors, folderTints } = useTheme();
  const { color } = selectTint(folderTints, tintIndex);
  return (
    <Shape {...placement}>
      <Rect x={-24} y={-28} width={48} height={62} rx={9} fill={colors.media} opacity={0.08} />
      <Rect x={-24} y={-31} width={48} height={62} rx={9} fill={colors.onGradient} />
      <Rect x={-15} y={-21} width={19} height={6} rx={3} fill={color} />
      {Array.from({ length: lineCount }, (_, index) => (
        <Rect
          key={index}
          x={-15}
          y={index * 8 - 8}
          width={index === lineCount - 1 ? 20 : 30}
          height={4}
          rx={2}
          fill={color}
          opacity={0.3}
        />
      ))}
    </Shape>
  );
}

export function DeviceShape(placement: Placement) {
  const { colors, folderTints } = useTheme();
  return (
    <Shape {...placement}>
      <Rect
        x={-33}
        y={-62}
        width={66}
        height={124}
        rx={15}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={4}
      />
      <Rect x={-9} y={-55} width={18} height={5} rx={2.5} fill={colors.text} />
      {folderTints.slice(0, 4).map(({ color }, index) => (
        <Shape key={color} x={0} y={index * 23 - 31}>
          <Rect x={-23} y={-8} width={16} height={16} rx={5} fill={color} />
          <Rect x={-2} y={-2.5} width={25} height={5} rx={2.5} fill={color} opacity={0.3} />
        </Shape>
      ))}
    </Shape>
  );
}

export function PoolShape(placement: Placement) {
  const { colors, gradient } = useTheme();
  return (
    <Shape {...placement}>
      <Path
        d="M-74 -20H74A6 6 0 0 1 80 -13C75 12 48 26 0 26S-75 12 -80 -13A6 6 0 0 1 -74 -20Z"
        fill={gradient[0]}
      />
      <Path
        d="M-52 -7H8M22 -7H52M-34 3H-22M-8 3H34M-12 13H12"
        {...ROUND_STROKE}
        stroke={colors.onGradient}
        strokeWidth={4}
        opacity={0.6}
      />
    </Shape>
  );
}

export function TrashShape(placement: Placement) {
  const { colors, gradient } = useTheme();
  return (
    <Shape {...placement}>
      <Path d="M-36 -28H36L30 34A10 10 0 0 1 20 43H-20A10 10 0 0 1 -30 34Z" fill={gradient[0]} />
      <Rect x={-44} y={-38} width={88} height={14} rx={7} fill={gradient.at(-1)} />
      <Path
        d="M-16 -8 -14 27M0 -8V27M16 -8 14 27"
        {...ROUND_STROKE}
        stroke={colors.onGradient}
        strokeWidth={4}
        opacity={0.5}
      />
    </Shape>
  );
}

export function PersonShape({ tintIndex, ...placement }: TintedPlacement) {
  const { colors, folderTints } = useTheme();
  return (
    <Shape {...placement}>
      <Circle r={20} fill={selectTint(folderTints, tintIndex).color} />
      <Circle cy={-5} r={6} fill={colors.onGradient} />
      <Path d="M-10 10A10.5 9 0 0 1 10 10A15 15 0 0 1 -10 10Z" fill={colors.onGradient} />
    </Shape>
  );
}

export function SymbolShape({
  symbol,
  tintIndex,
  ...placement
}: TintedPlacement & { symbol: keyof typeof SYMBOL_PATHS }) {
  const { colors, direction, folderTints, tones } = useTheme();
  // Cancels the mirroring of the scene: a check mark or a clock is never mirrored.
  const scaleX = direction === 'rtl' ? -1 : 1;
  return (
    <Shape {...placement}>
      <Circle
        r={15}
        fill={selectTint(folderTints, tintIndex).color}
        stroke={tones.accent.wash}
        strokeWidth={3}
      />
      <Path
        d={SYMBOL_PATHS[symbol]}
        transform={`scale(${scaleX} 1)`}
        {...ROUND_STROKE}
        stroke={colors.onGradient}
        strokeWidth={2.5}
      />
    </Shape>
  );
}

export function DottedPath({ path }: { path: string }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      {...ROUND_STROKE}
      stroke={colors.accent}
      strokeWidth={3.5}
      strokeDasharray={[0.1, 8]}
      opacity={0.6}
    />
  );
}
