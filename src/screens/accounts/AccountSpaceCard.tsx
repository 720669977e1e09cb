import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUsedFraction } from '../../components/accounts/account-usage';
import { AccountStatusBadge } from '../../components/accounts/AccountStatusBadge';
import { AccountIcon } from '../../components/accounts/ProviderIcon';
import { useAccountTint } from '../../components/accounts/useAccountTint';
import { formatBytes, formatPercent } from '../../i18n/format';
import type { Account } from '../../services/accounts/account';
import { Card } from '../../ui/Card';
import { Legend } from '../../ui/Legend';
import { applyAlpha } from '../../ui/color';
import { Icon } from '../../ui/Icon';
import { Ring } from '../../ui/Ring';
import { StackedBar } from '../../ui/StackedBar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

export function AccountSpaceCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { color } = useAccountTint()(account);
  const { quotaBytes, usedBytes, isSignedIn } = account;
  const usedFraction = getUsedFraction(account);
  return (
    <Card style={styles.card}>
      <View style={styles.overview}>
        <View style={styles.figures}>
          <Text variant="detail" color="secondary">
            {t('accounts.detail.used')}
          </Text>
          <Text variant="page">{formatBytes(usedBytes)}</Text>
          {isSignedIn && (
            <Text color="secondary">
              {quotaBytes === null
                ? t('accounts.detail.noLimit')
                : t('accounts.detail.ofTotal', { totalBytes: quotaBytes })}
            </Text>
          )}
          <View style={styles.status}>
            <AccountStatusBadge account={account} />
          </View>
        </View>
        <Ring
          progress={usedFraction}
          color={color}
          label={t('accounts.spaceUsed', { name: account.label })}
        >
          {!isSignedIn && <AccountIcon account={account} />}
          {isSignedIn && quotaBytes === null && (
            <Icon icon={InfinityIcon} size={36} color={color} />
          )}
          {isSignedIn && quotaBytes !== null && (
            <Text variant="title">{formatPercent(usedFraction)}</Text>
          )}
        </Ring>
      </View>
      {isSignedIn && quotaBytes !== null && <SpaceBreakdown account={account} color={color} />}
    </Card>
  );
}

function SpaceBreakdown({ account, color }: { account: Account; color: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { quotaBytes, usedBytes, storedBytes, reservedBytes, freeBytes } = account;
  const unusedBytes = (quotaBytes ?? 0) - usedBytes;
  const allSegments = [
    { labelKey: 'accounts.detail.tarnShare', value: storedBytes, color },
    {
      labelKey: 'accounts.detail.otherShare',
      value: usedBytes - storedBytes,
      color: colors.outline,
    },
    {
      labelKey: 'accounts.detail.reservedShare',
      value: Math.min(reservedBytes, unusedBytes),
      color: applyAlpha(color, 0.4),
    },
    {
      labelKey: 'accounts.detail.freeShare',
      value: freeBytes ?? 0,
      color: colors.line,
      outlineColor: colors.outline,
    },
  ] as const;
  const segments = allSegments
    .filter(({ value }) => value > 0)
    .map((segment) => ({ ...segment, label: t(segment.labelKey, { sizeBytes: segment.value }) }));
  return (
    <View style={styles.breakdown}>
      <StackedBar
        segments={segments}
        trackColor={colors.card}
        label={t('accounts.detail.breakdown')}
      />
      <Legend items={segments} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.list, borderRadius: radii.sheet },
  overview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  figures: { flexGrow: 1, maxWidth: '100%' },
  status: { flexDirection: 'row', marginTop: spacing.sm },
  breakdown: { gap: spacing.md },
});
