import type { ScreenMap } from '../../navigation/routes';
import { DisconnectAccountScreen } from './DisconnectAccountScreen';
import { HealthScreen } from './HealthScreen';

export type HealthParams = {
  Health: undefined;
  DisconnectAccount: { accountId: string };
};

export const healthScreens: ScreenMap<HealthParams> = {
  Health: HealthScreen,
  DisconnectAccount: DisconnectAccountScreen,
};
