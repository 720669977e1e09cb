import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { drawLandscape, type LandscapeSpec } from './drawing/landscapes';
import { createJpegFile } from './formats/jpeg';

type Shot = [subject: LandscapeSpec['subject'], palette: LandscapeSpec['palette'], time: string];

interface Album {
  folderPath: string;
  daysAgo: number;
  utcOffset: string;
  /** By file name, without the extension. */
  shots: Record<string, Shot>;
}

interface SamplePhoto extends LandscapeSpec {
  folderPath: string;
  name: string;
  captureTime: string;
}

export const CAMERA_FOLDER_PATH = 'Photos/Camera';

const ALBUMS: Album[] = [
  {
    folderPath: CAMERA_FOLDER_PATH,
    daysAgo: 1,
    utcOffset: '+01:00',
    shots: {
      IMG_2041: ['forest', 'mist', '08:05'],
      IMG_2042: ['fields', 'spring', '11:30'],
      IMG_2043: ['sailing', 'lagoon', '13:10'],
      IMG_2044: ['valley', 'golden', '16:20'],
      IMG_2045: ['coast', 'sunset', '17:45'],
      IMG_2046: ['lake', 'dawn', '17:58'],
    },
  },
  {
    folderPath: CAMERA_FOLDER_PATH,
    daysAgo: 45,
    utcOffset: '+01:00',
    shots: {
      IMG_1987: ['forest', 'autumn', '10:15'],
      IMG_1988: ['fields', 'golden', '16:40'],
      IMG_1989: ['city', 'dusk', '19:05'],
    },
  },
  {
    folderPath: 'Photos/Trips/Norway ❄️',
    daysAgo: 12,
    utcOffset: '+01:00',
    shots: {
      'First snow': ['forest', 'winter', '10:20'],
      'Still fjord': ['lake', 'winter', '12:05'],
      'Last light': ['peaks', 'sunset', '14:50'],
      'Harbour light': ['coast', 'dusk', '16:10'],
      'Northern lights': ['aurora', 'night', '22:35'],
      'Camp under the stars': ['peaks', 'night', '23:40'],
    },
  },
  {
    folderPath: 'Photos/Trips/وادي رم',
    daysAgo: 80,
    utcOffset: '+03:00',
    shots: {
      'Balloons at sunrise': ['valley', 'dawn', '06:10'],
      'كثبان ذهبية': ['dunes', 'golden', '16:30'],
      'Evening dunes': ['dunes', 'sunset', '18:05'],
    },
  },
  {
    folderPath: 'Photos/Trips/Dolomites 🏔️',
    daysAgo: 125,
    utcOffset: '+02:00',
    shots: {
      'Early start': ['peaks', 'dawn', '06:25'],
      'Mirror lake': ['lake', 'noon', '10:45'],
      'Above the tree line': ['peaks', 'noon', '13:15'],
      'Larch valley': ['forest', 'spring', '15:00'],
      'Golden hour': ['lake', 'golden', '18:50'],
      'Pines at sunset': ['forest', 'sunset', '19:55'],
    },
  },
  {
    folderPath: 'Photos/Trips/Côte d’Azur',
    daysAgo: 190,
    utcOffset: '+02:00',
    shots: {
      'Lavender rows': ['fields', 'lavender', '07:10'],
      'Over the hills': ['valley', 'noon', '09:30'],
      'The lighthouse': ['coast', 'lagoon', '12:40'],
      'Sailing home': ['sailing', 'sunset', '20:45'],
      'Old port': ['city', 'lavender', '21:05'],
      'Bay at midnight': ['city', 'night', '23:55'],
    },
  },
];

/** The argument for `createJpegFile`. `time` is `HH:mm`. */
export function formatCaptureTime(daysAgo: number, time: string, utcOffset: string): string {
  return `${format(subDays(Date.now(), daysAgo), 'yyyy-MM-dd')}T${time}:00${utcOffset}`;
}

export const SAMPLE_PHOTOS: SamplePhoto[] = ALBUMS.flatMap(
  ({ folderPath, daysAgo, utcOffset, shots }) =>
    Object.entries(shots).map(([title, [subject, palette, time]], index) => ({
      folderPath,
      name: `${title}.jpg`,
      captureTime: formatCaptureTime(daysAgo, time, utcOffset),
      subject,
      palette,
      seed: daysAgo * 10 + index,
    })),
);

/** The pool and the device's library share photos, which are drawn only once. */
const photoFiles = new WeakMap<object, File>();

export function createPhotoFile(photo: Omit<SamplePhoto, 'folderPath'>): File {
  const file =
    photoFiles.get(photo) ?? createJpegFile(photo.name, drawLandscape(photo), photo.captureTime);
  photoFiles.set(photo, file);
  return file;
}

export function parseCaptureTime(captureTime: string) {
  const capturedAt = Date.parse(captureTime);
  const localTimeAsUtc = Date.parse(`${captureTime.slice(0, 19)}Z`);
  return { capturedAt, captureOffsetMinutes: (localTimeAsUtc - capturedAt) / 60_000 };
}
