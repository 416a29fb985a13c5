import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { formatPrice, type Product, subscriptionOf } from '@core/account/products';
import { ServerProblem } from '@features/account/ServerProblem';
import { signInAndReturn } from '@features/account/SignInFirst';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Details } from '@ui/Details';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { useSubmit } from '@ui/useSubmit';

const RENEWS = 'It renews each year until you cancel it there.';
const KEPT = 'The map is then yours on any phone that you sign in to.';
const PENDING =
  'Your payment is pending. There is no need to pay again: Backsight keeps checking, and tells ' +
  'you when it has gone through.';

interface Props {
  item: Product;
  onClose: () => void;
  /** Called, after `onClose`, once the user holds the item. */
  onPaid?: () => void;
}

/** Sells a plan or a map: signs the user in if need be, then opens the store's payment sheet. */
export function CheckoutSheet({ item, onClose, onPaid }: Props) {
  const { session, purchases, connection, platform } = useApp();
  const user = useStore(session, (state) => state.user);
  const online = useStore(connection, (state) => state.online);
  const owned = useStore(purchases, (state) => state.owned.includes(item.id));
  const pending = useStore(purchases, (state) => state.pending.includes(item.id));
  const { submit, busy, error } = useSubmit(() => purchases.buy(item));
  // A sheet lies over every screen, so it stands aside while Sign-in is open.
  const focused = useIsFocused();

  const finish = useEffectEvent(() => {
    onClose();
    onPaid?.();
  });
  useEffect(() => {
    if (owned && focused && !busy) finish();
  }, [owned, focused, busy]);

  if (!focused) return null;
  const yearly = subscriptionOf(item.id) !== undefined;
  const price = formatPrice(item, platform.device.locale().languageTag);
  const footer =
    pending && !busy ? (
      <>
        <Banner icon="timer-sand" text={PENDING} />
        <Button large kind="outline" label="Done" onPress={onClose} />
      </>
    ) : (
      <>
        <ServerProblem error={error} />
        <Button
          large
          label={user ? `Pay ${price}` : 'Sign in to buy'}
          busy={busy}
          disabled={!online}
          onPress={user ? submit : signInAndReturn}
        />
      </>
    );
  return (
    <Sheet title="Checkout" sticky={busy} onClose={onClose} footer={footer}>
      <Details
        rows={[
          [yearly ? 'Plan' : 'Map', item.title],
          ['Price', yearly ? `${price} a year` : price],
          ['Account', user?.email],
        ]}
      />
      <Text kind="small" tone="muted">
        You pay through your phone’s app store, which shows the price in your own currency first.{' '}
        {yearly ? RENEWS : KEPT}
      </Text>
    </Sheet>
  );
}
