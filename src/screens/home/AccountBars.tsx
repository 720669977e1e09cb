import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAccountUsage } from '../../components/accounts/account-usage';
import { AccountStatusBadge } from '../../components/accounts/AccountStatusBadge';
import { AccountUsageBar } from '../../components/accounts/AccountUsageBar';
import { AccountIcon } from '../../components/accounts/ProviderIcon';
import { useAccounts } from '../../hooks/useAccounts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../../ui/Card';
import { NameText } from '../../ui/NameText';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function AccountBars() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  return (
    <Section
      title={t('routes.accounts')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Accounts') }}
    >
      <Card style={styles.card}>
        {accounts.map((account) => (
          <Touchable
            key={account.id}
            onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
            style={styles.row}
          >
            <AccountIcon account={account} size={36} />
            <View style={styles.body}>
              <View style={styles.labels}>
                <NameText name={account.label} variant="small" weight={600} />
                {account.status === 'ok' ? (
                  <Text variant="badge" weight={500} color="secondary">
                    {formatAccountUsage(account)}
                  </Text>
                ) : (
                  <AccountStatusBadge account={account} />
                )}
              </View>
              <AccountUsageBar account={account} />
            </View>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  body: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
