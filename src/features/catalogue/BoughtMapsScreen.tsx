import { useStore } from 'zustand';

import { subscriptionOf } from '@core/account/products';
import { listBoughtMaps, PAGE_SIZE } from '@core/api/catalogue';
import { useApp } from '@features/shell/appContext';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';

import { ItemList } from './ItemList';

export function BoughtMapsScreen() {
  const { api, purchases } = useApp();
  const owned = useStore(purchases, (state) => state.owned);
  const mapIds = owned.filter((id) => !subscriptionOf(id)).sort();

  async function fetchPage(first: string | null, signal: AbortSignal) {
    const ids = mapIds.filter((id) => id >= (first ?? ''));
    const items = await api.call(listBoughtMaps, { ids: ids.slice(0, PAGE_SIZE) }, { signal });
    return { items, next: ids[PAGE_SIZE] ?? null };
  }

  const empty = (
    <EmptyState
      icon="shopping-outline"
      text="You have not bought a map yet."
      detail="Maps that you buy stay here, to download again on any phone."
    />
  );
  return (
    <Screen title="Bought maps" scroll={false}>
      <ItemList of={mapIds} fetchPage={fetchPage} empty={empty} />
    </Screen>
  );
}
