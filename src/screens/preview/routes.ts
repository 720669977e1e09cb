import type { ScreenMap } from '../../navigation/routes';
import { PreviewScreen } from './PreviewScreen';

export type PreviewParams = {
  Preview: {
    fileId: string;
    /** What swiping goes through: Photos, or these file ids. Defaults to the file's folder. */
    siblings?: 'photos' | string[];
  };
};

export const previewScreens: ScreenMap<PreviewParams> = {
  Preview: PreviewScreen,
};
