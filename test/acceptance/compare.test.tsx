import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertScenarios } from '../../src/database/scenarioRepository';
import { openDatabase } from '../../src/database/database';
import { setSwitch } from '../editorActions';
import { longestScenario } from '../fixtures/exportSources';
import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { enterText, launchApp, pressControl, renderApp, selectTab } from '../renderApp';
import { applySeed, createTestServices, failStatements } from '../testServices';

const ratesRise = createContent({ name: 'If rates rise', loan: { annualRatePct: 8.5 } });

/** Each entry of `scenarios` is a seed entry or plain content. */
async function openCompareTab(scenarios, seed = {}) {
  const entries = scenarios.map((entry) => (entry.content ? entry : { content: entry }));
  await renderApp({ scenarios: entries, ...seed });
  await selectTab('Compare');
  if (entries.length > 1) await screen.findByText('Inputs that differ');
}

const getRow = (name) => screen.getByRole('group', { name });
const queryRow = (name) => screen.queryByRole('group', { name });
const listCharts = () => screen.queryAllByRole('img', { name: /^Chart of net worth/ });

describe('with fewer than two scenarios', () => {
  it('offers to create the first', async () => {
    await openCompareTab([]);
    await pressControl('Create a scenario');
    expect(await screen.findByRole('button', { name: 'Run' })).toBeOnTheScreen();
  });

  it('duplicates the only one, and compares the two', async () => {
    await openCompareTab([familyHome]);
    await pressControl('Duplicate scenario');
    expect(await screen.findByText(/have the same inputs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Second scenario: Family home copy' })).toBeOnTheScreen();
  });
});

describe('two scenarios that differ in their rate', () => {
  it('show the disclaimer', async () => {
    await openCompareTab([familyHome, ratesRise]);
    expect(screen.getByText(/^Hypothetical, not advice/)).toBeOnTheScreen();
  });

  it('show their results side by side, and one chart', async () => {
    await openCompareTab([familyHome, ratesRise]);
    expect(getRow('Total interest. Family home, $239,889. If rates rise, $346,554')).toBeOnTheScreen();
    expect(listCharts()).toHaveLength(1);
  });

  it('list only the inputs that differ', async () => {
    await openCompareTab([familyHome, ratesRise]);
    expect(getRow('Interest rate. Family home, 5.9% a year. If rates rise, 8.5% a year')).toBeOnTheScreen();
    expect(queryRow(/^Balance/)).toBeNull();
  });

  it('say that the dearer loan puts in more money', async () => {
    await openCompareTab([familyHome, ratesRise]);
    // 300 repayments of 4,187.18 against 3,318.65.
    expect(screen.getByText(/“If rates rise” puts in \$260,558 more by Dec 2051/)).toBeOnTheScreen();
  });

  it('follow the chosen strategy', async () => {
    await openCompareTab([familyHome, ratesRise]);
    await pressControl('Invest first', 'radio');
    expect(getRow(/^Net worth.*Family home, \$1,058,803/)).toBeOnTheScreen();
  });

  it('follow the today’s money switch', async () => {
    await openCompareTab([familyHome, ratesRise]);
    await setSwitch('Today’s money', true);
    // 1,009,378 / 1.025^25
    expect(
      await screen.findByRole('group', { name: /^Net worth.*Family home, \$544,449/ }),
    ).toBeOnTheScreen();
  });
});

describe('unequal scenarios', () => {
  it('make no claim about money put in when it is the same', async () => {
    await openCompareTab([familyHome, createContent({ name: 'Low', investment: { expectedReturnPct: 5 } })]);
    expect(screen.queryByText('The money put in differs')).toBeNull();
  });

  it('are compared in the last month that both cover', async () => {
    await openCompareTab([familyHome, { ...carLoan, startYearMonth: '2028-07' }]);
    expect(screen.getByText('Difference in Jun 2033, in 2033 money')).toBeOnTheScreen();
    expect(screen.getByText(/The chart begins in Jul 2028/)).toBeOnTheScreen();
  });

  it('are neither subtracted nor plotted together in different currencies', async () => {
    await openCompareTab([familyHome, createContent({ name: 'Abroad', currency: 'USD' })]);
    expect(screen.queryByText(/^Difference in/)).toBeNull();
    expect(listCharts()).toHaveLength(2);
  });

  it('tell two dollar currencies apart', async () => {
    await openCompareTab([familyHome, createContent({ name: 'Abroad', currency: 'USD' })]);
    expect(getRow('Total interest. Family home, A$239,889. Abroad, US$239,889')).toBeOnTheScreen();
  });

  it('offer only the strategies that both have', async () => {
    await openCompareTab([familyHome, createContent({ name: 'Plain', strategies: { hybridSplitsPct: [] } })]);
    expect(screen.queryByRole('radio', { name: 'Hybrid 50/50' })).toBeNull();
    expect(screen.getByText(/on in both scenarios/)).toBeOnTheScreen();
  });

  it('list 600 lump sums a page at a time', async () => {
    await openCompareTab([
      familyHome,
      createContent({ name: 'Bonus', lumpSums: longestScenario.lumpSums, horizonYears: 50 }),
    ]);
    await pressControl('Show more (581 left)');
    expect(screen.getAllByRole('group', { name: /^Lump sum, .*Family home, None/ })).toHaveLength(39);
  });
});

describe('a scenario without a current result', () => {
  it('keeps its side when it is re-run', async () => {
    await openCompareTab([
      familyHome,
      { content: createContent({ name: 'If rates rise' }), editedContent: ratesRise },
    ]);
    expect(screen.getByText('“If rates rise” has changed')).toBeOnTheScreen();
    await pressControl('Re-run');
    await screen.findByRole('group', {
      name: 'Total interest. Family home, $239,889. If rates rise, $346,554',
    });
    await screen.findByText('Inputs that differ');
  });

  it('shows no result until it has been run', async () => {
    await openCompareTab([familyHome, { content: carLoan, shouldRun: false }]);
    expect(listCharts()).toHaveLength(0);
    await pressControl('Run');
    await waitFor(() => expect(listCharts()).toHaveLength(1));
    await screen.findByText('Inputs that differ');
  });

  it('can be retried when it could not be read', async () => {
    const services = await renderApp({ scenarios: [{ content: familyHome }, { content: carLoan }] });
    failStatements(services, 'runResult');
    await selectTab('Compare');
    await screen.findByText('“Car loan” can’t be opened');
    services.device.onStatement = () => {};
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
    await waitFor(() => expect(screen.getAllByText(/can’t be opened/)).toHaveLength(1));
  });
});

describe('picking scenarios', () => {
  it('replaces a picked scenario that is deleted', async () => {
    await openCompareTab([familyHome, ratesRise, carLoan]);
    await selectTab('Scenarios');
    await pressControl('Options for If rates rise');
    await pressControl('Delete');
    await pressControl('Delete scenario');
    await selectTab('Compare');
    expect(await screen.findByRole('group', { name: /^Balance.*Car loan, \$32,000/ })).toBeOnTheScreen();
  });

  it('finds one of 1,000 by name', async () => {
    const services = createTestServices();
    await applySeed(services, { isPremium: true });
    const savedAt = services.getNow().toISOString();
    const scenarios = Array.from({ length: 1000 }, (_, index) => ({
      id: `id-${index}`,
      createdAt: savedAt,
      updatedAt: savedAt,
      content: createContent({ name: `Plan ${index}`, loan: { balance: 1000 + index } }),
    }));
    const database = await openDatabase(services.databaseFile);
    await database.runTransaction((connection) => insertScenarios(connection, scenarios));
    await database.close();
    await launchApp(services);

    await selectTab('Compare');
    await pressControl(/^Second scenario/);
    expect(screen.getByText(/^Showing 25 of 1,000/)).toBeOnTheScreen();
    await enterText('Search by name', ' plan 500');
    await pressControl(/^Plan 500, /, 'radio');
    expect(await screen.findByRole('group', { name: /^Balance.*Plan 500, \$1,500/ })).toBeOnTheScreen();
  });
});
