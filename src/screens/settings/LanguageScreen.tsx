import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_CODES, LANGUAGES, resolveLocale } from '../../i18n/languages';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { OptionList, type Option } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';

export function LanguageScreen() {
  const { t } = useTranslation();
  const preferredLanguage = usePreferences((preferences) => preferences.language);
  const updatePreferences = useUpdatePreferences();
  const deviceLocale = resolveLocale(null, useLocales());
  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('settings.deviceLanguage'),
      hint: LANGUAGES[deviceLocale.language].name,
    },
    ...LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name })),
  ];
  return (
    <Screen header={<Header title={t('routes.language')} />}>
      <Card style={styles.card}>
        <OptionList
          label={t('routes.language')}
          options={options}
          value={preferredLanguage}
          onChange={(language) => updatePreferences({ language })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
