import type { Units } from '@core/model/settings';

type Unit = [name: string, metres: number];

const UNITS: Record<Units, [short: Unit, long: Unit]> = {
  metric: [
    ['m', 1],
    ['km', 1000],
  ],
  imperial: [
    ['ft', 0.3048],
    ['mi', 1609.344],
  ],
  nautical: [
    ['m', 1],
    ['NM', 1852],
  ],
};

/** The longest round distance that fits in `roomPt`, and how long it is on screen. */
export function scaleRule(metresPerPt: number, roomPt: number, units: Units) {
  const roomM = metresPerPt * roomPt;
  const [short, long] = UNITS[units];
  const [name, metres] = roomM >= long[1] ? long : short;
  const exponent = Math.floor(Math.log10(roomM / metres));
  const digit = [5, 2].find((each) => each * 10 ** exponent <= roomM / metres) ?? 1;
  const count = Number(`${digit}e${exponent}`);
  return { label: `${count} ${name}`, widthPt: Math.round((count * metres) / metresPerPt) };
}
