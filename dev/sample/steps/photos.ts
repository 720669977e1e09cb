import type { Engine } from '../../../src/services/engine';
import { createPhotoFile, parseCaptureTime, SAMPLE_PHOTOS } from '../photo-list';
import { addSampleFiles } from '../sample-file';

const STARRED_NAMES = ['Northern lights.jpg', 'Mirror lake.jpg', 'Balloons at sunrise.jpg'];

export function addPhotos(engine: Engine): Promise<void> {
  const samples = SAMPLE_PHOTOS.map((photo) => ({
    folderPath: photo.folderPath,
    name: photo.name,
    media: parseCaptureTime(photo.captureTime),
    isStarred: STARRED_NAMES.includes(photo.name),
    createContent: () => createPhotoFile(photo),
  }));
  // Oldest first, so that the latest photos are also the most recently added.
  samples.sort((first, second) => first.media.capturedAt - second.media.capturedAt);
  return addSampleFiles(engine, samples);
}
