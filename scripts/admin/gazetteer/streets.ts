import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { sortBy } from '@core/sortBy';

import { hashOf } from '../../../functions/src/hash';
import { type House, houseId, type Place } from '../../../functions/src/maps/gazetteer/entries';
import { cellKeysAt } from '../../../functions/src/maps/keyIndex';
import { wordsOf } from '../../../functions/src/maps/textWords';
import type { Address } from './openAddresses';

/** Streets are written out after this many addresses, so memory does not grow with the file. */
const ADDRESSES_HELD = 200_000;

/** Two Main Streets are told apart by their area and a cell: 10 km, or with no area 2.4 km. */
const streetIdOf = ({ street, area, at }: Address) =>
  hashOf(...wordsOf(`${street} ${area}`), ...cellKeysAt(at, [area ? 6 : 7])).slice(0, 20);

/** The house halfway along, measured from an end. */
function middleOf(positions: LonLat[]): LonLat {
  const from = (origin: LonLat) => sortBy(positions, (at) => distanceM(origin, at));
  const [anchor] = sortBy(positions, ([lon, lat]) => lon + lat);
  return from(from(anchor!).at(-1)!)[positions.length >> 1]!;
}

/** Each house once, however many flats it has, and each street that they stand in. */
export async function* housesAndStreets(
  addresses: AsyncIterable<Address> | Iterable<Address>,
  credit: string,
): AsyncGenerator<House | Place> {
  const streets = new Map<string, { first: Address; positions: LonLat[] }>();
  const seen = new Set<string>();

  function* heldStreets(): Generator<Place> {
    for (const [id, { first, positions }] of streets) {
      const { street: name, area } = first;
      const at = middleOf(positions);
      yield {
        id,
        kind: 'street',
        name,
        otherNames: [],
        area,
        areaCodes: '',
        at,
        population: 0,
        credit,
      };
    }
    streets.clear();
    seen.clear();
  }

  for await (const address of addresses) {
    const { number, at } = address;
    const streetId = streetIdOf(address);
    const id = houseId(streetId, wordsOf(number));
    if (seen.has(id)) continue;
    seen.add(id);
    const street = streets.get(streetId) ?? { first: address, positions: [] };
    streets.set(streetId, street);
    street.positions.push(at);
    if (/\d/.test(number)) yield { id, number, at };
    if (seen.size === ADDRESSES_HELD) yield* heldStreets();
  }
  yield* heldStreets();
}
