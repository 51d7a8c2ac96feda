import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useStores';

/** Checks the entitlement at start-up, on each return to the foreground and on each store event. */
export function useEntitlementChecks(): void {
  const { entitlementStore } = useStores();

  useEffect(() => {
    const { refreshEntitlement, subscribeToStoreEvents } = entitlementStore.getState();
    const unsubscribeFromStoreEvents = subscribeToStoreEvents();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshEntitlement();
    });
    void refreshEntitlement();
    return () => {
      unsubscribeFromStoreEvents();
      appStateSubscription.remove();
    };
  }, [entitlementStore]);
}
