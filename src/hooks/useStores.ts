import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import { getPlanAllowances, type PlanAllowances } from '../config/plans';
import type { AppStores } from '../stores/appStores';

type Selector<Name extends keyof AppStores, Value> = (state: ExtractState<AppStores[Name]>) => Value;

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useSettings<Value>(selector: Selector<'settingsStore', Value>): Value {
  return useStore(useStores().settingsStore, selector);
}

export function useScenarios<Value>(selector: Selector<'scenarioStore', Value>): Value {
  return useStore(useStores().scenarioStore, selector);
}

export function useSimulation<Value>(selector: Selector<'simulationStore', Value>): Value {
  return useStore(useStores().simulationStore, selector);
}

export function useEntitlement<Value>(selector: Selector<'entitlementStore', Value>): Value {
  return useStore(useStores().entitlementStore, selector);
}

export function usePlanAllowances(): PlanAllowances {
  return getPlanAllowances(useEntitlement((state) => state.entitlement));
}
