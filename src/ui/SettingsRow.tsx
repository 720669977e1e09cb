import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Hint } from './Hint';
import { DisclosureIcon } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layout-styles';
import { Stepper, type StepperProps } from './Stepper';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import type { Tint, Tone } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrow } from './useIsNarrow';
import { useTheme } from './useTheme';

interface RowLabelProps {
  icon?: LucideIcon;
  tone?: Tone | Tint;
  label: string;
  hint?: string;
}

function RowValue({ value }: { value?: string }) {
  if (!value) return null;
  return (
    <Text variant="small" color="secondary" style={layoutStyles.shrink}>
      {value}
    </Text>
  );
}

function RowLabel({ icon, tone, label, hint, value }: RowLabelProps & { value?: string }) {
  // In a wrapping row, a control that leaves the label less than this moves below it.
  const flexBasis = useHasLargeText() ? 170 : 104;
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={38} radius={10} />}
      <View style={[styles.label, { flexBasis }]}>
        <View style={styles.labelLine}>
          <Text
            variant="label"
            color={tone === 'danger' ? 'danger' : 'text'}
            style={layoutStyles.shrink}
          >
            {label}
          </Text>
          <RowValue value={value} />
        </View>
        <Hint text={hint} />
      </View>
    </>
  );
}

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  /** May contain a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  isPending?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  value,
  trailing,
  onPress,
  isPending,
  disabled,
  ...labelProps
}: SettingsRowProps) {
  const { colors } = useTheme();
  // Beside two lines of text, the value lines up with the chevron instead of the label.
  const isValueCentered = !useIsNarrow() && labelProps.hint !== undefined;
  const content = (
    <>
      <RowLabel {...labelProps} value={isValueCentered ? undefined : value} />
      {isValueCentered && <RowValue value={value} />}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, styles.wrappingRow]}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isPending}
      aria-busy={isPending}
      style={styles.row}
    >
      {content}
      {isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : <DisclosureIcon />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, hint, ...labelProps }: SwitchRowProps) {
  // Between an icon and a switch, a narrow screen fits only a word or two on a line.
  const isHintBelow = useIsNarrow() && labelProps.icon !== undefined;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.switchRow]}
    >
      <View style={styles.switchLine}>
        <RowLabel {...labelProps} hint={isHintBelow ? undefined : hint} />
        <SwitchIndicator isOn={value} />
      </View>
      {isHintBelow && <Hint text={hint} />}
    </Touchable>
  );
}

export function StepperRow({ icon, tone, hint, ...stepperProps }: RowLabelProps & StepperProps) {
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowLabel icon={icon} tone={tone} label={stepperProps.label} hint={hint} />
      <Stepper {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 70,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  switchRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  switchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // A value that does not fit beside the label wraps below it.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
