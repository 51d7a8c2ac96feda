import { range } from 'd3-array';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { getYearMonth, MONTHS_PER_YEAR } from '../../../engine';
import { commonText } from '../../../locales/en/common';
import { editorText } from '../../../locales/en/editor';
import { createThemedStyles } from '../../../styles/theme';
import { RADII } from '../../../styles/tokens';
import { formatYearMonth } from '../../../utils/dates';
import { playSelectionHaptic } from '../../../utils/haptics';

/** Months are 'YYYY-MM'. */
export type MonthRange = { firstMonth: string; lastMonth: string };

type MonthPickerProps = MonthRange & { value: string | null; onChange(yearMonth: string): void };

const getYear = (yearMonth: string) => Number(yearMonth.slice(0, 4));

function YearButton(props: { icon: IconName; label: string; isDisabled: boolean; onPress(): void }) {
  const { icon, label, isDisabled, onPress } = props;
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={useStyles().centered}>
      <Icon name={icon} color={isDisabled ? 'border' : 'accentText'} />
    </Touchable>
  );
}

/** A year and its twelve months. The platforms' date pickers have no mode without a day. */
export function MonthPicker({ value, firstMonth, lastMonth, onChange }: MonthPickerProps) {
  const styles = useStyles();
  const [firstYear, lastYear] = [getYear(firstMonth), getYear(lastMonth)];
  const [year, setYear] = useState(Math.min(lastYear, Math.max(firstYear, getYear(value ?? firstMonth))));
  const text = editorText.monthPicker;

  function changeYear(nextYear: number) {
    setYear(nextYear);
    AccessibilityInfo.announceForAccessibility(String(nextYear));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.yearRow}>
        <YearButton
          icon="chevron-back"
          label={text.previousYear}
          isDisabled={year <= firstYear}
          onPress={() => changeYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <YearButton
          icon="chevron-forward"
          label={text.nextYear}
          isDisabled={year >= lastYear}
          onPress={() => changeYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {range(MONTHS_PER_YEAR).map((monthIndex) => {
          const yearMonth = getYearMonth(`${year}-01`, monthIndex + 1);
          const isSelected = yearMonth === value;
          const isDisabled = yearMonth < firstMonth || yearMonth > lastMonth;
          return (
            <Touchable
              key={monthIndex}
              role="radio"
              label={formatYearMonth(yearMonth)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => {
                playSelectionHaptic();
                onChange(yearMonth);
              }}
              style={[styles.centered, styles.month, isSelected && styles.selectedMonth]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'onAccent' : isDisabled ? 'border' : 'textPrimary'}
              >
                {commonText.monthNames[monthIndex]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { padding: 6, borderRadius: RADII.input + 2, backgroundColor: colors.surfaceInset },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', borderRadius: RADII.input - 2 },
  selectedMonth: { backgroundColor: colors.accentFill },
}));
