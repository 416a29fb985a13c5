import { datumByCode, identifyDatum } from '@core/crs/datum';
import type { Datum, Unit } from '@core/crs/definition';
import { GEOGRAPHIC, utmTerms } from '@core/crs/methods';
import { nameKey } from '@core/crs/names';
import { allSystems, statePlaneTerms } from '@core/crs/table';
import { FOOT, US_FOOT } from '@core/crs/units';

const UTM_ZONE = /UTM[ _,]*(?:zone)?[ _]*(\d{1,2})[ _,]*(N|S)(?:orth|outh|\b|_)/i;
const FIPS_ZONE = /FIPS[ _]*(\d{3,4})/i;
const LONGEST_DATUM_NAME_WORDS = 5;

/** One field of the `Name = value|…` citations that GDAL and ERDAS write. */
export const citedValue = (citation: string, field: string): string | undefined =>
  new RegExp(`${field} = ([^|\\n]+)`).exec(citation)?.[1]?.trim();

/** The longest run of words that names a datum, as in "UTM Zone 17 N with NAD27". */
function citedDatum(citation: string): Datum | null {
  const words = citation.slice(0, 500).split(/[\s_/,;|=]+/);
  const names: string[] = [];
  for (let length = LONGEST_DATUM_NAME_WORDS; length > 0; length--) {
    words.forEach((_, at) => names.push(words.slice(at, at + length).join(' ')));
  }
  // Without a year it may be only a place: there is a datum called Tokyo.
  return identifyDatum({ names: names.filter((name) => /\d\d/.test(name)) });
}

function citedUnit(citation: string): Unit | null {
  if (/(feet|ft)[ _]intl|international[ _]f/i.test(citation)) return FOOT;
  return /feet|foot|ft[ _]?us/i.test(citation) ? US_FOOT : null;
}

/** What the free text says of a projected system, for files that have little else. */
export function citedParts(citations: string[], statedDatum: Datum | null) {
  const text = citations.join('\n');
  const name =
    citedValue(text, '(?:PCS|Projection) Name') ?? citations.find((c) => c && !c.includes('='));
  const key = nameKey(name ?? '');
  const named = allSystems().find(
    (system) => system.projection !== GEOGRAPHIC && nameKey(system.name) === key,
  );
  if (named) return { ...named, datum: statedDatum ?? datumByCode(named.datumCode) };

  const datum = statedDatum ?? citedDatum(text);
  const [, zone, hemisphere] = UTM_ZONE.exec(text) ?? [];
  const projection = zone
    ? utmTerms(Number(zone), hemisphere?.toUpperCase() === 'S')
    : statePlaneTerms(Number(FIPS_ZONE.exec(text)?.[1]), datum?.name ?? '');
  return { name, datum, projection, unit: citedUnit(text) };
}
