import type { Engine } from '../../../src/services/engine';
import { ensureFolderId } from '../../app/uploads';
import { addSampleFiles } from '../sample-file';

const NOTE = {
  folderPath: 'Documents',
  name: 'Mountain huts and their opening dates for the summer.txt',
  daysAgo: 12,
  createContent: () => 'Upper hut: 20 June to 25 September\nLake hut: all year\n',
};

export async function addOfflineFile(engine: Engine): Promise<void> {
  await addSampleFiles(engine, [NOTE]);
  const file = engine.catalog.findFileByName(ensureFolderId(engine, NOTE.folderPath), NOTE.name);
  if (file) await engine.localCopies.offlineFiles.addFiles([file.id]);
}
