import { familyHome, largestScenario, smallestScenario } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { pressControl, test } from '../support/preview';
import {
  captureRunningState,
  holdChart,
  openHistory,
  openUncertainty,
  pauseTimers,
} from '../support/uncertainty';

test('history and its readout', async ({ page }) => {
  await openHistory(page, { content: familyHome });
  await captureState(page, 'history', { isFullLength: true, includesTablet: true });
  await captureState(page, 'history-readout', { prepare: () => holdChart(page, /^Invest first minus/, 0.7) });
});

test('locked history', async ({ page }) => {
  await openHistory(page, { content: familyHome }, { isPremium: false });
  await captureState(page, 'history-locked', { isFullLength: true });
});

test('history running and cancelled', async ({ page }) => {
  await openUncertainty(page, { content: familyHome });
  await pauseTimers(page);
  await pressControl(page, 'History', 'radio');
  await captureRunningState(page, 'history-running');
  await pressControl(page, 'Cancel');
  await page.clock.resume();
  await captureState(page, 'history-cancelled');
});

for (const [stateName, content] of Object.entries({ largest: largestScenario, smallest: smallestScenario })) {
  test(`history: ${stateName}`, async ({ page }) => {
    await openHistory(page, { content });
    await captureState(page, `history-${stateName}`, { isFullLength: true });
  });
}
