import { act, fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { flushTasks, openScenario, pressControl, renderApp, restartApp } from '../renderApp';
import { failStatements } from '../testServices';

const ONE_SCENARIO = { scenarios: [{ content: familyHome }] };

async function chooseMenuAction(action) {
  await pressControl('Options for Family home');
  await pressControl(action);
}

async function swipeCardOpen() {
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag());
  await flushTasks();
}

it('shows the name, region, date and net worth difference of a scenario', async () => {
  await renderApp(ONE_SCENARIO);

  const name = 'Family home, Australia, run 10 Jan 2027, Higher modelled net worth, +$49,425, Invest first';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('marks a scenario whose inputs changed after its run', async () => {
  await renderApp({
    scenarios: [{ content: familyHome, editedContent: createContent({ horizonYears: 20 }) }],
  });

  expect(await screen.findByText('Re-run')).toBeOnTheScreen();
});

it('says when a scenario has not been run', async () => {
  await renderApp({ scenarios: [{ content: familyHome, shouldRun: false }] });

  expect(await screen.findByText('Not run yet')).toBeOnTheScreen();
});

describe('duplicating', () => {
  it('adds a copy with the same figures', async () => {
    await renderApp(ONE_SCENARIO);
    await chooseMenuAction('Duplicate');

    expect(await screen.findByRole('button', { name: /^Family home copy, .*\+\$49,425/ })).toBeOnTheScreen();
  });

  it('acts once on a double tap', async () => {
    const services = await renderApp(ONE_SCENARIO);
    await swipeCardOpen();
    const duplicateButton = screen.getByRole('button', { name: 'Duplicate' });

    fireEvent.press(duplicateButton);
    fireEvent.press(duplicateButton);
    await screen.findByText('Scenario duplicated');

    expect(await services.storage.queryRows('SELECT name FROM scenario')).toHaveLength(2);
  });

  it('says so when the copy cannot be stored', async () => {
    const services = await renderApp(ONE_SCENARIO);
    failStatements(services, 'INSERT INTO runResult');
    await chooseMenuAction('Duplicate');

    expect(await screen.findByText('Couldn’t duplicate the scenario. Nothing was added.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the scenario for good once confirmed', async () => {
    const services = await renderApp(ONE_SCENARIO);
    await chooseMenuAction('Delete');
    await pressControl('Delete scenario');
    await screen.findByText('No scenarios yet');

    await restartApp(services);

    expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
  });

  it('asks for confirmation after a swipe', async () => {
    await renderApp(ONE_SCENARIO);
    await swipeCardOpen();
    await pressControl('Delete');

    expect(screen.getByText('Delete “Family home”?')).toBeOnTheScreen();
  });

  it('keeps the scenario when cancelled', async () => {
    await renderApp(ONE_SCENARIO);
    await chooseMenuAction('Delete');
    await pressControl('Cancel');

    expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
  });

  it('says so when the deletion fails', async () => {
    const services = await renderApp(ONE_SCENARIO);
    failStatements(services, 'DELETE FROM scenario');
    await chooseMenuAction('Delete');
    await pressControl('Delete scenario');

    expect(await screen.findByText('Couldn’t delete the scenario. It is still saved.')).toBeOnTheScreen();
  });
});

describe('damaged rows', () => {
  async function launchWithDamage(sql) {
    const services = await renderApp({ scenarios: [{ content: familyHome }, { content: carLoan }] });
    await services.storage.executeSql(sql);
    await restartApp(services);
  }

  it('lists the other scenarios when one result is unreadable', async () => {
    await launchWithDamage("UPDATE run SET summary = 'not json' WHERE scenarioId = 'seed-1'");

    expect(await screen.findByText('+$49,425')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Car loan, .*Not run yet/ })).toBeOnTheScreen();
  });

  it('explains that an unreadable scenario cannot be opened', async () => {
    await launchWithDamage("UPDATE loan SET rateChanges = '[' WHERE scenarioId = 'seed-1'");
    await openScenario('Car loan');

    expect(await screen.findByText('This scenario can’t be opened')).toBeOnTheScreen();
  });
});

describe('a headline that uses a second hybrid', () => {
  const scenarios = [
    { content: createContent({ strategies: { investFirst: false, hybridSplitsPct: [50, 20] } }) },
  ];

  it('is shown on premium', async () => {
    await renderApp({ scenarios, isPremium: true });

    expect(await screen.findByText('Hybrid 20/80')).toBeOnTheScreen();
  });

  it('falls back to the first hybrid on the free plan', async () => {
    await renderApp({ scenarios });

    expect(await screen.findByRole('button', { name: /\+\$20,128, Hybrid 50\/50$/ })).toBeOnTheScreen();
  });
});

it('labels its figure as future money while Today’s money is on', async () => {
  await renderApp({ ...ONE_SCENARIO, settings: { isTodaysMoney: true } });

  expect(await screen.findByText('Higher modelled net worth, in future money')).toBeOnTheScreen();
});
