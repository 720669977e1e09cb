import type { DeviceFilesContext } from '../device-files/context';
import type { BackupUploads } from './backup-uploads';
import type { CrashGuard } from '../common/crash-guard';
import type { Histories } from './history';
import type { Rules } from './rules';

export interface BackupContext extends DeviceFilesContext {
  rules: Rules;
  histories: Histories;
  uploads: BackupUploads;
  crashGuard: CrashGuard;
}
