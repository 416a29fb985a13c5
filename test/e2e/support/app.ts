import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test as base } from '@playwright/test';

import { practiceSheet } from '../../../dev/practice';
import { mapOf } from './map';

function appOn(page: Page) {
  const map = mapOf(page);
  const visible = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();

  const app = {
    map,
    /** Of several with one name, these give the one on top. */
    button: visible('button'),
    tab: visible('tab'),
    radio: visible('radio'),
    field: visible('textbox'),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),

    /** Launches the app, or kills and relaunches it. `knobs` sets the simulated phone first. */
    async launch(knobs: Record<string, object> = {}) {
      if (Object.keys(knobs).length) {
        await page.goto('/metadata.json');
        await page.evaluate((all) => {
          for (const [name, change] of Object.entries(all)) {
            const { state } = JSON.parse(localStorage[`knobs/${name}`] ?? '{}');
            localStorage[`knobs/${name}`] = JSON.stringify({
              state: { ...state, ...change },
              version: 0,
            });
          }
        }, knobs);
      }
      await page.goto('/');
      await expect(page.getByRole('heading').first()).toBeAttached();
    },

    turn: (name: string, change: object) =>
      page.evaluate(([knobs, state]) => void globalThis.knobs[knobs]?.setState(state), [
        name,
        change,
      ] as const),

    /** Taps a button that opens a picker, and picks files: paths, or `{ name, buffer }`. */
    async pick(button: string | RegExp, ...files: any[]) {
      const chooser = page.waitForEvent('filechooser');
      await app.button(button).click();
      const named = (file: any) =>
        typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file };
      await (await chooser).setFiles(files.map(named));
    },

    /** From the Library, imports the practice sheet and waits for it on the map. */
    async openPracticeSheet() {
      await app.pick('Import', await practiceSheet({ format: 'tif' }));
      await map.ready();
    },

    /** Holds the screen to axe's serious rules. With SHOTS set to a folder, saves its picture there. */
    async look(name: string) {
      if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
          name,
        )
        .toEqual([]);
    },
  };
  return app;
}

export const test = base.extend<{ app: ReturnType<typeof appOn> }>({
  async app({ page }, run) {
    const thrown: string[] = [];
    page.on('pageerror', (error) => thrown.push(error.stack ?? error.message));
    await run(appOn(page));
    expect(thrown).toEqual([]);
  },
});

export { appOn, expect };
