import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';

export function EncryptionFacts() {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('encryption.facts.title')}>
      <SettingsRow
        icon={EyeOff}
        tone="success"
        label={t('encryption.facts.hidden')}
        hint={t('encryption.facts.hiddenHint')}
      />
      <SettingsRow
        icon={Eye}
        tone="neutral"
        label={t('encryption.facts.visible')}
        hint={t('encryption.facts.visibleHint')}
      />
      <SettingsRow
        icon={KeyRound}
        tone="warning"
        label={t('encryption.facts.password')}
        hint={t('encryption.facts.passwordHint')}
      />
      <SettingsRow
        icon={Link}
        tone="neutral"
        label={t('encryption.facts.links')}
        hint={t('encryption.facts.linksHint')}
      />
    </SettingsGroup>
  );
}
