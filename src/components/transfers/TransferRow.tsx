import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransfer } from '../../hooks/useTransfer';
import { getProgress, type Transfer } from '../../services/transfers/transfer';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FileName } from '../files/FileName';
import { TransferToggleButton } from './TransferControls';
import { useTransferStatus } from './useTransferStatus';

/** The compact form of `TransferCard`. */
export const TransferRow = memo(function TransferRow({ transferId }: { transferId: string }) {
  const transfer = useTransfer(transferId);
  return transfer && <RowContent transfer={transfer} />;
});

function RowContent({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { icon, tone, text } = useTransferStatus(transfer);
  const { name, state } = transfer;
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={layoutStyles.fill}>
        <FileName name={name} variant="small" />
        <Text variant="badge" weight={500} color={tone === 'danger' ? 'danger' : 'secondary'}>
          {text}
        </Text>
      </View>
      {state === 'running' && (
        <View style={styles.ring}>
          <Ring
            progress={getProgress(transfer)}
            size={28}
            thickness={3}
            label={t('transfers.item.progress', { name })}
          />
        </View>
      )}
      {(state === 'paused' || state === 'failed') && <TransferToggleButton transfer={transfer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  ring: { padding: spacing.sm },
});
