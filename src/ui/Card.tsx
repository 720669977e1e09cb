import { View, type ViewProps } from 'react-native';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useTheme';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  if (onPress)
    return <Touchable {...props} onPress={() => onPress()} style={[styles.card, style]} />;
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.list,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
