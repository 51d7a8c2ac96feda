import { expect } from '@playwright/test';

import { carLoan, createContent, familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, getVisibleText, openPreview, pressControl, test } from '../support/preview';

test('a user picks a scenario, runs it and compares it under another strategy', async ({ page }) => {
  const ratesRise = createContent({ name: 'If rates rise', loan: { annualRatePct: 8.5 } });
  const scenarios = [{ content: familyHome }, { content: carLoan }, { content: ratesRise, shouldRun: false }];
  await openPreview(page, { seed: { scenarios } });
  await pressControl(page, 'Compare', 'tab');
  await expect(getVisibleText(page, 'Difference in Dec 2031')).toBeVisible();
  await expectAccessible(page);

  await pressControl(page, 'Second scenario: Car loan');
  await expectAccessible(page);
  await pressControl(page, /^If rates rise, /, 'radio');
  await pressControl(page, 'Run');
  await expect(getVisibleText(page, 'puts in $260,558 more')).toBeVisible();

  await pressControl(page, 'Invest first', 'radio');
  await expect(page.getByRole('group', { name: /^Net worth.*Family home, \$1,058,803/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Interest rate.*8\.5% a year/ })).toBeVisible();
  await expectAccessible(page);
});
