import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HelpTopic } from '../config/helpTopics';
import type { PremiumFeature } from '../config/plans';

export type TabParamList = {
  Scenarios: undefined;
  Compare: undefined;
  Learn: undefined;
  Settings: undefined;
};

type ScenarioParams = { scenarioId: string };

export type RootStackParamList = {
  Welcome: undefined;
  Region: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** No `scenarioId` creates a scenario. `isRestored` reopens the stored draft. */
  Editor: { scenarioId?: string; isRestored?: boolean };
  Results: ScenarioParams;
  Splits: ScenarioParams;
  Sensitivity: ScenarioParams;
  Schedule: ScenarioParams;
  Assumptions: ScenarioParams;
  Article: { articleId: string } | { topic: HelpTopic };
  Paywall: { feature?: PremiumFeature };
  Legal: { document: 'terms' | 'privacy' };
  Disclaimer: undefined;
  About: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` everywhere. */
    interface RootParamList extends RootStackParamList {}
  }
}
