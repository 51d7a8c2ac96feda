import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartLegend } from '../../components/charts/ChartLegend';
import { AppText, FigureText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { DividedList } from '../../components/common/Rows';
import { Spinner } from '../../components/common/Spinner';
import type { WorkedExample } from '../../content/types';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { commonText } from '../../locales/en/common';
import { learnText } from '../../locales/en/learn';
import { layoutStyles } from '../../styles/theme';
import type { Formatter } from '../../utils/formatter';
import { EXAMPLE_CHART_HEIGHT, ExampleChart } from './ExampleChart';
import { formatFigure } from './formatFigure';

const text = learnText.example;

/** Above this font scale, a figure goes under its label. */
const MAX_INLINE_FONT_SCALE = 1.2;

function FigureRow({ label, value }: { label: string; value: string }) {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View accessible style={[styles.figureRow, isInline && layoutStyles.row]}>
      <AppText variant="label" color="textSecondary" style={isInline && layoutStyles.fill}>
        {label}
      </AppText>
      <FigureText variant="tabularStrong" style={isInline && styles.inlineFigure}>
        {value}
      </FigureText>
    </View>
  );
}

/** Calculates `example` on mount. Its height is the same before and after, so a scroll position stays valid. */
export function ExampleCard({ example, formatter }: { example: WorkedExample; formatter: Formatter }) {
  const { status, result, restartRun } = useChunkedRun(example.calculate);

  return (
    <Card title={text.title} accessory={<Icon name="calculator-outline" color="accentText" />}>
      <AppText variant="label" color="textSecondary">
        {example.describeInputs(formatter)}
      </AppText>
      <View>
        <AppText variant="labelStrong">{example.chartCaption}</AppText>
        <View style={styles.chartArea}>
          {result && <ExampleChart example={example} result={result} formatter={formatter} />}
          {status === 'running' && <Spinner label={text.calculating} />}
          {status === 'failed' && (
            <Notice action={{ label: commonText.retry, onPress: restartRun }}>{text.failed}</Notice>
          )}
        </View>
        <AppText variant="caption" color="textSecondary" align="center" aria-hidden>
          {text.timeAxis}
        </AppText>
      </View>
      <ChartLegend
        items={Object.values(example.lines).map(({ label, color, shape }) => ({ label, color, shape }))}
      />
      <DividedList>
        {Object.entries(example.figures).map(([key, { label, unit }]) => (
          <FigureRow
            key={key}
            label={label}
            value={result ? formatFigure(result.figures[key], unit, formatter) : text.pendingFigure}
          />
        ))}
      </DividedList>
      <AppText>{example.conclusion}</AppText>
      <AppText variant="caption" color="textSecondary">
        {text.disclaimer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chartArea: { marginTop: 4, minHeight: EXAMPLE_CHART_HEIGHT, justifyContent: 'center' },
  figureRow: { paddingVertical: 9 },
  // A fixed width, so that the label wraps identically before and after the figure arrives.
  inlineFigure: { width: 116, textAlign: 'right' },
});
