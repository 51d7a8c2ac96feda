import { useRef } from 'react';

/** Closes a sheet first and runs the chosen action once it has gone. Pass `runDeferredAction` as `onClosed`. */
export function useDeferredAction(closeSheet: () => void) {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action: () => void) {
      actionRef.current = action;
      closeSheet();
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
