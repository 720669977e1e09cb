import type { ScreenMap } from '../../navigation/routes';
import { BackupScreen } from './BackupScreen';
import { BackupRuleScreen } from './BackupRuleScreen';

export type BackupParams = {
  Backup: undefined;
  BackupRule: { ruleId?: string } | undefined;
};

export const backupScreens: ScreenMap<BackupParams> = {
  Backup: BackupScreen,
  BackupRule: BackupRuleScreen,
};
