import type { ScreenMap } from '../../navigation/routes';
import { EncryptionScreen } from './EncryptionScreen';

export type SecurityParams = {
  Encryption: undefined;
};

export const securityScreens: ScreenMap<SecurityParams> = {
  Encryption: EncryptionScreen,
};
