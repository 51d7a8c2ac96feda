import { K2D_400Regular } from '@expo-google-fonts/k2d/400Regular';
import { K2D_600SemiBold } from '@expo-google-fonts/k2d/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { openAppStores, type OpenResult } from '../stores/appStores';
import { useServices } from './useServices';

/** Loads the fonts and opens the database in parallel. `result` is null until both have settled. */
export function useStartup() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ K2D_400Regular, K2D_600SemiBold, ...Ionicons.font });
  const [result, setResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    if (result === null) void openAppStores(services).then(setResult);
  }, [result, services]);

  // If a font fails to load, the system font takes its place.
  return { result: areFontsLoaded || fontError ? result : null, retryStartup: () => setResult(null) };
}
