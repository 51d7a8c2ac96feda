import { Card } from '../../../components/common/Card';
import { resultsText } from '../../../locales/en/results';
import type { RunReport } from '../useRunReport';
import { IconNote } from './IconNote';

const text = resultsText.basis;

/** The two assumptions on which the whole comparison rests. */
export function BasisCard({ report: { inputs, results, formatter } }: { report: RunReport }) {
  const repayment = formatter.formatMoney(results[0].monthlyRepayment);
  const surplus = formatter.formatMoney(inputs.cashFlow.monthlySurplus);
  return (
    <Card title={text.title}>
      <IconNote icon="wallet-outline" text={text.sameMoney(repayment, surplus)} />
      <IconNote
        icon="pulse-outline"
        text={text.steadyReturn(formatter.formatPercent(inputs.investment.expectedReturnPct))}
      />
    </Card>
  );
}
