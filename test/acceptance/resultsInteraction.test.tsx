import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fixedRateScenario, manyHybridsScenario } from '../fixtures/resultScenarios';
import { familyHome } from '../fixtures/scenarios';
import { flushTasks, openScenario, pressControl, restartApp } from '../renderApp';
import { getStrategyCard, openResults } from '../resultsScreen';
import { failStatements } from '../testServices';

const SLIDER_LABEL = 'Try another return';
const BEYOND_RIGHT_EDGE_X = 10000;

const getChart = () => screen.getByRole('img', { name: / chart\. / });

/** Holds the chart at `x` without releasing it, which `fireGestureHandler` cannot do. */
async function holdChart(x) {
  getByGestureTestId('chartDrag').handlers.onStart({ x });
  await flushTasks();
}

/** Drags the return slider to its maximum, 12%. */
async function dragReturnToMaximum() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(SLIDER_LABEL), [
      { state: State.BEGAN, x: 0 },
      { state: State.ACTIVE, x: 0 },
      { x: BEYOND_RIGHT_EDGE_X },
    ]),
  );
  await flushTasks();
}

describe('the chart', () => {
  it.each([
    ['Balances', 'Invest first, Portfolio $1,058,803, Debt $0'],
    ['Net worth', 'Invest first, Net worth $1,058,803'],
    ['Difference', 'Invest first, Difference +$49,425'],
  ])('ends on the cards’ figures in %s mode', async (modeName, endValues) => {
    await openResults(familyHome);

    await pressControl(modeName, 'radio');

    expect(getChart().props['aria-label']).toContain(endValues);
  });

  it('reads out the month under a drag', async () => {
    await openResults(familyHome);

    await holdChart(0);

    expect(screen.getAllByText('$520,000')).toHaveLength(3);
  });

  it('re-renders nothing but its readout during a drag', async () => {
    await openResults(familyHome);
    const getElementProps = () =>
      [getChart(), screen.getByTestId('strategy-card-0')].map(({ props }) => props);
    const propsBeforeDrag = getElementProps();

    await holdChart(0);
    await holdChart(BEYOND_RIGHT_EDGE_X);

    expect(screen.getByText('Debt')).toBeOnTheScreen();
    // A re-render creates a new props object for each element.
    getElementProps().forEach((props, index) => expect(props).toBe(propsBeforeDrag[index]));
  });

  it('marks a rate change', async () => {
    await openResults(fixedRateScenario);

    expect(screen.getByText('6.5%', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText(/Dotted: loan rate changes/)).toBeOnTheScreen();
  });

  it('draws one of several hybrids at a time', async () => {
    await openResults(manyHybridsScenario, { isPremium: true });

    await pressControl('Hybrid 30/70', 'radio');

    expect(getChart().props['aria-label'].match(/Hybrid \d+\/\d+/g)).toEqual(['Hybrid 30/70']);
  });
});

describe('a trial of another return', () => {
  it('updates the headline and cards, marked as a trial', async () => {
    await openResults(familyHome);

    await dragReturnToMaximum();

    expect(screen.getByText('Trial at 12%, not saved')).toBeOnTheScreen();
    expect(screen.getByText(/higher modelled net worth at a steady 12% return/)).toBeOnTheScreen();
    expect(getStrategyCard(0).queryByText('$1,058,803')).not.toBeOnTheScreen();
  });

  it('steps by 0.1 for a screen reader', async () => {
    await openResults(familyHome);

    fireEvent(screen.getByLabelText(SLIDER_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(await screen.findByText('Trial at 7.9%, not saved')).toBeOnTheScreen();
  });

  it('returns to the saved figures on Reset', async () => {
    await openResults(familyHome);
    await dragReturnToMaximum();

    await pressControl('Reset');

    expect(screen.getByText('$49,425')).toBeOnTheScreen();
    expect(screen.queryByText(/^Trial at/)).not.toBeOnTheScreen();
  });

  it('stores the same figures on Keep', async () => {
    const services = await openResults(familyHome);
    await dragReturnToMaximum();
    const trialDifference = getStrategyCard(100).getByText(/vs highest/).props.children;

    await pressControl('Keep');
    await screen.findByText('You entered 12%');
    await restartApp(services);
    await openScenario(familyHome.name);

    expect(await screen.findByText(trialDifference)).toBeOnTheScreen();
  });

  it('continues, with a message, when Keep cannot save', async () => {
    const services = await openResults(familyHome);
    await dragReturnToMaximum();
    failStatements(services, 'UPDATE');

    await pressControl('Keep');

    expect(await screen.findByText(/^Couldn’t save the new results/)).toBeOnTheScreen();
    expect(screen.getByText('Trial at 12%, not saved')).toBeOnTheScreen();
  });

  it('survives a visit to the Uncertainty tab', async () => {
    await openResults(familyHome);
    await dragReturnToMaximum();

    await pressControl('Uncertainty', 'tab');
    await pressControl('Deterministic', 'tab');

    expect(screen.getByText('Trial at 12%, not saved')).toBeOnTheScreen();
  });
});
