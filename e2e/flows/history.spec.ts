import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, pressControl, test } from '../support/preview';
import { openHistory } from '../support/uncertainty';

test('a subscriber replays history and chooses start dates', async ({ page }) => {
  await openHistory(page, { content: familyHome });
  const pathTitle = page.getByRole('heading', { name: /^Starting in / });
  await expectAccessible(page);

  await pressControl(page, /^Lowest: /);
  await expect(pathTitle).toHaveText('Starting in Oct 1904');

  const chart = page.getByRole('img', { name: /^Invest first minus/ });
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: width - 5, y: height / 2 } });
  await expect(pathTitle).toHaveText(/2001$/);
});
