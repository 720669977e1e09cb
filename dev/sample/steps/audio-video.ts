import type { Engine } from '../../../src/services/engine';
import { drawLandscape } from '../drawing/landscapes';
import { createVideo, createWav, VIDEO_SECONDS } from '../formats/audio-video';
import { formatCaptureTime, parseCaptureTime } from '../photo-list';
import { addSampleFiles } from '../sample-file';

/** Arpeggios on C, A minor, F and G, as MIDI note numbers. */
const MELODY = [60, 64, 67, 72, 57, 60, 64, 69, 53, 57, 60, 65, 55, 59, 62, 67, 72];

export function addAudioAndVideo(engine: Engine): Promise<void> {
  return addSampleFiles(engine, [
    {
      folderPath: 'Music',
      name: 'Morning walk.wav',
      daysAgo: 33,
      createContent: () => createWav(MELODY),
    },
    {
      folderPath: 'Videos',
      name: 'Evening at the lake.mp4',
      media: {
        ...parseCaptureTime(formatCaptureTime(45, '18:20', '+01:00')),
        durationMs: VIDEO_SECONDS * 1000,
      },
      createContent: () =>
        createVideo(drawLandscape({ subject: 'lake', palette: 'sunset', seed: 5 })),
    },
  ]);
}
