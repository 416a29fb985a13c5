import { type Crs, WGS84, type XY } from '@core/crs/crs';
import { geographicOn } from '@core/crs/projection';
import { UserError } from '@core/errors';

import { type Axis, fitsAxis, parseAngle } from './angle';
import { projectionOf } from './projections';
import { type Candidate, isNear, preferring, type Surroundings } from './reading';

const LABEL = /^"?(?:(LAT)(?:ITUDE)?|LONG?(?:ITUDE)?|LNG)[".]? ?[:=]? ?/;
const FORMAT_BY_PARTS = ['dd', 'dd', 'ddm', 'dms'] as const;

function labelledAngle(text: string) {
  const label = LABEL.exec(text);
  const named: Axis | undefined = label ? (label[1] ? 'lat' : 'lon') : undefined;
  const angle = parseAngle(text.replace(LABEL, ''));
  if (!angle || (named && (angle.axis ?? named) !== named)) return null;
  const signed = !!angle.axis || /[+-]/.test(text);
  return { ...angle, signed, axis: angle.axis ?? named, marked: /[°.]/.test(text) };
}

/** Every way to cut the text into two angles; those with halves alike, where there are any. */
function halves(text: string) {
  const cuts = [...text.matchAll(/ ?[,;/] ?| |(?<=[NSEW])|(?=[NSEW])/g)].flatMap((cut) => {
    const first = labelledAngle(text.slice(0, cut.index).trim());
    const second = labelledAngle(text.slice(cut.index + cut[0].length).trim());
    if (!first || !second || (first.axis && first.axis === second.axis)) return [];
    const alike = first.parts === second.parts && !first.axis === !second.axis;
    const plainlyTwo =
      /[;/]|, /.test(cut[0]) || (first.axis && second.axis) || (first.marked && second.marked);
    return alike || plainlyTwo ? [{ first, second, alike }] : [];
  });
  return preferring(cuts, ({ alike }) => alike);
}

/** A latitude and longitude. A likely slip is offered beside what was typed, never in its place. */
export function readDegrees(text: string, datums: Crs[], around: Surroundings): Candidate[] {
  const cuts = halves(text);
  const candidates = cuts.flatMap(({ first, second }) => {
    const lonFirst = first.axis === 'lon' || second.axis === 'lat';
    const [lon, lat] = lonFirst ? [first, second] : [second, first];
    const ways: { xy: XY; remark?: string }[] = [];
    function consider(xy: XY, remark?: string): void {
      if (!fitsAxis(xy[0], 'lon') || !fitsAxis(xy[1], 'lat')) return;
      const [typed] = ways;
      if (!typed || (isNear(xy, around) && !isNear(typed.xy, around))) ways.push({ xy, remark });
    }
    consider([lon.degrees, lat.degrees]);
    if (!lon.axis && !lat.axis) consider([lat.degrees, lon.degrees], 'longitude first');
    if (!lon.signed) consider([-lon.degrees, lat.degrees], 'taken as west');
    if (!lat.signed) consider([lon.degrees, -lat.degrees], 'taken as south');
    if (!lon.signed && !lat.signed)
      consider([-lon.degrees, -lat.degrees], 'taken as south and west');

    const format = FORMAT_BY_PARTS[Math.max(lon.parts, lat.parts)] ?? 'dd';
    return ways.flatMap(({ xy, remark }) =>
      datums.map((datum) => {
        const at = datum === WGS84 ? xy : projectionOf(geographicOn(datum)).toLonLat(xy);
        return { at, format, datum, remark };
      }),
    );
  });
  if (cuts.length && !candidates.length)
    throw new UserError('Latitude runs to 90° and longitude to 180°. Check the figures.');
  return candidates;
}
