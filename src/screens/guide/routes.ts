import type { ScreenMap } from '../../navigation/routes';
import { GuideScreen } from './GuideScreen';
import { GuideTopicScreen } from './GuideTopicScreen';
import type { GuideTopic } from './topics';

export type GuideParams = {
  Guide: undefined;
  GuideTopic: { topic: GuideTopic };
};

export const guideScreens: ScreenMap<GuideParams> = {
  Guide: GuideScreen,
  GuideTopic: GuideTopicScreen,
};
