import { syncProfile } from '@core/api/account';

import { newUser, server } from './support';
import { admin } from './support/admin';

test('plans are granted until a day, and revoked one at a time', async () => {
  const { email, call } = await newUser();
  await admin(`grant-plan ${email} plus --until 2099-06-30`);
  expect(await admin(`grant-plan ${email.toUpperCase()} pro --until 2098-12-31`)).toContain(
    'Pro: By invoice, until 31 December 2098',
  );
  expect(await call(syncProfile, {})).toMatchObject({ plan: 'pro' });
  await admin(`revoke-plan ${email} pro`);
  expect(await admin(`account ${email}`)).toContain('is on Plus');
  await expect(admin(`revoke-plan ${email} pro`)).rejects.toThrow(/do not hold Pro/);
});

test('a map is granted and revoked', async () => {
  const { email, call } = await newUser();
  const listing = server.db.doc('catalogue/invoiced.sheet');
  await listing.set({ title: 'A sheet', priceCents: 499, currency: 'USD' });
  await admin(`grant-map ${email} invoiced.sheet`);
  await listing.delete();
  expect((await call(syncProfile, {})).owned).toEqual(['invoiced.sheet']);
  await admin(`revoke-map ${email} invoiced.sheet`);
  expect((await call(syncProfile, {})).owned).toEqual([]);
});

test('mistakes are named, and grant nothing', async () => {
  const { email, call } = await newUser();
  const unproved = await newUser({ emailVerified: false });
  for (const [line, message] of [
    [`grant-plan ${email} pro --until 01/02/2099`, /year-month-day/],
    [`grant-plan ${email} pro --until 2099-02-30`, /year-month-day/],
    [`grant-plan ${email} pro --until 2020-01-01`, /has passed/],
    [`grant-plan ${email} gold --until 2099-01-01`, /plus, pro/],
    [`grant-map ${email} no.such.map`, /has no map/],
    [`grant-plan ${unproved.email} pro --until 2099-01-01`, /no confirmed account/],
    ['account nobody@backsight.test', /no confirmed account/],
  ] as const) {
    await expect(admin(line)).rejects.toThrow(message);
  }
  expect(await call(syncProfile, {})).toMatchObject({ plan: 'free', owned: [] });
});
