import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { enterText, pressControl, renderApp } from '../renderApp';

async function openRateHelp() {
  await pressControl('About Interest rate');
  return screen.getByLabelText('You asked about this');
}

beforeEach(async () => {
  await renderApp();
  await pressControl('New scenario');
});

it('marks the section that explains the field', async () => {
  const markedSection = await openRateHelp();

  expect(within(markedSection).getByRole('heading', { name: 'The interest rate' })).toBeOnTheScreen();
});

it('scrolls to the marked section, less one gap', async () => {
  const markedSection = await openRateHelp();

  fireEvent(markedSection, 'layout', { nativeEvent: { layout: { x: 0, y: 514, width: 358, height: 200 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: false });
});

it('returns to the editor with the form intact', async () => {
  await enterText('Balance', '250000');
  await openRateHelp();

  await pressControl('Back');

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('250,000');
});
