import type { Datum } from '@core/crs/definition';
import { isWgs84Shaped } from '@core/crs/ellipsoid';
import { datumKey, readableName } from '@core/crs/names';
import { unwrapBbox } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';

import type { DumpedDatum } from './dump';

const UNKNOWN_ACCURACY_M = 99;

function squareDegrees(area: Bbox) {
  const [west, south, east, north] = unwrapBbox(area);
  return (east - west) * (north - south);
}

/** The datum with its shifts in PROJ's order of choice, or null if nothing ties it to WGS 84. */
export function usableDatum(dumped: DumpedDatum): Datum | null {
  const shifts = [...dumped.shifts]
    .sort(
      (a, b) =>
        Number(a.offshore) - Number(b.offshore) ||
        a.accuracyM - b.accuracyM ||
        squareDegrees(a.area) - squareDegrees(b.area),
    )
    .filter(({ area }, at, all) => all.findIndex((s) => `${s.area}` === `${area}`) === at)
    .map(({ area, accuracyM, values }) => {
      const rounded = values.map((value) => Number(value.toFixed(6)));
      const needed = rounded.some(Boolean) || !isWgs84Shaped(dumped);
      return {
        area,
        accuracyM: accuracyM < UNKNOWN_ACCURACY_M ? Number(accuracyM.toFixed(2)) : 0,
        values: needed ? rounded.slice(0, rounded.slice(3).some(Boolean) ? 7 : 3).join(',') : '',
      };
    });
  if (!shifts.length && !isWgs84Shaped(dumped)) return null;
  return { ...dumped, name: readableName(dumped.names[0]), shifts };
}

/** Each name leads to one datum: an official name to its first holder, an alias only if unshared. */
function ownersOfNames(datums: DumpedDatum[]) {
  const owners = new Map<string, number | null>();
  for (const { code, aliases, deprecated } of datums) {
    for (const key of aliases.map(datumKey)) {
      if (deprecated && owners.has(key)) continue;
      owners.set(key, owners.has(key) && owners.get(key) !== code ? null : code);
    }
  }
  for (const { code, names } of [...datums].reverse()) {
    for (const key of names.map(datumKey)) {
      // Esri keeps its own copies of datums that EPSG has since taken in.
      const esriCopy = code > 100_000 && owners.get(key);
      if (!esriCopy) owners.set(key, code);
    }
  }
  return [...owners];
}

export function datumRows(dumped: DumpedDatum[], usable: Datum[]): unknown[][] {
  const owners = ownersOfNames(dumped);
  return usable.map(({ code, name, semiMajorM, inverseFlattening, meridianDeg, shifts }) => {
    const keys = owners.filter(([key, owner]) => key && owner === code).map(([key]) => `~${key}`);
    const ways = shifts.map(({ values, accuracyM, area }) =>
      [values, accuracyM, ...(shifts.length > 1 || values ? [area] : [])].join(' '),
    );
    return [
      code,
      name,
      semiMajorM,
      inverseFlattening,
      meridianDeg,
      ways.join(';'),
      `${keys.join('')}~`,
    ];
  });
}
