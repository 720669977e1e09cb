import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountsParams } from '../screens/accounts/routes';
import type { BackupParams } from '../screens/backup/routes';
import type { CleanupParams } from '../screens/cleanup/routes';
import type { FilesParams, FilesTabParams } from '../screens/files/routes';
import type { GuideParams } from '../screens/guide/routes';
import type { HealthParams } from '../screens/health/routes';
import type { HomeTabParams } from '../screens/home/routes';
import type { MoreTabParams } from '../screens/more/routes';
import type { OnboardingParams } from '../screens/onboarding/routes';
import type { PhotosTabParams } from '../screens/photos/routes';
import type { PreviewParams } from '../screens/preview/routes';
import type { RestoreParams } from '../screens/restore/routes';
import type { SearchParams } from '../screens/search/routes';
import type { SecurityParams } from '../screens/security/routes';
import type { SettingsParams } from '../screens/settings/routes';
import type { SharingParams } from '../screens/sharing/routes';
import type { TransfersParams } from '../screens/transfers/routes';

export type TabParams = HomeTabParams & FilesTabParams & PhotosTabParams & MoreTabParams;

export type StackParams = AccountsParams &
  BackupParams &
  CleanupParams &
  FilesParams &
  GuideParams &
  HealthParams &
  OnboardingParams &
  PreviewParams &
  RestoreParams &
  SearchParams &
  SecurityParams &
  SettingsParams &
  SharingParams &
  TransfersParams;

export type RootStackParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

type ScreenParams = StackParams & TabParams;
type RouteName = keyof ScreenParams;

/** The route of any screen, discriminated by `name`. */
export type AppRoute = { [Name in RouteName]: RouteProp<ScreenParams, Name> }[RouteName];

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<ScreenParams, Name>;
  navigation: AppNavigation;
}

/** The component of each route in `Params`. */
export type ScreenMap<Params> = {
  [Name in keyof Params & RouteName]: ComponentType<ScreenProps<Name>>;
};
