import { useState } from 'react';

import { SegmentedControl } from '../../../components/common/Selectors';
import { PanelSection } from '../../../components/results/ResultLayout';
import { usePlanAllowances } from '../../../hooks/useStores';
import { uncertaintyText } from '../../../locales/en/uncertainty';
import type { ScenarioDetail } from '../../../scenario/types';
import { HistoryView } from './history/HistoryView';
import { LockedHistoryView } from './history/LockedHistoryView';
import { LockedSimulationView } from './simulation/LockedSimulationView';
import { SimulationView } from './simulation/SimulationView';

const VIEWS = {
  simulation: { unlocked: SimulationView, locked: LockedSimulationView },
  history: { unlocked: HistoryView, locked: LockedHistoryView },
};

const VIEW_OPTIONS = [
  { value: 'simulation', label: uncertaintyText.views.simulation },
  { value: 'history', label: uncertaintyText.views.history },
] as const;

export function UncertaintyTab({ detail }: { detail: ScenarioDetail }) {
  const { canSimulate } = usePlanAllowances();
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('simulation');
  const SelectedView = VIEWS[viewName][canSimulate ? 'unlocked' : 'locked'];

  const viewSelector = (
    <PanelSection>
      <SegmentedControl
        label={uncertaintyText.views.label}
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={setViewName}
      />
    </PanelSection>
  );
  return <SelectedView detail={detail} viewSelector={viewSelector} />;
}
