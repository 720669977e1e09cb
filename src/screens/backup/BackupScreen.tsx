import { useFocusEffect } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RULE_STATE_STYLES } from '../../components/backup/rule-state-styles';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackupStatuses } from '../../hooks/useBackupStatuses';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { summarizeRules } from '../../services/backup/rule-state';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { showToast } from '../../ui/toast';
import { sumSizes } from '../../utils/bytes';
import { BackupHero } from './BackupHero';
import { BackupPermissions } from './BackupPermissions';
import { OfferCard } from './OfferCard';
import { ResumeRulesCard } from './ResumeRulesCard';
import { RuleCard } from './RuleCard';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const { backup } = useEngine();
  const statuses = useBackupStatuses();
  const hasAccounts = useHasAccounts();
  const addAccountAction = useAddAccountAction();
  useFocusEffect(useCallback(() => void backup.refreshCounts(), [backup]));
  const [refreshCounts, isRefreshing] = useAsyncAction(() => backup.refreshCounts());
  const [backUpNow, isBackingUp] = useAsyncAction(async () => {
    await backup.backUpNow();
    const { labelKey, tone } =
      RULE_STATE_STYLES[summarizeRules(backup.store.getState().statuses).state];
    if (navigation.isFocused()) showToast(t(labelKey), { tone });
  });

  const addRuleAction = {
    icon: Plus,
    label: t('backup.addRule'),
    onPress: () => navigation.navigate('BackupRule'),
  };
  if (statuses.length === 0) {
    return (
      <Screen header={<Header title={t('routes.backup')} />}>
        <ResumeRulesCard />
        <EmptyState
          icon={CloudUpload}
          title={t('backup.offTitle')}
          message={t('backup.offMessage')}
          action={addRuleAction}
        />
      </Screen>
    );
  }

  const freeUps = statuses.map(({ freeUp }) => freeUp);
  const freeUpCount = freeUps.reduce((sum, { count }) => sum + count, 0);
  return (
    <Screen
      header={
        <Header
          title={t('routes.backup')}
          actions={<IconButton variant="card" {...addRuleAction} />}
        />
      }
      footer={
        <Button
          icon={CloudUpload}
          label={t('backup.backUpNow')}
          isPending={isBackingUp}
          onPress={backUpNow}
        />
      }
      onRefresh={refreshCounts}
      isRefreshing={isRefreshing}
    >
      <BackupHero summary={summarizeRules(statuses)} />
      {!hasAccounts && (
        <Notice tone="warning" message={t('backup.noAccount')} action={addAccountAction} />
      )}
      <BackupPermissions rules={statuses.map(({ rule }) => rule)} />
      {freeUpCount > 0 && (
        <OfferCard
          icon={Sparkles}
          tone="success"
          title={t('backup.freeUpTitle', { freeBytes: sumSizes(freeUps) })}
          message={t('alerts.freeUpBody', { count: freeUpCount })}
        >
          <Button
            variant="secondary"
            label={t('alerts.freeUpTitle')}
            onPress={() => navigation.navigate('FreeUpSpace')}
          />
        </OfferCard>
      )}
      <ResumeRulesCard />
      <Section title={t('backup.rules')}>
        {statuses.map((status) => (
          <RuleCard key={status.rule.id} status={status} />
        ))}
      </Section>
      <PermissionNotice kind="backgroundActivity" />
      <PermissionNotice kind="notifications" />
    </Screen>
  );
}
