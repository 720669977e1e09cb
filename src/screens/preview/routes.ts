import type { ScreenMap } from '../../navigation/routes';
import { PreviewScreen } from './PreviewScreen';

export type PreviewParams = {
  Preview: { fileId: string };
};

export const previewScreens: ScreenMap<PreviewParams> = {
  Preview: PreviewScreen,
};
