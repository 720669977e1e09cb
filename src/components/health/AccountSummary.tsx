import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isolateText } from '../../i18n/bidi';
import type { Account } from '../../services/accounts/account';
import { Hint } from '../../ui/Hint';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { AccountIcon } from '../accounts/ProviderIcon';

interface AccountSummaryProps {
  account: Account;
  hint: string;
  /** Placed at the end of the row. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function AccountSummary({ account, hint, children, style }: AccountSummaryProps) {
  return (
    <View style={[styles.row, style]}>
      <AccountIcon account={account} size={38} />
      <View accessible style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {isolateText(account.label)}
        </Text>
        <Hint text={hint} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
