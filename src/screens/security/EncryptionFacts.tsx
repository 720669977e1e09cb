import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';

const FACTS = [
  [EyeOff, 'success', 'encryption.facts.hidden', 'encryption.facts.hiddenHint'],
  [Eye, 'neutral', 'encryption.facts.visible', 'encryption.facts.visibleHint'],
  [KeyRound, 'warning', 'encryption.facts.password', 'encryption.facts.passwordHint'],
  [Link, 'neutral', 'encryption.facts.links', 'encryption.facts.linksHint'],
] as const;

export function EncryptionFacts() {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('encryption.facts.title')}>
      {FACTS.map(([icon, tone, labelKey, hintKey]) => (
        <SettingsRow key={labelKey} icon={icon} tone={tone} label={t(labelKey)} hint={t(hintKey)} />
      ))}
    </SettingsGroup>
  );
}
