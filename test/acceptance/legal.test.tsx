import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, selectTab } from '../renderApp';

it.each([
  ['Terms of use', /^The subscription renews automatically/],
  ['Privacy policy', /^Sparepath has no account, no analytics/],
])('opens %s from Settings', async (title, expectedText) => {
  await renderApp();
  await selectTab('Settings');

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
