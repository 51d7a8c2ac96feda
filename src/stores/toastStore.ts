import { createStore } from 'zustand';

export type Toast = { message: string; kind: 'info' | 'success' | 'error' };

export type ToastState = {
  toast: Toast | null;
  /** Mounted toast hosts, oldest first. Only the last one draws, so a toast appears above any open sheet. */
  hostIds: string[];
  showToast(message: string, kind?: Toast['kind']): void;
  dismissToast(): void;
  /** Returns a function that unregisters the host. */
  registerHost(hostId: string): () => void;
};

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast: (message, kind = 'info') => set({ toast: { message, kind } }),
    dismissToast: () => set({ toast: null }),
    registerHost(hostId) {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}
