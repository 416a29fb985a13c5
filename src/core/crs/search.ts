import { gapToBboxM } from '@core/geo/bbox';
import type { LonLat } from '@core/geo/types';
import { searchSpelling } from '@core/text/search';

import { shortYears } from './names';
import { allSystems, findSystem, type System } from './table';

/** Lower-case words with digits split from letters, so that "wgs84 utm10n" finds "WGS 84 / UTM zone 10N". */
const wordsOf = (text: string): string[] =>
  searchSpelling(shortYears(text))
    .replace(/state.?plane|\b(epsg|esri)\b/g, '')
    .match(/[a-z]+|\d+/g) ?? [];

let index: { system: System; words: string }[] | undefined;

/** Current systems whose name, area or code has every word of the query; those around `near` first. */
export function searchSystems(query: string, near?: LonLat): System[] {
  const exact = findSystem(query);
  if (exact) return [exact];
  index ??= allSystems()
    .filter(({ deprecated }) => !deprecated)
    .map((system) => ({
      system,
      words: ` ${wordsOf(`${system.name} ${system.areaName} ${system.code}`).join(' ')} `,
    }));
  // "10N" must be found in one piece, or every zone 10 with a word in n would match.
  const wanted =
    wordsOf(query)
      .join(' ')
      .match(/\d+ [a-z]\b|\S+/g) ?? [];
  const found = index.filter(({ words }) => wanted.every((word) => words.includes(` ${word}`)));
  return found
    .map(({ system, words }) => ({
      system,
      whole: wanted.filter((word) => words.includes(` ${word} `)).length,
      awayM: near ? gapToBboxM(system.area, near) : 0,
    }))
    .sort(
      (a, b) =>
        b.whole - a.whole || a.awayM - b.awayM || a.system.name.length - b.system.name.length,
    )
    .map(({ system }) => system);
}
