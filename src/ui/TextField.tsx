import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScrollIntoView } from './field-scroll';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { radii, sizes, spacing } from './tokens';
import { createThemedStyles } from './useTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string | null;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
  /** A unit after the text. */
  suffix?: string;
}

const SECRET_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  hint,
  error,
  isSecret = false,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollTargetProps = useScrollIntoView(isFocused);
  const note = error || hint;
  return (
    <View {...scrollTargetProps} style={styles.field}>
      <Text aria-hidden variant="detail" weight={600} color="secondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isSecret && styles.secretFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={note}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && SECRET_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={20}
            tone="neutral"
            label={isRevealed ? t('ui.hideText') : t('ui.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          weight={error ? 500 : 400}
          color={error ? 'danger' : 'secondary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingStart: 14,
    paddingEnd: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  secretFrame: { paddingEnd: 2 },
  focusedFrame: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${tones.accent.wash}` },
  invalidFrame: { borderColor: colors.danger },
}));
