import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { useSheet } from './Sheet';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';
import { createThemedStyles, useTheme } from './useTheme';

/** A sheet's most used actions: one row, or two columns on a narrow screen or with large text. */
export function SheetShortcuts({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

/** `onPress` runs after the sheet has closed. */
export function SheetShortcut({ icon, label, onPress }: ButtonAction & { icon: LucideIcon }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = useSheet();
  const flexBasis = useIsNarrow() ? '40%' : 0;
  return (
    <Touchable onPress={() => sheet.close(onPress)} style={[styles.shortcut, { flexBasis }]}>
      <Icon icon={icon} size={22} color={colors.accent} />
      <Text variant="badge" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radii.row,
    backgroundColor: tones.accent.wash,
  },
}));
