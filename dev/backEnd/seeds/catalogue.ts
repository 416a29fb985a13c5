import type { LonLat } from '@core/geo/types';
import type { Category } from '@core/model/catalogueItem';
import { formatNumber } from '@core/units/number';

import { publishListing } from '../../../functions/src/maps/catalogue/listings';
import type { Server } from '../../../functions/src/server';
import { idFromName } from '../../../scripts/admin/catalogue/typed';
import { practiceSheet } from '../../practice';
import { PRACTICE_CENTRE, SCALE } from '../../practice/place';
import { sheetUrl } from '../mapServers';
import { cached } from './cached';

const MAPS: [title: string, Category, region: string, priceCents: number, centre: LonLat][] = [
  ['Mirror Lake trails', 'trail', 'Oregon, United States', 499, PRACTICE_CENTRE],
  ['Cinder Pit quadrangle', 'topographic', 'Oregon, United States', 0, PRACTICE_CENTRE],
  ['Heron Bay approaches', 'nautical', 'Washington, United States', 899, [-122.95, 48.55]],
  ['Alder Vale land use', 'land-use', 'British Columbia, Canada', 0, [-120.4, 50.6]],
  ['Glen Rowan water mains', 'utility', 'Scotland, United Kingdom', 0, [-4.2, 56.8]],
  ['Kowhai Ridge survey plan', 'survey', 'Canterbury, New Zealand', 1250, [171.9, -43.3]],
];

export async function seedCatalogue(db: Server['db']): Promise<void> {
  const files = await Promise.all(
    MAPS.map(([title, theme, , , centre], index) =>
      practiceSheet({ format: index % 3 ? 'pdf' : 'tif', seed: index + 1, title, theme, centre }),
    ),
  );
  const described = await cached(files, async () =>
    (await import('../../../scripts/admin/catalogue/describeMap')).describeMaps(files),
  );
  for (const [index, [title, category, region, priceCents]] of MAPS.entries()) {
    const { facts, jpegBase64 } = described[index]!;
    const listing = {
      ...facts,
      id: idFromName(title),
      title,
      category,
      region,
      priceCents,
      currency: 'USD',
      publisher: 'Backsight practice maps',
      scale: `1:${formatNumber(SCALE)}`,
      publishedAt: `2026-0${index + 1}-01`,
      fileUrl: sheetUrl(files[index]!),
      withdrawn: false,
    };
    await publishListing(db, listing, Buffer.from(jpegBase64, 'base64'));
  }
}
