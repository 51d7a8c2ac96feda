import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 240_000;
const TRANSITION_DURATION_MS = 350;
const LOCAL_URL_PATTERN = /^(blob:|data:|(http|ws):\/\/localhost[:/])/;

/** Every test fails on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend({
  /** A pattern for the console errors that a test provokes on purpose. */
  expectedErrorPattern: [null, { option: true }],
  page: async ({ page, expectedErrorPattern }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on(
      'request',
      (request) => LOCAL_URL_PATTERN.test(request.url()) || errors.push(`Request to ${request.url()}`),
    );
    await runTest(page);
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});

/** Opens the preview with `options` (see dev/browser/previewControls.ts). Without a seed, it is a fresh install. */
export async function openPreview(page, options = {}) {
  await page.addInitScript((previewOptions) => Object.assign(window, { previewOptions }), options);
  await page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
}

/** A string `name` must match the whole accessible name. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function enterText(page, label, text) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.fill(text);
  await input.blur();
}

export async function openScenario(page, name) {
  await page
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
}

/** Screens below the top one stay in the page, hidden, so text is matched among visible elements only. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function waitForTransitions(page) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Fails on a serious or critical axe-core finding on the current screen. */
export async function expectAccessible(page) {
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(findings).toEqual([]);
}

export async function swipeCardLeft(page, name) {
  await waitForTransitions(page);
  const { x, y, width, height } = await page
    .getByRole('button', { name: `${name}, ` })
    .first()
    .boundingBox();
  await page.mouse.move(x + width * 0.8, y + height * 0.6);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + height * 0.6, { steps: 12 });
  await page.mouse.up();
  await waitForTransitions(page);
}
