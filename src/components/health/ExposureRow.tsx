import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Account } from '../../services/accounts/account';
import type { Exposure } from '../../services/health/redundancy-monitor';
import { requireSecondReplicas } from '../../services/health/required-copies';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Hint } from '../../ui/Hint';
import { Icon } from '../../ui/Icon';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { AccountSummary } from './AccountSummary';

interface ExposureRowProps {
  account: Account;
  /** Undefined if no file depends on the account. */
  exposure: Exposure | undefined;
}

export function ExposureRow({ account, exposure }: ExposureRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hint = exposure
    ? t('health.exposure.some', { count: exposure.files.length, sizeBytes: exposure.sizeBytes })
    : t('health.exposure.none');
  return (
    <View style={styles.row}>
      <AccountSummary account={account} hint={hint}>
        <Icon
          icon={exposure ? ShieldAlert : ShieldCheck}
          color={exposure ? colors.warning : colors.success}
        />
      </AccountSummary>
      {exposure && <ExposureActions account={account} exposure={exposure} />}
    </View>
  );
}

function ExposureActions({ account, exposure }: { account: Account; exposure: Exposure }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const navigation = useAppNavigation();
  const [addSecondReplicas, isPending] = useAsyncAction(async () => {
    await requireSecondReplicas(engine, account.id, exposure.files);
    showToast(t('health.exposure.started'));
  });
  if (exposure.isTopUpPending) return <Hint text={t('health.exposure.pending')} />;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        size="small"
        icon={CopyPlus}
        label={t('health.exposure.addCopy')}
        accessibilityLabel={t('health.exposure.addCopyFor', { name: account.label })}
        isPending={isPending}
        onPress={addSecondReplicas}
      />
      <Button
        variant="outline"
        size="small"
        label={t('health.showFiles')}
        onPress={() => navigation.navigate('ExposedFiles', { accountId: account.id })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
});
