import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { type Arrangement, arrangeMaps } from '@core/library/arrange';
import { useLivePosition } from '@features/gps/useLivePosition';
import { CopyingRows } from '@features/import/CopyingRows';
import { useGoToMap } from '@features/map/useGoToMap';
import { useOpenPlacing } from '@features/placing/useOpenPlacing';
import { useApp } from '@features/shell/appContext';
import { ActionRow } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Chips } from '@ui/Chips';
import { ChoiceSheet } from '@ui/ChoiceSheet';
import { EmptyState } from '@ui/EmptyState';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { SearchField } from '@ui/SearchField';

import { AddMapButtons } from './AddMapButtons';
import { ORDER_OPTIONS, sourceFilters } from './labels';
import { MapMenu } from './MapMenu';
import { MapRow } from './MapRow';

const NO_MAP = 'Go without a map';

export function LibraryScreen() {
  const { library, position, imports, notices } = useApp();
  const maps = useStore(library, (state) => state.maps);
  const order = useStore(library.view, (state) => state.order);
  const here = useStore(position, ({ fix }) => (order === 'nearest' && fix ? fix.at : null));
  const copying = useStore(imports, (state) => state.copying.length > 0);
  const [query, setQuery] = useState<string | null>(null);
  const [filter, setFilter] = useState<Arrangement['source']>('all');
  const [sorting, setSorting] = useState(false);
  const [menuId, setMenuId] = useState<string | null>(null);
  useLivePosition({ ask: false });

  const all = useMemo(() => Object.values(maps), [maps]);
  const filters = sourceFilters(all);
  const source = filters.some(({ value }) => value === filter) ? filter : 'all';
  const shown = useMemo(
    () => arrangeMaps(all, { query: query ?? '', source, order, here }),
    [all, query, source, order, here],
  );
  const menuMap = menuId === null ? undefined : maps[menuId];

  const openPlacing = useOpenPlacing();
  const goToMap = useGoToMap();
  const openWorld = () => goToMap({ mapId: null });
  async function placePhoto() {
    const id = await imports.adoptPhoto();
    if (id) openPlacing(id);
  }

  const actions = all.length > 0 && (
    <>
      {query === null ? (
        <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />
      ) : (
        <IconButton icon="magnify-close" label="Stop searching" onPress={() => setQuery(null)} />
      )}
      <IconButton icon="sort" label="Sort" onPress={() => setSorting(true)} />
    </>
  );
  const empty = all.length ? (
    <EmptyState icon="map-search-outline" text="No map has that name." />
  ) : (
    <EmptyState
      icon="map-plus"
      text="No maps yet. Import a file or browse the catalogue."
      detail="Geospatial PDFs and GeoTIFFs open here and work with no signal."
    >
      <Button kind="text" icon="earth" label={NO_MAP} onPress={openWorld} />
    </EmptyState>
  );

  return (
    <Screen
      kind="tab"
      title="Library"
      actions={
        <>
          <IconButton
            icon="image-plus-outline"
            label="Map from a photo"
            onPress={() => notices.attempt(placePhoto)}
          />
          {actions}
        </>
      }
      scroll={false}
    >
      {query === null || !all.length ? (
        <AddMapButtons />
      ) : (
        <SearchField autoFocus label="Search maps" value={query} onChangeText={setQuery} />
      )}
      {filters.length > 2 && (
        <Chips label="Source" options={filters} value={source} onChange={setFilter} />
      )}
      <CopyingRows />
      {shown.length ? (
        <FlashList
          data={shown}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={
            query ? null : <ActionRow icon="earth" title={NO_MAP} onPress={openWorld} />
          }
          renderItem={({ item }) => <MapRow map={item} onMenu={setMenuId} />}
        />
      ) : (
        !copying && empty
      )}
      {sorting && (
        <ChoiceSheet
          label="Sort maps"
          options={ORDER_OPTIONS}
          value={order}
          onChange={(chosen) => notices.attempt(() => library.view.save({ order: chosen }))}
          onClose={() => setSorting(false)}
        />
      )}
      {menuMap && <MapMenu map={menuMap} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}
