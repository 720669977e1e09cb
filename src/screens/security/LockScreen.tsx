import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { Button } from '../../ui/Button';
import { showConfirmDialog } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Logo } from '../../ui/Logo';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/tokens';
import { useBackHandler } from '../../ui/useBackHandler';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { useViews } from '../../ui/useViews';
import { WelcomeLayout } from '../../ui/WelcomeLayout';

function LockArt() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <Logo size={124} />
      <View style={styles.badge}>
        <Icon icon={LockKeyhole} size={30} color={colors.accent} />
      </View>
    </View>
  );
}

export function LockScreen() {
  const { t } = useTranslation();
  const { appLock } = useEngine();
  const isPromptDue = useStore(appLock.store, (state) => state.isPromptDue);
  const [hasFailed, setHasFailed] = useState(false);
  useBackHandler(useViews().backHandler.exitApp, true, 'lock');

  async function offerToDisableLock() {
    const isConfirmed = await showConfirmDialog({
      icon: ShieldAlert,
      tone: 'warning',
      title: t('lock.unavailableTitle'),
      message: t('lock.unavailableMessage'),
      confirmLabel: t('lock.turnOff'),
      cancelLabel: t('lock.keepOn'),
    });
    if (isConfirmed) await appLock.setEnabled(false, t('lock.turnOff'));
  }

  const [unlockApp] = useAsyncAction(async () => {
    const result = await appLock.unlock(t('lock.prompt'));
    setHasFailed(result === 'rejected');
    if (result === 'unavailable') await offerToDisableLock();
  });

  const showPrompt = useEffectEvent(unlockApp);
  useEffect(() => {
    if (isPromptDue) void showPrompt();
  }, [isPromptDue]);

  return (
    <View role="dialog" aria-modal aria-label={t('lock.label')} style={StyleSheet.absoluteFill}>
      <WelcomeLayout
        art={<LockArt />}
        title={t('lock.title')}
        message={hasFailed ? t('lock.failed') : t('lock.message')}
      >
        <Button
          size="large"
          icon={FingerprintPattern}
          label={t('lock.unlock')}
          onPress={unlockApp}
        />
        <Text variant="detail" weight={400} color="secondary" isCentered>
          {t('lock.transfersContinue')}
        </Text>
      </WelcomeLayout>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  badge: {
    position: 'absolute',
    bottom: -22,
    end: -26,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
}));
