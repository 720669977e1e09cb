import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import {
  estimatePasswordStrength,
  type PasswordStrength,
} from '../../services/encryption/password-rules';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

const DEBOUNCE_MS = 150;
const SEGMENT_COUNT = 4;
const APPEARANCES = {
  empty: { filledCount: 0, tone: 'neutral', labelKey: 'encryption.strength.empty' },
  weak: { filledCount: 1, tone: 'danger', labelKey: 'encryption.strength.weak' },
  fair: { filledCount: 2, tone: 'warning', labelKey: 'encryption.strength.fair' },
  good: { filledCount: 3, tone: 'success', labelKey: 'encryption.strength.good' },
  strong: { filledCount: 4, tone: 'success', labelKey: 'encryption.strength.strong' },
} as const;

export function StrengthMeter({ password }: { password: string }) {
  const { t } = useTranslation();
  const { graphicColors, tones } = useTheme();
  const styles = useStyles();
  const { ports } = useEngine();
  const [strength, setStrength] = useState<PasswordStrength>('weak');
  useEffect(() => {
    const timer = setTimeout(
      () => estimatePasswordStrength(password).then(setStrength, ports.reportCrash),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [password, ports]);

  const { filledCount, tone, labelKey } = APPEARANCES[password === '' ? 'empty' : strength];
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < filledCount && { backgroundColor: graphicColors[tone] },
            ]}
          />
        ))}
      </View>
      <Text aria-live="polite" variant="detail" style={{ color: tones[tone].color }}>
        {t(labelKey)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { gap: 6 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.line },
}));
