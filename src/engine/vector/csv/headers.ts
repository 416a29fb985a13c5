import { searchSpelling } from '@core/text/search';

/** How surely a pair of headers names its axes. X and Y are turned about in some countries. */
export type Naming = 'degrees' | 'grid' | 'xy';

const NAMES: { naming: Naming; x: RegExp; y: RegExp }[] = [
  {
    naming: 'degrees',
    x: /(^| )((dec|decimal|dd|gps|geo|intpt)?(lon|long|lng)(gitude|dd|deg|dec|dms)?|longt?itu\w+|(geo)?lae?nge(ngrad)?|lengte\w*|lengdegrad|dlugosc|delka|boylam|долгота|经度|経度|經度|경도)( |$)/,
    y: /(^| )((dec|decimal|dd|gps|geo|intpt)?lat(itude|dd|deg|dec|dms)?|latt?itu\w+|(geo)?breite(ngrad)?|breedte\w*|breddegrad|szerokosc|sirka|enlem|широта|纬度|緯度|위도)( |$)/,
  },
  {
    naming: 'grid',
    x: /(^| )(east(ings?)?|rechts(wert)?|ost(wert)?|este?|leste|oost)( |$)|^((utm|coord|grid|bng) )?(e|rw)( (m|ft|utm|coord))?$|^utme$/,
    y: /(^| )(north(ings?)?|hoch(wert)?|nord(wert)?|norte|noord)( |$)|^((utm|coord|grid|bng) )?(n|hw)( (m|ft|utm|coord))?$|^utmn$/,
  },
  {
    naming: 'xy',
    x: /(^| )((coord|utm|point|gps)?x([ck]oord\w*|pos|utm)?)( |$)/,
    y: /(^| )((coord|utm|point|gps)?y([ck]oord\w*|pos|utm)?)( |$)/,
  },
];
const NO_COORDINATE =
  /\b(err(or)?|acc(uracy)?|sd|std\w*|sigma|precision|uncertainty|ref|hem\w*|dir|sec\w*)\b/;
const HEIGHT =
  /^(gps |point |ortho\w* )?(z|ele|elev\w*|alt|altitud\w*|cota)( (m|ft|feet|meters?|metres?|msl))?$/;

/** A header as lower-case words, whether it was written "Lat_DD", "latDD" or "Lat (DD)". */
export const wordsOf = (header: string): string =>
  searchSpelling(header.slice(0, 100).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .normalize()
    .replaceAll('ł', 'l')
    .replace(/\P{L}+/gu, ' ')
    .trim();

/** Columns that fit, the plainest header first; and whether a second is as plain. */
function matches(words: string[], pattern: RegExp, otherAxis: RegExp) {
  const found = words
    .map((each, index) => ({ each, index, size: each.split(' ').length }))
    .filter(({ each }) => pattern.test(each) && !otherAxis.test(each) && !NO_COORDINATE.test(each))
    .filter(({ each, index }) => !(/\bmin/.test(each) && pattern.test(words[index - 1] ?? '')))
    .sort((a, b) => a.size - b.size);
  return { indexes: found.map(({ index }) => index), tied: found[0]?.size === found[1]?.size };
}

export interface NamedPair {
  naming: Naming;
  x: number;
  y: number;
  /** Other columns could be meant as well, such as the start and the end of a trip. */
  tied: boolean;
}

/** Every pair of coordinate columns that the headers name, the likeliest first. */
export function namedPairs(words: string[]): NamedPair[] {
  return NAMES.flatMap(({ naming, x, y }) => {
    const [xs, ys] = [matches(words, x, y), matches(words, y, x)];
    return xs.indexes
      .slice(0, ys.indexes.length)
      .map((index, rank) => ({ naming, x: index, y: ys.indexes[rank]!, tied: xs.tied || ys.tied }));
  });
}

/** "Height" is left alone, since it is as often a tree's or a pole's. */
export function heightColumn(words: string[]): number | undefined {
  const index = words.findIndex((each) => HEIGHT.test(each));
  return index < 0 ? undefined : index;
}
