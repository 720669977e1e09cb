import type { ScreenMap } from '../../navigation/routes';
import type { FileStatus } from '../../services/backup/report';
import { BackupFilesScreen } from './BackupFilesScreen';
import { BackupRuleScreen } from './BackupRuleScreen';
import { BackupScreen } from './BackupScreen';

export type BackupParams = {
  Backup: undefined;
  BackupRule: { ruleId?: string } | undefined;
  BackupFiles: { ruleId: string; status: Exclude<FileStatus, 'backedUp'> };
};

export const backupScreens: ScreenMap<BackupParams> = {
  Backup: BackupScreen,
  BackupRule: BackupRuleScreen,
  BackupFiles: BackupFilesScreen,
};
