import type { LonLat } from '@core/geo/types';

interface Timed {
  /** Seconds since midnight UTC. */
  secondOfDay: number | null;
}

/** `at` is null unless the receiver vouches for it; some repeat an old place with no fix. */
export interface Gga extends Timed {
  type: 'GGA';
  at: LonLat | null;
  quality: number;
  satellites: number | null;
  hdop: number | null;
  /** Above mean sea level. */
  altitudeM: number | null;
}

export interface Rmc extends Timed {
  type: 'RMC';
  at: LonLat | null;
  quality: number;
  speedMps: number | null;
}

export interface Gst extends Timed {
  type: 'GST';
  accuracyM: number | null;
}

export type Sentence = Gga | Rmc | Gst;

const KNOT_MPS = 1852 / 3600;
const FOOT_M = 0.3048;

/** RMC's mode letters, each at the index of the GGA quality that says the same. */
const MODES = 'NADPRFEMS';

const numberIn = (field = '') => (/^[+-]?(\d+\.?\d*|\.\d+)$/.test(field) ? Number(field) : null);

function secondsIn(field = ''): number | null {
  const [, hours, minutes, seconds] = /^(\d\d)(\d\d)(\d\d(?:\.\d*)?)$/.exec(field) ?? [];
  return seconds ? 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds) : null;
}

function degreesIn(field = '', side = '', [plus, minus]: string, limit: number): number | null {
  const [, whole, minutes] = /^(\d{0,3})([0-5]\d(?:\.\d*)?|60\.0*)$/.exec(field) ?? [];
  const degrees = Number(whole) + Number(minutes) / 60;
  if (!(degrees <= limit)) return null;
  return side === plus ? degrees : side === minus ? -degrees : null;
}

function placeIn([lat, northOrSouth, lon, eastOrWest]: string[]): LonLat | null {
  const east = degreesIn(lon, eastOrWest, 'EW', 180);
  const north = degreesIn(lat, northOrSouth, 'NS', 90);
  return east === null || north === null ? null : [east, north];
}

/** Reads what stands between `$` and `*`, from any talker. Null for a sentence of another type. */
export function parseSentence(body: string): Sentence | null {
  // An address that starts with P is a maker's own, whatever it ends in.
  const type = /^[A-OQ-Z][A-Z\d](GGA|RMC|GST),/.exec(body)?.[1];
  if (!type) return null;
  const fields = body.split(',').map((field) => field.trim().toUpperCase());
  const secondOfDay = secondsIn(fields[1]);

  if (type === 'GGA') {
    const quality = numberIn(fields[6]) ?? 0;
    const at = quality >= 1 ? placeIn(fields.slice(2)) : null;
    const altitude = numberIn(fields[9]);
    return {
      type,
      secondOfDay,
      at,
      quality: at ? quality : 0,
      satellites: numberIn(fields[7]),
      hdop: numberIn(fields[8]),
      altitudeM: altitude !== null && fields[10] === 'F' ? altitude * FOOT_M : altitude,
    };
  }
  if (type === 'RMC') {
    const quality = MODES.indexOf(fields[12] || 'A');
    const at = fields[2] === 'A' && quality >= 1 ? placeIn(fields.slice(3)) : null;
    const knots = numberIn(fields[7]);
    const speedMps = knots === null ? null : knots * KNOT_MPS;
    return { type, secondOfDay, at, quality: at ? quality : 0, speedMps };
  }
  const [northM, eastM] = [numberIn(fields[6]), numberIn(fields[7])];
  const accuracyM = northM === null || eastM === null ? null : Math.hypot(northM, eastM) || null;
  return { type: 'GST', secondOfDay, accuracyM };
}
