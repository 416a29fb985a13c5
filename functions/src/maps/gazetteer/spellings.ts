import { APOSTROPHES, wordsOf } from '../textWords';

const SAME_WORDS = `
  street st, saint st, sant st, sankt st, sainte ste, santa sta, strasse str, avenue ave av,
  avenida avda av, road rd, boulevard blvd bd, drive dr, doctor dr, lane ln, court ct, place pl,
  platz pl, plaza plz, square sq, terrace ter terr, circle cir, crescent cres, close cl, alley aly,
  highway hwy, parkway pkwy, freeway fwy, expressway expy, route rte rt, trail trl, way wy,
  gardens gdns, heights hts, junction jct, center centre ctr, harbor harbour, park pk, peak pk,
  mount mt, mont mt, mountain mtn, lake lk, creek cr ck, river riv, reservoir res, island is,
  point pt, port pt, fort ft, north n, south s, east e, west w, northeast ne, northwest nw,
  southeast se, southwest sw, first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th,
  seventh 7th, eighth 8th, ninth 9th, tenth 10th, eleventh 11th, twelfth 12th`;

const others = new Map<string, string[]>();
for (const group of SAME_WORDS.split(',').map(wordsOf))
  for (const word of group) others.set(word, [...(others.get(word) ?? []), ...group]);

/** The ways to type one stored word: "st" may be typed street or saint, and "9th" ninth or 9. */
export const spellingsOf = (word: string): string[] => [
  ...new Set([
    word,
    word.replace(/(?<=\d)(st|nd|rd|th)$/, ''),
    word.replace(/str(asse)?$/, (ending) => (ending === 'str' ? 'strasse' : 'str')),
    ...(others.get(word) ?? []),
  ]),
];

const JOINTS = /(?<=^mc)|(?<=...)(?=(?:strasse|str|platz|gasse|allee|damm|weg|straat|gatan)$)/;

/** The ways to type a name as words: "Hauptstraße" as one or two, and "Zürich" as zuerich. */
export function readingsOf(name: string): string[][] {
  const words = wordsOf(name);
  const readings = [
    words,
    wordsOf(name.replace(APOSTROPHES, ' ')),
    wordsOf(name.normalize('NFD').replace(/(?<=[aou])\u0308/gi, 'e')),
    words.flatMap((word) => word.split(JOINTS)),
    [words.slice(0, 2).join(''), ...words.slice(2)],
  ];
  return [...new Map(readings.map((reading) => [reading.join(' '), reading])).values()];
}
