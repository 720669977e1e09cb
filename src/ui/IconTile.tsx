import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { resolveTint, type Tint, type Tone } from './theme';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone | Tint;
  size?: number;
  radius?: number;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 44,
  radius = Math.round(size * 0.31),
  iconSize = Math.round(size * 0.52),
  isFilled,
}: IconTileProps) {
  const { color, wash } = resolveTint(useTheme(), tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: radius, backgroundColor: wash },
      ]}
    >
      <Icon icon={icon} size={iconSize} color={color} fill={isFilled ? color : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
