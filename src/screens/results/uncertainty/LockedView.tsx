import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { LoadingState } from '../../../components/common/EmptyState';
import { Badge } from '../../../components/common/Notice';
import { PanelSection, ResultBody } from '../../../components/results/ResultLayout';
import type { PremiumFeature } from '../../../config/plans';
import { useFormatter } from '../../../hooks/useFormatter';
import { uncertaintyText } from '../../../locales/en/uncertainty';
import { layoutStyles } from '../../../styles/theme';
import type { ExampleScenario } from './exampleScenario';

type LockedViewProps = {
  feature: PremiumFeature;
  text: { title: string; body: string; exampleReturns(expectedReturn: string): string };
  viewSelector: ReactNode;
  example: ExampleScenario;
  /** Undefined until the engine has computed it. */
  exampleResult: ReactNode;
  /** Cards below the example. */
  children?: ReactNode;
};

/** What the free plan sees: the offer, then the feature at work on an example scenario. */
export function LockedView({
  feature,
  text,
  viewSelector,
  example,
  exampleResult,
  children,
}: LockedViewProps) {
  const navigation = useNavigation();
  const { formatMoney, formatPercent } = useFormatter(example.content.currency);
  const { loan, cashFlow, investment } = example.inputs;

  const panel = (
    <>
      {viewSelector}
      <PanelSection>
        <View style={styles.offer}>
          <AppText variant="title" role="heading">
            {text.title}
          </AppText>
          <AppText color="textSecondary">{text.body}</AppText>
        </View>
        <Button
          label={uncertaintyText.locked.action}
          icon="diamond-outline"
          onPress={() => navigation.navigate('Paywall', { feature })}
          style={styles.action}
        />
      </PanelSection>
    </>
  );

  return (
    <ResultBody panel={panel}>
      <Card>
        <View style={layoutStyles.row}>
          <Badge icon="flask-outline" label={uncertaintyText.locked.exampleBadge} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {uncertaintyText.locked.exampleInputs(
            formatMoney(loan.balance),
            formatPercent(loan.annualRatePct),
            formatMoney(cashFlow.monthlySurplus),
            text.exampleReturns(formatPercent(investment.expectedReturnPct)),
          )}
        </AppText>
        {exampleResult ?? <LoadingState />}
      </Card>
      {children}
    </ResultBody>
  );
}

const styles = StyleSheet.create({ offer: { gap: 4, marginTop: 4 }, action: { marginVertical: 4 } });
