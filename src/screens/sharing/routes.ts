import type { ScreenMap } from '../../navigation/routes';
import { SharedLinksScreen } from './SharedLinksScreen';

export type SharingParams = {
  SharedLinks: undefined;
};

export const sharingScreens: ScreenMap<SharingParams> = {
  SharedLinks: SharedLinksScreen,
};
