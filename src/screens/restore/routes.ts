import type { ScreenMap } from '../../navigation/routes';
import type { ReportCategory } from './report-categories';
import { RestoreReportScreen } from './RestoreReportScreen';
import { RestoreScreen } from './RestoreScreen';

export type RestoreParams = {
  Restore: undefined;
  RestoreReport: { category: ReportCategory };
};

export const restoreScreens: ScreenMap<RestoreParams> = {
  Restore: RestoreScreen,
  RestoreReport: RestoreReportScreen,
};
