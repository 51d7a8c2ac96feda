import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { onboardingText } from '../../src/locales/en/onboarding';
import { launchApp, pressControl } from '../renderApp';

it('returns from the region step to the welcome step', async () => {
  await launchApp();
  await pressControl(onboardingText.acknowledgement, 'checkbox');
  await pressControl(onboardingText.continue);
  await screen.findByText(onboardingText.regionTitle);

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByText(onboardingText.tagline)).toBeOnTheScreen();
});
