import { Card } from '../../../components/common/Card';
import { calculateRepaymentSchedule } from '../../../engine';
import { resultsText } from '../../../locales/en/results';
import { formatYearMonth } from '../../../utils/dates';
import type { RunReport } from '../useRunReport';
import { IconNote } from './IconNote';

const text = resultsText.basis;

function describeRateChanges({ inputs, formatter }: RunReport): string | null {
  const [, firstChange, ...laterChanges] = calculateRepaymentSchedule(inputs.loan, inputs.startYearMonth);
  if (!firstChange) return null;
  const sentence = text.rateChange(
    formatYearMonth(firstChange.effectiveYearMonth),
    formatter.formatPercent(firstChange.annualRatePct),
    formatter.formatMoney(firstChange.monthlyRepayment),
  );
  return laterChanges.length > 0 ? `${sentence} ${text.laterRateChanges}` : sentence;
}

/** The assumptions on which the whole comparison rests. */
export function BasisCard({ report }: { report: RunReport }) {
  const { inputs, results, formatter } = report;
  const rateChanges = describeRateChanges(report);
  const repayment = formatter.formatMoney(results[0].monthlyRepayment);
  const surplus = formatter.formatMoney(inputs.cashFlow.monthlySurplus);
  return (
    <Card title={text.title}>
      <IconNote icon="wallet-outline" text={text.sameMoney(repayment, surplus)} />
      {inputs.loan.interestDeductible && <IconNote icon="receipt-outline" text={text.taxSaved} />}
      {rateChanges !== null && <IconNote icon="trending-up-outline" text={rateChanges} />}
      <IconNote
        icon="pulse-outline"
        text={text.steadyReturn(formatter.formatPercent(inputs.investment.expectedReturnPct))}
      />
    </Card>
  );
}
