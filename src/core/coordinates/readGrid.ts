import { type Crs, WGS84, type XY } from '@core/crs/crs';
import { UserError } from '@core/errors';
import { bboxCentre, bboxContains } from '@core/geo/bbox';
import { hasProTools, requireProTool } from '@core/plans';
import { readNumber } from '@core/units/number';

import { GRID_UNITS, hasGrid } from './format';
import { fromMgrs } from './mgrs';
import { projectionOf } from './projections';
import { type Candidate, isNear, preferring, type Surroundings } from './reading';
import { fromUtm, hemisphereOf, liesInBand, POLAR, zoneAt, zoneCrs } from './utm';

const MGRS = /^(?:(\d{1,2}) ?([C-X])|([ABYZ])) ?([A-Z]{2}) ?(\d+)(?:,? (\d+))?$/;
const ZONE_FIRST = /^(?:ZONE ?)?(?:(\d{1,2})(?: ?([C-X]))?|([ABYZ]))(?:[,;:]? |(?<=[A-Z]))(.+)$/;
const ZONE_LAST = /^(.+?),? (ZONE ?\d{1,2} ?[C-X]?|\d{1,2} ?[C-X])$/;
const LENGTH = String.raw`(-?\d(?:[\d.,']*\d)?)(?: ?(M|FTUS|FT))?`;
const SPACED = /\b(?<![.,])\d{1,3}( \d{3})+\b/g;
const PAIR = new RegExp(
  `^(?:([ENXY])[:=]? ?)?${LENGTH}(?: ?([EN]))??(?: ?[;/] ?|,? |,)` +
    `(?:([ENXY])[:=]? ?)?${LENGTH}(?: ?([EN]))?$`,
);

/** The other hemisphere's reading of a UTM northing is some 10,000 km away. */
const SAME_HEMISPHERE_M = 3_000_000;

// No grid is so small that "732,104" could be under a thousand.
const readLength = (text = '') => readNumber(text) ?? readNumber(text.replace(/,(?=\d{3}$)/, ''));

/** Two lengths as easting and northing, in each order that their labels allow. */
function readPair(text: string): { orders: XY[]; unit?: string } | null {
  const [, before, first, unit, after, nextBefore, second, nextUnit, nextAfter] =
    PAIR.exec(text) ??
    PAIR.exec(text.replace(SPACED, (digits) => digits.replaceAll(' ', ''))) ??
    [];
  const [a, b] = [readLength(first), readLength(second)];
  if (a === null || b === null) return null;
  // A letter between the two belongs to the first if the second has one behind it.
  const [label, nextLabel] = [
    before ?? after ?? (nextAfter && nextBefore),
    nextAfter ?? nextBefore,
  ];
  const orders: XY[] = [];
  if (label !== 'N' && nextLabel !== 'E') orders.push([a, b]);
  if (label !== 'E' && nextLabel !== 'N') orders.push([b, a]);
  return { orders, unit: unit ?? nextUnit };
}

function requireZone(digits: string | undefined): number {
  if (digits === undefined) return POLAR;
  if (Number(digits) < 1 || Number(digits) > 60) throw new UserError('Zones run from 1 to 60.');
  return Number(digits);
}

export function readMgrs(text: string, datums: Crs[], { plan }: Surroundings): Candidate[] | null {
  const [, number, utmBand, polarBand, square, east, north] = MGRS.exec(text) ?? [];
  const band = utmBand ?? polarBand;
  if (!band || !square || !east) return null;
  const digits = east + (north ?? '');
  const even = north ? north.length === east.length : digits.length % 2 === 0;
  const at = even && fromMgrs(requireZone(number), band, square, digits);
  // Three letters and a number are more often a name than a polar square.
  if (polarBand && (!at || digits.length < 6)) return null;
  requireProTool(plan, 'proCoordinates');
  if (!even) throw new UserError('MGRS needs as many digits for the northing as for the easting.');
  if (!at) throw new UserError(`Zone ${number}${band} has no square ${square}. Check the letters.`);
  if (!datums.includes(WGS84)) throw new UserError('MGRS is read on WGS 84 only. Type it as UTM.');
  return [{ at, format: 'mgrs', datum: WGS84 }];
}

export function readUtm(text: string, datums: Crs[], around: Surroundings): Candidate[] | null {
  const [, number, utmBand, polarBand, rest = ''] =
    ZONE_FIRST.exec(text) ?? ZONE_FIRST.exec(text.replace(ZONE_LAST, '$2 $1')) ?? [];
  // The 2 of "2 600 000" is no zone.
  const orders = /^\d+ \d{3} /.test(text) ? undefined : readPair(rest)?.orders;
  if (!orders?.some(([easting]) => easting >= 1000)) return null;
  const zone = requireZone(number);
  const letter = utmBand ?? polarBand;
  const xy = orders.find(
    ([x, y]) => zone === POLAR || (x > 1e5 && x < 9e5 && Math.abs(y) < 1.001e7),
  );
  if (!xy) throw new UserError('A UTM easting has six digits, and a northing up to seven.');

  const fitting = (['N', 'S'] as const)
    .map((hemisphere) => ({ hemisphere, at: fromUtm({ zone, hemisphere }, xy) }))
    .filter(({ hemisphere, at }) => {
      // N and S name a hemisphere as often as a band.
      if (!letter || letter === hemisphere) return zoneAt(at).zone !== POLAR;
      return hemisphereOf(letter) === hemisphere && liesInBand(at, letter);
    });
  if (!fitting.length)
    throw new UserError(`That northing is not in zone ${number ?? ''}${letter ?? ''}.`);
  const likely = preferring(fitting, ({ at }) => isNear(at, around, SAME_HEMISPHERE_M));
  return likely.flatMap(({ hemisphere }) =>
    datums.map((datum) => ({
      at: fromUtm({ zone, hemisphere }, xy, datum),
      format: 'utm' as const,
      datum,
      remark: likely.length > 1 ? `${hemisphere === 'N' ? 'north' : 'south'}ern hemisphere` : '',
    })),
  );
}

/** An easting and northing with no zone: on the map's own grid, or in the UTM zone at hand. */
export function readBarePair(text: string, datums: Crs[], around: Surroundings) {
  const { sheet, here, plan, format } = around;
  const pair = readPair(text);
  if (!pair || (!pair.unit && pair.orders.flat().every((length) => Math.abs(length) <= 360)))
    return null;
  const inFeet = pair.unit?.startsWith('FT');

  function on(crs: Crs, as: Candidate['format'], datum: Crs): Candidate[] {
    const ways = (pair?.orders ?? []).map((xy, index) => ({
      at: projectionOf(crs).toLonLat(xy),
      format: as,
      datum,
      remark: index ? 'northing first' : '',
    }));
    const near = ways.filter(({ at }) => isNear(at, around));
    return preferring(near, ({ at }) => !!sheet && bboxContains(sheet.bbox, at));
  }

  const crs = sheet?.crs;
  const unitFits = !pair.unit || inFeet === GRID_UNITS[crs?.unit ?? '']?.startsWith('ft');
  const onGrid = hasGrid(crs) && unitFits ? on(crs, 'grid', crs) : [];
  const place = sheet ? bboxCentre(sheet.bbox) : here;
  const onUtm =
    place && !inFeet && !(format === 'grid' && onGrid.length)
      ? datums.flatMap((datum) => on(zoneCrs(zoneAt(place), datum), 'utm', datum))
      : [];
  if (!onGrid.length && !onUtm.length) {
    throw new UserError(
      'That easting and northing are nowhere near you or the open map. For UTM, put the zone first.',
    );
  }
  if (!onUtm.length) requireProTool(plan, 'proCoordinates');
  return hasProTools(plan) ? [...onGrid, ...onUtm] : onUtm;
}
