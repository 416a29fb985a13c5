import { PlanError } from '@core/plans';

import { sentencesAt } from '../../dev/positioning/nmeaText';
import { placeAt, START } from '../fixtures/tracks/walks';
import { holdTheClock, launchWalker, settle } from '../support/walker';

holdTheClock();

describe('the position', () => {
  test('goes stale by its own age, so one that the system kept is stale at once', async () => {
    const { position, platform } = await launchWalker();
    position.hold();
    platform.sendFix({ at: START, time: Date.now() - 60_000 });
    expect(position.getState()).toMatchObject({ fix: { at: START }, stale: true });
    expect(position.requireFix).toThrow('no GPS position');

    platform.sendFix({ at: START, time: Date.now() - 10_000 });
    expect(position.getState().stale).toBe(false);
    jest.advanceTimersByTime(5000);
    expect(position.getState().stale).toBe(true);
  });

  test('is live on a phone whose clock is an hour fast', async () => {
    const { position, platform } = await launchWalker();
    position.hold();
    for (let second = 0; second < 2; second++) {
      jest.advanceTimersByTime(1000);
      platform.sendFix({ at: START, time: Date.now() - 3_600_000 });
    }
    expect(position.requireFix().at).toEqual(START);
  });

  test('runs each sensor only while it is held and allowed, and applies declination', async () => {
    const { position, platform, gps } = await launchWalker();
    expect(gps.running()).toMatchObject({ fixes: false, compass: false });
    position.hold();
    expect(gps.running()).toMatchObject({ fixes: true, compass: false });

    const release = position.hold({ heading: true });
    gps.sendCompass(350);
    expect(position.getState()).toMatchObject({ magneticDeg: 350, headingDeg: null });
    platform.sendFix({ at: [-122.3, 47.6] });
    expect(position.getState().headingDeg).toBeCloseTo(4.9, 0);
    release();
    expect(gps.running().compass).toBe(false);

    gps.setPermit({ access: 'denied' });
    await settle();
    expect([position.getState().fix, gps.running().fixes]).toEqual([null, false]);
    gps.setPermit({ access: 'granted' });
    await settle();
    expect(gps.running().fixes).toBe(true);
  });
});

async function withReceiver() {
  const app = await launchWalker();
  app.position.hold();
  await app.receiver.connect(app.gps.receiver);
  await settle();
  return {
    ...app,
    source: () => app.position.getState().fix?.source,
    /** Each second brings a fix from the phone and, given a quality, an epoch from the receiver. */
    async pass(seconds: number, quality?: number) {
      for (let second = 0; second < seconds; second++) {
        jest.advanceTimersByTime(1000);
        const instant = {
          at: placeAt(second % 2),
          time: Date.now(),
          heightM: 102,
          accuracyM: 0.02,
        };
        if (quality !== undefined) app.gps.sendNmea(sentencesAt({ ...instant, quality }));
        app.platform.sendFix({ at: placeAt(9) });
        await settle();
      }
    },
  };
}

describe('a receiver', () => {
  test.each([
    [undefined, 'Test receiver stopped sending. Using the internal GPS.'],
    [0, 'Test receiver lost its fix. Using the internal GPS.'],
  ])('gives way after 5 s of quality %s, and returns', async (quality, toast) => {
    const app = await withReceiver();
    await app.gpsSettings.setAntennaHeight(2);
    await app.pass(2, 0);
    expect(app.source()).toBe('Internal GPS');
    await app.pass(2, 4);
    expect(app.position.requireFix()).toMatchObject({
      source: 'Test receiver',
      quality: 4,
      heightM: 100,
      accuracyM: 0.02,
    });

    await app.pass(4, quality);
    expect(app.source()).toBe('Test receiver');
    await app.pass(1, quality);
    expect([app.source(), app.toasts().at(-1)]).toEqual(['Internal GPS', toast]);
    await app.pass(1, 1);
    expect(app.source()).toBe('Test receiver');
  });

  test('is called again when it drops, remembered over a relaunch, and let go without Pro', async () => {
    const app = await withReceiver();
    app.gps.receiverInRange = false;
    app.gps.dropReceiver();
    await app.pass(4);
    expect(app.receiver.getState()).toMatchObject({
      link: 'connecting',
      problem: expect.stringContaining('does not answer'),
    });
    app.gps.receiverInRange = true;
    await app.pass(3);
    expect(app.receiver.getState().link).toBe('connected');

    const next = await launchWalker({ after: app });
    expect(next.gps.running().receiver).toBe(true);
    next.platform.setPlan('plus');
    expect(next.gps.running().receiver).toBe(false);
    await expect(next.receiver.connect()).rejects.toThrow(PlanError);
  });

  test('gives way by the clock while timers sleep', async () => {
    const app = await withReceiver();
    await app.pass(2, 4);
    jest.setSystemTime(Date.now() + 5000);
    await app.gps.sendBatch([{ at: START }]);
    expect(app.source()).toBe('Internal GPS');
  });
});

describe('averaging', () => {
  test('pauses for another source and for estimated fixes, and counts only what it used', async () => {
    const app = await withReceiver();
    const run = () => app.averaging.getState().run;
    await app.pass(2, 4);
    const averaging = app.averaging.start(10);
    await app.pass(4, 4);
    await app.pass(3, 6);
    expect(run()?.paused).toContain('estimated');
    await app.pass(8);
    expect(run()).toMatchObject({
      paused: 'Paused until Test receiver is back.',
      average: { reading: { averagedFixes: 4 } },
    });
    await app.pass(6, 4);
    expect((await averaging)?.reading).toMatchObject({
      averagedFixes: 10,
      source: 'Test receiver',
      fixQuality: 4,
      accuracyM: expect.closeTo(0.527, 2),
    });
  });

  test.each([
    [4, undefined],
    [5, 5],
  ])('stopped after %s fixes, each sent twice, gives %s', async (count, averaged) => {
    const app = await launchWalker();
    const averaging = app.averaging.start(30);
    const fixes = app.fixesAlong(1, count);
    await app.gps.sendBatch([...fixes, ...fixes]);
    app.averaging.stop();
    expect((await averaging)?.reading.averagedFixes).toBe(averaged);
    expect(app.gps.running().fixes).toBe(false);
  });

  test('needs Pro', async () => {
    await expect((await launchWalker({ plan: 'plus' })).averaging.start(30)).rejects.toThrow(
      PlanError,
    );
  });
});
