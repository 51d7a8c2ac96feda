import { DEFAULT_SETTINGS } from '../../../config/settings';
import { createDefaultContent } from '../../../scenario/defaults';
import { deriveScenarioInputs } from '../../../scenario/inputs';
import type { ScenarioContent } from '../../../scenario/types';

export type ExampleScenario = ReturnType<typeof createExampleScenario>;

/** The scenario behind the locked views. It takes only its currency and start month from the user's. */
export function createExampleScenario({ name, currency, startYearMonth }: ScenarioContent) {
  const defaults = createDefaultContent({
    name,
    settings: { ...DEFAULT_SETTINGS, defaultRegion: 'NONE' },
    startYearMonth,
    deviceCurrency: currency,
  });
  const content: ScenarioContent = {
    ...defaults,
    loan: { ...defaults.loan, balance: 400_000, annualRatePct: 5 },
    cashFlow: { ...defaults.cashFlow, monthlySurplus: 1000 },
  };
  return { content, inputs: deriveScenarioInputs(content) };
}
