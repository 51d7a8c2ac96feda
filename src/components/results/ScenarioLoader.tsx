import { type ReactNode, useDeferredValue } from 'react';

import { useScenarioDetail } from '../../hooks/useScenarioDetail';
import { commonText } from '../../locales/en/common';
import type { ScenarioDetail } from '../../scenario/types';
import { EmptyState, LoadingState } from '../common/EmptyState';
import { ScreenHeader } from '../common/Header';
import { Screen, ScrollBody } from '../common/Screen';

type ScenarioLoaderProps = { scenarioId: string; title: string; children(detail: ScenarioDetail): ReactNode };

/** Shows a whole screen for the loading and unreadable states, and `children` once the scenario has loaded. */
export function ScenarioLoader({ scenarioId, title, children }: ScenarioLoaderProps) {
  const { detail, hasFailed, retryLoad } = useScenarioDetail(scenarioId);
  // The first render is deferred, so that React mounts the screen in slices. `detail` itself is never
  // deferred, because an action that saved or simulated an outdated one would lose the user's last change.
  const isMountAllowed = useDeferredValue(detail !== undefined, false);
  if (detail && isMountAllowed) return children(detail);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody isCentered>
        {hasFailed ? (
          <EmptyState
            icon="alert-outline"
            {...commonText.unreadableScenario}
            action={{ label: commonText.retry, onPress: retryLoad }}
          />
        ) : (
          <LoadingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
