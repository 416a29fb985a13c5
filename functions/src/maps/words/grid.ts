// FROZEN: every figure here is part of the addresses that people have written down.
import { toRadians, wrap360 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';

const CELL_M = 5;
const WGS84 = { radiusM: 6_378_137, eccentricitySquared: 0.00669437999014 };

// Rows are equal in latitude, and just under 5 m tall at the poles, where a degree is longest.
// The rows of a band have the same columns.
const BANDS = 7854;
const BAND_ROWS = 512;
const ROWS = BANDS * BAND_ROWS;

function parallelLengthM(lat: number): number {
  const [sin, cos] = [Math.sin(toRadians(lat)), Math.cos(toRadians(lat))];
  return (2 * Math.PI * WGS84.radiusM * cos) / Math.sqrt(1 - WGS84.eccentricitySquared * sin ** 2);
}

let cellCount = 0;
const bands = Array.from({ length: BANDS }, (_, band) => {
  const edges = [band, band + 1].map((edge) => parallelLengthM((180 * edge) / BANDS - 90));
  const columns = Math.ceil(Math.max(...edges) / CELL_M);
  const firstCell = cellCount;
  cellCount += columns * BAND_ROWS;
  return { firstCell, columns };
});

/** Cells are numbered eastwards from the antimeridian, row by row from the South Pole. */
export function cellAt([lon, lat]: LonLat): number {
  const row = Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS));
  const { firstCell, columns } = bands[Math.floor(row / BAND_ROWS)]!;
  const column = Math.floor((wrap360(lon + 180) / 360) * columns);
  return firstCell + (row % BAND_ROWS) * columns + column;
}

/** Null for a number past the last cell. */
export function centreOf(cell: number): LonLat | null {
  if (cell >= cellCount) return null;
  let band = 0;
  for (let step = 2 ** Math.floor(Math.log2(BANDS)); step >= 1; step /= 2)
    if ((bands[band + step]?.firstCell ?? Infinity) <= cell) band += step;
  const { firstCell, columns } = bands[band]!;
  const row = band * BAND_ROWS + Math.floor((cell - firstCell) / columns);
  const column = (cell - firstCell) % columns;
  return [(360 * (column + 0.5)) / columns - 180, (180 * (row + 0.5)) / ROWS - 90];
}
