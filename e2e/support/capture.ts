import { expectAccessible, waitForTransitions } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['light', 'dark'];
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const MAX_FULL_HEIGHT = 7000;
/** Each saved picture makes the development server show its refresh indicator. */
const HIDE_REFRESH_INDICATOR_CSS = '.__expo_fast_refresh { display: none !important; }';

/** The height of content that the visible scroll views hide. */
function measureOverflow(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && element.clientHeight > 0,
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function captureSchemes(page, fileStem, shouldAudit) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForTransitions(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileStem}-${colorScheme}.png`,
      style: HIDE_REFRESH_INDICATOR_CSS,
    });
    if (shouldAudit) await expectAccessible(page);
  }
}

/**
 * Saves the current state as `<name>-<width>-<scheme>.png` at both phone sizes, and audits it with axe-core.
 * `isFullLength` makes the viewport as tall as the scrolling content. `includesTablet` adds tablet width.
 * `prepare` runs before each size, for a state that does not last, such as a toast or a drag.
 */
export async function captureState(page, name, { isFullLength, includesTablet, prepare } = {}) {
  for (const viewport of includesTablet ? [PHONE, SMALL_PHONE, TABLET] : [PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    if (isFullLength) {
      await waitForTransitions(page);
      const height = Math.min(MAX_FULL_HEIGHT, viewport.height + (await measureOverflow(page)));
      await page.setViewportSize({ ...viewport, height });
    }
    await prepare?.();
    await captureSchemes(page, `${name}-${viewport.width}`, viewport === PHONE && !prepare);
  }
  await page.setViewportSize(PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
}
