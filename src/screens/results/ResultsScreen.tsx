import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/Button';
import { ScreenHeader } from '../../components/common/Header';
import { type SelectorOption, UnderlinedTabs } from '../../components/common/Selectors';
import { ResultLayout } from '../../components/results/ResultLayout';
import { ScenarioLoader } from '../../components/results/ScenarioLoader';
import { usePlanAllowances } from '../../hooks/useStores';
import { resultsText as text } from '../../locales/en/results';
import type { ScreenProps } from '../../navigation/types';
import { describeDefaultGainsRule } from '../../reports/currentLawText';
import type { ScenarioDetail } from '../../scenario/types';
import { layoutStyles } from '../../styles/theme';
import { DeterministicTab } from './deterministic/DeterministicTab';
import { ExportButton } from './export/ExportButton';
import { NotRunState } from './NotRunState';
import { UncertaintyTab } from './uncertainty/UncertaintyTab';

type ResultsTab = 'deterministic' | 'uncertainty';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  return (
    <ScenarioLoader scenarioId={route.params.scenarioId} title={text.title}>
      {(detail) => <ScenarioResults key={detail.id} detail={detail} />}
    </ScenarioLoader>
  );
}

function ScenarioResults({ detail }: { detail: ScenarioDetail }) {
  const navigation = useNavigation();
  const { canSimulate } = usePlanAllowances();
  const [tab, setTab] = useState<ResultsTab>('deterministic');
  const tabOptions: SelectorOption<ResultsTab>[] = [
    { value: 'deterministic', label: text.tabs.deterministic },
    { value: 'uncertainty', label: text.tabs.uncertainty, icon: canSimulate ? undefined : 'lock-closed' },
  ];

  // The Deterministic tab gives the figure under current law, and the locked tab shows only an example.
  const caveat = tab === 'uncertainty' && canSimulate ? describeDefaultGainsRule(detail.content) : undefined;

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={text.edit}
        onPress={() => navigation.navigate('Editor', { scenarioId: detail.id })}
      />
      <ExportButton detail={detail} />
    </>
  );
  const header = (
    <ScreenHeader title={detail.content.name} actions={actions} isFlat>
      <UnderlinedTabs label={text.tabs.label} options={tabOptions} value={tab} onChange={setTab} />
    </ScreenHeader>
  );

  return (
    <ResultLayout header={header} caveat={caveat}>
      {/* Hidden and not unmounted, so that a trial and the chart's mode survive a visit to the other tab. */}
      <View style={tab === 'deterministic' ? layoutStyles.fill : styles.hidden}>
        {detail.run ? <DeterministicTab detail={detail} run={detail.run} /> : <NotRunState detail={detail} />}
      </View>
      {tab === 'uncertainty' && <UncertaintyTab detail={detail} />}
    </ResultLayout>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
