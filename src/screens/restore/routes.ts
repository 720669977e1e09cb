import type { ScreenMap } from '../../navigation/routes';
import { RestoreScreen } from './RestoreScreen';

export type RestoreParams = {
  Restore: undefined;
};

export const restoreScreens: ScreenMap<RestoreParams> = {
  Restore: RestoreScreen,
};
