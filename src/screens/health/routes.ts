import type { ScreenMap } from '../../navigation/routes';
import { DegradedFilesScreen, ExposedFilesScreen } from './AffectedFilesScreens';
import type { ProblemCondition } from './conditions';
import { DisconnectAccountScreen } from './DisconnectAccountScreen';
import { HealthScreen } from './HealthScreen';

export type HealthParams = {
  Health: undefined;
  DegradedFiles: { condition: ProblemCondition };
  ExposedFiles: { accountId: string };
  DisconnectAccount: { accountId: string };
};

export const healthScreens: ScreenMap<HealthParams> = {
  Health: HealthScreen,
  DegradedFiles: DegradedFilesScreen,
  ExposedFiles: ExposedFilesScreen,
  DisconnectAccount: DisconnectAccountScreen,
};
