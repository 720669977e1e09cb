import piexif from 'piexifjs';
import { decodeDataUrl } from '../../media/canvas';

/** EXIF 2.31 added this tag after piexif's table was written. */
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

/** `captureTime` is ISO 8601 with an offset, for example `2026-05-17T06:40:00+02:00`. */
export function createJpegFile(name: string, canvas: HTMLCanvasElement, captureTime: string): File {
  const localTime = captureTime.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  const exif = piexif.dump({
    Exif: {
      [piexif.ExifIFD.DateTimeOriginal]: localTime,
      [OFFSET_TIME_ORIGINAL]: captureTime.slice(19),
    },
  });
  const bytes = decodeDataUrl(piexif.insert(exif, canvas.toDataURL('image/jpeg', 0.88)));
  return new File([bytes], name, { lastModified: Date.parse(captureTime) });
}
