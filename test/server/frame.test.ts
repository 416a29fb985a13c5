import { sendCode, syncProfile, verifyCode } from '@core/api/account';

import { ROUTES } from '../../functions/src/functions';
import { countUse } from '../../functions/src/http/rateLimit';
import { expectGuarded, newUser, server, visitor } from './support';

const endpoints = ROUTES.map(({ endpoint }) => endpoint);

test('no two endpoints share a path', () => {
  expect(new Set(endpoints.map(({ path }) => path)).size).toBe(endpoints.length);
});

test.each(endpoints.filter(({ access }) => access === 'signedIn'))(
  '$path refuses a missing, made-up or revoked token',
  (endpoint) => expectGuarded(endpoint, {}),
);

test.each(endpoints.filter(({ access }) => access === 'open'))(
  '$path is open, but not to the token of a closed account',
  async (endpoint) => {
    const user = await newUser();
    await server.auth.updateUser(user.id, { disabled: true });
    await expect(user.call(endpoint, {})).rejects.toMatchObject({ kind: 'sessionEnded' });
  },
);

test('bad requests are refused in plain words', async () => {
  const { call } = visitor();
  await expect(call(sendCode, { email: 'nobody' })).rejects.toMatchObject({
    status: 400,
    message: 'Type an e-mail address, such as name@example.com.',
  });
  await expect(call(sendCode, { email: 'a'.repeat(5e6) })).rejects.toMatchObject({ status: 413 });
  await expect(call({ ...sendCode, path: 'account/nothing' }, { email: '' })).rejects.toMatchObject(
    {
      status: 404,
    },
  );
});

test('50 uses counted at once each get a number of their own', async () => {
  const forgetAt = Date.now() + 60_000;
  const numbers = await Promise.all(
    Array.from({ length: 50 }, () => countUse(server.db, ['at once'], forgetAt)),
  );
  expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 50 }, (_, i) => i + 1));
});

test('a client over its rate is refused, and others are not', async () => {
  const guess = (client) =>
    client
      .call(verifyCode, { email: 'a@backsight.test', code: '000000' })
      .catch(({ kind }) => kind);
  const eager = visitor();
  // More than two windows' worth, in case the minute turns.
  const length = 2 * verifyCode.perMinute + 1;
  const kinds = await Promise.all(Array.from({ length }, () => guess(eager)));
  expect(new Set(kinds)).toEqual(new Set(['invalid', 'tooMany']));
  expect(kinds.filter((kind) => kind === 'invalid').length).toBeGreaterThanOrEqual(
    verifyCode.perMinute,
  );
  expect(await guess(visitor())).toBe('invalid');
});

test('a profile costs two reads: the rate and the user', async () => {
  const user = await newUser({ plan: 'plus' });
  expect(await user.measure(syncProfile, {})).toMatchObject({
    answer: { id: user.id, plan: 'plus' },
    reads: 2,
  });
});
