import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ProviderType } from '../../../ports/providers';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { layoutStyles } from '../../../ui/layout-styles';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { ConnectIntro } from './ConnectIntro';
import type { ConnectPhase } from './useConnectAccount';

const STEPS = [
  { phase: 'testing', labelKey: 'connect.progress.testing' },
  { phase: 'syncing', labelKey: 'connect.progress.syncing' },
] as const;

export function ConnectProgress({ type, phase }: { type: ProviderType; phase: ConnectPhase }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex =
    phase === 'connected' ? STEPS.length : STEPS.findIndex((step) => step.phase === phase);
  return (
    <>
      <ConnectIntro type={type} title={t('connect.progress.title')} />
      <Card aria-live="polite" style={styles.card}>
        {STEPS.map(({ labelKey }, index) => (
          <View key={labelKey} accessible aria-busy={index === currentIndex} style={styles.step}>
            <View style={styles.indicator}>
              {index < currentIndex && <Icon icon={CircleCheck} size={24} color={colors.success} />}
              {index === currentIndex && <ActivityIndicator aria-hidden color={colors.accent} />}
              {index > currentIndex && (
                <Icon icon={CircleDashed} size={24} color={colors.outline} />
              )}
            </View>
            <Text
              weight={500}
              color={index > currentIndex ? 'secondary' : 'text'}
              style={layoutStyles.fill}
            >
              {t(labelKey)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.list },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
});
