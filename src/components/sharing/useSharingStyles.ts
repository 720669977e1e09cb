import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

export const useSharingStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
