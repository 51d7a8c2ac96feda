import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SeriesMarker } from '../../components/charts/SeriesMarker';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { RowGroup } from '../../components/common/Rows';
import { Sheet } from '../../components/common/Sheet';
import { Touchable } from '../../components/common/Touchable';
import { compareText } from '../../locales/en/compare';
import type { ScenarioSummary } from '../../scenario/types';
import { layoutStyles } from '../../styles/theme';
import { ScenarioOptions } from './ScenarioOptions';
import { type Pair, SIDE_INDICES, type SideIndex } from './selection';
import { getSideStyle } from './sideStyles';

type ScenarioPickersProps = {
  selected: Pair<ScenarioSummary>;
  onSelect(sideIndex: SideIndex, scenarioId: string): void;
};

/** The two selected scenarios, each of which opens the list of all scenarios. */
export function ScenarioPickers({ selected, onSelect }: ScenarioPickersProps) {
  // The side outlives its sheet, so that the title stays in place while the sheet slides away.
  const [sheet, setSheet] = useState<{ sideIndex: SideIndex; isOpen: boolean }>({
    sideIndex: 0,
    isOpen: false,
  });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });
  const { titles } = compareText.picker;

  return (
    <>
      <RowGroup>
        {SIDE_INDICES.map((sideIndex) => (
          <Touchable
            key={sideIndex}
            label={`${titles[sideIndex]}: ${selected[sideIndex].name}`}
            onPress={() => setSheet({ sideIndex, isOpen: true })}
            style={styles.row}
          >
            <SeriesMarker {...getSideStyle(sideIndex, selected[sideIndex].run?.isStale)} size={12} />
            <AppText variant="bodyStrong" style={layoutStyles.fill}>
              {selected[sideIndex].name}
            </AppText>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        ))}
      </RowGroup>
      <Sheet isOpen={sheet.isOpen} title={titles[sheet.sideIndex]} onClose={closeSheet}>
        <ScenarioOptions
          selectedId={selected[sheet.sideIndex].id}
          onSelect={(scenarioId) => {
            onSelect(sheet.sideIndex, scenarioId);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, paddingHorizontal: 2 },
});
