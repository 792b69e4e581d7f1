import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { ROOT_DIRECTORY } from '../../dev/processes/server-process';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** Lists axe's serious and critical violations, each as its rule and the offending element. */
async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Waits for images and transitions: two consecutive screenshots must be identical. */
async function waitUntilStable(page: Page): Promise<void> {
  // A lazy image on a covered screen or outside the viewport never loads.
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top > innerHeight || left > innerWidth;
    }),
  );
  let previous = await page.screenshot({ scale: 'css', animations: 'disabled' });
  await expect
    .poll(
      async () => {
        const current = await page.screenshot({ scale: 'css', animations: 'disabled' });
        const isStable = current.equals(previous);
        previous = current;
        return isStable;
      },
      { intervals: [200], message: 'The screen keeps changing' },
    )
    .toBe(true);
}

/** Writes screenshots/`name`.png at once, without any check. */
export async function saveScreenshot({ page }: { page: Page }, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}

/** Writes screenshots/`name`.png, and fails the test if axe finds a serious violation. */
export async function captureScreen({ page }: { page: Page }, name: string): Promise<void> {
  await waitUntilStable(page);
  await saveScreenshot({ page }, name);
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
