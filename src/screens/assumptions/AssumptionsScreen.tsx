import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { AppText } from '../../components/common/AppText';
import { ScreenHeader } from '../../components/common/Header';
import { ListRow, RowGroup } from '../../components/common/Rows';
import { PanelSection, ResultBody, ResultLayout } from '../../components/results/ResultLayout';
import { ScenarioLoader } from '../../components/results/ScenarioLoader';
import { useFormatter } from '../../hooks/useFormatter';
import { assumptionsText as text } from '../../locales/en/assumptions';
import type { ScreenProps } from '../../navigation/types';
import { createAssumptionSections } from '../../reports/assumptionRows';
import { isRunStale } from '../../scenario/runs';
import type { ScenarioDetail } from '../../scenario/types';
import { RerunPrompt } from '../results/RerunPrompt';
import { AssumptionGroup } from './AssumptionGroup';

export function AssumptionsScreen({ route }: ScreenProps<'Assumptions'>) {
  return (
    <ScenarioLoader scenarioId={route.params.scenarioId} title={text.title}>
      {(detail) => (
        <ResultLayout header={<ScreenHeader title={text.title} isFlat />}>
          <AssumptionsBody detail={detail} />
        </ResultLayout>
      )}
    </ScenarioLoader>
  );
}

/** Lists what produced the run, even a stale one. A scenario that was never run lists its saved values. */
function AssumptionsBody({ detail }: { detail: ScenarioDetail }) {
  const navigation = useNavigation();
  const { content, inputs } = detail.run ?? detail;
  const isStale = detail.run !== null && isRunStale(detail, detail.run);
  const formatter = useFormatter(content.currency);
  const sections = useMemo(
    () => createAssumptionSections(content, inputs, formatter),
    [content, inputs, formatter],
  );

  const panel = (
    <PanelSection>
      {isStale && <RerunPrompt detail={detail} />}
      <AppText color="textSecondary">{isStale ? text.staleIntro : text.intro}</AppText>
    </PanelSection>
  );

  return (
    <ResultBody panel={panel}>
      {sections.map((section) => (
        <AssumptionGroup key={section.key} section={section} isStale={isStale} />
      ))}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={text.edit}
          onPress={() => navigation.navigate('Editor', { scenarioId: detail.id })}
        />
        <ListRow
          icon="book-outline"
          title={text.learnMore}
          onPress={() => navigation.navigate('Article', { topic: 'modelAssumptions' })}
        />
      </RowGroup>
    </ResultBody>
  );
}
