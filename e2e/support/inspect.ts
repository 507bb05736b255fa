import {join} from 'node:path';
import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe finds anything serious or critical on the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Evaluated rather than added as a script, which the page's CSP would refuse.
  await page.evaluate(axe.source);
  const findings = async (): Promise<string[]> => {
    const {violations} = await page.evaluate(() =>
      (window as unknown as {axe: typeof axe}).axe.run({
        resultTypes: ['violations'],
      }),
    );
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  };
  // Polled, because text that is fading in has too little contrast for a moment.
  await expect.poll(findings, {message: 'axe findings'}).toEqual([]);
}

/** Saves NAME.png under `SCREENSHOT_DIR`, by default test-results/screenshots. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR ?? 'test-results/screenshots';
  await page.screenshot({
    path: join(folder, `${name}.png`),
    animations: 'disabled',
  });
}
