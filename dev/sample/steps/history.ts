import type { Engine } from '../../../src/services/engine';
import { createPhotoFile, formatCaptureTime, parseCaptureTime } from '../photo-list';
import { addSampleFiles } from '../sample-file';

const PACKING_LIST = [
  'Packing list',
  '',
  'Boots',
  'Rain jacket',
  'Head torch',
  'Flask',
  'Wool socks',
];

/** A file with versions, two duplicates and a trash that is not empty. */
export async function addHistory(engine: Engine): Promise<void> {
  const captureTime = formatCaptureTime(230, '20:15', '+00:00');
  const wallpaper = {
    media: parseCaptureTime(captureTime),
    createContent: () =>
      createPhotoFile({
        name: 'Wallpaper.jpg',
        subject: 'dunes',
        palette: 'dusk',
        seed: 3,
        captureTime,
      }),
  };
  await addSampleFiles(engine, [
    { ...wallpaper, folderPath: 'Photos', name: 'Wallpaper.jpg' },
    { ...wallpaper, folderPath: '', name: 'Wallpaper (1).jpg' },
    {
      folderPath: '',
      name: 'Packing list.txt',
      daysAgo: 2,
      olderVersions: [4, 6].map((lineCount) => PACKING_LIST.slice(0, lineCount).join('\n')),
      createContent: () => PACKING_LIST.join('\n'),
    },
    {
      folderPath: 'Documents',
      name: 'Old shopping list.txt',
      daysAgo: 60,
      isTrashed: true,
      createContent: () => 'Oats\nApples\nCoffee\nLight bulbs\n',
    },
    {
      folderPath: 'Documents',
      name: 'Train times.csv',
      daysAgo: 130,
      isTrashed: true,
      createContent: () => 'From,To,Departs\nVerona,Bolzano,09:50\nBolzano,Verona,17:31\n',
    },
  ]);
}
