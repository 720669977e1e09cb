import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGES } from '../../i18n/languages';
import { localeStore } from '../../i18n/locale-store';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { IndexSettings } from '../restore/IndexSettings';
import { SearchSettings } from '../search/SearchSettings';
import { SecuritySettings } from '../security/SecuritySettings';
import { FileManagerSettings } from '../sharing/FileManagerSettings';
import { PurchaseSettings } from '../sharing/PurchaseSettings';
import { TransferSettings } from '../transfers/TransferSettings';
import { THEME_MODES } from './ThemeModePicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const themeMode = usePreferences((preferences) => preferences.themeMode);
  const { language } = useStore(localeStore);
  return (
    <Screen header={<Header title={t('routes.settings')} />}>
      <SettingsGroup title={t('settings.display')}>
        <SettingsRow
          icon={Palette}
          label={t('routes.appearance')}
          value={t(THEME_MODES[themeMode].labelKey)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <SettingsRow
          icon={Languages}
          label={t('routes.language')}
          value={LANGUAGES[language].name}
          onPress={() => navigation.navigate('Language')}
        />
      </SettingsGroup>
      <TransferSettings />
      <SecuritySettings />
      <SearchSettings />
      <FileManagerSettings />
      <IndexSettings />
      <PurchaseSettings />
      <SettingsGroup>
        <SettingsRow
          icon={Info}
          label={t('routes.about')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </Screen>
  );
}
