import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { layoutStyles } from './layout-styles';
import { useTheme } from './useTheme';

const DIRECTIONAL_ICONS = new Set([ArrowLeft, ArrowRight, ChevronLeft, ChevronRight]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** Defaults to the main text colour. */
  color?: string;
  fill?: string;
  strokeWidth?: number;
}

/** A decorative glyph. Horizontal arrows and chevrons are mirrored in right-to-left languages. */
export function Icon({ icon: Glyph, size = 20, color, fill = 'none', strokeWidth = 2 }: IconProps) {
  const { colors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && layoutStyles.mirrored}>
      <Glyph size={size} color={color ?? colors.text} fill={fill} strokeWidth={strokeWidth} />
    </View>
  );
}

/** The chevron at the end of a row that opens something. */
export function DisclosureIcon() {
  return <Icon icon={ChevronRight} size={18} color={useTheme().colors.outline} />;
}
