import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { PoolPrompts } from '../screens/restore/PoolPrompts';
import { ShareInSheet } from '../screens/sharing/ShareInSheet';
import { TransferOverlay } from '../screens/transfers/TransferOverlay';
import { layoutStyles } from '../ui/layout-styles';
import { OverlayProvider } from '../ui/OverlayProvider';
import type { Theme } from '../ui/theme';
import { useTheme } from '../ui/useTheme';
import { navigationRef } from './navigation-ref';
import type { RootStackParams } from './routes';
import { STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { publishCurrentRoute } from './useCurrentRoute';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme({ colors, isDark }: Theme) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.danger,
    },
  };
}

/** Outlives the steps of a screen, because it would miss a keyboard that opened before it mounted. */
function renderAboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const initialRouteName = usePreferences(({ onboardingCompleted }) =>
    onboardingCompleted ? 'Tabs' : 'Onboarding',
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={theme.direction}
      documentTitle={{ enabled: false }}
      onReady={publishCurrentRoute}
      onStateChange={publishCurrentRoute}
    >
      <OverlayProvider>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_SCREENS.map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={renderAboveKeyboard}
            />
          ))}
        </Stack.Navigator>
        <TransferOverlay />
        <ShareInSheet />
        <PoolPrompts />
      </OverlayProvider>
    </NavigationContainer>
  );
}
