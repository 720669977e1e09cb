import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLoadedScript } from '../../hooks/useLoadedScript';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_CODES, LANGUAGES, resolveLocale, type Script } from '../../i18n/languages';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { OptionRow } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { ThemeContext, useTheme } from '../../ui/useTheme';

export function LanguageScreen() {
  const { t } = useTranslation();
  const preferredLanguage = usePreferences((preferences) => preferences.language);
  const updatePreferences = useUpdatePreferences();
  const deviceLocale = resolveLocale(null, useLocales());
  return (
    <Screen header={<Header title={t('routes.language')} />}>
      <Card role="radiogroup" aria-label={t('routes.language')} style={styles.card}>
        <OptionRow
          label={t('settings.deviceLanguage')}
          hint={LANGUAGES[deviceLocale.language].name}
          isSelected={preferredLanguage === null}
          onPress={() => updatePreferences({ language: null })}
        />
        {LANGUAGE_CODES.map((language) => (
          <ScriptProvider key={language} script={LANGUAGES[language].script}>
            <OptionRow
              label={LANGUAGES[language].name}
              isSelected={preferredLanguage === language}
              onPress={() => updatePreferences({ language })}
            />
          </ScriptProvider>
        ))}
      </Card>
    </Screen>
  );
}

/** Sets `children` in the font of `script` instead of the current language's. */
function ScriptProvider({ script, children }: PropsWithChildren<{ script: Script }>) {
  const theme = useTheme();
  const loadedScript = useLoadedScript(script) ?? theme.script;
  const scriptTheme = useMemo(() => ({ ...theme, script: loadedScript }), [theme, loadedScript]);
  return <ThemeContext value={scriptTheme}>{children}</ThemeContext>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
