import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountTint } from '../../components/accounts/useAccountTint';
import { useAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { isolateText } from '../../i18n/bidi';
import { formatSpeed } from '../../i18n/format';
import { LegendItem } from '../../ui/Legend';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import { SpeedGraph } from './SpeedGraph';

/** The speed over the last minute, and each account's share of it now. */
export function SpeedPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const getAccountTint = useAccountTint();
  const { bytesPerSecond, bytesPerSecondByAccountId, history } = useStore(
    useEngine().throughput.store,
  );
  const activeAccounts = useAccounts().filter(
    ({ id, inFlightBytes, isThrottled }) =>
      id in bytesPerSecondByAccountId || inFlightBytes > 0 || isThrottled,
  );
  return (
    <View style={styles.panel}>
      <View style={styles.graph}>
        <Text variant="row" color={bytesPerSecond > 0 ? 'text' : 'secondary'} style={styles.speed}>
          {bytesPerSecond > 0 ? formatSpeed(bytesPerSecond) : t('transfers.measuring')}
        </Text>
        <SpeedGraph samples={history} />
      </View>
      {activeAccounts.map((account) => (
        <View key={account.id} accessible style={styles.account}>
          <LegendItem color={getAccountTint(account).color} label={isolateText(account.label)} />
          <Text variant="badge" color={account.isThrottled ? 'warning' : 'text'}>
            {account.isThrottled
              ? t('accountStatus.throttled')
              : formatSpeed(bytesPerSecondByAccountId[account.id] ?? 0)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  graph: {
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  speed: { paddingTop: 10, paddingHorizontal: spacing.md, fontVariant: ['tabular-nums'] },
  account: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
}));
