import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getUsedFraction } from '../../components/accounts/account-usage';
import { useAccountTint } from '../../components/accounts/useAccountTint';
import type { Account } from '../../services/accounts/account';
import { applyAlpha } from '../../ui/color';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';

const BAR_HEIGHT = 10;
/** The width of an account without a quota, relative to all quotas together. */
const UNLIMITED_WEIGHT = 0.16;

/** A segment for each working account, as wide as its quota and filled as far as it is used. */
export function PoolBar({ accounts, totalBytes }: { accounts: Account[]; totalBytes: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getAccountTint = useAccountTint();
  const pooledAccounts = accounts.filter((account) => account.status === 'ok');
  return (
    <View accessible role="img" aria-label={t('home.poolChart')} style={styles.bar}>
      {pooledAccounts.length === 0 && <View style={[styles.segment, styles.emptySegment]} />}
      {pooledAccounts.map((account) => {
        const color = getAccountTint(account).onGradient;
        const weight =
          account.quotaBytes === null ? UNLIMITED_WEIGHT : account.quotaBytes / (totalBytes || 1);
        return (
          <View key={account.id} style={[styles.segment, { flexGrow: weight * 100 }]}>
            {account.usedBytes > 0 && (
              <View
                style={[
                  styles.usage,
                  { width: `${getUsedFraction(account) * 100}%`, backgroundColor: color },
                ]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    overflow: 'hidden',
    backgroundColor: applyAlpha(colors.onGradient, 0.25),
    borderRadius: radii.pill,
  },
  emptySegment: { flexGrow: 1 },
  usage: { position: 'absolute', top: 0, bottom: 0, start: 0, minWidth: BAR_HEIGHT / 2 },
}));
