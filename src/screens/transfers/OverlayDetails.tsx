import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TransferRow } from '../../components/transfers/TransferRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import type { QueueState } from './useQueueState';
import { useTransferGroups } from './useTransferGroups';

const ROWS_PER_GROUP = 6;

/** The list and links of the expanded overlay. */
export function OverlayDetails({ queue }: { queue: QueueState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const transferIds = useTransferGroups(ROWS_PER_GROUP).flatMap((group) => group.ids);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.listContent}>
        {transferIds.map((transferId) => (
          <TransferRow key={transferId} transferId={transferId} />
        ))}
      </ScrollView>
      <View style={styles.links}>
        {queue.canUseMobileData && (
          <Button
            variant="ghost"
            size="small"
            label={t('transfers.mobileData.confirm')}
            onPress={queue.requestMobileData}
          />
        )}
        <Button
          variant="ghost"
          size="small"
          label={t('transfers.overlay.openTransfers')}
          onPress={() => navigation.navigate('Transfers')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  listContent: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));
