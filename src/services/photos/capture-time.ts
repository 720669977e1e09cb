import { millisecondsInMinute } from 'date-fns/constants';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { exif } from 'exifreader/groups';
import type { FileSystem } from '../../ports/file-system';
import { KIB } from '../../utils/bytes';

/** Cameras write EXIF before the image data. */
const HEAD_BYTES = 128 * KIB;
const DATE_TIME_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;
const OFFSET_STEP_MINUTES = 15;
const MAX_OFFSET_MINUTES = 14 * 60;

const exifReader = createReader({ formats: [jpeg, heic, avif, png, webp, tiff], groups: [exif] });

interface CaptureTime {
  capturedAt: number;
  captureOffsetMinutes: number;
}

/** `localTime` is ISO 8601 with no offset. Null if no time zone puts it near `approximateTime`. */
function resolveLocalTime(localTime: string, approximateTime: number | null): CaptureTime | null {
  const localTimeAsUtc = Date.parse(`${localTime}Z`);
  const differenceMinutes = (localTimeAsUtc - (approximateTime ?? NaN)) / millisecondsInMinute;
  const offsetMinutes = Math.round(differenceMinutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
  if (Number.isNaN(offsetMinutes) || Math.abs(offsetMinutes) > MAX_OFFSET_MINUTES) return null;
  return {
    capturedAt: localTimeAsUtc - offsetMinutes * millisecondsInMinute,
    captureOffsetMinutes: offsetMinutes,
  };
}

/**
 * Null if the image has no readable EXIF date. An offset that the camera left out is derived from
 * `libraryTime`, the photo library's time of capture, or else taken from the device's time zone.
 */
export async function readCaptureTime(
  files: FileSystem,
  uri: string,
  libraryTime: number | null,
): Promise<CaptureTime | null> {
  const tags = await files
    .readBytes(uri, { offset: 0, length: HEAD_BYTES })
    .then((head) => exifReader.load(head))
    .catch(() => null);
  const match = DATE_TIME_PATTERN.exec(tags?.exif?.DateTimeOriginal?.description ?? '');
  if (!match) return null;

  const [, year, month, day, time] = match;
  const localTime = `${year}-${month}-${day}T${time}`;
  const offset = tags?.exif?.OffsetTimeOriginal?.description ?? '';
  const exactTime = OFFSET_PATTERN.test(offset) ? Date.parse(localTime + offset) : null;
  return (
    resolveLocalTime(localTime, exactTime ?? libraryTime) ??
    resolveLocalTime(localTime, Date.parse(localTime))
  );
}
