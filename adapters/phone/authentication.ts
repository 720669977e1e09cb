import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import type { DeviceAuthentication } from '../../src/ports/device';
import { IS_ANDROID } from './system';
import { createWindowFlagSetter } from './window-flag';

const MAX_BLUR_INTENSITY = 1;

/** FLAG_SECURE, which also blocks screenshots. */
const androidPrivacyFlag = {
  enable: () => ScreenCapture.preventScreenCaptureAsync(),
  disable: () => ScreenCapture.allowScreenCaptureAsync(),
};

const iosPrivacyFlag = {
  enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
};

export const authentication: DeviceAuthentication = {
  // `isEnrolledAsync` would not count a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setScreenPrivacy: createWindowFlagSetter(IS_ANDROID ? androidPrivacyFlag : iosPrivacyFlag),
};
