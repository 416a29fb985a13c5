import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import type { LonLat } from '@core/geo/types';
import type { Feature } from '@core/model/feature';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { useApp } from '@features/shell/appContext';
import { EmptyState } from '@ui/EmptyState';
import { ListRow } from '@ui/ListRow';
import { SearchField } from '@ui/SearchField';
import { Sheet } from '@ui/Sheet';

interface Props {
  onChoose: (at: LonLat, name: string) => void;
  onClose: () => void;
}

const placemarksOf = (features: Feature[]) =>
  features
    .flatMap(({ id, name, geometry }) =>
      geometry.type === 'Point'
        ? { id, name: name || 'Placemark', at: geometry.coordinates.slice(0, 2) as LonLat }
        : [],
    )
    .reverse();

export function PlacemarkSheet({ onChoose, onClose }: Props) {
  const { features, notices } = useApp();
  const format = useFormatCoordinate();
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<ReturnType<typeof placemarksOf>>();
  useEffect(() => {
    const search = new AbortController();
    features.search(query, Infinity, search.signal).then(
      (all) => search.signal.aborted || setFound(placemarksOf(all)),
      (error: unknown) => search.signal.aborted || notices.fail(error),
    );
    return () => search.abort();
  }, [features, notices, query]);

  const none = query ? 'No placemark has that name.' : 'You have no placemarks yet.';
  return (
    <Sheet title="Choose a placemark" scroll={false} onClose={onClose}>
      <SearchField label="Search placemarks" value={query} onChangeText={setQuery} />
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { name, at } }) => (
          <ListRow title={name} detail={format(at)} onPress={() => onChoose(at, name)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={found ? 'map-marker-outline' : 'busy'}
            text={found ? none : 'Reading placemarks'}
          />
        }
      />
    </Sheet>
  );
}
