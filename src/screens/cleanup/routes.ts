import type { ScreenMap } from '../../navigation/routes';
import { CleanupScreen } from './CleanupScreen';
import { DuplicatesScreen } from './DuplicatesScreen';

export type CleanupParams = {
  Cleanup: undefined;
  Duplicates: undefined;
};

export const cleanupScreens: ScreenMap<CleanupParams> = {
  Cleanup: CleanupScreen,
  Duplicates: DuplicatesScreen,
};
