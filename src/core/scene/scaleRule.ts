import type { Units } from '@core/model/settings';
import { LENGTH_UNITS } from '@core/units/distance';

/** The longest round distance that fits in `roomPt`, and how long it is on screen. */
export function scaleRule(metresPerPt: number, roomPt: number, units: Units) {
  const roomM = metresPerPt * roomPt;
  const { short, long } = LENGTH_UNITS[units];
  const { name, size: metres } = roomM >= long.size ? long : short;
  const exponent = Math.floor(Math.log10(roomM / metres));
  const digit = [5, 2].find((each) => each * 10 ** exponent <= roomM / metres) ?? 1;
  const count = Number(`${digit}e${exponent}`);
  return { label: `${count} ${name}`, widthPt: Math.round((count * metres) / metresPerPt) };
}
