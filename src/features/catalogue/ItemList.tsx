import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type CatalogueItem, CATEGORY_NAMES } from '@core/model/catalogueItem';
import { Unanswered } from '@features/online/Unanswered';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';

import { ExtentPreview } from './ExtentPreview';
import { useOffer } from './useOffer';

export const CATALOGUE_OFFLINE = 'Catalogue needs a connection.';
export const itemQueryKey = (id: string) => ['catalogue item', id];

function ItemRow({ item }: { item: CatalogueItem }) {
  const { id, title, category, scale, sizeBytes, region } = item;
  const { map, bought, price, pictureUri } = useOffer(item);
  const queries = useQueryClient();
  const held = map?.state === 'ready' ? 'In library' : bought && 'Bought';
  return (
    <ListRow
      title={title}
      detail={`${CATEGORY_NAMES[category]} · ${scale} · ${prettyBytes(sizeBytes, { nonBreakingSpace: true })}`}
      leading={
        <Thumb uri={pictureUri}>
          <Icon name="map-outline" />
        </Thumb>
      }
      trailing={
        <Text kind="smallStrong" tone={held ? 'good' : 'ink'}>
          {held || price}
        </Text>
      }
      onPress={() => {
        queries.setQueryData(itemQueryKey(id), item);
        router.navigate(`/catalogue/${id}`);
      }}
    >
      <Text kind="small" tone="muted" numberOfLines={1}>
        {region}
      </Text>
    </ListRow>
  );
}

interface Props {
  /** What the list is of; it starts again when this changes. */
  of: unknown;
  fetchPage(
    after: string | null,
    signal: AbortSignal,
  ): Promise<{ items: CatalogueItem[]; next: string | null }>;
  empty: ReactElement;
  withExtents?: boolean;
}

export function ItemList({ of, fetchPage, empty, withExtents }: Props) {
  const online = useStore(useApp().connection, (state) => state.online);
  const query = useInfiniteQuery({
    queryKey: ['catalogue', of],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    staleTime: 60_000,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const canGoOn = hasNextPage && !isFetching && !isError;
  const drewBlank = canGoOn && !data?.pages.at(-1)?.items.length;
  useEffect(() => void (drewBlank && fetchNextPage()), [drewBlank, data, fetchNextPage]);

  if (!online || !data || (!items.length && (hasNextPage || isFetching)))
    return <Unanswered query={query} offlineText={CATALOGUE_OFFLINE} />;
  if (!items.length) return empty;
  const more = (
    <Button
      kind="text"
      label={isError ? 'No answer. Try again' : 'More maps'}
      busy={isFetching}
      onPress={fetchNextPage}
    />
  );
  return (
    <FlashList
      key={items[0]?.id}
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={withExtents ? <ExtentPreview maps={items} /> : null}
      ListFooterComponent={hasNextPage ? more : null}
      onEndReached={() => canGoOn && fetchNextPage()}
      renderItem={({ item }) => <ItemRow item={item} />}
    />
  );
}
