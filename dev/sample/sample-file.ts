import { subDays } from 'date-fns/subDays';
import PQueue from 'p-queue';
import { setStarred } from '../../src/services/catalog/edits';
import type { MediaMetadata } from '../../src/services/catalog/model';
import { trashItems } from '../../src/services/catalog/trash-bin';
import type { Engine } from '../../src/services/engine';
import { yieldToEventLoop } from '../../src/utils/async';
import { ensureFolderId, uploadFile } from '../app/uploads';

export interface SampleFile {
  folderPath: string;
  name: string;
  /** Called only if the pool lacks the file. */
  createContent: () => BlobPart | Promise<BlobPart>;
  /** Sets the modification time, unless the file has a capture time. */
  daysAgo?: number;
  media?: Partial<MediaMetadata>;
  /** The content of earlier versions, oldest first. */
  olderVersions?: string[];
  isStarred?: boolean;
  isTrashed?: boolean;
}

/** Also true for a file that is in the trash. */
function hasFile(engine: Engine, { folderPath, name }: SampleFile): boolean {
  const folderId = ensureFolderId(engine, folderPath);
  return engine.catalog
    .listAllFiles()
    .some((file) => file.folderId === folderId && file.name === name);
}

async function storeFile(engine: Engine, sample: SampleFile, content: BlobPart): Promise<void> {
  const { name, folderPath, media, daysAgo = 0, olderVersions = [] } = sample;
  const lastModified = media?.capturedAt ?? subDays(Date.now(), daysAgo).getTime();
  const uploadVersion = (part: BlobPart) =>
    uploadFile(engine, new File([part], name, { lastModified }), folderPath, media);

  for (const text of olderVersions) await uploadVersion(text);
  const { id } = await uploadVersion(content);
  if (sample.isStarred) await setStarred(engine.catalog, [id], true);
  if (sample.isTrashed) await trashItems(engine.catalog, [{ type: 'file', id }]);
}

/** Uploads the files that the pool lacks. */
export async function addSampleFiles(engine: Engine, samples: SampleFile[]): Promise<void> {
  // Generating one file at a time lets the screen and earlier uploads proceed in between.
  const generationQueue = new PQueue({ concurrency: 1 });
  await Promise.all(
    samples.map(async (sample) => {
      if (hasFile(engine, sample)) return;
      const generateContent = () => yieldToEventLoop().then(() => sample.createContent());
      const content = await generationQueue.add(generateContent, { throwOnTimeout: true });
      await storeFile(engine, sample, content);
    }),
  );
}
