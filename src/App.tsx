import 'react-native-get-random-values';

import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/common/ToastHost';
import { ThemeProvider } from './components/ThemeProvider';
import type { Appearance } from './config/settings';
import { useEntitlementChecks } from './hooks/useEntitlementChecks';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { StoresContext, useSettings, useStores } from './hooks/useStores';
import { ToastContext } from './hooks/useToast';
import { AppNavigator } from './navigation/AppNavigator';
import { DatabaseRecoveryScreen } from './screens/recovery/DatabaseRecoveryScreen';
import { RenderErrorScreen } from './screens/recovery/RenderErrorScreen';
import type { AppServices } from './services/types';
import { createToastStore } from './stores/toastStore';
import { layoutStyles } from './styles/theme';

function AppFrame({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider appearance={appearance}>
      {children}
      <ToastHost />
    </ThemeProvider>
  );
}

function ReadyApp() {
  const appearance = useSettings((settings) => settings.appearance);
  const { draftStore } = useStores();
  useEntitlementChecks();

  // The first reset reopens a draft. A second error means that the draft may be the cause, so it is discarded.
  const hasResetRef = useRef(false);
  function prepareReset() {
    if (hasResetRef.current) void draftStore.getState().storeDraft(null);
    hasResetRef.current = true;
  }

  return (
    <AppFrame appearance={appearance}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen} onReset={prepareReset}>
        <AppNavigator />
      </ErrorBoundary>
    </AppFrame>
  );
}

function StartupGate() {
  const { result, retryStartup } = useStartup();
  if (!result) return null;
  return 'stores' in result ? (
    <StoresContext value={result.stores}>
      <ReadyApp />
    </StoresContext>
  ) : (
    <AppFrame appearance="system">
      <DatabaseRecoveryScreen reason={result.failureReason} onRetry={retryStartup} />
    </AppFrame>
  );
}

/** Returns the root component. The splash screen stays until the first screen can be drawn. */
export function createApp(services: AppServices) {
  const toastStore = createToastStore();
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView style={layoutStyles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <ToastContext value={toastStore}>
                <StartupGate />
              </ToastContext>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
