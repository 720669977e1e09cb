import Contrast from 'lucide-react-native/icons/contrast';
import { useTranslation } from 'react-i18next';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SwitchRow } from '../../ui/SettingsRow';
import { AccentPicker } from './AccentPicker';
import { ThemeModePicker } from './ThemeModePicker';
import { ThemePreview } from './ThemePreview';

export function AppearanceScreen() {
  const { t } = useTranslation();
  const isTrueBlack = usePreferences((preferences) => preferences.trueBlack);
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen header={<Header title={t('routes.appearance')} />}>
      <ThemePreview />
      <SettingsGroup title={t('appearance.theme')}>
        <ThemeModePicker />
        <SwitchRow
          icon={Contrast}
          label={t('appearance.trueBlack')}
          hint={t('appearance.trueBlackHint')}
          value={isTrueBlack}
          onChange={(trueBlack) => updatePreferences({ trueBlack })}
        />
      </SettingsGroup>
      <SettingsGroup title={t('appearance.color')}>
        <AccentPicker />
      </SettingsGroup>
    </Screen>
  );
}
