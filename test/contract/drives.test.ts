import { DRIVES, startDriveFixture } from './drive-fixture';
import { describeStorageContract } from './storage-contract';

for (const drive of DRIVES) {
  describeStorageContract(drive.name, () => startDriveFixture(drive), { hasLinks: true });
}
