import type { ScreenMap } from '../../navigation/routes';
import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingParams = {
  Onboarding: undefined;
};

export const onboardingScreens: ScreenMap<OnboardingParams> = {
  Onboarding: OnboardingScreen,
};
