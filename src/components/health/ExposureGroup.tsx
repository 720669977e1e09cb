import { StyleSheet } from 'react-native';
import { useExposure } from '../../hooks/useExposure';
import type { Account } from '../../services/accounts/account';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SkeletonList } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { ExposureRow } from './ExposureRow';

export function ExposureGroup({ title, accounts }: { title: string; accounts: Account[] }) {
  const exposures = useExposure();
  return (
    <SettingsGroup title={title}>
      {exposures ? (
        accounts.map((account) => (
          <ExposureRow key={account.id} account={account} exposure={exposures.get(account.id)} />
        ))
      ) : (
        <SkeletonList rowCount={accounts.length} style={styles.skeleton} />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
});
