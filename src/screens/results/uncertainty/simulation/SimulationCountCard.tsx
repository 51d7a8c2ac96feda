import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { HelpButton } from '../../../../components/common/HelpButton';
import { SegmentedControl } from '../../../../components/common/Selectors';
import { useFormatter } from '../../../../hooks/useFormatter';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { SIMULATION_COUNTS } from '../../../../stores/simulationStore';

type SimulationCountCardProps = { value: number; onChange(simulationCount: number): void };

export function SimulationCountCard({ value, onChange }: SimulationCountCardProps) {
  const { formatNumber } = useFormatter();
  const { title, note } = uncertaintyText.count;
  const options = SIMULATION_COUNTS.map((count) => ({ value: count, label: formatNumber(count) }));
  return (
    <Card title={title} accessory={<HelpButton topic="monteCarlo" subject={title} />}>
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    </Card>
  );
}
