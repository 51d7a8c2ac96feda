import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings, useStores } from '../hooks/useStores';
import { commonText } from '../locales/en/common';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ArticleScreen } from '../screens/article/ArticleScreen';
import { AssumptionsScreen } from '../screens/assumptions/AssumptionsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { RegionScreen } from '../screens/onboarding/RegionScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { ScenariosScreen } from '../screens/scenarios/ScenariosScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SensitivityScreen } from '../screens/sensitivity/SensitivityScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SplitsScreen } from '../screens/splits/SplitsScreen';
import { useTheme } from '../styles/theme';
import { FloatingTabBar } from './FloatingTabBar';
import type { RootStackParamList, TabParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Scenarios" component={ScenariosScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** Reopens the editor over the tabs if the system ended the app with a draft open. */
function useInitialState() {
  const { draftStore } = useStores();
  const [draft] = useState(() => draftStore.getState().draft);
  if (!draft) return undefined;
  return {
    routes: [
      { name: 'Tabs' },
      { name: 'Editor', params: { scenarioId: draft.scenarioId, isRestored: true } },
    ],
  };
}

export function AppNavigator() {
  const { scheme, colors } = useTheme();
  const initialState = useInitialState();
  const isOnboarded = useSettings(
    (settings) => settings.disclaimerAcceptedAt !== null && settings.defaultRegion !== null,
  );
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: commonText.appName,
          animation: isMotionReduced ? 'fade' : 'default',
          // iOS 26 goes back on a swipe anywhere, which competes with sliders and charts. The edge swipe remains.
          fullScreenGestureEnabled: false,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Splits" component={SplitsScreen} />
            <Stack.Screen name="Sensitivity" component={SensitivityScreen} />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="Assumptions" component={AssumptionsScreen} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            {/* A pushed screen and not a native modal, which would cover the root's toasts. */}
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Region" component={RegionScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
