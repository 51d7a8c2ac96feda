import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import Ionicons from '@expo/vector-icons/Ionicons';

import { ToastContext } from '../src/hooks/useToast';
import { createToastStore } from '../src/stores/toastStore';

// An icon whose font is not loaded yet updates its state after the test has ended.
beforeAll(() => loadAsync(Ionicons.font));

/** Renders a common control without the app around it. */
export function renderComponent(element, toastStore = createToastStore()) {
  render(element, { wrapper: ({ children }) => <ToastContext value={toastStore}>{children}</ToastContext> });
}
