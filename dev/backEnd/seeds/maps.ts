import { storeEntries } from '../../../functions/src/maps/gazetteer/entries';
import { sourcesIn } from '../../../functions/src/maps/onlineSources';
import type { Server } from '../../../functions/src/server';
import { housesAndStreets } from '../../../scripts/admin/gazetteer/streets';
import { originOf } from '../../ports';
import { LANDMARKS } from '../../practice/place';
import { seedCatalogue } from './catalogue';
import { sampleTowns } from './towns';

/** Such as 1 Mirror Lake Road, so that an address can be found on the practice sheet. */
const PRACTICE_ADDRESSES = Object.values(LANDMARKS).map(({ name, position }, index) => ({
  number: String(index + 1),
  street: `${name} Road`,
  area: 'Practice Valley',
  at: position,
}));

const PRACTICE_SOURCE = {
  id: 'practice_grid',
  name: 'Practice grid',
  attribution: 'Backsight practice tiles',
  tileUrlTemplate: `${originOf('tiles')}/xyz/{z}/{x}/{y}.png`,
  minZoom: 4,
  maxZoom: 18,
};

export async function seedMaps({ db }: Server): Promise<void> {
  await Promise.all([
    seedCatalogue(db),
    sampleTowns().then((towns) => storeEntries(db, towns)),
    storeEntries(db, housesAndStreets(PRACTICE_ADDRESSES, 'Backsight practice data')),
    sourcesIn(db).doc(PRACTICE_SOURCE.id).set(PRACTICE_SOURCE),
  ]);
}
