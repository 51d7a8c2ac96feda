import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { deviceLocale } from '../deviceLocale';
import {
  addLumpSum,
  enterRequiredEntries,
  launchBlankEditor,
  launchEditor,
  setSwitch,
} from '../editorActions';
import { createContent } from '../fixtures/scenarios';
import { enterText, flushTasks, pressControl } from '../renderApp';

const getRunButton = () => screen.getByLabelText('Run');

describe('acceptance check 8', () => {
  it('shows an inline error and disables Run for a rate of 45', async () => {
    await launchEditor();
    expect(getRunButton()).toBeEnabled();

    await enterText('Interest rate', '45');

    expect(screen.getByText('Enter a rate from 0% to 30%')).toBeOnTheScreen();
    expect(getRunButton()).toBeDisabled();
  });
});

describe('a new scenario', () => {
  it('lists the four missing entries without showing an error', async () => {
    await launchBlankEditor();

    expect(screen.getByLabelText('Still needed: balance, rate, time left, spare cash')).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter /)).toBeNull();
    expect(getRunButton()).toBeDisabled();
  });

  it('shows the modelled difference once the four entries are in', async () => {
    await launchBlankEditor();
    await enterRequiredEntries();
    await enterText('Grows by', '2');
    await enterText('Expected return', '8');

    expect(screen.getByText('+$49,425')).toBeOnTheScreen();
    expect(screen.getByText('Invest first, hypothetical')).toBeOnTheScreen();
    expect(screen.getByText('$3,319 a month')).toBeOnTheScreen();
  });

  it('makes the horizon follow the term until the horizon is edited', async () => {
    await launchBlankEditor();
    await enterText('Time left, years', '12');
    await enterText('Time left, months', '3');
    expect(screen.getByLabelText('Compare over')).toHaveDisplayValue('13');

    await enterText('Compare over', '30');
    await enterText('Time left, years', '5');

    expect(screen.getByLabelText('Compare over')).toHaveDisplayValue('30');
  });

  it('shows a cross-field error while the required entries are empty', async () => {
    await launchBlankEditor();
    await addLumpSum({ amount: '5000', date: [2040, 3, 15] });

    await enterText('Compare over', '5');

    expect(screen.getByText('Choose a date from Jan 2027 to Dec 2031')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 entry to check: Lump sums')).toBeOnTheScreen();
  });
});

it('reports unreadable text and keeps it as typed', async () => {
  await launchEditor();

  await enterText('Balance', '5 mil');

  expect(screen.getByText('That can’t be read as a number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('5 mil');
});

it('shows the error of a cleared field only once it loses focus', async () => {
  await launchEditor();
  fireEvent(screen.getByLabelText('Fees'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Fees'), '');
  await flushTasks();
  expect(screen.queryByText('Enter fees from 0% to 10%')).toBeNull();

  await enterText('Fees', '');

  expect(screen.getByText('Enter fees from 0% to 10%')).toBeOnTheScreen();
});

it('leads from the footer to an error behind a closed disclosure row', async () => {
  await launchEditor();
  await pressControl('More investing details');
  await enterText('Volatility', '99');
  await pressControl('More investing details');
  expect(screen.queryByLabelText('Volatility')).toBeNull();

  await pressControl('1 entry to check: Volatility');

  expect(screen.getByText('Enter a volatility from 0% to 60%')).toBeOnTheScreen();
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Volatility');
});

it('accepts an offset above the balance, with a note', async () => {
  await launchEditor();

  await enterText('Offset account', '600k');

  expect(screen.getByText('This is more than the balance. The excess counts as cash.')).toBeOnTheScreen();
  expect(getRunButton()).toBeEnabled();
});

it('needs at least one strategy', async () => {
  await launchEditor(createContent({ strategies: { investFirst: false, hybridSplitsPct: [] } }));

  await setSwitch('Pay debt first', false);

  expect(screen.getByText('Switch on at least one strategy')).toBeOnTheScreen();
  expect(getRunButton()).toBeDisabled();
});

it('reads and formats numbers with the decimal comma of the device', async () => {
  Object.assign(deviceLocale, { decimalSeparator: ',', digitGroupingSeparator: '.' });
  await launchBlankEditor();

  await enterRequiredEntries({ balance: '520000', rate: '5,9', spareCash: '1.200' });
  await enterText('Grows by', '2');
  await enterText('Expected return', '8,000');

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('520.000');
  expect(screen.getByText('+$49.425')).toBeOnTheScreen();
});

it('makes a number negative with the sign button', async () => {
  await launchEditor();

  await pressControl('Switch plus or minus: Expected return');

  expect(screen.getByLabelText('Expected return')).toHaveDisplayValue('−8');
  expect(screen.getByText('Pay debt first, hypothetical')).toBeOnTheScreen();
});
