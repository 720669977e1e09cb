import type { ScreenMap } from '../../navigation/routes';
import { PhotosScreen } from './PhotosScreen';

export type PhotosTabParams = { Photos: undefined };

export const photosTabs: ScreenMap<PhotosTabParams> = { Photos: PhotosScreen };
