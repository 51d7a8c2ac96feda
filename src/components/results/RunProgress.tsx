import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { commonText } from '../../locales/en/common';
import { layoutStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProportionBar } from '../common/ProportionBar';

type ProgressBarProps = {
  label: string;
  /** The completed fraction, from 0 to 1. */
  progressStore: StoreApi<number>;
};

/** The only subscriber to `progressStore`, so progress re-renders nothing else. */
function ProgressBar({ label, progressStore }: ProgressBarProps) {
  const progressPct = useStore(progressStore, (fraction) => Math.round(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.progress}
    >
      <AppText variant="label">{label}</AppText>
      <ProportionBar fraction={progressPct / 100} colors={['accent', 'border']} />
    </View>
  );
}

export function RunProgress({ onCancel, ...barProps }: ProgressBarProps & { onCancel(): void }) {
  return (
    <View style={layoutStyles.row}>
      <ProgressBar {...barProps} />
      <Button label={commonText.cancel} variant="secondary" isCompact onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: 6, marginRight: 8 } });
