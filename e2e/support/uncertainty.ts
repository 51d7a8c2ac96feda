import { expect } from '@playwright/test';

import { captureState } from './capture';
import { getVisibleText, openPreview, openScenario, pressControl } from './preview';

/** Starts the preview with one scenario, for a subscriber unless `seed` says otherwise, and opens its Results. */
async function openResults(page, scenario, seed) {
  await openPreview(page, { seed: { scenarios: [scenario], isPremium: true, ...seed } });
  await openScenario(page, scenario.content.name);
}

export async function openUncertainty(page, scenario, seed) {
  await openResults(page, scenario, seed);
  await pressControl(page, /^Uncertainty/, 'tab');
}

export async function openHistory(page, scenario, seed) {
  await openUncertainty(page, scenario, seed);
  await pressControl(page, 'History', 'radio');
  await expect(getVisibleText(page, 'The periods overlap')).toBeVisible();
}

export async function openSplits(page, scenario, seed) {
  await openResults(page, scenario, seed);
  await pressControl(page, /^Compare splits/);
  await expect(page.getByRole('slider', { name: 'Share of spare cash to debt' })).toBeVisible();
}

/** Holds a chart at `widthFraction` of its width, which shows the readout until the mouse is released. */
export async function holdChart(page, summary, widthFraction) {
  const chart = page.getByRole('img', { name: summary });
  await page.mouse.up();
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * widthFraction, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + width * widthFraction + 2, y + height / 2);
}

/** Stops the page's timers, which holds a chunked run before its first chunk. */
export async function pauseTimers(page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

/** For use while timers are paused. Passing `prepare` also skips the axe-core audit, which needs timers. */
export async function captureRunningState(page, name) {
  await captureState(page, name, { prepare: () => page.getByRole('progressbar').scrollIntoViewIfNeeded() });
}
