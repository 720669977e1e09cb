import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../i18n/format';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radii } from './tokens';
import { createThemedStyles } from './useTheme';

export interface StepperProps {
  label: string;
  value: number;
  /** The allowed values, in ascending order. */
  steps: readonly number[];
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  steps,
  onChange,
  formatValue = formatNumber,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const previousValue = steps.findLast((step) => step < value) ?? value;
  const nextValue = steps.find((step) => step > value) ?? value;
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={18}
        tone="accent"
        label={t('ui.decrease', { label })}
        disabled={previousValue === value}
        onPress={() => onChange(previousValue)}
      />
      <Text aria-live="polite" weight={600} isCentered style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        iconSize={18}
        tone="accent"
        label={t('ui.increase', { label })}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  value: { minWidth: 20, fontVariant: ['tabular-nums'] },
}));
