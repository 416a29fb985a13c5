import type { Arrangement, MapOrder } from '@core/library/arrange';
import type { MapDoc } from '@core/model/mapDoc';
import type { Option } from '@ui/choice';

export const SOURCE_NAMES = { import: 'Import', catalogue: 'Catalogue', online: 'Online' };
export const FILE_TYPE_NAMES = {
  geotiff: 'GeoTIFF',
  geopdf: 'PDF',
  pdf: 'PDF',
  picture: 'Picture',
  tiles: null,
};

export const ORDER_OPTIONS: Option<MapOrder>[] = [
  { value: 'recent', label: 'Last used' },
  { value: 'name', label: 'Name' },
  { value: 'nearest', label: 'Nearest to me' },
  { value: 'size', label: 'Largest' },
];

/** One filter for each source that the library has maps from, with its count. */
export function sourceFilters(maps: readonly MapDoc[]): Option<Arrangement['source']>[] {
  const names = { all: 'All', ...SOURCE_NAMES, import: 'Imported' };
  return (['all', 'import', 'catalogue', 'online'] as const).flatMap((value) => {
    const { length } = maps.filter(({ source }) => value === 'all' || source === value);
    return length ? [{ value, label: `${names[value]} ${length}` }] : [];
  });
}
