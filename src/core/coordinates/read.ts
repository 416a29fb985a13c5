import { type Crs, WGS84 } from '@core/crs/crs';
import { UserError } from '@core/errors';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';

import { tidyCoordinate } from './angle';
import { formatCoordinate, FORMATS, GRID_UNITS, hasOwnDatum } from './format';
import { readDegrees } from './readDegrees';
import { readBarePair, readMgrs, readUtm } from './readGrid';
import type { Candidate, Surroundings } from './reading';

export interface Reading {
  at: LonLat;
  /** The coordinate written out again, in the format that it was typed in. */
  text: string;
  /** That format, and what was assumed. */
  label: string;
}

const MAX_LINK_LENGTH = 2000;
const MAX_LENGTH = 160;

/** Readings closer than modern datums are to each other are one place. */
const SAME_PLACE_M = 2.5;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const WKT_POINT = new RegExp(String.raw`^\s*POINT\s*Z?\s*\(\s*${DEGREES}\s+${DEGREES}`, 'i');
const WITH_HEIGHT = /^\s*(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)[,\s]+-?[\d.]+ ?(m|ft)?\s*$/;

/** Latitude and longitude in maps' links. A pin comes before the middle of the view. */
const LINKS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|ll|coordinate|destination)=${DEGREES}(?:,|%2C)(?:\\+|%20)?${DEGREES}`,
  `(?:geo:|/@)${DEGREES},${DEGREES}`,
  `#map=\\d+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

function unwrap(typed: string): string {
  const point = WKT_POINT.exec(typed);
  if (point) return `lat ${point[2]} lon ${point[1]}`;
  const withHeight = WITH_HEIGHT.exec(typed);
  if (withHeight) return `${withHeight[1]}, ${withHeight[2]}`;
  const link = LINKS.map((pattern) => pattern.exec(typed)).find(Boolean);
  return link ? `lat ${link[1]} lon ${link[2]} ${WGS84.datum}` : typed;
}

const AS_WGS84 = /\b(NAD ?83|ETRS ?89|GDA ?(94|2020)|NZGD ?2000)\b/i;
const OLD_DATUM = /\b(NAD ?27|ED ?50|OSGB ?36|AGD ?(66|84)|NZGD ?49)\b/i;

/** Matches a name however it is spaced or punctuated. */
const spelling = (name: string) =>
  new RegExp(`\\b${name.match(/[a-z]+|\d+/gi)?.join('\\W*')}\\b\\+?`, 'i');

/** The text less any datum that it names, and the datums that it may be on. */
function takeDatum(text: string, crs: Crs | undefined): [string, Crs[]] {
  const own = crs && hasOwnDatum(crs) ? crs : undefined;
  const named = [WGS84, crs].find((each) => each && spelling(each.datum).test(text));
  if (named) return [text.replace(spelling(named.datum), ' '), [named === own ? own : WGS84]];
  if (AS_WGS84.test(text)) return [text.replace(AS_WGS84, ' '), [WGS84]];
  const [other] = OLD_DATUM.exec(text) ?? [];
  if (other) throw new UserError(`To read coordinates on ${other}, open a map that is on it.`);
  return [text, own ? [own, WGS84] : [WGS84]];
}

function describe({ at, format, datum, remark }: Candidate, typed: string, crs?: Crs): Reading {
  const mapDatum = datum !== WGS84;
  const coarse = formatCoordinate(at, { format, crs, mapDatum });
  const decimals = (text: string) => /\.\d+/.exec(text)?.[0].length ?? 0;
  const fineDigits = decimals(typed) > decimals(coarse);
  const source = mapDatum ? 'as printed on this map' : 'as a GPS gives it';
  return {
    at,
    text: formatCoordinate(at, { format, crs, mapDatum, fineDigits }),
    label: [FORMATS[format].name, remark, hasOwnDatum(crs) && source].filter(Boolean).join(', '),
  };
}

/**
 * Every place that typed or pasted text can mean: none if it is no coordinate, several if the user
 * must say which. Throws for a coordinate that has a mistake, or that needs a higher plan.
 */
export function readCoordinate(typed: string, around: Surroundings): Reading[] {
  const bare = typed.length > MAX_LINK_LENGTH ? '' : unwrap(typed).trim();
  if (bare.length > MAX_LENGTH) return [];
  const crs = around.sheet?.crs;
  const [figures, datums] = takeDatum(bare, crs);
  const rareUnit = crs && !GRID_UNITS[crs.unit] && crs.unit !== WGS84.unit;
  const text = tidyCoordinate(rareUnit ? figures.replace(spelling(crs.unit), '') : figures)
    .replace(/\b(UTM|UPS|MGRS|USNG)\b|[()[\]{}]/g, '')
    .replace(/^[\s,;:]+|[\s,;.]+$/g, '')
    .replace(/ +/g, ' ');
  const candidates =
    readMgrs(text, datums, around) ??
    readUtm(text, datums, around) ??
    readBarePair(text, datums, around) ??
    readDegrees(text, datums, around);
  const isFirstThere = ({ at }: Candidate, index: number) =>
    candidates.findIndex((other) => distanceM(other.at, at) < SAME_PLACE_M) === index;
  return candidates.filter(isFirstThere).map((candidate) => describe(candidate, text, crs));
}
