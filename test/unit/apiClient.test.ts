import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

import { BYTES, endpoint } from '@core/api/endpoint';
import { ConnectionError } from '@core/api/errors';
import { createApi } from '@data/api/client';

const greet = endpoint({
  path: 'account/greet',
  access: 'open',
  perMinute: 1,
  request: z.object({ name: z.string() }),
  response: z.object({ name: z.string() }),
});
const INPUT = { name: 'Côte & “nord” 100% +1' };

let answer;
const server = createServer(async (request, response) =>
  answer(request, response, await buffer(request)),
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());

function connect() {
  const auth: any = { idToken: async (renew) => ({ userId: 'u1', token: renew ? 'new' : 'old' }) };
  const functionsUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createApi({ auth, functionsUrl }, () => true);
}

test('an expired token is renewed once, and the call sent again', async () => {
  answer = ({ headers }, response, body) =>
    response.writeHead(headers.authorization === 'Bearer new' ? 200 : 401).end(body);
  expect(await connect().call(greet, INPUT)).toEqual(INPUT);
});

test('bytes go both ways, and a view sends only its own', async () => {
  let sent;
  answer = ({ url }, response, body) => {
    sent = JSON.parse(new URLSearchParams(url.split('?')[1]).get('input')!);
    response.end(body);
  };
  const bytes = new Uint8Array([1, 0, 255, 128, 5]).subarray(1, 4);
  const echoed = await connect().call({ ...greet, response: BYTES }, INPUT, { bytes });
  expect([[...echoed], sent]).toEqual([[0, 255, 128], INPUT]);
});

test('a refusal comes through in the server’s words', async () => {
  const refusal = { kind: 'forbidden', message: 'Buy “this” first.' };
  answer = (_, response) => response.writeHead(403).end(JSON.stringify(refusal));
  await expect(connect().call(greet, INPUT)).rejects.toMatchObject(refusal);
});

test.each([
  ['a gateway’s error page', (_, response) => response.writeHead(502).end('<html>')],
  ['a dropped connection', (request) => request.socket.destroy()],
  ['silence', () => {}],
])('%s reads as no connection', async (_, behaviour) => {
  answer = behaviour;
  await expect(connect().call(greet, INPUT, { timeoutMs: 100 })).rejects.toThrow(ConnectionError);
});

test('a cancelled call is not a lost connection', async () => {
  const controller = new AbortController();
  answer = () => controller.abort();
  await expect(connect().call(greet, INPUT, controller)).rejects.toThrow(/cancel/);
});
