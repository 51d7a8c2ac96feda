import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { LargeTitleHeader } from '../../components/common/Header';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useScenarioCreation } from '../../hooks/useScenarioCreation';
import { usePlanAllowances, useScenarios } from '../../hooks/useStores';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { scenariosText } from '../../locales/en/scenarios';
import type { ScenarioSummary } from '../../scenario/types';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { ScenarioCard } from './ScenarioCard';
import { type OpenSheet, ScenarioSheets } from './ScenarioSheets';
import { SwipeActions } from './SwipeActions';

export function ScenariosScreen() {
  const navigation = useNavigation();
  // Deferred, so that a save or an import renders the list in slices, after the navigation that follows it.
  const summaries = useDeferredValue(useScenarios((state) => state.summaries));
  const { maxScenarioCount } = usePlanAllowances();
  const { formatNumber } = useFormatter();
  const { bottomInset } = useTabBarLayout();
  const { createScenario, duplicateScenario } = useScenarioCreation();
  // The target outlives its sheet, so that the title stays in place while the sheet slides away.
  const [target, setTarget] = useState<ScenarioSummary | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);

  const count = summaries.length;
  const subtitle =
    Number.isFinite(maxScenarioCount) && count <= maxScenarioCount
      ? scenariosText.freeCount(count, maxScenarioCount)
      : scenariosText.savedCount(formatNumber(count), count === 1);

  function renderItem({ item: summary }: { item: ScenarioSummary }) {
    const showSheet = (sheet: OpenSheet) => {
      setTarget(summary);
      setOpenSheet(sheet);
    };
    return (
      <View style={layoutStyles.contentColumn}>
        <SwipeActions
          itemId={summary.id}
          onDuplicate={() => duplicateScenario(summary.id)}
          onDelete={() => showSheet('delete')}
        >
          <ScenarioCard
            summary={summary}
            onOpen={() => navigation.navigate('Results', { scenarioId: summary.id })}
            onOpenMenu={() => showSheet('menu')}
          />
        </SwipeActions>
      </View>
    );
  }

  return (
    <Screen>
      <LargeTitleHeader title={scenariosText.title} subtitle={subtitle} />
      {count === 0 ? (
        <ScrollBody bottomInset={bottomInset} isCentered>
          <EmptyState
            icon="wallet-outline"
            {...scenariosText.empty}
            action={{ label: scenariosText.empty.action, onPress: createScenario }}
          />
        </ScrollBody>
      ) : (
        <FlashList
          data={summaries}
          keyExtractor={(summary) => summary.id}
          renderItem={renderItem}
          // A saved or duplicated scenario goes to the top, and must come into view there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.list, paddingBottom: bottomInset + SPACING.small }}
        />
      )}
      {target && (
        <ScenarioSheets
          summary={target}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onDuplicate={duplicateScenario}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.gap / 2 } });
