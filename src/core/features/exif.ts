import dayjs from 'dayjs';
import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';

import type { Photo } from '@core/model/photo';

export type Circumstances = Pick<Photo, 'takenAt' | 'lat' | 'lon'>;

/** When and where a picture was taken, as far as the tags that a picker gave tell. */
export function readExif(tags: Record<string, unknown>): Partial<Circumstances> {
  const { DateTimeOriginal, OffsetTimeOriginal = '', GPSLatitude: lat, GPSLongitude: lon } = tags;
  const local = String(DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const time = dayjs(`${local}${OffsetTimeOriginal}`);
  // Android signs the angles and zeroes a place that it withholds; iOS gives only the hemispheres.
  const placed = typeof lat === 'number' && typeof lon === 'number' && Boolean(lat || lon);
  return {
    ...(time.isValid() && time.year() > 1970 && { takenAt: time.valueOf() }),
    ...(placed && {
      lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(lat) : lat,
      lon: tags.GPSLongitudeRef === 'W' ? -Math.abs(lon) : lon,
    }),
  };
}

/** The start of a JPEG, up to and past its first pixels, with the time and place written in. */
export function withExif(start: Uint8Array, { takenAt, lat, lon }: Circumstances): Uint8Array {
  const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;
  const tags = piexif.dump({
    '0th': { [ImageIFD.Orientation]: 1 },
    Exif: { [ExifIFD.DateTimeOriginal]: dayjs(takenAt).format('YYYY:MM:DD HH:mm:ss') },
    ...(lat !== undefined &&
      lon !== undefined && {
        GPS: {
          [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
          [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
          [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
          [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lon),
        },
      }),
  });
  return strToU8(piexif.insert(tags, strFromU8(start, true)), true);
}
