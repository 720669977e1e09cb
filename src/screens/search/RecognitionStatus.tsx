import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { useNetwork } from '../../hooks/useNetwork';
import { layoutStyles } from '../../ui/layout-styles';
import { ProgressBar } from '../../ui/ProgressBar';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** The progress of text recognition, as the content of a card. */
export function RecognitionStatus() {
  const { t } = useTranslation();
  const { textRecognition } = useEngine();
  const { doneCount, remainingCount, stalledBy } = useStore(textRecognition.store);
  const network = useNetwork();
  if (remainingCount === 0) {
    return (
      <SettingsRow icon={CircleCheck} tone="success" label={t('search.recognition.upToDate')} />
    );
  }

  const stallLabels = {
    download:
      network === 'wifi'
        ? t('search.recognition.waitingForDownload')
        : t('search.recognition.waitingForWifi'),
    recognizer: t('search.recognition.waitingForRecognizer'),
  };
  const label = stalledBy ? stallLabels[stalledBy] : t('search.recognition.running');
  return (
    <View style={styles.status}>
      <View style={styles.labels}>
        <Text variant="small" weight={600} style={layoutStyles.shrink}>
          {label}
        </Text>
        <Text variant="detail" color="secondary">
          {t('search.recognition.remaining', { count: remainingCount })}
        </Text>
      </View>
      <ProgressBar label={label} progress={doneCount / (doneCount + remainingCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 10, padding: spacing.lg },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
