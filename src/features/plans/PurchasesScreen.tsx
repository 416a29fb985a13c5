import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatPrice } from '@core/account/products';
import { listPurchases, type Purchase } from '@core/api/purchases';
import { formatDay } from '@core/text/dates';
import { QueryState } from '@features/account/QueryState';
import { SignInFirst } from '@features/account/SignInFirst';
import { useApp } from '@features/shell/appContext';
import { EmptyState } from '@ui/EmptyState';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';

import { RestoreButton } from './RestoreButton';

const STATUSES = {
  paid: { label: 'Paid', tone: 'good' },
  pending: { label: 'Pending', tone: 'accent' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'muted' },
} as const;

function PurchaseRow({ title, status, reason, amountCents, currency, createdAt }: Purchase) {
  const { languageTag } = useApp().platform.device.locale();
  const price = formatPrice({ priceCents: amountCents, currency }, languageTag);
  const { label, tone } = STATUSES[status];
  return (
    <ListRow
      title={title}
      detail={`${formatDay(createdAt)} · ${price}`}
      trailing={
        <Text kind="smallStrong" tone={tone}>
          {label}
        </Text>
      }
    >
      {reason ? (
        <Text kind="small" tone="muted">
          {reason}
        </Text>
      ) : null}
    </ListRow>
  );
}

function PurchaseList() {
  const { api, purchases } = useApp();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [listPurchases.path],
    initialPageParam: null as [number, string] | null,
    queryFn: ({ pageParam, signal }) => api.call(listPurchases, { after: pageParam }, { signal }),
    getNextPageParam: ({ next }) => next,
  });
  useEffect(() => purchases.subscribe(() => void refetch()), [purchases, refetch]);

  const listed = data?.pages.flatMap((page) => page.purchases);
  if (listed?.length) {
    return (
      <FlashList
        data={listed}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <PurchaseRow {...item} />}
        onEndReached={() => hasNextPage && fetchNextPage()}
      />
    );
  }
  return listed ? (
    <EmptyState
      icon="receipt-text-outline"
      text="No purchases yet."
      detail="If you have bought a plan or a map and it is missing, restore it."
    />
  ) : (
    <QueryState loading="Loading your purchases" error={error} onRetry={refetch} />
  );
}

export function PurchasesScreen() {
  const user = useStore(useApp().session, (state) => state.user);
  return (
    <Screen title="Purchases" scroll={false} footer={user && <RestoreButton />}>
      {user ? <PurchaseList /> : <SignInFirst text="Sign in to see your purchases." />}
    </Screen>
  );
}
