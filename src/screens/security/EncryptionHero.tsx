import KeyRound from 'lucide-react-native/icons/key-round';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyringState } from '../../services/encryption/keyring';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

const CONTENTS = {
  none: {
    icon: Shield,
    titleKey: 'encryption.state.noneTitle',
    messageKey: 'encryption.state.noneMessage',
  },
  on: {
    icon: ShieldCheck,
    titleKey: 'encryption.state.onTitle',
    messageKey: 'encryption.state.onMessage',
  },
  off: {
    icon: ShieldOff,
    titleKey: 'encryption.state.offTitle',
    messageKey: 'encryption.state.offMessage',
  },
  locked: {
    icon: KeyRound,
    titleKey: 'encryption.state.lockedTitle',
    messageKey: 'encryption.state.lockedMessage',
  },
  unavailable: {
    icon: ShieldAlert,
    titleKey: 'encryption.state.unavailableTitle',
    messageKey: 'errors.keysUnavailable',
  },
} as const;

function getContent({ status, isEnabled }: KeyringState) {
  if (status !== 'unlocked') return CONTENTS[status];
  return isEnabled ? CONTENTS.on : CONTENTS.off;
}

export function EncryptionHero({ keyringState }: { keyringState: KeyringState }) {
  const { t } = useTranslation();
  const { heroTint } = useTheme();
  const { icon, titleKey, messageKey } = getContent(keyringState);
  return (
    <HeroCard style={styles.card}>
      <IconTile icon={icon} tone={heroTint} size={52} radius={18} iconSize={28} />
      <View style={styles.text}>
        <Text role="heading" variant="title" color="onGradient">
          {t(titleKey)}
        </Text>
        <Text color="onGradient">{t(messageKey)}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { gap: 6 },
});
