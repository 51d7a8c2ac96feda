import { screen } from '@testing-library/react-native';

import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { pressControl, renderApp, selectTab } from '../renderApp';
import { openResults } from '../resultsScreen';

const DISCOUNT_NOTE = /Uses the gains discount that ends in July 2027/;

describe('the default gains rule', () => {
  it.each([
    ['Compare splits', 'button'],
    ['What if returns or tax differ?', 'button'],
    ['Year by year', 'button'],
    ['Uncertainty', 'tab'],
  ])('is stated on %s', async (name, role) => {
    await openResults(familyHome, { isPremium: true });
    await pressControl(name, role);

    expect(await screen.findByText(DISCOUNT_NOTE)).toBeOnTheScreen();
  });

  it('is stated on the Compare tab', async () => {
    await renderApp({ scenarios: [{ content: familyHome }, { content: carLoan }] });
    await selectTab('Compare');

    expect(await screen.findByText(DISCOUNT_NOTE)).toBeOnTheScreen();
  });

  it('is not stated for a scenario under current law', async () => {
    await openResults(createContent({ tax: { capitalGainsMode: 'indexed' } }));
    await pressControl('Year by year');

    expect(screen.queryByText(DISCOUNT_NOTE)).toBeNull();
  });

  it('is replaced for new scenarios by "Use it"', async () => {
    const services = await openResults(familyHome);
    await pressControl('Use it');
    await screen.findByText(/^\$39,874$/);

    const rows = await services.storage.queryRows(
      "SELECT value FROM appState WHERE key = 'currentLawRegions'",
    );
    expect(rows).toEqual([{ value: '["AU"]' }]);
  });
});

it('names a hybrid that ends above both other strategies', async () => {
  await openResults(
    createContent({
      loan: {
        balance: 300000,
        annualRatePct: 2,
        rateChanges: [{ effectiveYearMonth: '2032-01', annualRatePct: 7.5 }],
      },
      cashFlow: { monthlySurplus: 1000, surplusGrowthPct: 0 },
      investment: { expectedReturnPct: 7, accountType: 'sheltered' },
    }),
  );

  expect(screen.getByText(/than Invest first .* Hybrid 50\/50 ends \$3,668 above both\.$/)).toBeOnTheScreen();
});

it('says that tax saved on deductible interest differs by strategy', async () => {
  await openResults(createContent({ loan: { interestDeductible: true } }));

  expect(screen.getByText(/^Tax saved on interest is added to your spare cash/)).toBeOnTheScreen();
});

it('does not claim that no time is saved while an interest-free debt outlives the horizon', async () => {
  await openResults(createContent({ horizonYears: 5, loan: { annualRatePct: 0 } }));

  expect(screen.getAllByText('Saves no interest against minimum repayments alone.')).toHaveLength(3);
});
