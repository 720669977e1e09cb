import { StyleSheet, View } from 'react-native';
import type { Account } from '../../services/accounts/account';
import { radii } from '../../ui/tokens';
import { getUsedFraction } from './account-usage';
import { useAccountTint } from './useAccountTint';

const BAR_HEIGHT = 6;

/** Decorative: the figures are always shown beside it. */
export function AccountUsageBar({ account }: { account: Account }) {
  const { color, wash } = useAccountTint()(account);
  return (
    <View style={[styles.track, { backgroundColor: wash }]}>
      {account.usedBytes > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${getUsedFraction(account) * 100}%`, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: BAR_HEIGHT, borderRadius: radii.pill },
  fill: { minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
