import type { ScreenMap } from '../../navigation/routes';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Appearance: undefined;
  Language: undefined;
  About: undefined;
  Licenses: undefined;
};

export const settingsScreens: ScreenMap<SettingsParams> = {
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
  Language: LanguageScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};
