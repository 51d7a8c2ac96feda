import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { runInChunks, type RunOptions } from '../../engine/chunkedRunner';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { compareText } from '../../locales/en/compare';
import type { ScenarioDetail } from '../../scenario/types';
import { generateDifferingInputs } from './differingInputs';
import { PairTable } from './PairTable';
import { mapPair } from './selection';
import { useSideFormatters } from './useSideFormatters';

const ROWS_PER_PAGE = 20;

/** Shows the saved inputs, whether or not they have been run. */
export function InputsCard({ first, second }: { first: ScenarioDetail; second: ScenarioDetail }) {
  const navigation = useNavigation();
  const formatters = useSideFormatters([first.content.currency, second.content.currency]);
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);
  const text = compareText.inputs;

  const findDifferingInputs = useCallback(
    (options: RunOptions) => runInChunks(generateDifferingInputs([first, second], formatters), options),
    [first, second, formatters],
  );
  const differingInputs = useChunkedRun(findDifferingInputs).result;
  if (!differingInputs) return null;

  if (differingInputs.length === 0) {
    return (
      <Card title={text.title}>
        <AppText color="textSecondary">{text.same}</AppText>
        <Button
          label={text.edit}
          variant="secondary"
          onPress={() => navigation.navigate('Editor', { scenarioId: second.id })}
        />
      </Card>
    );
  }

  const hiddenCount = differingInputs.length - visibleCount;
  const rows = differingInputs
    .slice(0, visibleCount)
    .map((input) => ({ ...input, texts: mapPair(input.texts, (value) => value ?? text.absent) }));
  return (
    <Card title={text.title}>
      <PairTable sides={[first.content, second.content]} rows={rows} />
      {hiddenCount > 0 && (
        <Button
          label={text.showMore(formatters[0].formatNumber(hiddenCount))}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}
