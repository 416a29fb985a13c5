import { anchorOf, geometryTypeOf } from '@core/features/geometry';
import { bboxCentre } from '@core/geo/bbox';
import { sheetCovers } from '@core/library/coverage';
import type { FoundPlace } from '@core/search/place';
import { frameAround, reachOnBareGround } from '@core/search/resultFrame';
import { type WordAddress, writeThreeWords } from '@core/search/threeWords';
import { useShowFeature } from '@features/layers/useShowFeature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useOpenMap } from '@features/map/useOpenMap';
import { useApp } from '@features/shell/appContext';
import type { Found } from '@state/online';
import type { IconName } from '@ui/Icon';

import type { Search } from './useSearch';

export const SEARCH_TOOL = 'search';
export const WORD_ADDRESS = 'Three-word address';

export interface Result extends Found {
  icon: IconName;
  /** It is not quite what was typed, so the search key alone never opens it. */
  guess?: boolean;
  open: () => void;
}

const PLACE_LOOKS: Record<FoundPlace['kind'], { icon: IconName; reachM?: number }> = {
  address: { icon: 'home-outline' },
  street: { icon: 'road-variant' },
  town: { icon: 'city-variant-outline', reachM: 2500 },
  region: { icon: 'map-outline', reachM: 100_000 },
  peak: { icon: 'image-filter-hdr' },
  water: { icon: 'waves' },
  land: { icon: 'pine-tree' },
  site: { icon: 'office-building-outline' },
};
const FEATURE_ICONS = {
  point: 'map-marker-outline',
  line: 'vector-polyline',
  polygon: 'vector-square',
} as const;

/** What a search found, as rows under headings. */
export function useResultGroups({ coordinate, address, features, places, suggestions }: Search) {
  const { search, position, layers } = useApp();
  const { map, frame } = useOpenMap();
  const goToMap = useGoToMap();
  const showFeature = useShowFeature();

  const spot = (found: Found, icon: IconName, reachM?: number): Result => ({
    ...found,
    icon,
    open() {
      search.setState({ found });
      const { at } = found;
      const mapped = frame ? sheetCovers(frame.sheet, at) : map?.source === 'online';
      const known = frame ? bboxCentre(frame.sheet.bbox) : position.getState().fix?.at;
      const show = frameAround(at, mapped ? reachM : reachOnBareGround(at, known));
      goToMap({ mapId: map?.id ?? null, show, tool: SEARCH_TOOL });
    },
  });
  const wordSpot = ({ words, at }: WordAddress) =>
    spot({ name: writeThreeWords(words), detail: WORD_ADDRESS, at }, 'grid');

  const groups: Record<string, Result[]> = {
    Coordinate: coordinate.readings.map(({ at, text, label }) =>
      spot({ name: text, detail: label, at }, 'crosshairs'),
    ),
    'Three words': address ? [wordSpot(address)] : [],
    'Your data': features.map((feature) => ({
      name: feature.name,
      detail: layers.getState().layers[feature.layerId]?.name ?? '',
      at: anchorOf(feature.geometry),
      icon: FEATURE_ICONS[geometryTypeOf(feature.geometry)],
      open: () => showFeature(feature),
    })),
    Places: places.map(({ kind, name, area, at, matchesAll }) => ({
      ...spot({ name, detail: area, at }, PLACE_LOOKS[kind].icon, PLACE_LOOKS[kind].reachM),
      guess: !matchesAll,
    })),
    'Did you mean': suggestions.map((each) => ({ ...wordSpot(each), guess: true })),
  };
  return Object.entries(groups).filter(([, results]) => results.length);
}
