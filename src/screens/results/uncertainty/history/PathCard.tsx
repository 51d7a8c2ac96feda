import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Slider } from '../../../../components/common/Slider';
import { MONTHS_PER_YEAR } from '../../../../engine';
import { historyText } from '../../../../locales/en/history';
import { layoutStyles } from '../../../../styles/theme';
import { formatYearMonth } from '../../../../utils/dates';
import { PathChart, type PathChartProps } from './PathChart';
import { getWindowYearMonth } from './useHistoryReplay';

export type PathCardProps = PathChartProps & { onSelect(windowIndex: number): void };

/** The path from one start date. The slider moves it by years and the buttons by months. */
export function PathCard({ windowIndex, onSelect, ...chartProps }: PathCardProps) {
  const { replay, basis } = chartProps;
  const text = historyText.path;
  const deferredWindowIndex = useDeferredValue(windowIndex);
  const lastWindowIndex = replay.windowCount - 1;
  const startDate = formatYearMonth(getWindowYearMonth(replay, windowIndex));

  return (
    <Card title={text.title(startDate)}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={text.earlier}
          color="accentText"
          onPress={() => onSelect(Math.max(0, windowIndex - 1))}
        />
        <View style={layoutStyles.fill}>
          <Slider
            label={text.sliderLabel}
            value={windowIndex}
            valueText={startDate}
            min={0}
            max={lastWindowIndex}
            step={MONTHS_PER_YEAR}
            onChange={onSelect}
            colors={['accent', 'border']}
          />
        </View>
        <IconButton
          icon="chevron-forward"
          label={text.later}
          color="accentText"
          onPress={() => onSelect(Math.min(lastWindowIndex, windowIndex + 1))}
        />
      </View>
      <PathChart {...chartProps} windowIndex={deferredWindowIndex} />
      <AppText variant="caption" color="textSecondary">
        {text.note(basis.label)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginHorizontal: -12, marginVertical: -6 },
});
