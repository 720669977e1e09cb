import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { useEngine } from '../hooks/useEngine';
import { useLoadedScript } from '../hooks/useLoadedScript';
import { usePreferences } from '../hooks/usePreferences';
import { applyLocale } from '../i18n/i18n';
import { LANGUAGES, resolveLocale, type Locale } from '../i18n/languages';
import { localeStore } from '../i18n/locale-store';
import { createTheme, type Theme } from '../ui/theme';
import { ThemeContext } from '../ui/useTheme';

/** Applies the theme, the language and its direction. The splash screen stays until they are ready. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = usePreferredTheme();
  const locale = usePreferredLocale();
  const script = useLoadedScript(LANGUAGES[locale.language].script);
  // A new value for each locale re-renders the components that format text without `t`.
  const activeTheme = useMemo(
    () => script && { ...theme, script, direction: LANGUAGES[locale.language].direction },
    [theme, script, locale],
  );
  if (!activeTheme) return null;

  const { colors, direction, isDark } = activeTheme;
  return (
    <ThemeContext value={activeTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <View
        {...{ dir: direction, lang: locale.language }}
        onLayout={() => SplashScreen.hide()}
        style={{ flex: 1, direction, backgroundColor: colors.page }}
      >
        {children}
      </View>
    </ThemeContext>
  );
}

function usePreferredTheme(): Theme {
  const { ports } = useEngine();
  const themeMode = usePreferences((preferences) => preferences.themeMode);
  const accent = usePreferences((preferences) => preferences.accent);
  const trueBlack = usePreferences((preferences) => preferences.trueBlack);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = themeMode === 'system' ? systemMode : themeMode;
  const theme = useMemo(() => createTheme({ mode, accent, trueBlack }), [mode, accent, trueBlack]);

  useEffect(() => {
    // Themes what the system draws, such as pickers. Not every platform has this method.
    Appearance.setColorScheme?.(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.page).catch(ports.reportCrash);
  }, [theme, ports]);
  return theme;
}

function usePreferredLocale(): Locale {
  const preferredLanguage = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();
  useLayoutEffect(() => {
    applyLocale(resolveLocale(preferredLanguage, deviceLocales));
  }, [preferredLanguage, deviceLocales]);
  return useStore(localeStore);
}
