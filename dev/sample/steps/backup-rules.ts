import type { BackupRule } from '../../../src/services/backup/rule';
import type { Engine } from '../../../src/services/engine';
import { STANDARD_DIRECTORIES } from '../../device/directories';
import { writeBlob } from '../../device/file-system';
import { getStorageUri } from '../../device/uris';
import { CAMERA_FOLDER_PATH } from '../photo-list';
import { addDeviceFiles } from './device-files';

/** A camera rule with space to free up, and a documents rule that waits for the charger. */
export async function addBackupRules({ backup }: Engine): Promise<void> {
  if (backup.rules.listRules().length > 0) return;
  await addDeviceFiles();
  const directoryName = STANDARD_DIRECTORIES.documents;
  await writeBlob(getStorageUri(`${directoryName}/.trashed-1-Draft.txt`), new Blob(['Draft']));

  const rules: BackupRule[] = [
    {
      ...backup.rules.createDraft('camera', CAMERA_FOLDER_PATH.split('/')),
      deleteLocalAfter: true,
    },
    {
      ...backup.rules.createDraft('documents', ['Backup', directoryName]),
      directoryUri: getStorageUri(directoryName),
      directoryName,
      intervalHours: 6,
      chargingOnly: true,
    },
  ];
  for (const rule of rules) await backup.saveRule(rule);
  await backup.waitUntilIdle();
}
