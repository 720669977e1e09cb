import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

/** The mark alone, for a row or tile that is itself the control. */
export function CheckIndicator({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.roundBox, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={14} strokeWidth={3.5} color={colors.onAccent} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckIndicator isChecked={value} />
      <Text style={layoutStyles.fill}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  roundBox: { borderRadius: radii.pill },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
