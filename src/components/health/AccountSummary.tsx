import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isolateText } from '../../i18n/bidi';
import type { Account } from '../../services/accounts/account';
import { Hint } from '../../ui/Hint';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { AccountIcon } from '../accounts/ProviderIcon';

interface AccountSummaryProps {
  account: Account;
  hint: string;
  /** Placed at the end of the row, or below it if the text would become too narrow. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function AccountSummary({ account, hint, children, style }: AccountSummaryProps) {
  const flexBasis = useHasLargeText() ? 150 : 80;
  return (
    <View style={[styles.row, style]}>
      <AccountIcon account={account} size={38} />
      <View accessible style={[styles.text, { flexBasis }]}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
