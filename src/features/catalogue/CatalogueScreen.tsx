import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { listCatalogue } from '@core/api/catalogue';
import type { LonLat } from '@core/geo/types';
import { CATEGORIES, type Category, CATEGORY_NAMES } from '@core/model/catalogueItem';
import { MAX_QUERY_LENGTH } from '@core/search/place';
import { LocationBanner } from '@features/gps/LocationBanner';
import { useLivePosition } from '@features/gps/useLivePosition';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Chip, Chips } from '@ui/Chips';
import { EmptyState } from '@ui/EmptyState';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { SearchField } from '@ui/SearchField';
import { space } from '@ui/tokens';

import { ItemList } from './ItemList';
import { RegionSheet } from './RegionSheet';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] })),
];

interface Choices {
  category?: Category;
  region?: string;
  /** Null while the position is awaited. It is taken once, so that the list holds still. */
  covering?: LonLat | null;
}

function AwaitingPosition() {
  useLivePosition({ heading: false });
  return (
    <>
      <LocationBanner floating={false} />
      <EmptyState icon="crosshairs-question" text="Waiting for your position…" />
    </>
  );
}

export function CatalogueScreen() {
  const { api, position, session } = useApp();
  const [typed, setTyped] = useState('');
  const [text] = useDebounce(typed.trim(), 300);
  const [choices, setChoices] = useState<Choices>({});
  const [withExtents, setWithExtents] = useState(false);
  const [choosingRegion, setChoosingRegion] = useState(false);
  const signedIn = useStore(session, ({ user }) => user !== null);
  const { category, region, covering } = choices;
  const choose = (change: Choices) => setChoices({ ...choices, ...change });

  const arrived = useStore(position, ({ fix, stale }) => covering === null && !stale && fix?.at);
  if (arrived) choose({ covering: arrived });
  const filter = { text, category, region, covering: covering ?? undefined };

  const actions = (
    <>
      <IconButton
        icon={withExtents ? 'earth-off' : 'earth'}
        label={withExtents ? 'Hide map extents' : 'Show map extents'}
        onPress={() => setWithExtents(!withExtents)}
      />
      {signedIn && (
        <IconButton
          icon="shopping-outline"
          label="Bought maps"
          onPress={() => router.push('/bought-maps')}
        />
      )}
    </>
  );
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState icon="map-search-outline" text="No map matches.">
      <Button
        kind="outline"
        label="Show all maps"
        onPress={() => {
          setTyped('');
          setChoices({});
        }}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="store-outline"
      text="The catalogue has no maps yet."
      detail="You can import your own from the Library."
    />
  );

  return (
    <Screen kind="tab" title="Catalogue" actions={actions} scroll={false}>
      <View style={{ gap: space.xs }}>
        <SearchField
          label="Search by title, publisher or region"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
        <Chips
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(chosen) => choose({ category: chosen })}
        />
        <Row style={{ flexWrap: 'wrap', rowGap: 0, marginVertical: -6 }}>
          <Chip
            label={`Region: ${region?.split(',')[0] ?? 'anywhere'}`}
            on={region !== undefined}
            onPress={() => setChoosingRegion(true)}
          />
          <Chip
            label="Covers my position"
            on={covering !== undefined}
            onPress={() => choose({ covering: covering === undefined ? null : undefined })}
          />
        </Row>
      </View>
      {covering === null ? (
        <AwaitingPosition />
      ) : (
        <ItemList
          of={filter}
          fetchPage={(after, signal) => api.call(listCatalogue, { ...filter, after }, { signal })}
          empty={empty}
          withExtents={withExtents}
        />
      )}
      {choosingRegion && (
        <RegionSheet
          region={region}
          onChange={(chosen) => choose({ region: chosen })}
          onClose={() => setChoosingRegion(false)}
        />
      )}
    </Screen>
  );
}
