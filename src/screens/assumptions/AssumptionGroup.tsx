import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { RowGroup, ValueRow } from '../../components/common/Rows';
import { assumptionsText as text } from '../../locales/en/assumptions';
import type { AssumptionRow, AssumptionSection } from '../../reports/assumptionRows';

/** A scenario may have hundreds of lump sums, and mounting them all at once would block several frames. */
const PAGE_ROW_COUNT = 40;

function ProseRow({ row }: { row: AssumptionRow }) {
  return (
    <View accessible style={styles.prose}>
      <AppText variant="labelStrong">{row.label}</AppText>
      <AppText variant="label" color="textSecondary">
        {row.text}
      </AppText>
    </View>
  );
}

export function AssumptionGroup({ section, isStale }: { section: AssumptionSection; isStale: boolean }) {
  const [shownRowCount, setShownRowCount] = useState(PAGE_ROW_COUNT);
  const hiddenRowCount = section.rows.length - shownRowCount;
  return (
    <RowGroup title={section.title}>
      {section.rows.slice(0, shownRowCount).map((row) => (
        <View key={row.key} style={styles.row} testID={`assumption-${row.key}`}>
          {row.isProse ? (
            <ProseRow row={row} />
          ) : (
            <ValueRow label={row.label} value={row.text} isStale={isStale} />
          )}
        </View>
      ))}
      {hiddenRowCount > 0 && (
        <Button
          label={text.showMore(hiddenRowCount)}
          variant="text"
          isCompact
          onPress={() => setShownRowCount(shownRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 11 }, prose: { gap: 2 } });
