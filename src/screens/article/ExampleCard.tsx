import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ChartLegend } from '../../components/charts/ChartLegend';
import { AppText, FigureText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { DividedList } from '../../components/common/Rows';
import type { WorkedExample } from '../../content/types';
import { useChunkedRun } from '../../hooks/useChunkedRun';
import { commonText } from '../../locales/en/common';
import { learnText } from '../../locales/en/learn';
import { layoutStyles, useTheme } from '../../styles/theme';
import type { Formatter } from '../../utils/formatter';
import { EXAMPLE_CHART_HEIGHT, ExampleChart } from './ExampleChart';
import { formatFigure } from './formatFigure';

const text = learnText.example;

/** Calculates `example` on mount. Its height is the same before and after, so a scroll position stays valid. */
export function ExampleCard({ example, formatter }: { example: WorkedExample; formatter: Formatter }) {
  const { colors } = useTheme();
  const { status, result, restartRun } = useChunkedRun(example.calculate);

  return (
    <Card title={text.title} accessory={<Icon name="calculator-outline" color="accentText" />}>
      <AppText variant="label" color="textSecondary">
        {example.describeInputs(formatter)}
      </AppText>
      <View style={styles.chartArea}>
        {result && <ExampleChart example={example} result={result} formatter={formatter} />}
        {status === 'running' && <ActivityIndicator color={colors.accent} aria-label={text.calculating} />}
        {status === 'failed' && (
          <Notice action={{ label: commonText.retry, onPress: restartRun }}>{text.failed}</Notice>
        )}
      </View>
      <ChartLegend
        items={Object.values(example.lines).map(({ label, color, shape }) => ({ label, color, shape }))}
        caption={example.chartCaption}
      />
      <DividedList>
        {Object.entries(example.figures).map(([key, { label, unit }]) => (
          <View key={key} accessible style={[layoutStyles.row, styles.figureRow]}>
            <AppText variant="label" color="textSecondary" style={layoutStyles.fill}>
              {label}
            </AppText>
            <FigureText variant="tabularStrong" align="right" style={styles.figure}>
              {result ? formatFigure(result.figures[key], unit, formatter) : text.pendingFigure}
            </FigureText>
          </View>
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
  chartArea: { minHeight: EXAMPLE_CHART_HEIGHT, justifyContent: 'center' },
  figureRow: { paddingVertical: 9 },
  // A fixed share of the row, so that the label wraps identically before and after the figure arrives.
  figure: { width: '34%', minWidth: 112 },
});
