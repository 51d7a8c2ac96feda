import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { LargeTitleHeader } from '../../components/common/Header';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { DisclaimerLine } from '../../components/results/ResultLayout';
import { useScenarioCreation } from '../../hooks/useScenarioCreation';
import { useScenarios } from '../../hooks/useStores';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { compareText } from '../../locales/en/compare';
import { scenariosText } from '../../locales/en/scenarios';
import type { ScenarioSummary } from '../../scenario/types';
import { SPACING } from '../../styles/tokens';
import { ComparisonBody } from './ComparisonBody';
import { ScenarioPickers } from './ScenarioPickers';
import { resolveSelection, type Selection, selectScenario } from './selection';

export function CompareScreen() {
  const summaries = useScenarios((state) => state.summaries);
  const { bottomInset } = useTabBarLayout();
  const [selection, setSelection] = useState<Selection>([undefined, undefined]);
  const [first, second] = resolveSelection(selection, summaries);

  // A default choice is kept, because a re-run reorders `summaries` and would otherwise swap the sides.
  if (first?.id !== selection[0] || second?.id !== selection[1]) setSelection([first?.id, second?.id]);

  return (
    <Screen>
      <LargeTitleHeader title={compareText.title}>
        {/* The floating tab bar covers the place where other result screens show the disclaimer. */}
        <View style={styles.disclaimer}>
          <DisclaimerLine />
        </View>
      </LargeTitleHeader>
      {first && second ? (
        <ScrollBody bottomInset={bottomInset}>
          <ScenarioPickers
            selected={[first, second]}
            onSelect={(sideIndex, scenarioId) =>
              setSelection(selectScenario(selection, sideIndex, scenarioId))
            }
          />
          <ComparisonBody summaries={[first, second]} />
        </ScrollBody>
      ) : (
        <ScrollBody bottomInset={bottomInset} isCentered>
          <TooFewScenarios onlyScenario={first ?? second} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function TooFewScenarios({ onlyScenario }: { onlyScenario?: ScenarioSummary }) {
  const { createScenario, duplicateScenario } = useScenarioCreation();
  const { empty, single } = compareText;
  return onlyScenario ? (
    <EmptyState
      icon="copy-outline"
      title={single.title}
      body={single.body(onlyScenario.name)}
      action={{ label: single.action, onPress: () => duplicateScenario(onlyScenario.id) }}
    />
  ) : (
    <EmptyState
      icon="git-compare-outline"
      {...empty}
      action={{ label: scenariosText.empty.action, onPress: createScenario }}
    />
  );
}

const styles = StyleSheet.create({
  disclaimer: { alignSelf: 'flex-start', marginTop: -SPACING.small, paddingHorizontal: SPACING.tiny },
});
