import { type ComponentType, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createFakeBilling } from './billing.fake';

/** Skia must be loaded in a browser before any module that imports it, so the app is imported late. */
async function loadApp(): Promise<ComponentType> {
  const billing = createFakeBilling();
  if (Platform.OS === 'web') {
    const { loadCanvasKit } = await import('./browser/loadCanvasKit');
    await loadCanvasKit();
    const { createBrowserApp } = await import('./browser/createBrowserApp');
    return createBrowserApp(billing);
  }
  const { createPhoneApp } = await import('./createPhoneApp');
  return createPhoneApp(billing);
}

const App = lazy(async () => ({ default: await loadApp() }));

export function DevRoot() {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}
