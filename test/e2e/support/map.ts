import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { LonLat } from '@core/geo/types';

/** The map on screen, addressed by positions on the ground. */
export function mapOf(page: Page) {
  const pointOf = (at: LonLat) =>
    page.evaluate((lonLat) => {
      globalThis.glMap.resize();
      const { x, y } = globalThis.glMap.project(lonLat);
      return { x, y };
    }, at);

  return {
    pointOf,
    /** Waits until the map is on screen, with all its detail drawn. */
    async ready() {
      await expect(page.getByTestId('map').locator('canvas')).toBeVisible({ timeout: 45_000 });
      await expect(page.getByTestId('map').getByText(/full detail|Preparing/)).toBeHidden({
        timeout: 45_000,
      });
      await page.waitForFunction(() => globalThis.glMap.loaded() && !globalThis.glMap.isMoving());
    },
    async tap(at: LonLat) {
      const { x, y } = await pointOf(at);
      await page.mouse.click(x, y);
    },
    async longPress(at: LonLat) {
      const { x, y } = await pointOf(at);
      await page.mouse.click(x, y, { button: 'right' });
    },
    /** Pans and zooms as a finger would, but exactly. */
    panTo: (center: LonLat, zoom?: number) =>
      page.evaluate(
        (camera) =>
          void globalThis.glMap.jumpTo(
            { ...camera, zoom: camera.zoom ?? globalThis.glMap.getZoom() },
            { originalEvent: {} },
          ),
        { center, zoom },
      ),
    /** Waits for the screen to show about this red, green and blue at a position. */
    expectColour: (at: LonLat, rgb: number[]) =>
      expect(async () => {
        const { x, y } = await pointOf(at);
        const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
        const shown = [...PNG.sync.read(await page.screenshot({ clip })).data.subarray(0, 3)];
        const gap = Math.max(...rgb.map((value, channel) => Math.abs(value - shown[channel]!)));
        expect(gap, `${shown} where ${rgb} should be`).toBeLessThan(14);
      }).toPass({ timeout: 15_000 }),
  };
}
