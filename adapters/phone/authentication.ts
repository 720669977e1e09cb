import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { t } from 'i18next';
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
  async authenticateUser(promptMessage) {
    // The library's default `cancelLabel` is English in every language.
    const { success } = await authenticateAsync({ promptMessage, cancelLabel: t('common.cancel') });
    return success;
  },
  setScreenPrivacy: createWindowFlagSetter(IS_ANDROID ? androidPrivacyFlag : iosPrivacyFlag),
};
