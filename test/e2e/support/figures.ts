import { expect, type Page } from '@playwright/test';

/** Waits for big figures, each given as "Label: value unit". */
export async function expectFigures(page: Page, ...figures: (string | RegExp)[]): Promise<void> {
  for (const name of figures)
    await expect(page.getByRole('group', { name, exact: true }).last()).toBeVisible();
}
