import { StyleSheet, View } from 'react-native';

import { AppText, FigureText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { sensitivityText as text } from '../../locales/en/sensitivity';
import { omitCurrency } from '../../reports/fittedAmounts';
import type { SensitivityAxes } from '../../reports/sensitivityAxes';
import { isDisplayedTie } from '../../scenario/headline';
import { layoutStyles, useTheme } from '../../styles/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import type { RunReport } from '../results/useRunReport';

const MIN_TINT_OPACITY = 0.1;
const MAX_TINT_OPACITY = 0.5;
const MAX_FONT_SCALE = 1.6;

export type CellPosition = SensitivityAxes['ownCell'];

export function isSameCell(first: CellPosition, second: CellPosition): boolean {
  return first.rowIndex === second.rowIndex && first.columnIndex === second.columnIndex;
}

type SensitivityGridProps = {
  axes: SensitivityAxes;
  columnTitle: string;
  /** Indexed `[rowIndex][columnIndex]`. While undefined, the cells are empty but have their final size. */
  differences: number[][] | undefined;
  selectedCell: CellPosition;
  onSelectCell(cell: CellPosition): void;
  getCellLabel(cell: CellPosition): string;
  report: RunReport;
};

/** `hexColor` with an alpha channel that grows with `fraction`, from 0 to 1. */
function createTint(hexColor: string, fraction: number): string {
  const opacity = MIN_TINT_OPACITY + Math.sqrt(fraction) * (MAX_TINT_OPACITY - MIN_TINT_OPACITY);
  return hexColor + Math.round(opacity * 255).toString(16);
}

export function SensitivityGrid(props: SensitivityGridProps) {
  const { axes, differences, selectedCell, onSelectCell } = props;
  const { formatter, isStale } = props.report;
  const { colors } = useTheme();
  const formatDifference = omitCurrency(formatter.formatSignedCompactMoney, formatter);
  const maxMagnitude = Math.max(0, ...(differences ?? []).flat().map(Math.abs));
  const textColor = isStale ? 'textSecondary' : 'textPrimary';

  function getCellColor(difference: number | undefined): string {
    if (difference === undefined || isStale || isDisplayedTie(difference)) return colors.surfaceInset;
    return createTint(
      difference > 0 ? colors.investFirst : colors.debtFirst,
      Math.abs(difference) / maxMagnitude,
    );
  }

  function renderAxisLabel(ratePct: number, isOwn: boolean) {
    return (
      <FigureText
        variant={isOwn ? 'captionStrong' : 'caption'}
        color={isOwn ? textColor : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatter.formatPercent(ratePct)}
      </FigureText>
    );
  }

  function renderCell(cell: CellPosition) {
    const difference = differences?.[cell.rowIndex][cell.columnIndex];
    const isSelected = isSameCell(cell, selectedCell);
    const isOwn = isSameCell(cell, axes.ownCell);
    return (
      <Touchable
        key={cell.columnIndex}
        role="radio"
        label={props.getCellLabel(cell)}
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          onSelectCell(cell);
        }}
        style={[
          styles.cell,
          {
            backgroundColor: getCellColor(difference),
            borderColor: isSelected ? colors[textColor] : 'transparent',
          },
        ]}
      >
        {isOwn && (
          <AppText variant="captionStrong" color={textColor} maxFontSizeMultiplier={1}>
            {text.ownCell}
          </AppText>
        )}
        {difference !== undefined && (
          <FigureText variant="tabularSmall" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isDisplayedTie(difference) ? text.tieCell : formatDifference(difference)}
          </FigureText>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={text.gridTitle} aria-busy={!differences} style={styles.grid}>
      <View aria-hidden>
        <View style={styles.row}>
          <View style={styles.rowLabel} />
          <AppText variant="caption" color="textSecondary" align="center" style={layoutStyles.fill}>
            {props.columnTitle}
          </AppText>
        </View>
        <View style={styles.row}>
          <FigureText variant="caption" color="textSecondary" align="center" style={styles.rowLabel}>
            {text.returnTitle}
          </FigureText>
          {axes.columns.map(({ ratePct }, columnIndex) => (
            <View key={ratePct} style={layoutStyles.fill}>
              {renderAxisLabel(ratePct, columnIndex === axes.ownCell.columnIndex)}
            </View>
          ))}
        </View>
      </View>
      {axes.returnsPct.map((returnPct, rowIndex) => (
        <View key={returnPct} style={styles.row}>
          <View style={styles.rowLabel} aria-hidden>
            {renderAxisLabel(returnPct, rowIndex === axes.ownCell.rowIndex)}
          </View>
          {axes.columns.map((_, columnIndex) => renderCell({ rowIndex, columnIndex }))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  rowLabel: { width: 50, justifyContent: 'center' },
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
});
