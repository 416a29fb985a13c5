import { pack, unpack } from '@core/engine/protocol';
import { UserError } from '@core/errors';

import { memoryFiles } from '../../../test/support/memoryFiles';
import { createEngine } from './client';

const paths = { source: 'in', preview: 'out/p', tiles: 'out/t', thumbnail: 'out/j' };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function setUp() {
  const files = memoryFiles();
  const pages = [];
  const phone = { awake: 0, show: (_onScreen: boolean) => {} };
  const engine = createEngine({
    files,
    device: {
      keepAwake: () => (phone.awake++, () => phone.awake--),
      watchForeground: (listener) => ((phone.show = listener), () => {}),
    },
    host: {
      encoding: 'string',
      View: () => null,
      open({ onPacket, onGone }) {
        const say = (message, ...pieces) => (onPacket(pack('string', message, pieces)), pass());
        const page = { heard: [], closed: false, say, die: () => (onGone(), pass()) };
        pages.push(page);
        onPacket(pack('string', { type: 'ready' }));
        return {
          send: (packet) => page.heard.push(unpack(packet)),
          close: () => (page.closed = true),
        };
      },
    },
  });
  const run = (options = {}): Promise<any> =>
    engine.run('tileMap', {}, { paths, ...options }).catch((error) => error);
  return { files, pages, phone, run };
}

beforeEach(() => jest.useFakeTimers());

test('serves reads and writes, and only of the job’s own files', async () => {
  const { files, pages, run } = setUp();
  await files.write('in', 'abcdef');
  const result = run();
  await pass();
  await pages[0].say({
    id: 1,
    type: 'read',
    file: 'source',
    ranges: [
      [0, 2],
      [4, 9],
    ],
  });
  expect(pages[0].heard.at(-1).pieces.map(atob)).toEqual(['ab', 'ef']);
  await pages[0].say({ id: 2, type: 'append', file: 'tiles' }, btoa('....tiles'));
  await pages[0].say({ id: 3, type: 'patch', file: 'tiles', offset: 0 }, btoa('head'));
  expect(String(files.stored.get('out/t'))).toBe('headtiles');

  await pages[0].say({ id: 4, type: 'create', file: 'tiles/../other' });
  expect((await result).message).toMatch(/no file called/);
  expect([pages[0].closed, files.stored.size]).toEqual([true, 2]);
});

test('runs one job at a time, keeps the screen on meanwhile and releases the idle page', async () => {
  const { pages, phone, run } = setUp();
  const results = Promise.all([run(), run()]);
  await pass();
  expect([pages[0].heard.length, phone.awake]).toEqual([1, 1]);
  await pages[0].say({ type: 'done', result: 1 });
  await pass(60_000);
  await pages[0].say({ type: 'done', result: 2 });
  expect([await results, phone.awake, pages[0].closed]).toEqual([[1, 2], 0, false]);
  await pass(60_000);
  expect(pages.map(({ closed }) => closed)).toEqual([true]);
});

test('a slow event handler holds the page back, and is no stall', async () => {
  const { pages, run } = setUp();
  void run({ onEvent: () => new Promise((resolve) => setTimeout(resolve, 600_000)) });
  await pass();
  await pages[0].say({ id: 1, type: 'event', event: {} });
  await pass(599_000);
  expect(pages[0].heard).toHaveLength(1);
  await pass(1000);
  expect(pages[0].heard[1].message).toEqual({ type: 'reply', id: 1 });
});

test('retries once after a stall on screen, then gives up when the page dies', async () => {
  const { pages, phone, run } = setUp();
  const onRetry = jest.fn();
  const result = run({ onRetry });
  await pass();
  phone.show(false);
  await pass(3_600_000);
  expect(pages).toHaveLength(1);
  phone.show(true);
  await pass(130_000);
  expect([pages[0].closed, pages[1].heard[0].message.type]).toEqual([true, 'run']);
  await pages[0].say({ type: 'done', result: 'too late' });
  await pages[1].die();
  expect(await result).toBeInstanceOf(UserError);
  expect([pages.length, onRetry.mock.calls.length]).toEqual([2, 1]);
});

test('a full disk fails the job with no retry', async () => {
  const { files, pages, run } = setUp();
  files.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
  const result = run();
  await pass();
  await pages[0].say({ id: 1, type: 'create', file: 'tiles' });
  expect([(await result).message, pages.length]).toEqual(['ENOSPC', 1]);
});

test('cancelling rejects a waiting job at once, and a running one after the request in hand', async () => {
  const { pages, run } = setUp();
  const [running, waiting] = [new AbortController(), new AbortController()];
  const ended = jest.fn();
  void run({
    signal: running.signal,
    onEvent: () => new Promise((resolve) => setTimeout(resolve, 1000)),
  }).then(ended);
  const second = run({ signal: waiting.signal });
  await pass();
  waiting.abort();
  expect([(await second).name, pages[0].closed]).toEqual(['AbortError', false]);

  await pages[0].say({ id: 1, type: 'event', event: {} });
  running.abort();
  await pass(900);
  expect([pages[0].closed, ended.mock.calls.length]).toEqual([true, 0]);
  await pass(100);
  expect([ended.mock.calls[0][0].name, pages.length]).toEqual(['AbortError', 1]);
});
