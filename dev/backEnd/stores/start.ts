import { randomInt } from 'node:crypto';

import dayjs from 'dayjs';
import express from 'express';

import { subscriptionOf } from '@core/account/products';

import { listen, type Stop } from '../listen';
import { standInAppStore } from './apple';
import { standInPlayStore } from './google';
import { APP_ID, type Sale } from './till';

/** Both stores' servers over one list of sales, and the till that changes it. */
export async function startStores(): Promise<Stop> {
  const sales: Sale[] = [];
  const stores = { apple: await standInAppStore(sales), google: standInPlayStore(sales) };
  const app = express().use(express.json());

  app.get('/sales', (_, response) => response.json(sales));
  app.post('/sales', ({ body }, response) => {
    const sale: Sale = {
      token: String(randomInt(1e13, 1e14)),
      state: 'paid',
      shopper: '',
      appId: APP_ID,
      sandbox: false,
      expiresAt: subscriptionOf(body.itemId) ? dayjs().add(1, 'year').valueOf() : null,
      renewals: 0,
      acknowledged: false,
      outage: null,
      ...body,
    };
    sales.unshift(sale);
    response.json(sale);
  });
  app.post('/sales/:token', async ({ params, query, body }, response) => {
    const sale = sales.find(({ token }) => token === params.token);
    if (!sale) return response.sendStatus(404);
    Object.assign(sale, body);
    if (query.announce) await stores[sale.store].announce(sale);
    return response.json(sale);
  });

  return listen('stores', app.use('/apple', stores.apple.api).use(stores.google.api));
}
