import type { ComponentType } from 'react';
import { accountsScreens } from '../screens/accounts/routes';
import { backupScreens } from '../screens/backup/routes';
import { cleanupScreens } from '../screens/cleanup/routes';
import { filesScreens, filesTabs } from '../screens/files/routes';
import { guideScreens } from '../screens/guide/routes';
import { healthScreens } from '../screens/health/routes';
import { homeTabs } from '../screens/home/routes';
import { moreTabs } from '../screens/more/routes';
import { onboardingScreens } from '../screens/onboarding/routes';
import { photosTabs } from '../screens/photos/routes';
import { previewScreens } from '../screens/preview/routes';
import { restoreScreens } from '../screens/restore/routes';
import { searchScreens } from '../screens/search/routes';
import { securityScreens } from '../screens/security/routes';
import { settingsScreens } from '../screens/settings/routes';
import { sharingScreens } from '../screens/sharing/routes';
import { transfersScreens } from '../screens/transfers/routes';
import type { ScreenMap, StackParams, TabParams } from './routes';

/** `ScreenMap` has checked each component's props, which `Object.entries` cannot express. */
function listScreens<Params>(screens: ScreenMap<Params>) {
  return Object.entries(screens) as [keyof Params, ComponentType][];
}

export const TAB_SCREENS = listScreens<TabParams>({
  ...homeTabs,
  ...filesTabs,
  ...photosTabs,
  ...moreTabs,
});

export const STACK_SCREENS = listScreens<StackParams>({
  ...accountsScreens,
  ...backupScreens,
  ...cleanupScreens,
  ...filesScreens,
  ...guideScreens,
  ...healthScreens,
  ...onboardingScreens,
  ...previewScreens,
  ...restoreScreens,
  ...searchScreens,
  ...securityScreens,
  ...settingsScreens,
  ...sharingScreens,
  ...transfersScreens,
});
