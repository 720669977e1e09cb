import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../i18n/format';
import { Hint } from '../../ui/Hint';
import { Ring } from '../../ui/Ring';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { MigrationControls } from './MigrationControls';
import { usePlainFileStats } from './usePlainFileStats';

export function ExistingFiles() {
  const { t } = useTranslation();
  const { fileCount, plainCount, plainBytes } = usePlainFileStats();
  if (fileCount === 0) return null;

  if (plainCount === 0) {
    return (
      <SettingsGroup title={t('encryption.existing.title')} hint={t('encryption.existing.binHint')}>
        <SettingsRow
          icon={CircleCheck}
          tone="success"
          label={t('encryption.existing.allEncrypted')}
          hint={t('encryption.existing.allEncryptedHint', { count: fileCount })}
        />
      </SettingsGroup>
    );
  }

  // Rounded down, so that 100% never shows while a file is left.
  const progress = Math.floor((100 * (fileCount - plainCount)) / fileCount) / 100;
  return (
    <SettingsGroup title={t('encryption.existing.title')}>
      <View style={styles.card}>
        <View style={styles.summary}>
          <Ring progress={progress} label={t('encryption.existing.progress')} size={76}>
            <Text variant="row" weight={700} maxFontSizeMultiplier={1.2}>
              {formatPercent(progress)}
            </Text>
          </Ring>
          <View style={styles.summaryText}>
            <Text variant="row">{t('encryption.existing.plainCount', { count: plainCount })}</Text>
            <Hint text={t('encryption.existing.plainHint', { plainBytes })} />
          </View>
        </View>
        <MigrationControls />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  summaryText: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
