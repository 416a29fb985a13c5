import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { formatPrice, type Product, SEAT_PACKS } from '@core/account/products';
import type { Organisation } from '@core/api/organisations';
import { formatCount } from '@core/units/number';
import { CheckoutSheet } from '@features/plans/CheckoutSheet';
import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { MenuSheet } from '@ui/MenuSheet';

/** The admin's way to the staff and to more seats. */
export function SeatRows({ seats, members }: Organisation) {
  const { membership, purchases, platform, notices } = useApp();
  const owned = useStore(purchases, (state) => state.owned);
  const [choosing, setChoosing] = useState(false);
  const [buying, setBuying] = useState<Product | null>(null);

  const packs = SEAT_PACKS.filter(({ id }) => !owned.includes(id)).map((pack) => ({
    title: pack.title,
    detail: `${formatPrice(pack, platform.device.locale().languageTag)} a year`,
    onPress: () => setBuying(pack),
  }));
  const byInvoice = {
    title: 'Any number, by invoice',
    detail: 'Write to support',
    onPress: () => router.push('/support'),
  };
  return (
    <>
      <ListRow
        title="Staff"
        detail={`${formatCount(members, 'member')} · ${formatCount(seats, 'seat')}`}
        onPress={() => router.push('/organisation/staff')}
      />
      <ListRow
        title="Add seats"
        detail="Each gives one person Pro. You take the first."
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MenuSheet
          title="Add seats"
          items={[...packs, byInvoice]}
          onClose={() => setChoosing(false)}
        />
      )}
      {buying && (
        <CheckoutSheet
          item={buying}
          onClose={() => setBuying(null)}
          onPaid={() => notices.attempt(membership.refresh)}
        />
      )}
    </>
  );
}
