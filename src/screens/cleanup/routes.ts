import type { ScreenMap } from '../../navigation/routes';
import { CleanupScreen } from './CleanupScreen';
import { DuplicatesScreen } from './DuplicatesScreen';
import { FreeUpSpaceScreen } from './FreeUpSpaceScreen';
import { LocalCopiesScreen } from './LocalCopiesScreen';
import { OldVersionsScreen } from './OldVersionsScreen';
import { TrashReviewScreen } from './TrashReviewScreen';

export type CleanupParams = {
  Cleanup: undefined;
  Duplicates: undefined;
  FreeUpSpace: undefined;
  LocalCopies: undefined;
  OldVersions: undefined;
  TrashReview: undefined;
};

export const cleanupScreens: ScreenMap<CleanupParams> = {
  Cleanup: CleanupScreen,
  Duplicates: DuplicatesScreen,
  FreeUpSpace: FreeUpSpaceScreen,
  LocalCopies: LocalCopiesScreen,
  OldVersions: OldVersionsScreen,
  TrashReview: TrashReviewScreen,
};
