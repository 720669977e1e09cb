import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransfer } from '../../hooks/useTransfer';
import { formatPercent } from '../../i18n/format';
import { getProgress, isFinished, type Transfer } from '../../services/transfers/transfer';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useTheme } from '../../ui/useTheme';
import { FileName } from '../files/FileName';
import { TransferCancelButton, TransferToggleButton } from './TransferControls';
import { useTransferStatus } from './useTransferStatus';

/** A transfer with its progress and controls. It subscribes to the transfer itself. */
export const TransferCard = memo(function TransferCard({ transferId }: { transferId: string }) {
  const transfer = useTransfer(transferId);
  return transfer && <CardContent transfer={transfer} />;
});

function CardContent({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { colors, graphicColors, tones } = useTheme();
  const isNarrow = useIsNarrow();
  const { icon, tone, text } = useTransferStatus(transfer);
  const { name } = transfer;
  const progress = getProgress(transfer);
  const hasProblem = tone === 'danger' || tone === 'warning';
  const hasProgressBar = transfer.state === 'running' || (!isFinished(transfer) && progress > 0);
  const isStatusBelow = hasProgressBar || (isNarrow && !isFinished(transfer));
  const statusText = (
    <Text variant="detail" style={{ color: hasProblem ? tones[tone].color : colors.secondary }}>
      {text}
    </Text>
  );
  const controls = !isFinished(transfer) && (
    <View style={styles.controls}>
      <TransferToggleButton transfer={transfer} />
      <TransferCancelButton transfer={transfer} />
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={28} iconSize={16} />
        <View style={layoutStyles.fill}>
          <FileName name={name} variant="body" />
          {!isStatusBelow && statusText}
        </View>
        {hasProgressBar && (
          <Text variant="small" weight={700} style={{ color: tones[tone].color }}>
            {formatPercent(progress)}
          </Text>
        )}
        {!isStatusBelow && controls}
      </View>
      {isStatusBelow && (
        <View style={styles.row}>
          <View style={styles.progress}>
            {hasProgressBar && (
              <ProgressBar
                progress={progress}
                height={5}
                color={graphicColors[tone]}
                label={t('transfers.item.progress', { name })}
              />
            )}
            {statusText}
          </View>
          {controls}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderRadius: radii.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  controls: { flexDirection: 'row', gap: 6 },
});
