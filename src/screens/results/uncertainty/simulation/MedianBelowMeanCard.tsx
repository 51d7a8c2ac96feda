import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { calculateEndNetWorth, DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from '../../../../engine';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import type { MoneyBasis } from '../../../../reports/moneyBasis';
import { isDisplayedTie } from '../../../../scenario/headline';
import type { SimulationRun } from '../../../../scenario/types';
import type { Formatter } from '../../../../utils/formatter';

type MedianBelowMeanCardProps = { run: SimulationRun; basis: MoneyBasis; formatter: Formatter };

/** Shown only when invest first is higher at a steady return, yet lower in most simulations. */
export function MedianBelowMeanCard({ run: { inputs, result }, basis, formatter }: MedianBelowMeanCardProps) {
  const navigation = useNavigation();
  const steadyDifference = useMemo(
    () =>
      calculateEndNetWorth(inputs, INVEST_FIRST_SPLIT_PCT) -
      calculateEndNetWorth(inputs, DEBT_FIRST_SPLIT_PCT),
    [inputs],
  );
  const isSteadyHigher = steadyDifference > 0 && !isDisplayedTie(steadyDifference);
  if (!isSteadyHigher || result.debtFirstHigherProbability <= 0.5) return null;

  const { title, body, action } = uncertaintyText.medianBelowMean;
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {body(formatter.formatMoney(basis.convertEndBalance(steadyDifference)))}
      </AppText>
      <Button
        label={action}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Article', { topic: 'medianBelowMean' })}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingBottom: 6 }, link: { alignSelf: 'flex-start' } });
