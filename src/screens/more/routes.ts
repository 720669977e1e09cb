import type { ScreenMap } from '../../navigation/routes';
import { MoreScreen } from './MoreScreen';

export type MoreTabParams = { More: undefined };

export const moreTabs: ScreenMap<MoreTabParams> = { More: MoreScreen };
