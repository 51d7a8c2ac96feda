import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` on iOS once hidden, as the native modal does. */
export function ModalMock({ visible, onDismiss, ...props }) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  });
  return visible ? createElement('Modal', props) : null;
}
