import type { ScreenMap } from '../../navigation/routes';
import { SearchScreen } from './SearchScreen';

export type SearchParams = {
  Search: undefined;
};

export const searchScreens: ScreenMap<SearchParams> = {
  Search: SearchScreen,
};
