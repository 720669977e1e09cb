import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

/** The inset panel above the buttons of the share link sheet. */
export function LinkPanel({ children }: PropsWithChildren) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
}));
