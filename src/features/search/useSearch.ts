import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { ConnectionError } from '@core/api/errors';
import { findThreeWords, searchPlaces } from '@core/api/search';
import type { LonLat } from '@core/geo/types';
import { MAX_QUERY_LENGTH } from '@core/search/place';
import { readThreeWords } from '@core/search/threeWords';
import { useReadCoordinate } from '@features/coordinates/useReadCoordinate';
import { useApp } from '@features/shell/appContext';

const TYPING_PAUSE_MS = 250;
const MOST_FEATURES = 20;

export type Search = ReturnType<typeof useSearch>;

/** Where the map is, to a kilometre: enough to rank by, and no more than the server needs. */
function useNear(): LonLat | undefined {
  const { mapView } = useApp();
  const [centre] = useState(mapView.getState().viewport?.centre);
  return centre && [Number(centre[0].toFixed(2)), Number(centre[1].toFixed(2))];
}

/** Everything that a text may mean: a coordinate, the user's features, three words or a place. */
export function useSearch(typed: string) {
  const { api, features, connection } = useApp();
  const online = useStore(connection, (state) => state.online);
  const near = useNear();
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const coordinate = useReadCoordinate(text);
  const three = readThreeWords(text);
  const foreign = three?.form === 'foreign' ? three.words : null;
  const needsServer = /\p{L}{2}/u.test(text) && !coordinate.readings.length && !foreign;
  const asking = needsServer && online;

  const own = useQuery({
    queryKey: ['features named', text],
    queryFn: ({ signal }) => (text ? features.search(text, MOST_FEATURES, signal) : []),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const gazetteer = useQuery({
    queryKey: ['places', text, near],
    queryFn: ({ signal }) =>
      api.call(searchPlaces, { text: text.slice(0, MAX_QUERY_LENGTH), near }, { signal }),
    enabled: asking,
    placeholderData: keepPreviousData,
  });
  const grid = useQuery({
    queryKey: ['three words', three?.words, near],
    queryFn:
      asking && three
        ? ({ signal }) => api.call(findThreeWords, { words: three.words, near }, { signal })
        : skipToken,
  });

  const hyphenated = three?.form === 'ours';
  const places = ((asking && gazetteer.data) || []).filter(
    (each) => each.matchesAll || !hyphenated,
  );
  // "Stoke-on-Trent" is no misspelt address, and "golden gate avenue" is not one at all.
  const named = places.some(({ matchesAll }) => matchesAll);
  const words = asking && (hyphenated || !named) ? grid.data : undefined;
  const failure = needsServer && (online ? (grid.error ?? gazetteer.error) : new ConnectionError());
  return {
    coordinate,
    foreign,
    places,
    features: own.data ?? [],
    address: words?.exact ?? null,
    suggestions: (hyphenated && !named && words?.suggestions) || [],
    hyphenated,
    error: failure || own.error,
    busy: text !== typed.trim() || [own, gazetteer, grid].some(({ isFetching }) => isFetching),
  };
}
