import { strFromU8 } from 'fflate';
import { imageDimensionsFromData } from 'image-dimensions';
import piexif from 'piexifjs';

import type { FoundPhoto } from '@core/engine/vectorJobs';
import { readExif } from '@core/features/exif';

/** EXIF is one segment of at most 64 kB, near the start of a JPEG. */
const EXIF_BYTES = 70_000;

function exifOf(bytes: Uint8Array) {
  const head = strFromU8(bytes.subarray(0, EXIF_BYTES), true);
  const start = head.indexOf('Exif\0\0');
  const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;
  try {
    const {
      '0th': image = {},
      Exif = {},
      GPS = {},
    } = start < 0 ? {} : piexif.load(head.slice(start));
    const angle = (tag: number) => GPS[tag] && GPSHelper.dmsRationalToDeg(GPS[tag], GPS[tag - 1]);
    const taken = readExif({
      DateTimeOriginal: Exif[ExifIFD.DateTimeOriginal],
      GPSLatitude: angle(GPSIFD.GPSLatitude) || undefined,
      GPSLongitude: angle(GPSIFD.GPSLongitude) || undefined,
    });
    return { ...taken, onItsSide: image[ImageIFD.Orientation] > 4 };
  } catch {
    return { onItsSide: false };
  }
}

/** A JPEG's or PNG's upright size, and when and where it was taken. Null for any other file. */
export function describePicture(bytes: Uint8Array): Omit<FoundPhoto, 'file'> | null {
  const { type, width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  if (type !== 'jpeg') return type === 'png' ? { format: 'png', width, height } : null;
  const { onItsSide, ...taken } = exifOf(bytes);
  return {
    format: 'jpg',
    ...(onItsSide ? { width: height, height: width } : { width, height }),
    ...taken,
  };
}
