import { useNavigation } from '@react-navigation/native';
import { range } from 'd3-array';
import { View } from 'react-native';

import { StrategyMarker } from '../../../components/charts/SeriesMarker';
import { AppText } from '../../../components/common/AppText';
import { Button, IconButton } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { ListRow } from '../../../components/common/Rows';
import { Slider } from '../../../components/common/Slider';
import { SPLIT_STEP_PCT } from '../../../config/inputLimits';
import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../../engine';
import { usePlanAllowances } from '../../../hooks/useStores';
import { editorText } from '../../../locales/en/editor';
import { getStrategyName } from '../../../locales/en/strategies';
import { layoutStyles } from '../../../styles/theme';
import { useFormField, useFormValue } from '../editorContext';
import { SwitchField } from '../fields/ChoiceFields';
import { FieldAnchor } from '../fields/FieldAnchor';
import { useFieldIssue } from '../fields/useField';
import { SectionCard } from './SectionCard';

const text = editorText.strategies;
const HYBRID_SPLITS_PCT = range(SPLIT_STEP_PCT, DEBT_FIRST_SPLIT_PCT, SPLIT_STEP_PCT);

type SplitSliderProps = {
  label: string;
  splitPct: number;
  onChange(splitPct: number): void;
  onRemove?(): void;
};

function SplitSlider({ label, splitPct, onChange, onRemove }: SplitSliderProps) {
  return (
    <View>
      <View style={layoutStyles.row}>
        <AppText variant="labelStrong" style={layoutStyles.fill}>
          {text.split(splitPct)}
        </AppText>
        {onRemove && (
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            size={20}
            label={text.remove(getStrategyName(splitPct))}
            onPress={onRemove}
          />
        )}
      </View>
      <Slider
        label={label}
        value={splitPct}
        valueText={text.split(splitPct)}
        min={INVEST_FIRST_SPLIT_PCT + SPLIT_STEP_PCT}
        max={DEBT_FIRST_SPLIT_PCT - SPLIT_STEP_PCT}
        step={SPLIT_STEP_PCT}
        colors={['debtFirst', 'investFirst']}
        onChange={onChange}
      />
    </View>
  );
}

function HybridSplits() {
  const navigation = useNavigation();
  const { maxHybridCount } = usePlanAllowances();
  const { value: splitsPct, onChange: setSplits } = useFormField('hybridSplitsPct').field;
  const unusedSplitPct = HYBRID_SPLITS_PCT.find((splitPct) => !splitsPct.includes(splitPct));
  const isAtPlanLimit = splitsPct.length >= maxHybridCount;
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'splits' });

  return (
    <>
      {splitsPct.slice(0, maxHybridCount).map((splitPct, index) => (
        <SplitSlider
          key={index}
          label={text.splitLabel(index + 1)}
          splitPct={splitPct}
          onChange={(nextPct) =>
            setSplits(splitsPct.map((pct, otherIndex) => (otherIndex === index ? nextPct : pct)))
          }
          onRemove={
            splitsPct.length > 1
              ? () => setSplits(splitsPct.filter((_, otherIndex) => otherIndex !== index))
              : undefined
          }
        />
      ))}
      {splitsPct.slice(maxHybridCount).map((splitPct, index) => (
        <ListRow
          key={index}
          icon="git-branch-outline"
          title={getStrategyName(splitPct)}
          detail={text.lockedDetail}
          isLocked
          onPress={openPaywall}
        />
      ))}
      {splitsPct.length < HYBRID_SPLITS_PCT.length && (
        <Button
          label={text.add}
          variant="secondary"
          isCompact
          icon={isAtPlanLimit ? 'lock-closed-outline' : 'add'}
          onPress={isAtPlanLimit ? openPaywall : () => setSplits([...splitsPct, unusedSplitPct])}
        />
      )}
    </>
  );
}

export function StrategiesSection() {
  const issue = useFieldIssue('debtFirst');
  const isHybridOn = useFormValue('isHybridOn');
  return (
    <FieldAnchor name="debtFirst">
      <SectionCard id="strategies" icon="git-branch-outline">
        <SwitchField
          name="debtFirst"
          detail={text.debtFirstDetail}
          leading={<StrategyMarker debtSplitPct={DEBT_FIRST_SPLIT_PCT} />}
        />
        <SwitchField
          name="investFirst"
          detail={text.investFirstDetail}
          leading={<StrategyMarker debtSplitPct={INVEST_FIRST_SPLIT_PCT} />}
        />
        <SwitchField
          name="isHybridOn"
          detail={text.hybridDetail}
          leading={<StrategyMarker debtSplitPct={HYBRID_SPLITS_PCT[0]} />}
        />
        {isHybridOn && <HybridSplits />}
        {issue && <FieldError message={issue.message} />}
      </SectionCard>
    </FieldAnchor>
  );
}
