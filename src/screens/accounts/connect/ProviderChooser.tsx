import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getProviderName } from '../../../components/accounts/provider-names';
import { ProviderIcon } from '../../../components/accounts/ProviderIcon';
import { useEngine } from '../../../hooks/useEngine';
import type { ProviderType } from '../../../ports/providers';
import { Header } from '../../../ui/Header';
import { DisclosureIcon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { RowText } from '../../../ui/RowText';
import { Screen } from '../../../ui/Screen';
import { SettingsGroup } from '../../../ui/SettingsGroup';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const HINT_KEYS = {
  googleDrive: 'connect.hints.googleDrive',
  oneDrive: 'connect.hints.oneDrive',
  dropbox: 'connect.hints.dropbox',
  telegram: 'connect.hints.telegram',
  s3: 'connect.hints.s3',
  webdav: 'connect.hints.webdav',
} as const;

export function ProviderChooser({ onChoose }: { onChoose: (type: ProviderType) => void }) {
  const { t } = useTranslation();
  const { providers } = useEngine().ports;
  const groups = [
    {
      title: t('connect.drives'),
      descriptors: providers.filter(({ signIn }) => signIn.kind !== 'form'),
    },
    {
      title: t('connect.ownStorage'),
      descriptors: providers.filter(({ signIn }) => signIn.kind === 'form'),
    },
  ].filter(({ descriptors }) => descriptors.length > 0);

  return (
    <Screen header={<Header title={t('common.addAccount')} subtitle={t('connect.subtitle')} />}>
      {groups.map(({ title, descriptors }) => (
        <SettingsGroup key={title} title={title}>
          {descriptors.map(({ type }) => (
            <Touchable key={type} onPress={() => onChoose(type)} style={styles.row}>
              <ProviderIcon type={type} size={48} />
              <RowText title={getProviderName(type)} hint={t(HINT_KEYS[type])} />
              <DisclosureIcon />
            </Touchable>
          ))}
        </SettingsGroup>
      ))}
      <Notice icon={ShieldCheck} message={t('connect.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.lg },
});
