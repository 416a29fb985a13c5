import type { LonLat } from '@core/geo/types';

/** A whole line from what stands between `$` and `*`. */
export function nmeaLine(body: string): string {
  const checksum = [...body].reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function angle(degrees: number, digits: number, [plus, minus]: string): string {
  const whole = String(Math.floor(Math.abs(degrees))).padStart(digits, '0');
  const minutes = ((Math.abs(degrees) % 1) * 60).toFixed(7).padStart(10, '0');
  return `${whole}${minutes},${degrees < 0 ? minus : plus}`;
}

interface Instant {
  at: LonLat;
  time: number;
  quality?: number;
  heightM?: number;
  speedMps?: number;
  /** Left out, there is no GST sentence. */
  accuracyM?: number;
}

/** What a survey receiver sends for one instant. */
export function sentencesAt(instant: Instant): string {
  const { at, time, quality = 1, heightM = 0, speedMps = 0, accuracyM } = instant;
  const iso = new Date(time).toISOString();
  const clock = iso.slice(11, 22).replaceAll(':', '');
  const date = iso.slice(2, 10).split('-').reverse().join('');
  const place = `${angle(at[1], 2, 'NS')},${angle(at[0], 3, 'EW')}`;
  const sky = quality ? '18,0.7' : '02,';
  const knots = ((speedMps * 3600) / 1852).toFixed(3);
  const sigma = ((accuracyM ?? 0) / Math.SQRT2).toFixed(3);
  return [
    `GNGGA,${clock},${place},${quality},${sky},${heightM.toFixed(3)},M,-21.3,M,,`,
    `GNRMC,${clock},${quality ? 'A' : 'V'},${place},${knots},,${date},,`,
    ...(accuracyM ? [`GNGST,${clock},,,,,${sigma},${sigma},`] : []),
  ]
    .map(nmeaLine)
    .join('');
}
