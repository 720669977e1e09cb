import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFreeSpace } from '../../components/accounts/account-usage';
import { AccountIcon } from '../../components/accounts/ProviderIcon';
import { useAccounts, useHasAccounts } from '../../hooks/useAccounts';
import { useUpdatePreferences } from '../../hooks/usePreferences';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { NameText } from '../../ui/NameText';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useBackHandler } from '../../ui/useBackHandler';
import { createThemedStyles } from '../../ui/useTheme';
import { WelcomeLayout } from '../../ui/WelcomeLayout';
import { BackupSetupStep } from '../backup/BackupSetupStep';
import { DoneArt, PoolingArt } from './OnboardingArt';

const STEP_COUNT = 3;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const hasAccounts = useHasAccounts();
  const [stepIndex, setStepIndex] = useState(0);
  const step = { index: stepIndex, count: STEP_COUNT };
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const addAccount = () => navigation.navigate('AddAccount');
  useBackHandler(showPreviousStep, useIsFocused() && stepIndex > 0);

  function finishOnboarding() {
    updatePreferences({ onboardingCompleted: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  if (!hasAccounts) {
    return (
      <WelcomeLayout
        step={step}
        art={<PoolingArt />}
        title={t('onboarding.welcomeTitle')}
        message={t('onboarding.welcomeMessage')}
      >
        <Button size="large" label={t('onboarding.connect')} onPress={addAccount} />
        <Button variant="ghost" label={t('common.notNow')} onPress={finishOnboarding} />
      </WelcomeLayout>
    );
  }
  if (stepIndex === 0) {
    return (
      <WelcomeLayout
        step={step}
        art={<PoolingArt />}
        title={t('onboarding.connectedTitle')}
        message={t('onboarding.connectedMessage')}
      >
        <ConnectedAccounts />
        <Button size="large" label={t('common.continue')} onPress={showNextStep} />
        <Button
          variant="ghost"
          icon={Plus}
          label={t('onboarding.addAnother')}
          onPress={addAccount}
        />
      </WelcomeLayout>
    );
  }
  if (stepIndex === 1) return <BackupSetupStep onDone={showNextStep} onBack={showPreviousStep} />;
  return (
    <WelcomeLayout
      step={step}
      art={<DoneArt />}
      title={t('onboarding.doneTitle')}
      message={t('onboarding.doneMessage')}
      onBack={showPreviousStep}
    >
      <Button size="large" label={t('onboarding.finish')} onPress={finishOnboarding} />
    </WelcomeLayout>
  );
}

function ConnectedAccounts() {
  const styles = useStyles();
  const accounts = useAccounts().filter((account) => account.isSignedIn);
  return (
    <View style={styles.accounts}>
      {accounts.map((account) => (
        <View key={account.id} accessible style={styles.account}>
          <AccountIcon account={account} size={32} />
          <View style={styles.accountText}>
            <NameText name={account.label} variant="small" weight={600} />
            <Text variant="detail" color="secondary">
              {formatFreeSpace(account)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  accounts: { gap: spacing.sm, marginBottom: spacing.md },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  accountText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
