import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { createToastStore } from '../stores/toastStore';

/** Separate from the other stores, because toasts also appear when the database cannot be opened. */
export const ToastContext = createContext(createToastStore());

export function useShowToast() {
  return useStore(useContext(ToastContext), (state) => state.showToast);
}
