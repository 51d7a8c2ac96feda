import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The open state of a sheet or picker. Opening it dismisses the keyboard, which would cover it. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return { openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
