import { zipSync } from 'fflate';
import type { Engine } from '../../../src/services/engine';
import { MIB } from '../../../src/utils/bytes';
import { generateBytes } from '../generated-file';
import { addSampleFiles } from '../sample-file';

async function createArchive(): Promise<BlobPart> {
  const entries = { 'tiles.bin': await generateBytes('map tiles', 3.5 * MIB) };
  return new Uint8Array(zipSync(entries, { level: 0 }));
}

/** A file of four chunks. */
export function addArchive(engine: Engine): Promise<void> {
  return addSampleFiles(engine, [
    { folderPath: '', name: 'Offline maps.zip', daysAgo: 9, createContent: createArchive },
  ]);
}
