import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../../src/navigation/navigation-ref';
import type { AppRoute } from '../../src/navigation/routes';
import { TAB_SCREENS } from '../../src/navigation/screens';
import type { Engine } from '../../src/services/engine';

/** Opens a tab or a stack screen, returning to it if it is already in the stack. */
export function navigateTo(name: AppRoute['name'], params?: object): void {
  const isTab = TAB_SCREENS.some(([tabName]) => tabName === name);
  navigationRef.dispatch(
    isTab
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params, { pop: true }),
  );
}

export async function skipOnboarding({ preferences }: Engine): Promise<void> {
  if (preferences.getState().onboardingCompleted) return;
  await preferences.update({ onboardingCompleted: true });
  if (navigationRef.isReady()) navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
}
