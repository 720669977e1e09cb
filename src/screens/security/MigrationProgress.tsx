import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { WAIT_REASON_KEYS } from '../../components/transfers/useTransferStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useQueueValue } from '../../hooks/useQueueValue';
import { getProgress, SMALL_FILE_BYTES } from '../../services/transfers/transfer';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/tokens';

export function MigrationProgress() {
  const { t } = useTranslation();
  const { encryptionMigration, transfers } = useEngine();
  const activeTransfers = useStore(encryptionMigration.store, (state) => state.transfers);
  const waitReason = useQueueValue(() => {
    const reasons = activeTransfers.map((transfer) => transfers.getWaitReason(transfer));
    return reasons.includes(null) ? null : (reasons[0] ?? null);
  });
  const [allowMobileData] = useAsyncAction(() => encryptionMigration.allowMobileData());
  const [resumeTransfers] = useAsyncAction(() => transfers.setPausedAll(false));

  function getWaitAction() {
    if (waitReason === 'pausedAll') return { label: t('common.resume'), onPress: resumeTransfers };
    if (waitReason !== 'wifi') return undefined;
    return { label: t('transfers.mobileData.confirm'), onPress: allowMobileData };
  }

  if (waitReason) {
    return (
      <Notice icon={Clock} message={t(WAIT_REASON_KEYS[waitReason])} action={getWaitAction()} />
    );
  }

  // Small files pass too quickly to name, and the count of plain files already follows them.
  const largeTransfer = activeTransfers.find(({ bytesTotal }) => bytesTotal > SMALL_FILE_BYTES);
  const labelKey =
    largeTransfer?.direction === 'down'
      ? 'encryption.existing.downloading'
      : 'encryption.existing.uploading';
  const label = largeTransfer
    ? t(labelKey, { name: largeTransfer.name })
    : t('encryption.existing.running');
  return (
    <View style={styles.progress}>
      <ProgressBar progress={largeTransfer ? getProgress(largeTransfer) : null} label={label} />
      <Hint text={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
