import type { ScreenMap } from '../../navigation/routes';
import { HomeScreen } from './HomeScreen';

export type HomeTabParams = { Home: undefined };

export const homeTabs: ScreenMap<HomeTabParams> = { Home: HomeScreen };
