import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollIntoView } from '../../../ui/field-scroll';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { radii, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { extractDigits } from '../../../utils/digits';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** A box for each digit, under one invisible input, so that paste, autofill and screen readers work. */
export function CodeInput({ label, length, value, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const scrollTargetProps = useScrollIntoView(isFocused);
  return (
    <View {...scrollTargetProps} style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              error !== null && styles.invalidBox,
              isFocused && index === value.length && styles.activeBox,
            ]}
          >
            <Text variant="heading">{value[index]}</Text>
          </View>
        ))}
        <TextInput
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          aria-label={label}
          aria-invalid={error !== null}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && (
        <Text role="alert" variant="detail" color="danger" isCentered>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, direction }) => ({
  field: { gap: spacing.md },
  // Digits read from the left in every language.
  boxes: {
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    justifyContent: 'center',
    gap: 10,
  },
  box: {
    flex: 1,
    maxWidth: 54,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${tones.accent.wash}` },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
