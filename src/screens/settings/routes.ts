import type { ScreenMap } from '../../navigation/routes';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen } from './LanguageScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Appearance: undefined;
  Language: undefined;
  About: undefined;
};

export const settingsScreens: ScreenMap<SettingsParams> = {
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
  Language: LanguageScreen,
  About: AboutScreen,
};
