import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { HelpButton } from '../../components/common/HelpButton';
import { Notice } from '../../components/common/Notice';
import { RunProgress } from '../../components/results/RunProgress';
import { runMonteCarlo, type RunOptions } from '../../engine';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { splitsText } from '../../locales/en/splits';
import { uncertaintyText } from '../../locales/en/uncertainty';
import { RangeChart } from './RangeChart';
import type { DisplayProps, SelectionProps } from './types';

type RangesCardProps = DisplayProps &
  SelectionProps & { splitsPct: number[]; seed: string; simulationCount: number; isLocked: boolean };

/** Simulates every split on request. The result is not stored, so the Uncertainty tab's run is untouched. */
export function RangesCard({ splitsPct, seed, simulationCount, isLocked, ...chartProps }: RangesCardProps) {
  const { inputs, formatter } = chartProps;
  const navigation = useNavigation();
  const text = splitsText.ranges;
  const [isRequested, setIsRequested] = useState(false);
  const simulateSplits = useCallback(
    (options: RunOptions) =>
      runMonteCarlo(inputs, { debtSplitsPct: splitsPct, simulationCount, seed, ...options }),
    [inputs, splitsPct, simulationCount, seed],
  );
  const { status, result, progressStore, cancelRun, restartRun } = useChunkedRun(
    isRequested && !isLocked ? simulateSplits : null,
  );

  function requestRun() {
    if (isLocked) return navigation.navigate('Paywall', { feature: 'splits' });
    setIsRequested(true);
    restartRun();
  }

  function renderRequest() {
    if (status === 'running') {
      const label = uncertaintyText.run.progress(formatter.formatNumber(simulationCount));
      return <RunProgress label={label} progressStore={progressStore} onCancel={cancelRun} />;
    }
    const icon = isLocked ? 'lock-closed-outline' : 'dice-outline';
    return <Button label={text.action} icon={icon} variant="secondary" isCompact onPress={requestRun} />;
  }

  return (
    <Card title={text.title} accessory={<HelpButton topic="monteCarlo" subject={text.title} />}>
      {result ? (
        <RangeChart {...chartProps} result={result} />
      ) : (
        <>
          <AppText variant="label" color="textSecondary">
            {text.body}
          </AppText>
          {renderRequest()}
          {(status === 'cancelled' || status === 'failed') && <Notice>{text[status]}</Notice>}
        </>
      )}
    </Card>
  );
}
