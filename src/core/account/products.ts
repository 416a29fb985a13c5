import { z } from 'zod';

import { type Plan, PLANS } from '@core/plans';

/** An item's id is also its product id in both stores, so it keeps to what both allow. */
export const productIdSchema = z
  .string()
  .regex(
    /^[a-z\d][a-z\d_.]{0,99}$/,
    'An id has up to 100 small letters, digits, underscores and full stops.',
  );

/** The id of a catalogue map. */
export const itemIdSchema = productIdSchema.refine(
  (id) => !id.startsWith('plan.'),
  'Ids that start with “plan.” are kept for plans.',
);

/** Anything that is sold: a subscription or a catalogue map. */
export interface Product {
  id: string;
  title: string;
  /** The list price. The store charges its own price for the buyer's country. */
  priceCents: number;
  currency: string;
  /** The plan that the buyer gets. */
  plan?: Plan;
  /** The Pro seats that the buyer's organisation gets. */
  seats?: number;
}

const yearOf = (plan: Plan, priceCents: number): Product => ({
  id: `plan.${plan}.yearly`,
  title: `Backsight ${PLANS[plan].name}`,
  priceCents,
  currency: 'USD',
  plan,
});

export const PLAN_PRODUCTS = { plus: yearOf('plus', 2999), pro: yearOf('pro', 12999) };

const packOf = (seats: number, priceCents: number): Product => ({
  id: `plan.seats${seats}.yearly`,
  title: `${seats} Pro seats`,
  priceCents,
  currency: 'USD',
  seats,
});

export const SEAT_PACKS = [packOf(3, 34999), packOf(5, 54999), packOf(10, 99999)];

/** Each renews yearly. Any other product is a catalogue map, bought once. */
const SUBSCRIPTIONS: Product[] = [...Object.values(PLAN_PRODUCTS), ...SEAT_PACKS];

export const subscriptionOf = (itemId: string): Product | undefined =>
  SUBSCRIPTIONS.find(({ id }) => id === itemId);

export const formatPrice = (
  { priceCents, currency }: Pick<Product, 'priceCents' | 'currency'>,
  languageTag: string,
): string =>
  priceCents === 0
    ? 'Free'
    : new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(priceCents / 100);
