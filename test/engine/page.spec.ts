import { expect, rigFor, test } from './support/engine';
import { patternTiff } from './support/pattern';

test('without WebAssembly, the message names Lockdown Mode', async ({ engines }) => {
  const rig = rigFor(engines.host('string', 'delete window.WebAssembly;'));
  expect((await rig.tileMap(patternTiff())).message).toMatch(/Lockdown Mode/);
});

test('a page that dies in mid-job is replaced, and the job finishes', async ({ engines }) => {
  const rig = rigFor(engines.host('string', 'location.hash = "doomed";'));
  let retries = 0;
  const result = await rig.tileMap(
    patternTiff({ side: 520 }),
    {},
    {
      onRetry: () => void retries++,
      async onEvent({ type }) {
        if (retries || type !== 'preview') return;
        const { targetInfos } = await engines.devTools.send('Target.getTargets');
        const { targetId } = targetInfos.find(({ url }) => url.endsWith('#doomed'))!;
        await engines.devTools.send('Target.setDiscoverTargets', { discover: true });
        const gone = new Promise<void>((resolve) =>
          engines.devTools.on(
            'Target.targetDestroyed',
            (target) => target.targetId === targetId && resolve(),
          ),
        );
        await engines.devTools.send('Target.closeTarget', { targetId });
        await gone;
      },
    },
  );
  expect([retries, result.outcome]).toEqual([1, 'map']);
});

test('the page cannot reach even the server that it came from', async ({ engines }) => {
  const tryIt = `onload = () => fetch('/').then(() => 'open', () => 'sealed').then((it) => (location.hash = it));`;
  await rigFor(engines.host('string', tryIt)).engine.warmUp();
  const addresses = async () =>
    (await engines.devTools.send('Target.getTargets')).targetInfos.map(({ url }) => url).join();
  await expect.poll(addresses, { timeout: 60_000 }).toContain('#sealed');
});
