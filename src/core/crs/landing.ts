import { gapToBboxM } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { sortBy } from '@core/sortBy';

import type { XY } from './crs';
import { GEOGRAPHIC } from './methods';
import { createProjection } from './projection';
import { crsFromSystem } from './resolve';
import { searchSystems } from './search';
import { allSystems, type System } from './table';

/** Least x, least y, greatest x and greatest y, in a file's own units. */
export type Extent = [number, number, number, number];

/** Where data would lie if it were in a given system. */
export interface Landing {
  centre: LonLat;
  corners: LonLat[];
  /** Whether that is where the system is meant to be used. */
  inArea: boolean;
}

/** Surveys run a little past the edge of their zone. */
const AREA_MARGIN_M = 30_000;
const NEARBY_M = 250_000;
const ON_THE_SPOT_M = 25_000;
const MOST_OFFERED = 60;
const WGS84_DATUM = 6326;

/** Null where the numbers cannot be coordinates in that system. */
function landingIn(system: System, [left, low, right, high]: Extent): Landing | null {
  const middle: XY = [(left + right) / 2, (low + high) / 2];
  const crs = crsFromSystem(system, middle);
  const beyondDegrees = Math.abs(middle[0]) > 360 || Math.abs(middle[1]) > 90;
  if (!crs || (system.projection === GEOGRAPHIC && beyondDegrees)) return null;
  const { toLonLat, fromLonLat } = createProjection(crs);
  const centre = toLonLat(middle);
  // Far outside their range, projections fold back onto the globe.
  if (!(Math.abs(fromLonLat(centre)[1] - middle[1]) < 10)) return null;
  const corners = [
    toLonLat([left, low]),
    toLonLat([right, low]),
    toLonLat([right, high]),
    toLonLat([left, high]),
  ];
  return {
    centre,
    corners: corners.map((corner) => (Number.isNaN(corner[0]) ? centre : corner)),
    inArea: gapToBboxM(system.area, centre) < AREA_MARGIN_M,
  };
}

/** Systems whose area would hold the data: the nearer it lands and the more used the datum, the earlier. */
function likelySystems(extent: Extent, near: LonLat | undefined): System[] {
  const inDegrees = extent.every((value, side) => Math.abs(value) <= (side % 2 ? 90 : 360));
  const around: LonLat | undefined = inDegrees ? [extent[0], extent[1]] : near;
  if (!around) return [];
  const systemsOnDatum = new Map([[WGS84_DATUM, Infinity]]);
  const local = allSystems().filter(({ datumCode, deprecated, projection, area }) => {
    systemsOnDatum.set(datumCode, (systemsOnDatum.get(datumCode) ?? 0) + 1);
    return (
      !deprecated &&
      (projection === GEOGRAPHIC) === inDegrees &&
      gapToBboxM(area, around) < NEARBY_M
    );
  });
  // A datum moves the data too little to matter here, so each grid is tried once.
  const centres = new Map<string, LonLat | undefined>();
  const landed = local.flatMap((system) => {
    const grid = system.projection + system.unit.name;
    if (!centres.has(grid)) centres.set(grid, landingIn(system, extent)?.centre);
    const centre = centres.get(grid);
    if (!centre || gapToBboxM(system.area, centre) > AREA_MARGIN_M) return [];
    const awayM = inDegrees ? 0 : distanceM(centre, around);
    // A system for the whole world holds any numbers, which is no sign that it is the right one.
    return awayM < 4 * NEARBY_M
      ? { system, ring: Math.floor(Math.log2(1 + awayM / ON_THE_SPOT_M)) }
      : [];
  });
  const byDatum = sortBy(landed, ({ system }) => -(systemsOnDatum.get(system.datumCode) ?? 0));
  return sortBy(byDatum, ({ ring }) => ring).map(({ system }) => system);
}

/** What to offer for a file whose system is unknown: the likely ones, or the matches of a search. */
export function offerSystems(query: string, extent: Extent, near: LonLat | undefined) {
  const systems = query.trim() ? searchSystems(query, near) : likelySystems(extent, near);
  const offers = systems
    .slice(0, MOST_OFFERED)
    .map((system) => ({ system, landing: landingIn(system, extent) }));
  return sortBy(offers, ({ landing }) => (landing?.inArea ? 0 : 1));
}
export type Offer = ReturnType<typeof offerSystems>[number];
