import type { ScreenMap } from '../../navigation/routes';
import { TransfersScreen } from './TransfersScreen';

export type TransfersParams = {
  Transfers: undefined;
};

export const transfersScreens: ScreenMap<TransfersParams> = {
  Transfers: TransfersScreen,
};
