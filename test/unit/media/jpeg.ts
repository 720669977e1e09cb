import piexif from 'piexifjs';

const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: 'OffsetTimeOriginal', type: 'Ascii' };

/** A JPEG of only an EXIF segment. `dateTime` has EXIF's form, `2026:05:17 10:00:00`. */
export function createJpeg(dateTime: string, offset?: string) {
  const tags = {
    [piexif.ExifIFD.DateTimeOriginal]: dateTime,
    ...(offset && { [OFFSET_TIME_ORIGINAL]: offset }),
  };
  const exif = Buffer.from(piexif.dump({ Exif: tags }), 'latin1');
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif, 0xff, 0xd9);
}
