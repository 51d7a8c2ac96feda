import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { createToastStore } from '../../stores/toastStore';
import { ActionSheet } from './ActionSheet';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function renderToastOverSheet() {
  const toastStore = createToastStore();
  renderComponent(
    <>
      <ToastHost />
      <Sheet isOpen title="Sheet" onClose={() => {}}>
        {null}
      </Sheet>
    </>,
    toastStore,
  );
  act(() => toastStore.getState().showToast('Saved'));
}

it('closes on Android Back', () => {
  const onClose = jest.fn();
  renderComponent(
    <Sheet isOpen title="Sheet" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent(screen.UNSAFE_getByType('Modal'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('draws a toast once, inside the native modal', () => {
  renderToastOverSheet();

  const toast = screen.getByText('Saved', { includeHiddenElements: true });
  expect(screen.UNSAFE_getByType('Modal')).toContainElement(toast);
});

it('announces a toast to screen readers', () => {
  renderToastOverSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('runs a menu action once, and only after the sheet has closed', () => {
  const onPress = jest.fn();
  const createMenu = (isOpen) => (
    <ActionSheet
      isOpen={isOpen}
      title="Menu"
      onClose={() => {}}
      actions={[{ icon: 'copy', title: 'Copy', onPress }]}
    />
  );
  renderComponent(createMenu(true));
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  expect(onPress).not.toHaveBeenCalled();

  screen.rerender(createMenu(false));

  expect(onPress).toHaveBeenCalledTimes(1);
});
